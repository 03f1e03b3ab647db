import { requestConfirmation, showToast } from '@/components';
import { attemptWrite } from '@/components/attemptWrite';
import type { Entry } from '@/domain/entries';
import { HEALTH_STORE_NAMES } from '@/domain/health';
import { calculateTotals } from '@/domain/totals';
import { useServices } from '@/stores/ServicesContext';
import { useFormatter } from '@/stores/useFormatter';

import { formatUnits, summarizeEntry } from './entryMessages';

/** Returns a function that asks, deletes an entry and offers Undo. */
export function useDeleteEntry(): (entry: Entry, onDeleted?: () => void) => Promise<void> {
  const services = useServices();
  const formatter = useFormatter();

  return async (entry, onDeleted) => {
    function deleteEntries(entries: Entry[], message: string) {
      const deleteAll = () => services.diary.deleteEntries(entries);
      const restoreAll = () => attemptWrite(() => services.diary.addEntries(entries));
      if (!attemptWrite(deleteAll, 'That could not be deleted. It is still in your diary.')) return;
      onDeleted?.();
      showToast({ message, action: { label: 'Undo', onPress: restoreAll } });
    }

    const summary = `${summarizeEntry(entry, formatter)}, at ${formatter.formatTime(entry)}.`;
    const boluses = services.entry.listLinkedBoluses(entry);

    if (entry.source === 'health') {
      const storeName = HEALTH_STORE_NAMES[services.adapters.operatingSystem];
      const isConfirmed = await requestConfirmation({
        title: 'Hide this entry?',
        message: `${summary} It is hidden in Evenday only, and stays in ${storeName}.`,
        confirmLabel: 'Hide',
        isDestructive: true,
      });
      if (isConfirmed) deleteEntries([entry], 'Entry hidden');
    } else if (boluses.length > 0) {
      // The insulin may have been taken although the meal was not eaten, so the user decides.
      const bolusText = formatUnits(calculateTotals(boluses).bolusUnits, formatter);
      const isConfirmed = await requestConfirmation({
        title: 'Delete this meal?',
        message: `${summary} A bolus of ${bolusText} was logged with it.`,
        confirmLabel: 'Delete meal and bolus',
        alternativeAction: {
          label: 'Delete meal only',
          onPress: () => deleteEntries([entry], 'Meal deleted, bolus kept'),
        },
        isDestructive: true,
      });
      if (isConfirmed) deleteEntries([entry, ...boluses], 'Meal and bolus deleted');
    } else {
      const isConfirmed = await requestConfirmation({
        title: 'Delete this entry?',
        message: summary,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed) deleteEntries([entry], 'Entry deleted');
    }
  };
}
