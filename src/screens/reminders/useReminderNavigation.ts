import { requestConfirmation } from '@/components';
import type { ReminderTarget } from '@/domain/reminders';
import type { Services } from '@/services/services';
import {
  type EntrySheetRequest,
  openEntrySheet,
  useEntrySheetStore,
} from '@/stores/entrySheet.store';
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

async function openReminderForm(target: ReminderTarget): Promise<void> {
  if (useEntrySheetStore.getState().request) {
    const isConfirmed = await requestConfirmation({
      title: 'Close the open entry?',
      message: 'It has not been saved. The reminder opens a new one.',
      confirmLabel: 'Open reminder',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (!isConfirmed) return;
  }
  openEntrySheet(createSheetRequest(target));
}

const subscribeToOpenedReminders = ({ reminders }: Services) =>
  reminders.subscribeToOpenedReminders((target) => void openReminderForm(target));

/** Opens the pre-filled form when a reminder is tapped. */
export function useReminderNavigation(): void {
  useSubscription(subscribeToOpenedReminders);
}
