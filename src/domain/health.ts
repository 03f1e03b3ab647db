import { z } from 'zod';

import type { GlucoseValue } from './glucose';
import type { Trend } from './trend';

export const HEALTH_STORE_NAMES = { ios: 'Apple Health', android: 'Health Connect' } as const;

/** Read as the store's own aggregates, which count overlapping devices once. */
export const TOTAL_METRICS = ['steps', 'activityMinutes', 'activeEnergy', 'restingEnergy'] as const;
export const SUMMARY_METRICS = [...TOTAL_METRICS, 'heartRate'] as const;
/** Imported as diary entries. */
export const IMPORT_METRICS = ['weight', 'bloodPressure'] as const;
/** The metrics with a read switch. Glucose is read only as a sensor source. */
export const SWITCHED_READ_METRICS = [...SUMMARY_METRICS, ...IMPORT_METRICS] as const;
export const WRITE_METRICS = [
  'glucose',
  'insulin',
  'carbs',
  'weight',
  'bloodPressure',
  'heartRate',
] as const;

export type TotalMetric = (typeof TOTAL_METRICS)[number];
export type SummaryMetric = (typeof SUMMARY_METRICS)[number];
export type ImportMetric = (typeof IMPORT_METRICS)[number];
export type SwitchedReadMetric = (typeof SWITCHED_READ_METRICS)[number];
export type SampleMetric = ImportMetric | 'glucose';
export type ReadMetric = SwitchedReadMetric | 'glucose';
export type WriteMetric = (typeof WRITE_METRICS)[number];

interface SampleValuesByMetric {
  glucose: { glucose: GlucoseValue; trend: Trend | null; isFingerPrick: boolean };
  weight: { weightKg: number };
  bloodPressure: { systolic: number; diastolic: number };
}

/** A sample that another app wrote. */
export type HealthSample<Metric extends SampleMetric = SampleMetric> = {
  [Key in Metric]: {
    metric: Key;
    /** The store's UUID. */
    id: string;
    timeMs: number;
    /** The bundle identifier or package name of the app that wrote the sample. */
    sourceId: string;
  } & SampleValuesByMetric[Key];
}[Metric];

const outgoingSampleBase = z.object({
  entryId: z.string(),
  version: z.number(),
  timeMs: z.number(),
});

export const outgoingSampleSchema = z.discriminatedUnion('metric', [
  outgoingSampleBase.extend({ metric: z.literal('glucose'), valueMmol: z.number() }),
  outgoingSampleBase.extend({
    metric: z.literal('insulin'),
    units: z.number(),
    isBasal: z.boolean(),
  }),
  outgoingSampleBase.extend({ metric: z.literal('carbs'), carbsG: z.number() }),
  outgoingSampleBase.extend({ metric: z.literal('weight'), weightKg: z.number() }),
  outgoingSampleBase.extend({
    metric: z.literal('bloodPressure'),
    systolic: z.number(),
    diastolic: z.number(),
  }),
  outgoingSampleBase.extend({ metric: z.literal('heartRate'), bpm: z.number() }),
]);

/** A diary entry as a sample. It replaces the sample with its `entryId` and a lower `version`. */
export type OutgoingSample = z.infer<typeof outgoingSampleSchema>;

export interface HeartRateSummary {
  averageBpm: number;
  minimumBpm: number;
  maximumBpm: number;
}

export const healthDaySchema = z.object({
  dayIndex: z.number(),
  steps: z.number().nullable(),
  activityMinutes: z.number().nullable(),
  averageBpm: z.number().nullable(),
});

/** The store's aggregates for one local date. They never become diary entries. */
export type HealthDay = z.infer<typeof healthDaySchema>;

/** A logged walk is usually in the store's total too, so the larger figure counts, not the sum. */
export function mergeActivity(
  storeTotal: number | null,
  loggedTotal: number | null,
): number | null {
  if (storeTotal === null || loggedTotal === null) return storeTotal ?? loggedTotal;
  return Math.max(storeTotal, loggedTotal);
}
