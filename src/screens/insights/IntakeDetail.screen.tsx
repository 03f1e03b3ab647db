import Utensils from 'lucide-react-native/icons/utensils';

import { Card, ChartCard, EmptyState, Screen } from '@/components';
import { listIntakeTrends } from '@/domain/charts/trends';
import { listIntakeFigures } from '@/domain/statistics/figures';
import { openEntrySheet } from '@/stores/entrySheet.store';
import { useFormatter } from '@/stores/useFormatter';

import { FigureRows } from './components/FigureRow';
import { Footnote } from './components/Footnote';
import { PeriodSelector } from './components/PeriodSelector';
import { TrendCard } from './components/TrendCard';
import { useInsights } from './hooks/useInsights';

export function IntakeDetailScreen() {
  const { intake, period } = useInsights();
  const formatter = useFormatter();
  const figures = listIntakeFigures(intake, formatter);
  return (
    <Screen title="Insulin and food">
      <PeriodSelector />
      {listIntakeTrends(intake, period, formatter).map((trend) => (
        <TrendCard key={trend.title} trend={trend} />
      ))}
      {figures.length > 0 ? (
        <>
          <ChartCard title="Daily average">
            <FigureRows figures={figures} />
          </ChartCard>
          <Footnote>
            Each average counts only the days on which you logged it, including today so far.
          </Footnote>
        </>
      ) : (
        <Card>
          <EmptyState
            icon={Utensils}
            tone="carbs"
            title={`No insulin or meals in ${period.dayCount} days`}
            action={{
              label: 'Add a meal',
              onPress: () => openEntrySheet({ mode: 'add', type: 'meal' }),
            }}
          />
        </Card>
      )}
    </Screen>
  );
}
