import { cn } from 'heroui-native/utils';
import { View } from 'react-native';

import type { DiaryRow } from '@/services/diaryList/diaryDay';

import { EntryRow } from './EntryRow';
import { SensorLowRow, SensorSummaryRow } from './SensorRows';

interface DayRowProps {
  row: DiaryRow;
  isFirst: boolean;
  isLast: boolean;
  /** Makes the sensor rows buttons. */
  onOpenDay?: (dayIndex: number) => void;
}

/** One row of a day's card. The list is virtualised by row, so each draws its part of the card. */
export function DayRow({ row, isFirst, isLast, onOpenDay }: DayRowProps) {
  const openDay = onOpenDay && (() => onOpenDay(row.dayIndex));
  return (
    <View
      className={cn(
        'overflow-hidden bg-surface',
        isFirst && 'rounded-t-3xl',

        // The overlap hides the seam that a fractional row height leaves above the next row.
        isLast ? 'rounded-b-3xl' : '-mb-px pb-px',
      )}
    >
      {/* The top margin keeps the separator outside the previous row's overlap. */}
      {!isFirst && <View className="mx-4 mt-px h-px bg-separator" />}
      {row.kind === 'sensor' && <SensorSummaryRow summary={row.summary} onPress={openDay} />}
      {row.kind === 'low' && <SensorLowRow low={row.low} onPress={openDay} />}
      {row.kind === 'entry' && <EntryRow entry={row.entry} />}
    </View>
  );
}
