import { View } from 'react-native';

import {
  Button,
  Chip,
  confirmDiscard,
  DateTimeField,
  Notice,
  type Option,
  Sheet,
  showToast,
  Text,
} from '@/components';
import { attemptWrite } from '@/components/attemptWrite';
import { GLUCOSE_CONTEXTS } from '@/domain/entries';
import { GLUCOSE_CONTEXT_LABELS } from '@/domain/entryTypes';
import type { Reminder } from '@/domain/reminders';
import {
  createZonedTime,
  DAY_MS,
  getLocalMinuteOfDay,
  MINUTE_MS,
  resolveLocalTime,
} from '@/domain/time';
import { useAppNavigation } from '@/navigation/navigation';
import { useServices } from '@/stores/ServicesContext';
import { useFormatter } from '@/stores/useFormatter';
import { useTodayIndex } from '@/stores/useNow';

import { useReminderForm } from './hooks/useReminderForm';

const KIND_OPTIONS: Option<Reminder['kind']>[] = [
  { value: 'basal', label: 'Basal insulin' },
  { value: 'medication', label: 'Medication' },
  { value: 'glucose', label: 'Reading' },
];

const CONTEXT_OPTIONS = [
  { value: null, label: 'None' },
  ...GLUCOSE_CONTEXTS.map((value) => ({ value, label: GLUCOSE_CONTEXT_LABELS[value] })),
];

interface ChipFieldProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function ChipField<Value extends string | null>({
  label,
  options,
  value,
  onChange,
}: ChipFieldProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <Text variant="caption">{label}</Text>
      <View className="flex-row flex-wrap gap-x-2 gap-y-0.5">
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </View>
  );
}

/** Adds a daily reminder when `reminder` is null, and edits it otherwise. */
export function ReminderSheet({
  reminder,
  onClose,
}: {
  reminder: Reminder | null;
  onClose: () => void;
}) {
  const { reminders, adapters } = useServices();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const todayIndex = useTodayIndex();
  const { values, updateDraft, ...form } = useReminderForm(reminder);

  function deleteReminder(deleted: Reminder) {
    if (!attemptWrite(() => reminders.removeReminder(deleted.id))) return;
    onClose();
    const action = {
      label: 'Undo',
      onPress: () => attemptWrite(() => reminders.saveReminder(deleted)),
    };
    showToast({ message: 'Reminder deleted', action });
  }

  function openMedicationForm() {
    onClose();
    navigation.navigate('MedicationForm', {});
  }

  return (
    <Sheet
      isOpen
      title={reminder ? 'Edit reminder' : 'Add reminder'}
      onClose={onClose}
      confirmClose={() => !form.isDirty || confirmDiscard()}
      footer={
        <>
          <Button
            label="Save"
            isDisabled={!form.canSave}
            onPress={() => form.saveReminder() && onClose()}
          />
          {reminder && (
            <Button label="Delete" variant="danger" onPress={() => deleteReminder(reminder)} />
          )}
        </>
      }
    >
      <ChipField
        label="Remind me about"
        options={KIND_OPTIONS}
        value={values.kind}
        onChange={(kind) => updateDraft({ kind })}
      />
      {values.kind === 'medication' && form.canSave && (
        <ChipField<string | null>
          label="Medication"
          options={form.medicationItems.map(({ id, name }) => ({ value: id, label: name }))}
          value={values.medicationId}
          onChange={(medicationId) => updateDraft({ medicationId })}
        />
      )}
      {!form.canSave && (
        <Notice
          message="Your list of medications is empty."
          action={{ label: 'Add a medication', onPress: openMedicationForm }}
        />
      )}
      {values.kind === 'glucose' && (
        <ChipField
          label="Tag"
          options={CONTEXT_OPTIONS}
          value={values.context}
          onChange={(context) => updateDraft({ context })}
        />
      )}
      <DateTimeField
        label="Every day at"
        mode="time"
        valueMs={
          resolveLocalTime(todayIndex * DAY_MS + values.minutes * MINUTE_MS, adapters.clock).timeMs
        }
        displayText={formatter.formatMinuteOfDay(values.minutes)}
        error={form.error}
        onChange={(timeMs) =>
          updateDraft({ minutes: getLocalMinuteOfDay(createZonedTime(timeMs, adapters.clock)) })
        }
      />
    </Sheet>
  );
}
