import { SUMMARY_METRICS, type SummaryMetric, type TotalMetric } from '@/domain/health';
import type { HealthSummary, MetricState } from '@/domain/healthSummary';
import { WritableState } from '@/domain/state';
import { DAY_MS, getDayRange, type TimeRange } from '@/domain/time';
import type { HealthResult } from '@/platform/health/healthStore';

import type { ServiceContext } from '../serviceContext';

const SILENCE_DURATION_MS = 7 * DAY_MS;

type RangeReader<Value> = (range: TimeRange) => Promise<HealthResult<Value | null>>;

const OFF = { status: 'off' } as const;

/** Reads today's aggregates. They are kept in memory only, so an old figure never returns. */
export class SummaryReader {
  readonly state: WritableState<HealthSummary>;

  constructor(
    private readonly context: ServiceContext,
    private readonly isMetricEnabled: (metric: SummaryMetric) => boolean,
  ) {
    const dayIndex = context.time.todayIndex.getState();
    this.state = new WritableState<HealthSummary>(
      {
        dayIndex,
        steps: OFF,
        activityMinutes: OFF,
        activeEnergy: OFF,
        restingEnergy: OFF,
        heartRate: OFF,
        recordedEnergyKcal: null,
      },
      context.adapters.logError,
    );
  }

  async readSummary(): Promise<void> {
    const { healthStore, clock } = this.context.adapters;
    const dayIndex = this.context.time.todayIndex.getState();
    // Android derives resting energy for the whole range, so the range ends now. It is never empty.
    const { startMs } = getDayRange(dayIndex, clock);
    const today = { startMs, endMs: Math.max(clock.getTimeMs(), startMs + 1) };
    const previous = this.publishLoadingStates(dayIndex);
    const readTotal = (metric: TotalMetric) =>
      this.readMetric(metric, today, previous[metric], (range) =>
        healthStore.readTotal(metric, range),
      );

    const [steps, activityMinutes, activeEnergy, restingEnergy, heartRate] = await Promise.all([
      readTotal('steps'),
      readTotal('activityMinutes'),
      readTotal('activeEnergy'),
      readTotal('restingEnergy'),
      this.readMetric('heartRate', today, previous.heartRate, (range) =>
        healthStore.readHeartRateSummary(range),
      ),
    ]);
    const lacksRestingEnergy = restingEnergy.status === 'ok' && restingEnergy.value === null;
    const recordedEnergyKcal = lacksRestingEnergy ? await this.readRecordedEnergy(today) : null;
    this.state.setState({
      dayIndex,
      steps,
      activityMinutes,
      activeEnergy,
      restingEnergy,
      heartRate,
      recordedEnergyKcal,
    });
  }

  private async readRecordedEnergy(today: TimeRange): Promise<number | null> {
    const { healthStore, logError } = this.context.adapters;
    const result = await healthStore.readRecordedEnergy(today);
    if (result.status === 'failed') logError('read health total energy', result.error);
    return result.status === 'ok' ? result.value : null;
  }

  /** Replaces the figures of another day, and each metric that has just been switched on. */
  private publishLoadingStates(dayIndex: number): HealthSummary {
    const summary = { ...this.state.getState() };
    for (const metric of SUMMARY_METRICS) {
      const isOutdated = summary.dayIndex !== dayIndex || summary[metric].status === 'off';
      if (!this.isMetricEnabled(metric)) summary[metric] = OFF;
      else if (isOutdated) summary[metric] = { status: 'loading' };
    }
    if (summary.dayIndex !== dayIndex) summary.recordedEnergyKcal = null;
    this.state.setState({ ...summary, dayIndex });
    return summary;
  }

  private async readMetric<Value>(
    metric: SummaryMetric,
    today: TimeRange,
    previous: MetricState<Value>,
    readRange: RangeReader<Value>,
  ): Promise<MetricState<Value>> {
    if (!this.isMetricEnabled(metric)) return OFF;
    const result = await readRange(today);
    switch (result.status) {
      case 'ok':
        if (result.value !== null) return result;
        return (await this.isSilent(metric, today.endMs, readRange))
          ? { status: 'silent' }
          : result;
      case 'denied':
        return { status: 'denied' };
      case 'unavailable':
        return OFF;
      case 'locked':
        return previous;
      case 'failed':
        this.context.adapters.logError(`read health ${metric}`, result.error);
        return { status: 'failed' };
    }
  }

  private async isSilent(
    metric: SummaryMetric,
    endMs: number,
    readRange: RangeReader<unknown>,
  ): Promise<boolean> {
    const access = await this.context.adapters.healthStore.getReadAccess(metric);
    if (access.status !== 'ok' || access.value !== 'undisclosed') return false;
    const week = await readRange({ startMs: endMs - SILENCE_DURATION_MS, endMs });
    return week.status === 'ok' && week.value === null;
  }
}
