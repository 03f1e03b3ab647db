import type { GlucoseValue } from './glucose';
import type { Trend } from './trend';

/** Read as the store's own aggregates, which count overlapping devices once. */
export const TOTAL_METRICS = ['steps', 'activityMinutes', 'activeEnergy', 'restingEnergy'] as const;
export const WRITE_METRICS = [
  'glucose',
  'insulin',
  'carbs',
  'weight',
  'bloodPressure',
  'heartRate',
] as const;

export type TotalMetric = (typeof TOTAL_METRICS)[number];
export type SampleMetric = 'glucose' | 'weight' | 'bloodPressure';
export type ReadMetric = TotalMetric | SampleMetric | 'heartRate';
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

export type OutgoingValues =
  | { metric: 'glucose'; valueMmol: number }
  | { metric: 'insulin'; units: number; isBasal: boolean }
  | { metric: 'carbs'; carbsG: number }
  | { metric: 'weight'; weightKg: number }
  | { metric: 'bloodPressure'; systolic: number; diastolic: number }
  | { metric: 'heartRate'; bpm: number };

/** A diary entry as a sample. It replaces the sample with its `entryId` and a lower `version`. */
export type OutgoingSample = OutgoingValues & { entryId: string; version: number; timeMs: number };

export interface HeartRateSummary {
  averageBpm: number;
  minimumBpm: number;
  maximumBpm: number;
}
