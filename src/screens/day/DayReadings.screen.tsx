import { FlashList } from '@shopify/flash-list';
import Activity from 'lucide-react-native/icons/activity';
import { useCallback } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState, Screen, Text } from '@/components';
import { useRouteParams } from '@/navigation/navigation';
import type { Services } from '@/services/services';
import { useFormatter } from '@/stores/useFormatter';
import { useTodayIndex } from '@/stores/useNow';
import { useQuery } from '@/stores/useQuery';

import { ReadingRow } from './components/ReadingRow';

export function DayReadingsScreen() {
  const { dayIndex } = useRouteParams<'DayReadings'>();
  const insets = useSafeAreaInsets();
  const date = useFormatter().formatRelativeDate(dayIndex, useTodayIndex());
  const readings = useQuery(
    useCallback(({ diary }: Services) => diary.listDayReadings(dayIndex).reverse(), [dayIndex]),
    ['readings'],
  );

  return (
    <Screen title="Sensor readings" isScrollable={false}>
      {readings.length === 0 ? (
        <EmptyState icon={Activity} title="No sensor readings on this day" />
      ) : (
        <FlashList
          data={readings}
          contentContainerStyle={{ padding: 16, paddingBottom: insets.bottom + 16 }}
          ListHeaderComponent={
            <Text variant="caption" className="px-1 pb-2">
              {`${date}, newest first. Tap a faulty reading to delete it.`}
            </Text>
          }
          renderItem={({ item, index }) => (
            <ReadingRow
              reading={item}
              isFirst={index === 0}
              isLast={index === readings.length - 1}
            />
          )}
        />
      )}
    </Screen>
  );
}
