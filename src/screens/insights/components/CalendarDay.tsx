import { cn } from 'heroui-native/utils';
import { Pressable, View } from 'react-native';

import { Text, TONE_CLASSES, type Tone } from '@/components';
import { FIXED_TEXT_PROPS } from '@/components/charts/AxisLabel';
import { getDayOfMonth } from '@/domain/calendar';
import type { DayGlucose } from '@/domain/statistics/dayGlucose';
import { roundRangePercents } from '@/domain/statistics/summary';
import { useAppNavigation } from '@/navigation/navigation';
import { useFormatter } from '@/stores/useFormatter';

/** In descending order; a day takes the first level that it reaches. */
export const IN_RANGE_LEVELS = [
  { minPercent: 71, label: 'Over 70 %', tone: 'inRange', className: 'bg-in-range-fill/25' },
  { minPercent: 50, label: '50–70 %', tone: 'high', className: 'bg-high-fill/25' },
  { minPercent: 0, label: 'Under 50 %', tone: 'veryHigh', className: 'bg-very-high-fill/35' },
] as const satisfies readonly {
  minPercent: number;
  label: string;
  tone: Tone;
  className: string;
}[];

interface CalendarDayProps {
  dayIndex: number;
  todayIndex: number;
  glucose: DayGlucose | undefined;
}

export function CalendarDay({ dayIndex, todayIndex, glucose }: CalendarDayProps) {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const rangePercents = glucose?.summary.rangePercents;
  const percent = rangePercents && roundRangePercents(rangePercents).inRange;
  const level =
    percent === undefined
      ? undefined
      : IN_RANGE_LEVELS.find(({ minPercent }) => percent >= minPercent);
  const hasLow = rangePercents !== undefined && rangePercents.low + rangePercents.veryLow > 0;
  const isFuture = dayIndex > todayIndex && !glucose;
  const description = [
    `${formatter.formatDate(dayIndex, 'weekday')} ${getDayOfMonth(dayIndex)}`,
    percent === undefined ? 'no readings' : `${percent} % in range`,
    ...(glucose?.source === 'manual' ? ['from finger pricks'] : []),
    ...(hasLow ? ['had a low'] : []),
  ].join(', ');
  return (
    <Pressable
      role="button"
      aria-label={description}
      disabled={isFuture}
      onPress={() => navigation.navigate('Day', { dayIndex })}
      className="flex-1 p-0.5 active:opacity-60"
    >
      <View
        className={cn(
          'h-14 items-center rounded-xl border-2 border-transparent pt-1',
          level?.className ?? (!isFuture && TONE_CLASSES.muted.tint),
          dayIndex === todayIndex && 'border-foreground',
        )}
      >
        <Text variant="caption" tone={isFuture ? 'muted' : 'foreground'} {...FIXED_TEXT_PROPS}>
          {getDayOfMonth(dayIndex)}
        </Text>
        <Text variant="label" className="font-bold tracking-tight" {...FIXED_TEXT_PROPS}>
          {percent}
        </Text>
        {hasLow && <View className="absolute bottom-0.5 size-1.5 rounded-full bg-very-low-fill" />}
      </View>
    </Pressable>
  );
}
