import { ChartCard } from '@/components';
import { formatCount } from '@/domain/formatter';
import { formatRatio } from '@/domain/statistics/descriptions';
import type { BlockRatio } from '@/domain/statistics/ratio';
import { MEAL_BLOCK_LABELS } from '@/domain/time';
import { useAppNavigation } from '@/navigation/navigation';
import { useFormatter } from '@/stores/useFormatter';

import { FigureList, FigureRow } from './FigureRow';

export function describePairCount({ pairs }: BlockRatio): string {
  return `${pairs.length === 0 ? 'No meals' : formatCount(pairs.length, 'meal')} with a bolus`;
}

export function RatioCard({ ratios }: { ratios: readonly BlockRatio[] }) {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  return (
    <ChartCard title="Insulin to carbs" caption="As logged">
      <FigureList>
        {ratios.map((ratio) => (
          <FigureRow
            key={ratio.block}
            label={MEAL_BLOCK_LABELS[ratio.block]}
            explanation={describePairCount(ratio)}
            value={formatRatio(ratio, formatter)}
            isPlaceholder={ratio.gramsPerUnit === null}
            onPress={() => navigation.navigate('RatioDetail', { block: ratio.block })}
          />
        ))}
      </FigureList>
    </ChartCard>
  );
}
