import Plus from 'lucide-react-native/icons/plus';

import { Button, Card, ChartCard, Screen, StatColumns, Text, ValueText } from '@/components';
import { formatCount, type Formatter } from '@/domain/formatter';
import { formatMgdl, formatOptionalGlucose, formatRatio } from '@/domain/statistics/descriptions';
import { type BlockRatio, MIN_PAIR_COUNT, type RatioPair } from '@/domain/statistics/ratio';
import { getLocalDayIndex, MEAL_BLOCK_LABELS } from '@/domain/time';
import { useAppNavigation, useRouteParams } from '@/navigation/navigation';
import { openEntrySheet } from '@/stores/entrySheet.store';
import { useFormatter } from '@/stores/useFormatter';

import { FigureRow } from './components/FigureRow';
import { PagedList } from './components/PagedList';
import { PeriodSelector } from './components/PeriodSelector';
import { describePairCount } from './components/RatioCard';
import { useInsights } from './hooks/useInsights';

function describePairGlucose(
  { before, after, isFollowedByFood }: RatioPair,
  formatter: Formatter,
): string {
  const beforeText = `Before ${formatOptionalGlucose(before, formatter)}`;
  if (isFollowedByFood) return `${beforeText} · more food followed`;
  if (before === null && after === null) return 'No glucose readings';
  if (after === null) return `${beforeText} · no reading after`;
  return `${beforeText} · 3 h after ${formatter.formatGlucoseValue(after)}`;
}

function OutcomeCard({ ratio: { outcome } }: { ratio: BlockRatio }) {
  const formatter = useFormatter();
  const unit = formatter.glucoseUnitLabel;
  return (
    <ChartCard title="Glucose around these meals">
      {outcome && (
        <StatColumns
          stats={[
            { label: 'Before', value: formatMgdl(outcome.beforeMgdl, formatter), unit },
            { label: '3 hours after', value: formatMgdl(outcome.afterMgdl, formatter), unit },
          ]}
        />
      )}
      <Text variant="caption">
        {outcome
          ? `The median of ${formatCount(outcome.pairCount, 'meal')}. Meals followed by more food within 3 hours, including a low treatment, are left out.`
          : `This needs ${MIN_PAIR_COUNT} meals with a reading before and 3 hours after, and no more food in between.`}
      </Text>
    </ChartCard>
  );
}

function PairsCard({ pairs }: { pairs: readonly RatioPair[] }) {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  return (
    <ChartCard title="Meals">
      <PagedList
        items={[...pairs].reverse()}
        renderItem={(pair) => (
          <FigureRow
            key={pair.timeMs}
            label={`${formatter.formatDate(getLocalDayIndex(pair))}, ${formatter.formatTime(pair)}`}
            explanation={describePairGlucose(pair, formatter)}
            value={`${formatter.formatNumber(pair.bolusUnits, 2)} u : ${formatter.formatNumber(pair.carbsG, 1)} g`}
            onPress={() => navigation.navigate('Day', { dayIndex: getLocalDayIndex(pair) })}
          />
        )}
      />
    </ChartCard>
  );
}

export function RatioDetailScreen() {
  const { block } = useRouteParams<'RatioDetail'>();
  const formatter = useFormatter();
  const ratio = useInsights().ratios.find((candidate) => candidate.block === block)!;
  return (
    <Screen
      title={`${MEAL_BLOCK_LABELS[block]} ratio`}
      footer={
        ratio.gramsPerUnit === null && (
          <Button
            icon={Plus}
            label="Add a meal"
            onPress={() => openEntrySheet({ mode: 'add', type: 'meal' })}
          />
        )
      }
    >
      <PeriodSelector />
      <Card className="gap-1">
        <Text variant="caption">{describePairCount(ratio)}</Text>
        <ValueText
          variant={ratio.gramsPerUnit === null ? 'title' : 'display'}
          value={formatRatio(ratio, formatter)}
        />
        <Text variant="caption">
          {ratio.gramsPerUnit === null
            ? `A ratio appears once ${MIN_PAIR_COUNT} meals at this time of day have a bolus within 30 minutes.`
            : 'The carbohydrates you logged for each unit of bolus taken within 30 minutes of the meal. It describes the past and is not a dose recommendation.'}
        </Text>
      </Card>
      {ratio.pairs.length > 0 && (
        <>
          <OutcomeCard ratio={ratio} />
          <PairsCard pairs={ratio.pairs} />
        </>
      )}
    </Screen>
  );
}
