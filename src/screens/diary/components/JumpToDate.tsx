import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { IconButton, PillButton, Text } from '@/components';
import { createZonedTime, DAY_MS, getLocalDayIndex, resolveLocalTime } from '@/domain/time';
import { useServices } from '@/stores/ServicesContext';
import { useFormatter } from '@/stores/useFormatter';
import { useTodayIndex } from '@/stores/useNow';
import { useServiceState } from '@/stores/useServiceState';

const LABEL = 'Jump to a date';

interface JumpToDateProps {
  /** Null stands for today. */
  dayIndex: number | null;
  onChange: (dayIndex: number | null) => void;
}

export function JumpToDateButton({ dayIndex, onChange }: JumpToDateProps) {
  const { DateTimePicker, clock } = useServices().adapters;
  const todayIndex = useTodayIndex();
  const [openedAtMs, setOpenedAtMs] = useState<number | null>(null);

  // The picker is a system window, which would stay above the app lock.
  const { isLocked } = useServiceState(useServices().appLock.state);
  if (isLocked && openedAtMs !== null) setOpenedAtMs(null);

  function openPicker() {
    Keyboard.dismiss();
    setOpenedAtMs(clock.getTimeMs());
  }

  function selectDate(timeMs: number) {
    const selectedDayIndex = getLocalDayIndex(createZonedTime(timeMs, clock));
    setOpenedAtMs(null);
    onChange(selectedDayIndex < todayIndex ? selectedDayIndex : null);
  }

  return (
    <View>
      <IconButton icon={CalendarDays} accessibilityLabel={LABEL} onPress={openPicker} />
      {openedAtMs !== null && (
        <DateTimePicker
          label={LABEL}
          mode="date"
          valueMs={
            dayIndex === null ? openedAtMs : resolveLocalTime(dayIndex * DAY_MS, clock).timeMs
          }
          maximumMs={openedAtMs}
          onConfirm={selectDate}
          onCancel={() => setOpenedAtMs(null)}
        />
      )}
    </View>
  );
}

/** Says that newer days are hidden, and offers the way back to them. */
export function JumpToDateNotice({ dayIndex, onChange }: JumpToDateProps) {
  const formatter = useFormatter();
  if (dayIndex === null) return null;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 pl-1">
      <Text variant="label" tone="muted" className="shrink">
        {`${formatter.formatDate(dayIndex, 'dayMonthYear')} and earlier`}
      </Text>
      <PillButton label="Back to today" tone="link" onPress={() => onChange(null)} />
    </View>
  );
}
