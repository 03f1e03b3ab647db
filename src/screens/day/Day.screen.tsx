import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useCallback, useState } from 'react';

import { Card, ChartCard, EmptyState, Screen } from '@/components';
import { GlucoseChart } from '@/components/charts/GlucoseChart';
import { isTimelineEmpty } from '@/domain/charts/timeline';
import { getTargetRange } from '@/domain/profile';
import { useRouteParams } from '@/navigation/navigation';
import { DayEntries } from '@/screens/diary/components/DayEntries';
import { DayTotals } from '@/screens/today/components/DayTotals';
import type { Services } from '@/services/services';
import { useFormatter } from '@/stores/useFormatter';
import { useTodayIndex } from '@/stores/useNow';
import { useProfile } from '@/stores/useProfile';
import { useQuery } from '@/stores/useQuery';

import { DaySensorCard } from './components/DaySensorCard';
import { DayStepper } from './components/DayStepper';

export function DayScreen() {
  const [dayIndex, setDayIndex] = useState(useRouteParams<'Day'>().dayIndex);
  const todayIndex = useTodayIndex();
  const formatter = useFormatter();
  const target = getTargetRange(useProfile());
  const { timeline, entries, sensorSummary } = useQuery(
    useCallback((services: Services) => services.today.getDayOverview(dayIndex), [dayIndex]),
    ['entries', 'readings', 'profile'],
  );

  return (
    <Screen
      title={formatter.formatRelativeDate(dayIndex, todayIndex)}
      accessory={
        <DayStepper dayIndex={dayIndex} lastDayIndex={todayIndex} onChange={setDayIndex} />
      }
    >
      {!isTimelineEmpty(timeline) && (
        <ChartCard title="Glucose" caption={formatter.glucoseUnitLabel}>
          <GlucoseChart {...{ timeline, target, formatter }} />
        </ChartCard>
      )}
      {sensorSummary && <DaySensorCard dayIndex={dayIndex} summary={sensorSummary} />}
      {entries.length > 0 && (
        <Card>
          <DayTotals entries={entries} />
        </Card>
      )}
      <DayEntries dayIndex={dayIndex} />
      {entries.length === 0 && !sensorSummary && (
        <EmptyState
          icon={CalendarOff}
          title="Nothing logged on this day"
          message="Use the arrows to see another day."
        />
      )}
    </Screen>
  );
}
