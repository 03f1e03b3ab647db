import { aggregateRecord, readRecords } from 'react-native-health-connect';

import type { HeartRateSummary, TotalMetric } from '@/domain/health';
import { DAY_MS, MINUTE_MS, type TimeRange } from '@/domain/time';

import { createTimeRangeFilter, readAllRecords } from './healthConnectRecords.adapter';

/** Some apps end a record just before the next one starts. */
const MAX_RECORD_GAP_MS = MINUTE_MS;

/** The library reports a missing aggregate as 0, without origins. */
function getRecordedValue(
  value: number,
  { dataOrigins }: { dataOrigins: string[] },
): number | null {
  return value === 0 && dataOrigins.length === 0 ? null : value;
}

/** The part of `range` for which an app has recorded a basal metabolic rate. */
async function findRecordedBasalRange(range: TimeRange): Promise<TimeRange | null> {
  const earlier = await readRecords('BasalMetabolicRate', {
    timeRangeFilter: { operator: 'before', endTime: new Date(range.startMs).toISOString() },
    pageSize: 1,
  });
  if (earlier.records.length > 0) return range;
  const { records } = await readRecords('BasalMetabolicRate', {
    timeRangeFilter: createTimeRangeFilter(range),
    ascendingOrder: true,
    pageSize: 1,
  });
  return records[0] ? { startMs: Date.parse(records[0].time), endMs: range.endMs } : null;
}

// Where no rate applies, Android derives one from a default person of 73 kg and 1.7 m.
async function aggregateRestingEnergy(range: TimeRange): Promise<number | null> {
  const recordedRange = await findRecordedBasalRange(range);
  if (!recordedRange) return null;
  const result = await aggregateRecord({
    recordType: 'BasalMetabolicRate',
    timeRangeFilter: createTimeRangeFilter(recordedRange),
  });
  return getRecordedValue(result.BASAL_CALORIES_TOTAL.inKilocalories, result);
}

/** The end of the total-energy records that cover `range` from its start without a gap. */
async function findRecordedEnergyEndMs(range: TimeRange): Promise<number> {
  // The filter applies to a record's start, which for the first one can be on the day before.
  const records = await readAllRecords('TotalCaloriesBurned', {
    timeRangeFilter: createTimeRangeFilter({ ...range, startMs: range.startMs - DAY_MS }),
    ascendingOrder: true,
  });
  let endMs = range.startMs;
  for (const { startTime, endTime } of records) {
    if (Date.parse(startTime) > endMs + MAX_RECORD_GAP_MS) break;
    endMs = Math.max(endMs, Date.parse(endTime));
  }
  return Math.min(endMs, range.endMs);
}

// Android fills each gap between records with the default person's resting energy, and some apps
// record workouts only.
export async function aggregateRecordedEnergy(range: TimeRange): Promise<number | null> {
  const endMs = await findRecordedEnergyEndMs(range);
  if (endMs <= range.startMs) return null;
  const result = await aggregateRecord({
    recordType: 'TotalCaloriesBurned',
    timeRangeFilter: createTimeRangeFilter({ ...range, endMs }),
  });
  return getRecordedValue(result.ENERGY_TOTAL.inKilocalories, result);
}

export async function aggregateTotal(
  metric: TotalMetric,
  range: TimeRange,
): Promise<number | null> {
  const timeRangeFilter = createTimeRangeFilter(range);
  switch (metric) {
    case 'steps': {
      const result = await aggregateRecord({ recordType: 'Steps', timeRangeFilter });
      return getRecordedValue(result.COUNT_TOTAL, result);
    }
    case 'activityMinutes': {
      const result = await aggregateRecord({ recordType: 'ExerciseSession', timeRangeFilter });
      return getRecordedValue(result.EXERCISE_DURATION_TOTAL.inSeconds / 60, result);
    }
    case 'activeEnergy': {
      const result = await aggregateRecord({ recordType: 'ActiveCaloriesBurned', timeRangeFilter });
      return getRecordedValue(result.ACTIVE_CALORIES_TOTAL.inKilocalories, result);
    }
    case 'restingEnergy':
      return aggregateRestingEnergy(range);
  }
}

export async function aggregateHeartRate(range: TimeRange): Promise<HeartRateSummary | null> {
  const result = await aggregateRecord({
    recordType: 'HeartRate',
    timeRangeFilter: createTimeRangeFilter(range),
  });
  if (result.MEASUREMENTS_COUNT === 0) return null;
  return { averageBpm: result.BPM_AVG, minimumBpm: result.BPM_MIN, maximumBpm: result.BPM_MAX };
}
