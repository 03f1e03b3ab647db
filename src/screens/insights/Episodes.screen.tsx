import { useState } from 'react';
import { View } from 'react-native';

import { Card, ChartCard, PillButton, Screen, Text } from '@/components';
import { formatCount, formatDuration } from '@/domain/formatter';
import { classifyGlucose, type TargetRange } from '@/domain/glucose';
import { calculateMedian } from '@/domain/statistics/aggregates';
import { formatMgdl } from '@/domain/statistics/descriptions';
import { type Episode, EPISODE_MINUTES, type EpisodeKind } from '@/domain/statistics/episodes';
import type { Pattern } from '@/domain/statistics/patterns';
import { getLocalDayIndex } from '@/domain/time';
import { useAppNavigation } from '@/navigation/navigation';
import { useFormatter } from '@/stores/useFormatter';

import { PatternText } from './components/EpisodesCard';
import { FigureRow } from './components/FigureRow';
import { Footnote } from './components/Footnote';
import { NoSensorCard } from './components/NoSensorCard';
import { PagedList } from './components/PagedList';
import { PeriodSelector } from './components/PeriodSelector';
import { useInsights } from './hooks/useInsights';

const COLLAPSED_DAY_COUNT = 7;

function PatternCard({ pattern }: { pattern: Pattern }) {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const dayIndexes = [...pattern.dayIndexes].reverse();
  const hiddenCount = isExpanded ? 0 : dayIndexes.length - COLLAPSED_DAY_COUNT;
  return (
    <Card>
      <PatternText pattern={pattern} />
      <View className="flex-row flex-wrap gap-x-2 gap-y-1">
        {dayIndexes.slice(0, isExpanded ? undefined : COLLAPSED_DAY_COUNT).map((dayIndex) => (
          <PillButton
            key={dayIndex}
            label={formatter.formatDate(dayIndex)}
            onPress={() => navigation.navigate('Day', { dayIndex })}
          />
        ))}
        {hiddenCount > 0 && (
          <PillButton
            label={`${hiddenCount} more`}
            tone="link"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
    </Card>
  );
}

interface EpisodeListProps {
  kind: EpisodeKind;
  episodes: readonly Episode[];
  target: TargetRange;
}

function EpisodeList({ kind, episodes, target }: EpisodeListProps) {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const items = episodes.filter((episode) => episode.kind === kind).reverse();
  const medianMs = calculateMedian(items.map((episode) => episode.durationMs));
  const title = kind === 'low' ? 'Lows' : 'Highs';
  if (medianMs === null) {
    const threshold =
      kind === 'low'
        ? `below ${formatMgdl(target.lowMgdl, formatter)}`
        : `above ${formatMgdl(target.highMgdl, formatter)}`;
    return (
      <ChartCard title={title}>
        <Text tone="muted">{`The sensor recorded no ${EPISODE_MINUTES} minutes in a row ${threshold} ${formatter.glucoseUnitLabel}.`}</Text>
      </ChartCard>
    );
  }
  return (
    <ChartCard
      title={title}
      caption={`${formatCount(items.length, 'time')}, typically ${formatDuration(medianMs)}`}
    >
      <PagedList
        items={items}
        renderItem={(episode) => (
          <FigureRow
            key={episode.timeMs}
            label={formatter.formatDate(getLocalDayIndex(episode), 'weekdayDayMonth')}
            explanation={`${formatter.formatTime(episode)} for ${formatDuration(episode.durationMs)}`}
            value={formatter.formatGlucoseValue(episode.extreme)}
            unit={formatter.glucoseUnitLabel}
            tone={classifyGlucose(episode.extreme, target)}
            onPress={() => navigation.navigate('Day', { dayIndex: getLocalDayIndex(episode) })}
          />
        )}
      />
    </ChartCard>
  );
}

export function EpisodesScreen() {
  const { glucose, period, target } = useInsights();
  const sensor = glucose?.sensor;
  return (
    <Screen title="Lows and highs">
      <PeriodSelector />
      {sensor ? (
        <>
          {sensor.patterns.map((pattern) => (
            <PatternCard key={`${pattern.kind}-${pattern.startHour}`} pattern={pattern} />
          ))}
          <EpisodeList kind="low" episodes={sensor.episodes} target={target} />
          <EpisodeList kind="high" episodes={sensor.episodes} target={target} />
          <Footnote>
            {`A low or high starts after ${EPISODE_MINUTES} minutes outside your target and ends after ${EPISODE_MINUTES} minutes back inside. Each row shows its lowest or highest reading.`}
          </Footnote>
        </>
      ) : (
        <NoSensorCard period={period} />
      )}
    </Screen>
  );
}
