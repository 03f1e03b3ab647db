import HeartPulse from 'lucide-react-native/icons/heart-pulse';

import { Card, EmptyState, Screen } from '@/components';
import { listActivityTrends } from '@/domain/charts/trends';
import { openEntrySheet } from '@/stores/entrySheet.store';
import { useFormatter } from '@/stores/useFormatter';

import { Footnote } from './components/Footnote';
import { PeriodSelector } from './components/PeriodSelector';
import { TrendCard } from './components/TrendCard';
import { useInsights } from './hooks/useInsights';

export function ActivityTrendsScreen() {
  const { vitals, period } = useInsights();
  const trends = listActivityTrends(vitals, period, useFormatter());
  return (
    <Screen title="Heart and activity">
      <PeriodSelector />
      {trends.map((trend) => (
        <TrendCard key={trend.title} trend={trend} />
      ))}
      {trends.length > 0 ? (
        <Footnote>
          From your entries and your phone’s health data. Days without a value are left out of each
          average.
        </Footnote>
      ) : (
        <Card>
          <EmptyState
            icon={HeartPulse}
            tone="low"
            title={`No heart rate or activity in ${period.dayCount} days`}
            message="Log them here, or allow your phone’s health data in Settings."
            action={{
              label: 'Add an activity',
              onPress: () => openEntrySheet({ mode: 'add', type: 'activity' }),
            }}
          />
        </Card>
      )}
    </Screen>
  );
}
