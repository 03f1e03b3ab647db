import { useServices } from '@/stores/ServicesContext';
import { useFormatter } from '@/stores/useFormatter';
import { useTodayIndex } from '@/stores/useNow';
import { useServiceState } from '@/stores/useServiceState';

export function useBackupStatus(): { summary: string; isDue: boolean; hasBackup: boolean } {
  const { backup } = useServices();
  const formatter = useFormatter();
  const todayIndex = useTodayIndex();
  const lastDayIndex = useServiceState(backup.lastBackupDayIndex);
  return {
    summary:
      lastDayIndex === null
        ? 'No backup yet'
        : `Last backup: ${formatter.formatRelativeDate(lastDayIndex, todayIndex)}`,
    isDue: backup.isBackupDue(todayIndex),
    hasBackup: lastDayIndex !== null,
  };
}
