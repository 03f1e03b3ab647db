import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Repeat from 'lucide-react-native/icons/repeat';
import { View } from 'react-native';

import { ChartCard, Divider, Icon, StatColumns, Text } from '@/components';
import { describePatternFrequency, describePatternHours } from '@/domain/statistics/descriptions';
import type { SensorInsights } from '@/domain/statistics/glucoseInsights';
import type { Pattern } from '@/domain/statistics/patterns';
import { useFormatter } from '@/stores/useFormatter';

export function PatternText({ pattern }: { pattern: Pattern }) {
  const formatter = useFormatter();
  return (
    <View className="flex-row items-center gap-3">
      <Icon icon={Repeat} tone={pattern.kind} size={18} />
      <View accessible className="flex-1">
        <Text variant="label">{describePatternHours(pattern, formatter)}</Text>
        <Text variant="caption">{`On ${describePatternFrequency(pattern)}`}</Text>
      </View>
    </View>
  );
}

export function EpisodesCard({ sensor, onPress }: { sensor: SensorInsights; onPress: () => void }) {
  const { episodes, patterns } = sensor;
  const lowCount = episodes.filter((episode) => episode.kind === 'low').length;
  return (
    <ChartCard title="Lows and highs" caption="15 min or longer" onPress={onPress}>
      <StatColumns
        stats={[
          { label: 'Lows', value: String(lowCount), icon: ArrowDown, tone: 'low' },
          {
            label: 'Highs',
            value: String(episodes.length - lowCount),
            icon: ArrowUp,
            tone: 'high',
          },
        ]}
      />
      {patterns.length > 0 && <Divider />}
      {patterns.map((pattern) => (
        <PatternText key={`${pattern.kind}-${pattern.startHour}`} pattern={pattern} />
      ))}
    </ChartCard>
  );
}
