import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';

import { Button, Notice, SettingsGroup, SettingsRow } from '@/components';
import { showTab } from '@/navigation/navigation';
import type { RestorePreview } from '@/services/backup.service';
import { useServices } from '@/stores/ServicesContext';
import { useFormatter } from '@/stores/useFormatter';

import { HeadlineCard } from './components/HeadlineCard';
import { RestoreSummary } from './components/RestoreSummary';
import { TaskScreen } from './components/TaskScreen';
import { describeAdditions } from './formatting';
import { READ_FAILURE_MESSAGE, useFileTask } from './hooks/useFileTask';

type RestoreStep = { name: 'start' } | { name: 'preview' | 'done'; preview: RestorePreview };

const CHECK_TASK = { title: 'Checking the backup', failureMessage: READ_FAILURE_MESSAGE };

const RESTORE_TASK = {
  title: 'Restoring',
  failureMessage:
    'The restore stopped because it could not be saved. Check free storage, then restore the same backup again to finish.',
  cancellationMessage: 'The restore was stopped. Restore the same backup again to finish.',
};

function RestoreIntroduction({ hasHeadline }: { hasHeadline: boolean }) {
  return (
    <>
      {hasHeadline && (
        <HeadlineCard
          icon={ArchiveRestore}
          title="Pick up where you left off"
          message="Choose the file whose name starts with “evenday-backup”."
        />
      )}
      <SettingsGroup title="How it works">
        <SettingsRow
          icon={Eye}
          iconTone="link"
          title="You see it first"
          description="Nothing changes until you confirm"
        />
        <SettingsRow
          icon={Pencil}
          iconTone="link"
          title="Your changes stay"
          description="Newer edits and deletions are kept"
        />
        <SettingsRow
          icon={Repeat}
          iconTone="link"
          title="Safe to repeat"
          description="Nothing is added twice"
        />
      </SettingsGroup>
    </>
  );
}

function RestoreResult({ preview }: { preview: RestorePreview }) {
  const formatter = useFormatter();
  return (
    <>
      <HeadlineCard
        icon={CircleCheck}
        tone="inRange"
        title="Backup restored"
        message={describeAdditions(preview.newCounts, formatter)}
      />
      <Notice
        title="On a new phone?"
        message="A backup holds no connections or permissions. Set up your sensor, alerts, health data and app lock again in Settings."
      />
    </>
  );
}

export function RestoreScreen() {
  const { backup } = useServices();
  const task = useFileTask();
  const [step, setStep] = useState<RestoreStep>({ name: 'start' });
  const [shouldRestoreSettings, setShouldRestoreSettings] = useState(false);

  async function chooseFile() {
    const file = await task.pickFile();
    if (!file) return;
    setStep({ name: 'start' });
    const result = await task.runTask(CHECK_TASK, (options) =>
      backup.previewRestore(file, options),
    );
    if (!result) return;
    const { settingsComparison } = result.value;
    setShouldRestoreSettings(
      settingsComparison === 'noneStored' || settingsComparison === 'backupIsNewer',
    );
    setStep({ name: 'preview', preview: result.value });
  }

  async function applyRestore(preview: RestorePreview) {
    const result = await task.runTask(RESTORE_TASK, (options) =>
      backup.applyRestore(preview, { ...options, shouldRestoreSettings }),
    );
    setStep(result ? { name: 'done', preview } : { name: 'start' });
  }

  const footer = (
    <>
      {step.name === 'start' && <Button label="Choose a backup" onPress={chooseFile} />}
      {step.name === 'preview' && (
        <>
          {(step.preview.hasAdditions || shouldRestoreSettings) && (
            <Button label="Restore" onPress={() => applyRestore(step.preview)} />
          )}
          <Button variant="ghost" label="Choose another file" onPress={chooseFile} />
        </>
      )}
      {step.name === 'done' && <Button label="Go to Today" onPress={() => showTab('Today')} />}
    </>
  );

  return (
    <TaskScreen title="Restore" task={task} footer={footer}>
      {step.name === 'start' && <RestoreIntroduction hasHeadline={!task.notice} />}
      {step.name === 'preview' && (
        <RestoreSummary
          preview={step.preview}
          shouldRestoreSettings={shouldRestoreSettings}
          onRestoreSettingsChange={setShouldRestoreSettings}
        />
      )}
      {step.name === 'done' && <RestoreResult preview={step.preview} />}
    </TaskScreen>
  );
}
