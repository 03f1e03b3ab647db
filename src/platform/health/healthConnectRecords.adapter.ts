import * as HealthConnect from 'react-native-health-connect';
import { z } from 'zod';

import { createGlucoseValue } from '@/domain/glucose';
import type { HealthSample, OutgoingSample, SampleMetric } from '@/domain/health';
import { DAY_MS, SECOND_MS, type TimeRange } from '@/domain/time';
import { convertMgdlToMmol, MGDL_PER_MMOL } from '@/domain/units';

import { OWN_SAMPLE_PREFIX, type SamplePage, type SampleQuery } from './healthStore';

/** Health Connect has no insulin record. */
export const RECORD_TYPES = {
  steps: 'Steps',
  activityMinutes: 'ExerciseSession',
  activeEnergy: 'ActiveCaloriesBurned',
  restingEnergy: 'BasalMetabolicRate',
  heartRate: 'HeartRate',
  glucose: 'BloodGlucose',
  carbs: 'Nutrition',
  weight: 'Weight',
  bloodPressure: 'BloodPressure',
} as const;

type WritableSample = Exclude<OutgoingSample, { metric: 'insulin' }>;
type SampleRecord =
  | HealthConnect.RecordResult<'BloodGlucose'>
  | HealthConnect.RecordResult<'Weight'>
  | HealthConnect.RecordResult<'BloodPressure'>;
type AnyRecord = { metadata?: HealthConnect.Metadata };

/** `backfill` is set until the records that precede `changesToken` have been read. */
const cursorSchema = z.object({
  changesToken: z.string(),
  backfill: z.object({ sinceMs: z.number(), pageToken: z.string().optional() }).optional(),
});

type Cursor = z.infer<typeof cursorSchema>;

export function hasErrorCode(error: unknown, code: string): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}

export function createTimeRangeFilter({ startMs, endMs }: TimeRange) {
  return {
    operator: 'between',
    startTime: new Date(startMs).toISOString(),
    endTime: new Date(endMs).toISOString(),
  } as const;
}

function createSinceFilter(sinceMs: number) {
  return { operator: 'after', startTime: new Date(sinceMs).toISOString() } as const;
}

function isOwnRecord({ metadata }: AnyRecord): boolean {
  return metadata?.clientRecordId?.startsWith(OWN_SAMPLE_PREFIX) ?? false;
}

export async function readAllRecords<Type extends HealthConnect.RecordType>(
  recordType: Type,
  options: HealthConnect.ReadRecordsOptions,
) {
  const records: HealthConnect.RecordResult<Type>[] = [];
  let pageToken: string | undefined;
  do {
    const page = await HealthConnect.readRecords(recordType, { ...options, pageToken });
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

function parseRecord(record: SampleRecord): HealthSample | null {
  const { metadata } = record;
  if (!metadata?.id || isOwnRecord(record)) return null;
  const identity = {
    id: metadata.id,
    timeMs: Date.parse(record.time),
    sourceId: metadata.dataOrigin ?? '',
  };
  if ('weight' in record) {
    return { ...identity, metric: 'weight', weightKg: record.weight.inKilograms };
  }
  if ('systolic' in record) {
    return {
      ...identity,
      metric: 'bloodPressure',
      systolic: record.systolic.inMillimetersOfMercury,
      diastolic: record.diastolic.inMillimetersOfMercury,
    };
  }
  // Sensors measure in mg/dL, and Health Connect converts with 18 instead of 18.016.
  const valueMgdl = record.level.inMilligramsPerDeciliter;
  if (valueMgdl <= 0) return null;
  const { CAPILLARY_BLOOD, INTERSTITIAL_FLUID } = HealthConnect.SpecimenSource;
  const isManualEntry =
    metadata.recordingMethod === HealthConnect.RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY;
  return {
    ...identity,
    metric: 'glucose',
    glucose: createGlucoseValue(convertMgdlToMmol(valueMgdl)),
    trend: null,
    isFingerPrick:
      record.specimenSource === CAPILLARY_BLOOD ||
      (isManualEntry && record.specimenSource !== INTERSTITIAL_FLUID),
  };
}

function parseRecords(records: readonly SampleRecord[]): HealthSample[] {
  return records.flatMap((record) => parseRecord(record) ?? []);
}

// The token is created first, so a record that is written during the backfill is not missed.
async function createCursor(metric: SampleMetric, sinceMs: number): Promise<Cursor> {
  const { nextChangesToken } = await HealthConnect.getChanges({
    recordTypes: [RECORD_TYPES[metric]],
  });
  return { changesToken: nextChangesToken, backfill: { sinceMs } };
}

export async function readSamplePage(
  metric: SampleMetric,
  { cursor, sinceMs }: SampleQuery,
): Promise<SamplePage<SampleMetric>> {
  const { changesToken, backfill } =
    cursor === null ? await createCursor(metric, sinceMs) : cursorSchema.parse(JSON.parse(cursor));

  if (backfill) {
    const { records, pageToken } = await HealthConnect.readRecords(RECORD_TYPES[metric], {
      timeRangeFilter: createSinceFilter(backfill.sinceMs),
      pageToken: backfill.pageToken,
    });
    const nextCursor: Cursor = {
      changesToken,
      backfill: pageToken ? { ...backfill, pageToken } : undefined,
    };
    // The library's result type keeps only the fields that the three record types share.
    const samples = parseRecords(records as SampleRecord[]);
    return { samples, deletedIds: [], cursor: JSON.stringify(nextCursor), hasMore: true };
  }

  const changes = await HealthConnect.getChanges({ changesToken });
  if (changes.changesTokenExpired) return readSamplePage(metric, { cursor: null, sinceMs });
  const records = changes.upsertionChanges.map(({ record }) => record as SampleRecord);
  return {
    samples: parseRecords(records).filter(({ timeMs }) => timeMs >= sinceMs),
    deletedIds: changes.deletionChanges.map(({ recordId }) => recordId),
    cursor: JSON.stringify({ changesToken: changes.nextChangesToken } satisfies Cursor),
    hasMore: changes.hasMore,
  };
}

export async function listGlucoseOrigins(sinceMs: number): Promise<string[]> {
  const records = await readAllRecords('BloodGlucose', {
    timeRangeFilter: createSinceFilter(sinceMs),
  });
  const otherRecords = records.filter((record) => !isOwnRecord(record));
  return [...new Set(otherRecords.flatMap(({ metadata }) => metadata?.dataOrigin ?? []))];
}

function createRecord(sample: WritableSample): HealthConnect.HealthConnectRecord {
  const metadata: HealthConnect.Metadata = {
    clientRecordId: OWN_SAMPLE_PREFIX + sample.entryId,
    clientRecordVersion: sample.version,
    recordingMethod: HealthConnect.RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
  };
  const time = new Date(sample.timeMs).toISOString();
  // An interval record must end after it starts.
  const interval = { startTime: time, endTime: new Date(sample.timeMs + SECOND_MS).toISOString() };
  switch (sample.metric) {
    case 'glucose':
      return {
        recordType: 'BloodGlucose',
        time,
        metadata,
        level: { value: sample.valueMmol * MGDL_PER_MMOL, unit: 'milligramsPerDeciliter' },
        specimenSource: HealthConnect.SpecimenSource.CAPILLARY_BLOOD,
        mealType: HealthConnect.MealType.UNKNOWN,
        relationToMeal: HealthConnect.RelationToMeal.UNKNOWN,
      };
    case 'carbs':
      return {
        recordType: 'Nutrition',
        ...interval,
        metadata,
        totalCarbohydrate: { value: sample.carbsG, unit: 'grams' },
        mealType: HealthConnect.MealType.UNKNOWN,
      };
    case 'weight':
      return {
        recordType: 'Weight',
        time,
        metadata,
        weight: { value: sample.weightKg, unit: 'kilograms' },
      };
    case 'bloodPressure':
      return {
        recordType: 'BloodPressure',
        time,
        metadata,
        systolic: { value: sample.systolic, unit: 'millimetersOfMercury' },
        diastolic: { value: sample.diastolic, unit: 'millimetersOfMercury' },
        bodyPosition: HealthConnect.BloodPressureBodyPosition.UNKNOWN,
        measurementLocation: HealthConnect.BloodPressureMeasurementLocation.UNKNOWN,
      };
    case 'heartRate':
      return {
        recordType: 'HeartRate',
        ...interval,
        metadata,
        samples: [{ time, beatsPerMinute: sample.bpm }],
      };
  }
}

export async function insertRecord(sample: WritableSample): Promise<void> {
  await HealthConnect.insertRecords([createRecord(sample)]);
}

export async function deleteRecord({ metric, entryId, timeMs }: WritableSample): Promise<void> {
  const clientRecordId = OWN_SAMPLE_PREFIX + entryId;
  try {
    await HealthConnect.deleteRecordsByUuids(RECORD_TYPES[metric], [], [clientRecordId]);
  } catch (error) {
    // An unknown id and a broken connection give the same error; only the second needs a retry.
    if (!hasErrorCode(error, 'UNDERLYING_ERROR')) throw error;
    const records = await readAllRecords(RECORD_TYPES[metric], {
      timeRangeFilter: createTimeRangeFilter({ startMs: timeMs - DAY_MS, endMs: timeMs + DAY_MS }),
    });
    if (records.some(({ metadata }) => metadata?.clientRecordId === clientRecordId)) throw error;
  }
}
