import Archive from 'lucide-react-native/icons/archive';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { Button } from '@/components';
import { UnreadableRecordsNotice } from '@/screens/settings/components/UnreadableRecordsNotice';
import { useServices } from '@/stores/ServicesContext';

import { DiaryContents } from './components/DiaryContents';
import { HeadlineCard } from './components/HeadlineCard';
import { TaskScreen } from './components/TaskScreen';
import { useBackupStatus } from './hooks/useBackupStatus';
import { useFileTask } from './hooks/useFileTask';
import { shareBackup } from './shareBackup';

export function BackupScreen() {
  const { backup } = useServices();
  const task = useFileTask();
  const { summary, isDue, hasBackup } = useBackupStatus();
  const isCurrent = hasBackup && !isDue;
  const overdueTone = isDue ? 'high' : 'link';
  return (
    <TaskScreen
      title="Back up"
      task={task}
      footer={<Button label="Create backup" onPress={() => shareBackup(task, backup)} />}
    >
      <UnreadableRecordsNotice />
      <HeadlineCard
        icon={isCurrent ? ShieldCheck : Archive}
        tone={isCurrent ? 'inRange' : overdueTone}
        title={summary}
        message="Your diary is only on this phone. Save a copy elsewhere every month."
      />
      <DiaryContents
        title="In the backup"
        footer="The file is not encrypted. Keep it somewhere that only you can open."
      />
    </TaskScreen>
  );
}
