import Plus from 'lucide-react-native/icons/plus';

import { Button, ChartCard, ProgressBar, Screen, Text } from '@/components';
import { createLabTrend } from '@/domain/charts/trends';
import { MIN_A1C_COVERED_MINUTES } from '@/domain/statistics/a1c';
import { getLocalDayIndex } from '@/domain/time';
import { openEntrySheet } from '@/stores/entrySheet.store';
import { useFormatter } from '@/stores/useFormatter';

import { A1cCard, addLabResult } from './components/A1cCard';
import { FigureRow } from './components/FigureRow';
import { Footnote } from './components/Footnote';
import { PagedList } from './components/PagedList';
import { TrendCard } from './components/TrendCard';
import { useInsights } from './hooks/useInsights';

function CoverageCard({ coveredMinutes }: { coveredMinutes: number }) {
  const progress = coveredMinutes / MIN_A1C_COVERED_MINUTES;
  return (
    <ChartCard title="Towards an estimate" caption={`${Math.floor(progress * 100)} %`}>
      <ProgressBar progress={progress} accessibilityLabel="Sensor data collected" />
      <Text variant="caption">It needs sensor readings for 70 % of the last 14 days.</Text>
    </ChartCard>
  );
}

export function A1cDetailScreen() {
  const { a1c, period } = useInsights();
  const formatter = useFormatter();
  const labTrend = createLabTrend(a1c.labResults, period.lastDayIndex, formatter);
  return (
    <Screen
      title="HbA1c"
      footer={<Button icon={Plus} label="Add a lab result" onPress={addLabResult} />}
    >
      <A1cCard a1c={a1c} />
      <Footnote>
        The estimate converts the sensor average of the last 14 days. A lab test reflects about
        three months, so the two can differ.
      </Footnote>
      {a1c.estimatePercent === null && a1c.coveredMinutes > 0 && (
        <CoverageCard coveredMinutes={a1c.coveredMinutes} />
      )}
      {labTrend && <TrendCard trend={labTrend} />}
      {a1c.labResults.length > 0 && (
        <ChartCard title="Lab results">
          <PagedList
            items={[...a1c.labResults].reverse()}
            renderItem={(entry) => (
              <FigureRow
                key={entry.id}
                label={formatter.formatDate(getLocalDayIndex(entry), 'dayMonthYear')}
                explanation={entry.note}
                value={formatter.formatA1c(entry.percent)}
                unit={formatter.a1cUnitLabel}
                onPress={() => openEntrySheet({ mode: 'edit', entry })}
              />
            )}
          />
        </ChartCard>
      )}
    </Screen>
  );
}
