import type { HealthDay } from '@/domain/health';
import type { HealthSummary } from '@/domain/healthSummary';
import type { ReadableState } from '@/domain/state';
import { getDayRange } from '@/domain/time';
import type { HealthResult } from '@/platform/health/healthStore';
import { HEALTH_HISTORY_DOCUMENT } from '@/storage/healthDocuments';

import type { ServiceContext } from '../serviceContext';

const KEPT_DAY_COUNT = 90;
/** Health Connect discloses 30 days before the permission, and limits the number of calls. */
const MAX_READ_DAY_COUNT = 30;
/** A watch can deliver its samples days late. */
const REREAD_DAY_COUNT = 2;

const DAY_FIELDS = {
  steps: 'steps',
  activityMinutes: 'activityMinutes',
  heartRate: 'averageBpm',
} as const;

type HistoryMetric = keyof typeof DAY_FIELDS;

function isDayEmpty({ steps, activityMinutes, averageBpm }: HealthDay): boolean {
  return steps === null && activityMinutes === null && averageBpm === null;
}

/** One row of aggregates a day, for trends. A watch's many samples are never stored. */
export class DailyHistory {
  readonly days: ReadableState<readonly HealthDay[]>;
  private readonly document;

  constructor(private readonly context: ServiceContext) {
    this.document = context.repository.openDocument(HEALTH_HISTORY_DOCUMENT);
    this.days = {
      getState: () => this.document.getState().days,
      subscribe: this.document.subscribe,
    };
  }

  /** A metric that `summary` could not read keeps its stored days. */
  async updateHistory(summary: HealthSummary): Promise<void> {
    for (const metric of Object.keys(DAY_FIELDS) as HistoryMetric[]) {
      if (summary[metric].status === 'ok') await this.updateMetric(metric, summary.dayIndex);
    }
  }

  private async updateMetric(metric: HistoryMetric, todayIndex: number): Promise<void> {
    const lastReadDay = this.document.getState().lastReadDays[metric] ?? -Infinity;
    const firstDayIndex = Math.max(
      Math.min(lastReadDay, todayIndex) - REREAD_DAY_COUNT,
      todayIndex - MAX_READ_DAY_COUNT + 1,
    );
    const valuesByDay = new Map<number, number | null>();
    for (let dayIndex = firstDayIndex; dayIndex <= todayIndex; dayIndex++) {
      const result = await this.readDayValue(metric, dayIndex);
      if (result.status === 'failed') throw result.error;
      if (result.status !== 'ok') return;
      valuesByDay.set(dayIndex, result.value);
    }
    // The diary may have been erased during the reads.
    if (this.context.profile.state.getState()) this.storeValues(metric, valuesByDay, todayIndex);
  }

  private async readDayValue(
    metric: HistoryMetric,
    dayIndex: number,
  ): Promise<HealthResult<number | null>> {
    const { healthStore, clock } = this.context.adapters;
    const range = getDayRange(dayIndex, clock);
    if (metric !== 'heartRate') return healthStore.readTotal(metric, range);
    const result = await healthStore.readHeartRateSummary(range);
    return result.status === 'ok'
      ? { status: 'ok', value: result.value?.averageBpm ?? null }
      : result;
  }

  private storeValues(
    metric: HistoryMetric,
    valuesByDay: Map<number, number | null>,
    todayIndex: number,
  ): void {
    const history = this.document.getState();
    const daysByIndex = new Map(history.days.map((day) => [day.dayIndex, day]));
    for (const [dayIndex, value] of valuesByDay) {
      const day = daysByIndex.get(dayIndex) ?? {
        dayIndex,
        steps: null,
        activityMinutes: null,
        averageBpm: null,
      };
      daysByIndex.set(dayIndex, { ...day, [DAY_FIELDS[metric]]: value });
    }
    const nextHistory = {
      days: [...daysByIndex.values()]
        .filter((day) => day.dayIndex > todayIndex - KEPT_DAY_COUNT && !isDayEmpty(day))
        .sort((first, second) => first.dayIndex - second.dayIndex),
      lastReadDays: { ...history.lastReadDays, [metric]: todayIndex },
    };
    if (JSON.stringify(nextHistory) !== JSON.stringify(history)) this.document.write(nextHistory);
  }
}
