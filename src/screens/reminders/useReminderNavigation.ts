import { useEffect } from 'react';

import type { ReminderTarget } from '@/domain/reminders';
import { type EntrySheetRequest, openEntrySheet } from '@/stores/entrySheet.store';
import { useServices } from '@/stores/ServicesContext';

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

/** Opens the pre-filled form when a reminder is tapped. */
export function useReminderNavigation(): void {
  const { reminders } = useServices();
  useEffect(
    () =>
      reminders.subscribeToOpenedReminders((target) => openEntrySheet(createSheetRequest(target))),
    [reminders],
  );
}
