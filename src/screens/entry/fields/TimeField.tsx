import { type Control, useController, useFormState, useWatch } from 'react-hook-form';

import { DateTimeField, FieldMessage } from '@/components';
import type { Entry } from '@/domain/entries';
import {
  convertFromPickerMs,
  convertToPickerMs,
  resolveEntryTime,
} from '@/domain/logging/entryTime';
import type { EntryFormValues, EntrySubmission } from '@/domain/logging/formValues';
import { isFromOtherTimeZone } from '@/domain/recordedTimeZone';
import { FUTURE_TOLERANCE_MS, getLocalDayIndex, MINUTE_MS } from '@/domain/time';
import { useServices } from '@/stores/ServicesContext';
import { useFormatter } from '@/stores/useFormatter';
import { useNowMs, useTodayIndex } from '@/stores/useNow';

interface TimeFieldProps {
  control: Control<EntryFormValues, unknown, EntrySubmission>;
  storedEntry?: Entry;
}

function isSameMinute(firstMs: number, secondMs: number): boolean {
  return Math.floor(firstMs / MINUTE_MS) === Math.floor(secondMs / MINUTE_MS);
}

export function TimeField({ control, storedEntry }: TimeFieldProps) {
  const { clock } = useServices().adapters;
  const formatter = useFormatter();
  const nowMs = useNowMs();
  const todayIndex = useTodayIndex();
  const { field } = useController({ control, name: 'timeMs' });
  const isDateOnly = useWatch({ control, name: 'type' }) === 'labA1c';

  const time = resolveEntryTime(field.value ?? nowMs, clock, storedEntry);
  const maximumTime = resolveEntryTime(nowMs + FUTURE_TOLERANCE_MS, clock, storedEntry);
  const dateText = formatter.formatRelativeDate(getLocalDayIndex(time), todayIndex);
  const dateTimeText = `${field.value === null ? 'Now' : dateText}, ${formatter.formatTime(time)}`;

  function changeTime(pickerMs: number) {
    const timeMs = convertFromPickerMs(pickerMs, time, maximumTime.timeMs, clock);
    // The picker drops seconds, so confirming it unchanged must not count as a new time.
    const isStoredTime = storedEntry && isSameMinute(timeMs, storedEntry.timeMs);
    field.onChange(isStoredTime ? storedEntry.timeMs : timeMs);
  }

  return (
    <DateTimeField
      variant="pill"
      label={isDateOnly ? 'Date' : 'Time'}
      mode={isDateOnly ? 'date' : 'datetime'}
      displayText={isDateOnly ? dateText : dateTimeText}
      valueMs={convertToPickerMs(time, clock)}
      maximumMs={convertToPickerMs(maximumTime, clock)}
      onChange={changeTime}
    />
  );
}

/** The error or hint of `TimeField`, for which the sheet's title row has no room. */
export function TimeMessage({ storedEntry }: Pick<TimeFieldProps, 'storedEntry'>) {
  const { clock } = useServices().adapters;
  const { errors } = useFormState<EntryFormValues>({ name: 'timeMs' });
  const hint =
    storedEntry && isFromOtherTimeZone(storedEntry, clock)
      ? 'Shown in the time zone where it was logged'
      : undefined;
  return <FieldMessage error={errors.timeMs?.message} hint={hint} />;
}
