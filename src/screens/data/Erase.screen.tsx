import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { Button, Notice, requestConfirmation, showToast } from '@/components';
import { useAppNavigation } from '@/navigation/navigation';
import { useServices } from '@/stores/ServicesContext';

import { DiaryContents } from './components/DiaryContents';
import { HeadlineCard } from './components/HeadlineCard';
import { TaskScreen } from './components/TaskScreen';
import { useBackupStatus } from './hooks/useBackupStatus';
import { useFileTask } from './hooks/useFileTask';
import { shareBackup } from './shareBackup';

export function EraseScreen() {
  const { adapters, backup, erase } = useServices();
  const navigation = useAppNavigation();
  const task = useFileTask();
  const { summary, hasBackup } = useBackupStatus();
  const [isErasing, setIsErasing] = useState(false);

  async function confirmErase() {
    const isConfirmed = await requestConfirmation({
      title: 'Erase your whole diary?',
      message: `This cannot be undone, and glucose alerts will stop. ${summary}.`,
      confirmLabel: 'Erase everything',
      cancelLabel: 'Keep my diary',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsErasing(true);
    try {
      await erase.eraseAllData();
      navigation.popToTop();
      showToast({ message: 'All data erased' });
    } catch (error) {
      adapters.logError('erase all data', error);
      task.setNotice({ kind: 'error', message: 'Erasing did not finish. Try again.' });
      setIsErasing(false);
    }
  }

  const footer = (
    <>
      <Button
        label="Back up first"
        isDisabled={isErasing}
        onPress={() => shareBackup(task, backup)}
      />
      <Button
        variant="danger"
        label="Erase all data"
        isLoading={isErasing}
        onPress={confirmErase}
      />
    </>
  );

  return (
    <TaskScreen title="Erase all data" task={task} footer={footer}>
      <HeadlineCard
        icon={Trash}
        tone="danger"
        title="This cannot be undone"
        message="Evenday starts again with an empty diary. Alerts and reminders stop."
      />
      <Notice
        kind={hasBackup ? 'info' : 'warning'}
        title={summary}
        message={
          hasBackup
            ? 'Anything newer than that backup will be lost.'
            : 'Without a backup, your diary cannot be brought back.'
        }
      />
      <DiaryContents
        title="Will be erased"
        footer="Files that you have shared and data in your phone’s health app are not erased."
      />
    </TaskScreen>
  );
}
