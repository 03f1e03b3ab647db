import { requestConfirmation, showToast } from '@/components';
import { attemptWrite } from '@/components/attemptWrite';
import type { BackupService } from '@/services/backup.service';

import type { FileTask } from './hooks/useFileTask';

const BACKUP_TASK = {
  title: 'Creating your backup',
  failureMessage: 'The backup could not be created. Check free storage and try again.',
};

/** Asks whether the file was saved, so that a cancelled share sheet never counts as a backup. */
export async function shareBackup(task: FileTask, backup: BackupService): Promise<void> {
  const result = await task.runTask(BACKUP_TASK, (options) => backup.shareBackup(options));
  if (!result) return;
  const isSaved = await requestConfirmation({
    title: 'Did you save the backup?',
    message: 'Evenday cannot see whether the file was saved or sent.',
    confirmLabel: 'Yes, it is saved',
    cancelLabel: 'Not yet',
  });
  if (isSaved && attemptWrite(() => backup.markBackupSaved(result.value))) {
    showToast({ message: 'Backup saved' });
  }
}
