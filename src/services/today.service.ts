import { createTimeline, type GlucoseTimeline } from '@/domain/charts/timeline';
import type { CurrentGlucose } from '@/domain/currentGlucose';
import type { Entry, EntryOf } from '@/domain/entries';
import { getTargetRange } from '@/domain/profile';
import { getRecordedTimeZone } from '@/domain/recordedTimeZone';
import { type GlucoseSummary, summarizeGlucose } from '@/domain/statistics/summary';
import { getDayRange, getLocalDayIndex, getRecentRange } from '@/domain/time';

import type { ServiceContext } from './serviceContext';

const FINGER_PRICK_LOOKBACK_DAYS = 7;
const BOLUS_LOOKBACK_DAYS = 3;
// Some basal insulins are taken once a week.
const BASAL_LOOKBACK_DAYS = 14;

export type LatestGlucose =
  ({ source: 'sensor' } & CurrentGlucose) | { source: 'fingerPrick'; reading: EntryOf<'glucose'> };

export interface TodayLog {
  entries: Entry[];
  lastBolus: EntryOf<'insulin'> | undefined;
  lastBasal: EntryOf<'insulin'> | undefined;
}

export interface DayOverview {
  timeline: GlucoseTimeline;
  entries: Entry[];
  sensorSummary: GlucoseSummary | null;
}

/** The data of the Today screen and of a single day's screen. */
export class TodayService {
  constructor(private readonly context: ServiceContext) {}

  /** A current sensor reading; otherwise the newer of the last reading and last finger prick. */
  getLatestGlucose(): LatestGlucose | null {
    const { diary } = this.context;
    const current = diary.getCurrentGlucose();
    if (current && !current.isStale) return { source: 'sensor', ...current };
    const fingerPrick = diary.findLatestEntry(
      (entry) => entry.type === 'glucose',
      FINGER_PRICK_LOOKBACK_DAYS,
    );
    if (fingerPrick && (!current || fingerPrick.timeMs > current.reading.timeMs)) {
      return { source: 'fingerPrick', reading: fingerPrick };
    }
    return current && { source: 'sensor', ...current };
  }

  getRecentTimeline(durationMs: number): GlucoseTimeline {
    const { adapters, diary } = this.context;
    const nowMs = adapters.clock.getTimeMs();
    const queryRange = getRecentRange(nowMs, durationMs);
    return createTimeline(
      { startMs: queryRange.startMs, endMs: nowMs },
      adapters.clock,
      diary.listReadings(queryRange),
      diary.listEntries(queryRange),
    );
  }

  getTodayLog(): TodayLog {
    const { diary, time } = this.context;
    const findLastDose = (isBasal: boolean) =>
      diary.findLatestEntry(
        (entry): entry is EntryOf<'insulin'> =>
          entry.type === 'insulin' && (entry.kind === 'basal') === isBasal,
        isBasal ? BASAL_LOOKBACK_DAYS : BOLUS_LOOKBACK_DAYS,
      );
    return {
      entries: diary.listDayEntries(getLocalDayIndex(time.getNow())),
      lastBolus: findLastDose(false),
      lastBasal: findLastDose(true),
    };
  }

  getDayOverview(dayIndex: number): DayOverview {
    const { adapters, diary, profile } = this.context;
    const readings = diary.listDayReadings(dayIndex);
    const entries = diary.listDayEntries(dayIndex);
    const series = diary.readDailySensorSeries(dayIndex, dayIndex).get(dayIndex);

    // A day recorded in another time zone keeps that zone's hours on its axis.
    const timeZone = getRecordedTimeZone(readings[0] ?? entries[0], adapters.clock);
    return {
      timeline: createTimeline(getDayRange(dayIndex, timeZone), timeZone, readings, entries),
      entries,
      sensorSummary: series
        ? summarizeGlucose(series, getTargetRange(profile.getSettings()))
        : null,
    };
  }
}
