import { type Entry, type EntryOf, filterEntries } from '@/domain/entries';
import { getTargetRange } from '@/domain/profile';
import { type DayGlucose, summarizeDays } from '@/domain/statistics/dayGlucose';
import {
  calculateInsights,
  createManualSeriesFromEntries,
  type DiaryReader,
  type Insights,
} from '@/domain/statistics/insights';
import {
  calculateMealResponse,
  type FoodResponse,
  getMealResponseRange,
  type MealResponse,
  summarizeFoodResponses,
} from '@/domain/statistics/mealResponse';
import { DAY_MS, getUtcDayIndex, MINUTE_MS, type TimeRange } from '@/domain/time';
import { HEALTH_HISTORY_DOCUMENT } from '@/storage/healthDocuments';

import type { ServiceContext } from './serviceContext';

/** Without new data, the period and its coverage still move on at this interval. */
const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;
const FOOD_HISTORY_DAY_COUNT = 365;
const MAX_FOOD_RESPONSE_COUNT = 8;

export class InsightsService {
  private cached: { inputs: unknown[]; insights: Insights } | null = null;

  constructor(private readonly context: ServiceContext) {}

  /** All of Insights for the last `dayCount` days; the same object until an input changes. */
  getInsights(dayCount: number): Insights {
    const { repository, profile, time } = this.context;
    const now = time.getNow();
    const inputs = [
      dayCount,
      repository.entries.lastChange.getState().revision,
      repository.readings.revision.getState(),
      profile.getSettings(),
      this.listHealthDays(),
      Math.floor(now.timeMs / REFRESH_INTERVAL_MS),
      now.offsetMinutes,
    ];
    if (!this.cached || this.cached.inputs.some((input, index) => input !== inputs[index])) {
      this.cached = { inputs, insights: this.loadInsights(dayCount) };
    }
    return this.cached.insights;
  }

  /** The previous result even if it is outdated, so that a hidden screen causes no calculation. */
  getCachedInsights(dayCount: number): Insights {
    const insights = this.cached?.insights;
    return insights?.period.dayCount === dayCount ? insights : this.getInsights(dayCount);
  }

  /** By `dayIndex`, for at least the dates from `firstDayIndex` to `lastDayIndex` with readings. */
  summarizeDays(firstDayIndex: number, lastDayIndex: number): Map<number, DayGlucose> {
    // A local date lies within one day of the UTC date with the same index.
    const range = { startMs: (firstDayIndex - 1) * DAY_MS, endMs: (lastDayIndex + 2) * DAY_MS };
    const target = getTargetRange(this.context.profile.getSettings());
    return summarizeDays(this.readRange(range).sources, target);
  }

  getMealResponse(meal: EntryOf<'meal'>): MealResponse | null {
    const { sources, entries } = this.readRange(getMealResponseRange(meal.timeMs));
    return calculateMealResponse(meal, sources, entries);
  }

  /** The latest meals of a saved food, within a year. */
  getFoodResponse(foodId: string): FoodResponse {
    const { entries } = this.context.repository;
    const todayIndex = getUtcDayIndex(this.context.time.getNow().timeMs);
    const selectMeals = (dayEntries: readonly Entry[]) =>
      filterEntries(dayEntries, 'meal').filter((meal) => meal.foodId === foodId);
    const responses: MealResponse[] = [];
    for (let dayIndex = todayIndex; dayIndex > todayIndex - FOOD_HISTORY_DAY_COUNT; dayIndex--) {
      if (entries.scanUtcDay(dayIndex, selectMeals).length === 0) continue;
      for (const meal of selectMeals(entries.readUtcDay(dayIndex).entries).reverse()) {
        const response = this.getMealResponse(meal);
        if (response && response.riseMgdl !== null) responses.push(response);
      }
      if (responses.length >= MAX_FOOD_RESPONSE_COUNT) break;
    }
    return summarizeFoodResponses(responses);
  }

  private loadInsights(dayCount: number): Insights {
    const { adapters, repository, profile } = this.context;
    const diary: DiaryReader = {
      readSensorSeries: (range) => repository.readings.readSeries(range),
      listEntries: (range) => repository.entries.listInRange(range),
      listLabResults: () => repository.entries.listLabResults(),
      listHealthDays: () => this.listHealthDays(),
    };
    return calculateInsights(diary, {
      dayCount,
      nowMs: adapters.clock.getTimeMs(),
      timeZone: adapters.clock,
      target: getTargetRange(profile.getSettings()),
    });
  }

  private listHealthDays() {
    return this.context.repository.openDocument(HEALTH_HISTORY_DOCUMENT).getState().days;
  }

  private readRange(range: TimeRange) {
    const { repository } = this.context;
    const entries = repository.entries.listInRange(range);
    const sensor = repository.readings.readSeries(range);
    return { entries, sources: { sensor, manual: createManualSeriesFromEntries(entries) } };
  }
}
