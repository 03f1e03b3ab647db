import { useState } from 'react';

import { attemptWrite } from '@/components/attemptWrite';
import {
  DEFAULT_REMINDER_MINUTES,
  getReminderName,
  isSameReminder,
  type Reminder,
  type ReminderTarget,
} from '@/domain/reminders';
import { useServices } from '@/stores/ServicesContext';
import { useProfile } from '@/stores/useProfile';
import { useServiceState } from '@/stores/useServiceState';

/** `minutes` is null while a new reminder follows the default time of its kind. */
type Draft = ReminderTarget & { minutes: number | null };

export function useReminderForm(reminder: Reminder | null) {
  const { reminders, medications, adapters } = useServices();
  const { usesInsulin } = useProfile();
  const medicationItems = useServiceState(medications.items);
  const [id] = useState(() => reminder?.id ?? adapters.createId());
  const [changes, setChanges] = useState<Partial<Draft>>({});
  const [error, setError] = useState<string>();

  const kindWithoutInsulin = medicationItems.length > 0 ? 'medication' : 'glucose';
  const draft: Draft = {
    kind: usesInsulin ? 'basal' : kindWithoutInsulin,
    medicationId: null,
    context: null,
    minutes: null,
    ...reminder,
    ...changes,
  };
  const medication = medications.findItem(draft.medicationId) ?? medicationItems[0];
  const values = {
    kind: draft.kind,
    medicationId: draft.kind === 'medication' ? (medication?.id ?? null) : null,
    context: draft.kind === 'glucose' ? draft.context : null,
    minutes: draft.minutes ?? DEFAULT_REMINDER_MINUTES[draft.kind],
  };

  function updateDraft(nextChanges: Partial<Draft>) {
    setChanges({ ...changes, ...nextChanges });
    setError(undefined);
  }

  /** Returns whether the reminder was stored. */
  function saveReminder(): boolean {
    if (
      reminders.listReminders().some((other) => other.id !== id && isSameReminder(other, values))
    ) {
      setError('You already have this reminder at this time');
      return false;
    }
    const name =
      values.kind === 'medication' && medication ? medication.name : getReminderName(values);
    return attemptWrite(() => reminders.saveReminder({ ...values, id, name, isEnabled: true }));
  }

  return {
    values,
    error,
    medicationItems,
    isDirty: Object.keys(changes).length > 0,
    canSave: values.kind !== 'medication' || medication !== undefined,
    updateDraft,
    saveReminder,
  };
}
