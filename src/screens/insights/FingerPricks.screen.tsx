import Droplet from 'lucide-react-native/icons/droplet';

import { Card, ChartCard, EmptyState, Screen, Text } from '@/components';
import { GLUCOSE_CONTEXT_LABELS } from '@/domain/entryTypes';
import { describeReadingSpan } from '@/domain/statistics/descriptions';
import type { ReadingGroup } from '@/domain/statistics/manualReadings';
import { MEAL_BLOCK_LABELS } from '@/domain/time';
import { openEntrySheet } from '@/stores/entrySheet.store';
import { useFormatter } from '@/stores/useFormatter';

import { FigureList, FigureRow } from './components/FigureRow';
import { PeriodSelector } from './components/PeriodSelector';
import { FingerPricksCard } from './components/TimeOfDayCards';
import { useInsights } from './hooks/useInsights';

interface GroupListProps<Key extends string> {
  groups: readonly ReadingGroup<Key>[];
  labels: Record<Key, string>;
}

function GroupList<Key extends string>({ groups, labels }: GroupListProps<Key>) {
  const formatter = useFormatter();
  return (
    <FigureList>
      {groups.map((group) => (
        <FigureRow
          key={group.key}
          label={labels[group.key]}
          explanation={
            group.readingCount === 1
              ? '1 reading'
              : `${group.readingCount} readings, ${describeReadingSpan(group, formatter)}`
          }
          value={formatter.formatGlucose(group.meanMmol)}
          unit={formatter.glucoseUnitLabel}
        />
      ))}
    </FigureList>
  );
}

export function FingerPricksScreen() {
  const insights = useInsights();
  const { readings, contexts, blocks } = insights.manual;
  return (
    <Screen title="Finger pricks">
      <PeriodSelector />
      {readings.length === 0 ? (
        <Card>
          <EmptyState
            icon={Droplet}
            title={`No finger pricks in ${insights.period.dayCount} days`}
            action={{
              label: 'Add a reading',
              onPress: () => openEntrySheet({ mode: 'add', type: 'glucose' }),
            }}
          />
        </Card>
      ) : (
        <>
          <FingerPricksCard insights={insights} />
          <ChartCard title="By context" caption="Average">
            {contexts.length > 0 ? (
              <GroupList groups={contexts} labels={GLUCOSE_CONTEXT_LABELS} />
            ) : (
              <Text tone="muted">
                Mark a reading as fasting, before or after a meal, or bedtime to compare them here.
              </Text>
            )}
          </ChartCard>
          <ChartCard title="By part of the day" caption="Average">
            <GroupList groups={blocks} labels={MEAL_BLOCK_LABELS} />
          </ChartCard>
        </>
      )}
    </Screen>
  );
}
