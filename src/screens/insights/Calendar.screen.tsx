import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { Card, IconButton, Screen, Text } from '@/components';
import { FIXED_TEXT_PROPS } from '@/components/charts/AxisLabel';
import { ChartLegend, type LegendItem } from '@/components/charts/ChartLegend';
import { getCalendarMonth } from '@/domain/calendar';
import type { Services } from '@/services/services';
import { useFormatter } from '@/stores/useFormatter';
import { useTodayIndex } from '@/stores/useNow';
import { useQuery } from '@/stores/useQuery';

import { CalendarDay, IN_RANGE_LEVELS } from './components/CalendarDay';
import { Footnote } from './components/Footnote';

const LEGEND_ITEMS: LegendItem[] = [
  ...IN_RANGE_LEVELS.map(({ label, tone }) => ({
    label,
    color: `${tone}Fill` as const,
    opacity: 0.55,
  })),
  { label: 'Had a low', color: 'veryLowFill' },
];

export function CalendarScreen() {
  const formatter = useFormatter();
  const todayIndex = useTodayIndex();
  const [monthOffset, setMonthOffset] = useState(0);
  const { firstDayIndex, lastDayIndex, weeks } = getCalendarMonth(
    todayIndex,
    monthOffset,
    formatter.locale.firstWeekday,
  );
  const queryDays = useCallback(
    (services: Services) => services.insights.summarizeDays(firstDayIndex, lastDayIndex),
    [firstDayIndex, lastDayIndex],
  );
  const daysByIndex = useQuery(queryDays, ['entries', 'readings', 'profile']);

  return (
    <Screen title="Calendar">
      <Card className="px-2">
        <View className="flex-row items-center gap-2 px-2">
          <Text variant="heading" role="heading" aria-live="polite" className="flex-1">
            {formatter.formatDate(firstDayIndex, 'monthYear')}
          </Text>
          <IconButton
            icon={ChevronLeft}
            accessibilityLabel="Previous month"
            onPress={() => setMonthOffset(monthOffset - 1)}
          />
          <IconButton
            icon={ChevronRight}
            accessibilityLabel="Next month"
            isDisabled={monthOffset === 0}
            onPress={() => setMonthOffset(monthOffset + 1)}
          />
        </View>
        <View>
          <View aria-hidden className="flex-row pb-1">
            {weeks[0]!.map((dayIndex) => (
              <Text
                key={dayIndex}
                variant="caption"
                {...FIXED_TEXT_PROPS}
                className="flex-1 text-center"
              >
                {formatter.formatDate(dayIndex, 'weekday')}
              </Text>
            ))}
          </View>
          {weeks.map((week) => (
            <View key={week[0]} className="flex-row">
              {week.map((dayIndex) =>
                dayIndex < firstDayIndex || dayIndex > lastDayIndex ? (
                  <View key={dayIndex} className="flex-1 p-0.5" />
                ) : (
                  <CalendarDay
                    key={dayIndex}
                    dayIndex={dayIndex}
                    todayIndex={todayIndex}
                    glucose={daysByIndex.get(dayIndex)}
                  />
                ),
              )}
            </View>
          ))}
        </View>
        <View className="px-2">
          <ChartLegend items={LEGEND_ITEMS} />
        </View>
      </Card>
      <Footnote>
        The bold figure is the day’s percentage in range, from the sensor or else from finger
        pricks. Tap a day for its chart and entries.
      </Footnote>
    </Screen>
  );
}
