import type { HeartRateSummary, ImportMetric, TotalMetric } from './health';

/**
 * `silent`: nothing arrived for a week from a store that does not disclose refused access.
 * `off`: the metric is switched off, or the phone has no health store.
 */
export type MetricState<Value> =
  | { status: 'ok'; value: Value | null }
  | { status: 'off' | 'loading' | 'denied' | 'silent' | 'failed' };

export type MetricStatus = MetricState<unknown>['status'];

/** The store's aggregates from local midnight to the latest read. */
export type HealthSummary = Record<TotalMetric, MetricState<number>> & {
  dayIndex: number;
  heartRate: MetricState<HeartRateSummary>;
  /** The store's own total, which is read only when it has no resting energy. */
  recordedEnergyKcal: number | null;
};

export type ImportStatuses = Partial<Record<ImportMetric, MetricStatus>>;

export function getMetricValue<Value>(state: MetricState<Value>): Value | null {
  return state.status === 'ok' ? state.value : null;
}

export function isAccessNeeded(status: MetricStatus | undefined): boolean {
  return status === 'denied' || status === 'silent';
}

/** Active plus resting energy, each rounded first so that the displayed figures add up. */
export function calculateTotalEnergy({
  activeEnergy,
  restingEnergy,
  recordedEnergyKcal,
}: HealthSummary): MetricState<number> {
  if (activeEnergy.status === 'off' || restingEnergy.status === 'off') return { status: 'off' };
  if (recordedEnergyKcal !== null) return { status: 'ok', value: Math.round(recordedEnergyKcal) };
  if (restingEnergy.status !== 'ok') return restingEnergy;
  if (activeEnergy.status !== 'ok') return activeEnergy;
  // Active energy alone is not a total, whereas a day can start without any activity.
  if (restingEnergy.value === null) return restingEnergy;
  return {
    status: 'ok',
    value: Math.round(restingEnergy.value) + Math.round(activeEnergy.value ?? 0),
  };
}
