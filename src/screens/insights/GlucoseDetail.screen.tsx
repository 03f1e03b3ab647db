import { cn } from 'heroui-native/utils';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { View } from 'react-native';

import { Card, ChartCard, Icon, Screen } from '@/components';
import { RANGE_FILL_CLASSES } from '@/components/charts/RangeBar';
import { formatDuration } from '@/domain/formatter';
import { GLUCOSE_RANGE_LABELS, type TargetRange } from '@/domain/glucose';
import {
  describeGoal,
  describeRangeBounds,
  describeSource,
  listDescendingRanges,
} from '@/domain/statistics/descriptions';
import { listChangeFigures, listGlucoseFigures } from '@/domain/statistics/figures';
import type { GlucoseInsights } from '@/domain/statistics/glucoseInsights';
import type { RangeGoal } from '@/domain/statistics/goals';
import { formatRangePercent } from '@/domain/statistics/summary';
import { DAY_MS } from '@/domain/time';
import { useFormatter } from '@/stores/useFormatter';

import { FigureList, FigureRow, FigureRows } from './components/FigureRow';
import { Footnote } from './components/Footnote';
import { NoGlucoseCard } from './components/NoGlucoseCard';
import { PeriodSelector } from './components/PeriodSelector';
import { useInsights } from './hooks/useInsights';

function RangesCard({ glucose, target }: { glucose: GlucoseInsights; target: TargetRange }) {
  const formatter = useFormatter();
  const { rangePercents } = glucose.summary;
  return (
    <ChartCard title="Ranges" caption={describeSource(glucose)}>
      <FigureList>
        {listDescendingRanges(target).map((range) => {
          const bounds = `${describeRangeBounds(range, target, formatter)} ${formatter.glucoseUnitLabel}`;
          const dailyTime = formatDuration((rangePercents[range] / 100) * DAY_MS);
          return (
            <FigureRow
              key={range}
              leading={
                <View
                  className={cn('w-1.5 self-stretch rounded-full', RANGE_FILL_CLASSES[range])}
                />
              }
              label={GLUCOSE_RANGE_LABELS[range]}
              explanation={glucose.sensor ? `${bounds}\n${dailyTime} a day` : bounds}
              value={formatRangePercent(rangePercents, range)}
            />
          );
        })}
      </FigureList>
    </ChartCard>
  );
}

function GoalsCard({ goals }: { goals: readonly RangeGoal[] }) {
  const formatter = useFormatter();
  return (
    <>
      <ChartCard title="Goals">
        <FigureList>
          {goals.map((goal) => (
            <FigureRow
              key={goal.label}
              leading={
                <Icon
                  icon={goal.isMet ? CircleCheck : CircleDashed}
                  tone={goal.isMet ? 'inRange' : 'muted'}
                />
              }
              label={goal.label}
              explanation={`${goal.isMet ? 'Within' : 'Outside'} the goal of ${describeGoal(goal)}`}
              value={formatter.formatFixed(goal.percent, 1)}
              unit="%"
            />
          ))}
        </FigureList>
      </ChartCard>
      <Footnote>
        These are the international consensus goals for most people with diabetes. Your care team
        may set others.
      </Footnote>
    </>
  );
}

export function GlucoseDetailScreen() {
  const { glucose, period, target } = useInsights();
  const formatter = useFormatter();
  const goals = glucose?.sensor?.goals ?? [];
  return (
    <Screen title="Glucose">
      <PeriodSelector />
      {glucose ? (
        <>
          <RangesCard glucose={glucose} target={target} />
          <Card className="py-3">
            <FigureRows figures={listGlucoseFigures(glucose, formatter)} />
          </Card>
          {glucose.change && (
            <ChartCard title="Change">
              <FigureRows figures={listChangeFigures(glucose, period, formatter)} />
            </ChartCard>
          )}
          {goals.length > 0 && <GoalsCard goals={goals} />}
        </>
      ) : (
        <NoGlucoseCard period={period} />
      )}
    </Screen>
  );
}
