import { type Entry, filterEntries } from '@/domain/entries';
import type { Formatter } from '@/domain/formatter';
import { mergeActivity } from '@/domain/health';
import {
  calculateTotalEnergy,
  getMetricValue,
  type HealthSummary,
  type MetricStatus,
} from '@/domain/healthSummary';
import { calculateSum } from '@/domain/statistics/aggregates';

export type HealthCardId = 'restingEnergy' | 'totalEnergy' | 'activity' | 'heartRate';

export interface HealthCardContent {
  id: HealthCardId;
  label: string;
  /** Decides what the card shows when it has no `figure`. */
  status: MetricStatus;
  figure: { value: string; unit: string; caption: string } | null;
}

function sumLoggedValues(values: readonly (number | null)[]): number | null {
  const loggedValues = values.filter((value) => value !== null);
  return loggedValues.length > 0 ? calculateSum(loggedValues) : null;
}

function describeRestingEnergy(
  { restingEnergy }: HealthSummary,
  formatter: Formatter,
): HealthCardContent {
  const kcal = getMetricValue(restingEnergy);
  return {
    id: 'restingEnergy',
    label: 'Resting Energy',
    status: restingEnergy.status,
    figure:
      kcal === null
        ? null
        : { value: formatter.formatNumber(kcal), unit: 'kcal', caption: 'So far today' },
  };
}

function describeTotalEnergy(summary: HealthSummary, formatter: Formatter): HealthCardContent {
  const total = calculateTotalEnergy(summary);
  const totalKcal = getMetricValue(total);
  const activeKcal = getMetricValue(summary.activeEnergy);
  const noActiveCaption =
    summary.recordedEnergyKcal === null ? 'No active energy yet' : 'So far today';
  const caption =
    activeKcal === null ? noActiveCaption : `${formatter.formatNumber(activeKcal)} kcal active`;
  const card = { id: 'totalEnergy', label: 'Total Energy', status: total.status } as const;
  if (totalKcal !== null) {
    return { ...card, figure: { value: formatter.formatNumber(totalKcal), unit: 'kcal', caption } };
  }
  const hasOnlyActiveEnergy = total.status === 'ok' && activeKcal !== null;
  return { ...card, figure: hasOnlyActiveEnergy ? { value: '—', unit: '', caption } : null };
}

function describeActivity(
  summary: HealthSummary,
  entries: readonly Entry[],
  formatter: Formatter,
): HealthCardContent {
  const activities = filterEntries(entries, 'activity');
  const steps = mergeActivity(
    getMetricValue(summary.steps),
    sumLoggedValues(activities.map((activity) => activity.steps)),
  );
  const minutes = mergeActivity(
    getMetricValue(summary.activityMinutes),
    sumLoggedValues(activities.map((activity) => activity.activityMin)),
  );
  const { status } = summary.steps.status === 'off' ? summary.activityMinutes : summary.steps;
  const card = { id: 'activity', label: 'Activity', status } as const;
  if (steps !== null) {
    const caption =
      minutes === null ? 'So far today' : `${formatter.formatNumber(minutes)} min active`;
    return { ...card, figure: { value: formatter.formatNumber(steps), unit: 'steps', caption } };
  }
  if (minutes === null) return { ...card, figure: null };
  return {
    ...card,
    figure: { value: formatter.formatNumber(minutes), unit: 'min', caption: 'So far today' },
  };
}

function describeHeartRate(
  { heartRate }: HealthSummary,
  entries: readonly Entry[],
  formatter: Formatter,
): HealthCardContent {
  const card = { id: 'heartRate', label: 'Heart rate', status: heartRate.status } as const;
  const stored = getMetricValue(heartRate);
  const logged = filterEntries(entries, 'heartRate').at(-1);
  if (logged) {
    const average = stored ? ` · average ${formatter.formatNumber(stored.averageBpm)}` : '';
    const caption = `At ${formatter.formatTime(logged)}${average}`;
    return { ...card, figure: { value: formatter.formatNumber(logged.bpm), unit: 'bpm', caption } };
  }
  if (!stored) return { ...card, figure: null };
  const caption = `Average (${formatter.formatNumber(stored.minimumBpm)}–${formatter.formatNumber(stored.maximumBpm)})`;
  return {
    ...card,
    figure: { value: formatter.formatNumber(stored.averageBpm), unit: 'bpm', caption },
  };
}

/** `entries` are those of the summary's day. A card that is off shows only what the user logged. */
export function listHealthCards(
  summary: HealthSummary,
  entries: readonly Entry[],
  formatter: Formatter,
): HealthCardContent[] {
  return [
    describeRestingEnergy(summary, formatter),
    describeTotalEnergy(summary, formatter),
    describeActivity(summary, entries, formatter),
    describeHeartRate(summary, entries, formatter),
  ].filter(({ status, figure }) => status !== 'off' || figure !== null);
}
