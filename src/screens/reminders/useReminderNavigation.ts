import type { ReminderTarget } from '@/domain/reminders';
import type { Services } from '@/services/services';
import { type EntrySheetRequest, openEntrySheet } from '@/stores/entrySheet.store';
import { useSubscription } from '@/stores/useSubscription';

function createSheetRequest({ kind, medicationId, context }: ReminderTarget): EntrySheetRequest {
  switch (kind) {
    case 'basal':
      return { mode: 'add', type: 'insulin', doseKind: 'basal' };
    case 'medication':
      return { mode: 'add', type: 'medication', medicationId: medicationId ?? undefined };
    case 'glucose':
    case 'afterMeal':
      return { mode: 'add', type: 'glucose', context: context ?? undefined };
  }
}

const subscribeToOpenedReminders = ({ reminders }: Services) =>
  reminders.subscribeToOpenedReminders((target) => openEntrySheet(createSheetRequest(target)));

/** Opens the pre-filled form when a reminder is tapped. */
export function useReminderNavigation(): void {
  useSubscription(subscribeToOpenedReminders);
}
