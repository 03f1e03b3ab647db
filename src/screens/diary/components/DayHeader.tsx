import { Pressable } from 'react-native';

import { Text } from '@/components';
import type { DiaryDay } from '@/services/diaryList/diaryDay';
import { useFormatter } from '@/stores/useFormatter';
import { useTodayIndex } from '@/stores/useNow';

interface DayHeaderProps {
  day: DiaryDay;
  onOpenDay: (dayIndex: number) => void;
}

export function DayHeader({ day, onOpenDay }: DayHeaderProps) {
  const formatter = useFormatter();
  const title = formatter.formatRelativeDate(day.dayIndex, useTodayIndex());
  const totalTexts = [
    day.insulinUnits !== null && `${formatter.formatNumber(day.insulinUnits, 3)} u`,
    day.carbsG !== null && `${formatter.formatNumber(day.carbsG, 1)} g`,
  ].filter(Boolean);

  return (
    <Pressable
      role="button"
      aria-label={[title, ...totalTexts].join(', ')}
      accessibilityHint="Opens this day's chart and totals"
      onPress={() => onOpenDay(day.dayIndex)}
      className="min-h-12 flex-row flex-wrap items-baseline justify-between gap-x-3 bg-background px-1 pt-3.5 pb-2 active:opacity-60"
    >
      <Text variant="heading">{title}</Text>
      <Text variant="caption">{totalTexts.join(' · ')}</Text>
    </Pressable>
  );
}
