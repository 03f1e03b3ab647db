import * as HealthKit from '@kingstinct/react-native-healthkit';

import { createGlucoseValue } from '@/domain/glucose';
import type { HealthSample, OutgoingSample, SampleMetric } from '@/domain/health';
import type { Trend } from '@/domain/trend';
import { convertMgdlToMmol, MGDL_PER_MMOL } from '@/domain/units';

import { OWN_SAMPLE_PREFIX, type SamplePage, type SampleQuery } from './healthStore';

export const QUANTITY_TYPES = {
  steps: 'HKQuantityTypeIdentifierStepCount',
  activityMinutes: 'HKQuantityTypeIdentifierAppleExerciseTime',
  activeEnergy: 'HKQuantityTypeIdentifierActiveEnergyBurned',
  restingEnergy: 'HKQuantityTypeIdentifierBasalEnergyBurned',
  heartRate: 'HKQuantityTypeIdentifierHeartRate',
  glucose: 'HKQuantityTypeIdentifierBloodGlucose',
  insulin: 'HKQuantityTypeIdentifierInsulinDelivery',
  carbs: 'HKQuantityTypeIdentifierDietaryCarbohydrates',
  weight: 'HKQuantityTypeIdentifierBodyMass',
  systolic: 'HKQuantityTypeIdentifierBloodPressureSystolic',
  diastolic: 'HKQuantityTypeIdentifierBloodPressureDiastolic',
} as const;

const BLOOD_PRESSURE_TYPE = 'HKCorrelationTypeIdentifierBloodPressure';
const PRESSURE_PARTS = ['systolic', 'diastolic'] as const;
const PAGE_SIZE = 1000;
/** HKError.errorNoData, as it appears in the message of a rejected call. */
const NO_DATA_ERROR_PATTERN = /Code=11\b/;

const LOOP_KEY_PREFIX = 'com.LoopKit.GlucoseKit.HKMetadataKey.';
const TRENDS_BY_LOOP_ARROW: Record<string, Trend> = {
  '⇈': 'up2',
  '↑': 'up2',
  '↗': 'up',
  '→': 'flat',
  '↘': 'down',
  '↓': 'down2',
  '⇊': 'down2',
};

type SampleParser<Sample> = (sample: Sample) => HealthSample | null;

function parseIdentity({ uuid, startDate, sourceRevision }: HealthKit.BaseSample) {
  return {
    id: uuid,
    timeMs: startDate.getTime(),
    sourceId: sourceRevision.source.bundleIdentifier,
  };
}

function parseGlucose(sample: HealthKit.QuantitySample): HealthSample | null {
  if (sample.quantity <= 0) return null;
  const condition = sample.metadata[`${LOOP_KEY_PREFIX}GlucoseCondition`];
  const arrow = sample.metadata[`${LOOP_KEY_PREFIX}GlucoseTrend`];
  const flag = condition === 'belowRange' || condition === 'aboveRange' ? condition : 'normal';
  return {
    ...parseIdentity(sample),
    metric: 'glucose',
    glucose: createGlucoseValue(convertMgdlToMmol(sample.quantity), flag),
    // A diagonal arrow is followed by U+FE0E.
    trend: typeof arrow === 'string' ? (TRENDS_BY_LOOP_ARROW[arrow.charAt(0)] ?? null) : null,
    // An NSNumber arrives as true or as 1, depending on how the writer created it.
    isFingerPrick: Boolean(sample.metadata.HKWasUserEntered),
  };
}

function parseWeight(sample: HealthKit.QuantitySample): HealthSample {
  return { ...parseIdentity(sample), metric: 'weight', weightKg: sample.quantity };
}

function parseBloodPressure(correlation: HealthKit.CorrelationSample): HealthSample | null {
  // A correlation query takes no unit; a part in another unit is never read as mmHg.
  const [systolic, diastolic] = PRESSURE_PARTS.map((part) =>
    correlation.objects.find(
      (object): object is HealthKit.QuantitySample =>
        'quantityType' in object &&
        object.quantityType === QUANTITY_TYPES[part] &&
        object.unit === 'mmHg',
    ),
  );
  if (!systolic || !diastolic) return null;
  return {
    ...parseIdentity(correlation),
    metric: 'bloodPressure',
    systolic: systolic.quantity,
    diastolic: diastolic.quantity,
  };
}

function createPage<Sample extends HealthKit.BaseSample>(
  samples: readonly Sample[],
  {
    deletedSamples,
    newAnchor,
  }: { deletedSamples: readonly HealthKit.DeletedSample[]; newAnchor: string },
  parseSample: SampleParser<Sample>,
): SamplePage<SampleMetric> {
  const ownId = HealthKit.currentAppSource().bundleIdentifier;
  return {
    samples: samples
      .flatMap((sample) => parseSample(sample) ?? [])
      .filter(({ sourceId }) => sourceId !== ownId),
    deletedIds: deletedSamples.map(({ uuid }) => uuid),
    cursor: newAnchor,
    hasMore: samples.length + deletedSamples.length >= PAGE_SIZE,
  };
}

export async function querySamplePage(metric: SampleMetric, { cursor, sinceMs }: SampleQuery) {
  const options = {
    limit: PAGE_SIZE,
    anchor: cursor ?? undefined,
    filter: { date: { startDate: new Date(sinceMs) } },
  };
  if (metric === 'bloodPressure') {
    const response = await HealthKit.queryCorrelationSamplesWithAnchor(
      BLOOD_PRESSURE_TYPE,
      options,
    );
    return createPage(response.correlations, response, parseBloodPressure);
  }
  const unit = metric === 'glucose' ? 'mg/dL' : 'kg';
  const response = await HealthKit.queryQuantitySamplesWithAnchor(QUANTITY_TYPES[metric], {
    ...options,
    unit,
  });
  return createPage(response.samples, response, metric === 'glucose' ? parseGlucose : parseWeight);
}

function createSyncIdentifier({ entryId }: OutgoingSample, part?: string): string {
  return OWN_SAMPLE_PREFIX + (part ? `${entryId}:${part}` : entryId);
}

function createMetadata(sample: OutgoingSample, part?: string) {
  return {
    HKSyncIdentifier: createSyncIdentifier(sample, part),
    HKSyncVersion: sample.version,
    HKWasUserEntered: true,
  };
}

function startSave(sample: OutgoingSample): Promise<object | undefined> {
  const date = new Date(sample.timeMs);
  const metadata = createMetadata(sample);
  const { glucose, insulin, carbs, weight, heartRate } = QUANTITY_TYPES;
  switch (sample.metric) {
    case 'glucose':
      return HealthKit.saveQuantitySample(
        glucose,
        'mg/dL',
        sample.valueMmol * MGDL_PER_MMOL,
        date,
        date,
        metadata,
      );
    case 'insulin':
      return HealthKit.saveQuantitySample(insulin, 'IU', sample.units, date, date, {
        ...metadata,
        HKInsulinDeliveryReason:
          HealthKit.InsulinDeliveryReason[sample.isBasal ? 'basal' : 'bolus'],
      });
    case 'carbs':
      return HealthKit.saveQuantitySample(carbs, 'g', sample.carbsG, date, date, metadata);
    case 'weight':
      return HealthKit.saveQuantitySample(weight, 'kg', sample.weightKg, date, date, metadata);
    case 'heartRate':
      return HealthKit.saveQuantitySample(heartRate, 'count/min', sample.bpm, date, date, metadata);
    case 'bloodPressure': {
      const parts = PRESSURE_PARTS.map((part) => ({
        quantityType: QUANTITY_TYPES[part],
        quantity: sample[part],
        unit: 'mmHg',
        startDate: date,
        endDate: date,
        metadata: createMetadata(sample, part),
      }));
      return HealthKit.saveCorrelationSample(BLOOD_PRESSURE_TYPE, parts, date, date, metadata);
    }
  }
}

export async function saveSample(sample: OutgoingSample): Promise<void> {
  if (!(await startSave(sample))) {
    throw new Error(`HealthKit saved no ${sample.metric} sample for entryId ${sample.entryId}`);
  }
}

async function deleteBySyncIdentifier(
  type: HealthKit.SampleTypeIdentifierWriteable,
  value: string,
) {
  try {
    await HealthKit.deleteObjects(type, {
      metadata: { withMetadataKey: 'HKSyncIdentifier', value },
    });
  } catch (error) {
    if (!NO_DATA_ERROR_PATTERN.test(String(error))) throw error;
  }
}

export async function deleteSample(sample: OutgoingSample): Promise<void> {
  if (sample.metric !== 'bloodPressure') {
    await deleteBySyncIdentifier(QUANTITY_TYPES[sample.metric], createSyncIdentifier(sample));
    return;
  }
  for (const part of PRESSURE_PARTS) {
    await deleteBySyncIdentifier(QUANTITY_TYPES[part], createSyncIdentifier(sample, part));
  }
  await deleteBySyncIdentifier(BLOOD_PRESSURE_TYPE, createSyncIdentifier(sample));
}
