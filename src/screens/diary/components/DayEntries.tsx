import { useCallback } from 'react';
import { View } from 'react-native';

import type { Services } from '@/services/services';
import { useQuery } from '@/stores/useQuery';

import { DayRow } from './DayRow';

/** One card with a day's entries and sensor lows, newest first; nothing if it has neither. */
export function DayEntries({ dayIndex }: { dayIndex: number }) {
  const queryRows = useCallback(
    ({ diaryList }: Services) =>
      diaryList.readDay(dayIndex)?.rows.filter((row) => row.kind !== 'sensor') ?? [],
    [dayIndex],
  );
  const rows = useQuery(queryRows, ['entries', 'readings', 'profile']);
  if (rows.length === 0) return null;
  return (
    <View>
      {rows.map((row, index) => (
        <DayRow key={row.key} row={row} isFirst={index === 0} isLast={index === rows.length - 1} />
      ))}
    </View>
  );
}
