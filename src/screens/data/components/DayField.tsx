import { DateTimeField } from '@/components';
import { createZonedTime, getDayRange, getLocalDayIndex } from '@/domain/time';
import { useServices } from '@/stores/ServicesContext';
import { useFormatter } from '@/stores/useFormatter';
import { useNowMs } from '@/stores/useNow';

interface DayFieldProps {
  label: string;
  dayIndex: number;
  onChange: (dayIndex: number) => void;
  error?: string;
}

/** Picks a local date up to today. */
export function DayField({ label, dayIndex, onChange, error }: DayFieldProps) {
  const { clock } = useServices().adapters;
  return (
    <DateTimeField
      label={label}
      mode="date"
      valueMs={getDayRange(dayIndex, clock).startMs}
      maximumMs={useNowMs()}
      displayText={useFormatter().formatDate(dayIndex, 'dayMonthYear')}
      onChange={(timeMs) => onChange(getLocalDayIndex(createZonedTime(timeMs, clock)))}
      error={error}
    />
  );
}
