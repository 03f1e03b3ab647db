import type {
  HealthSample,
  HeartRateSummary,
  OutgoingSample,
  ReadMetric,
  SampleMetric,
  TotalMetric,
  WriteMetric,
} from '@/domain/health';
import type { Unsubscribe } from '@/domain/state';
import type { TimeRange } from '@/domain/time';

/** `locked`: HealthKit cannot be read while the phone is locked. */
export type HealthFailure =
  { status: 'denied' | 'unavailable' | 'locked' } | { status: 'failed'; error: unknown };

export type HealthResult<Value = void> = { status: 'ok'; value: Value } | HealthFailure;

/** HealthKit does not disclose the answer to a read request; a refused read returns no data. */
export type HealthAccess = 'granted' | 'denied' | 'undisclosed';

export interface SampleQuery {
  /** The `cursor` of the previous page, or null to start at `sinceMs`. */
  cursor: string | null;
  /** Bounds the first read, and the new start after a cursor has expired. */
  sinceMs: number;
}

/** Apply `samples`, then `deletedIds`, then store `cursor`. A sample can arrive more than once. */
export interface SamplePage<Metric extends SampleMetric> {
  /** New and changed samples in any order, without the ones that this app wrote. */
  samples: HealthSample<Metric>[];
  deletedIds: string[];
  cursor: string;
  hasMore: boolean;
}

export interface HealthSourceApp {
  /** Equals the `sourceId` of the app's samples. */
  id: string;
  name: string;
}

/** Apple Health or Health Connect. A method that returns a HealthResult never rejects. */
export interface HealthStore {
  isAvailable(): Promise<boolean>;
  /** Opens the screen for this app's access, or Google Play while Health Connect is missing. */
  openSystemSettings(): Promise<HealthResult>;
  /**
   * Shows the system prompt; `ok` means that it closed, whatever the answer. On Android, `glucose`
   * also requests reading in the background.
   */
  requestReadAccess(metrics: readonly ReadMetric[]): Promise<HealthResult>;
  requestWriteAccess(metrics: readonly WriteMetric[]): Promise<HealthResult>;
  getReadAccess(metric: ReadMetric): Promise<HealthResult<HealthAccess>>;
  getWriteAccess(metric: WriteMetric): Promise<HealthResult<HealthAccess>>;
  /** A count, minutes or kcal; null when no source recorded anything in `range`. */
  readTotal(metric: TotalMetric, range: TimeRange): Promise<HealthResult<number | null>>;
  /**
   * The kcal that apps recorded as a total, without its resting and active parts. Only Health
   * Connect has such records; access is requested together with `restingEnergy`.
   */
  readRecordedEnergy(range: TimeRange): Promise<HealthResult<number | null>>;
  readHeartRateSummary(range: TimeRange): Promise<HealthResult<HeartRateSummary | null>>;
  readSamples<Metric extends SampleMetric>(
    metric: Metric,
    query: SampleQuery,
  ): Promise<HealthResult<SamplePage<Metric>>>;
  writeSample(sample: OutgoingSample): Promise<HealthResult>;
  /** Also succeeds when the store has no sample for `sample.entryId`. */
  deleteSample(sample: OutgoingSample): Promise<HealthResult>;
  /** The other apps that wrote glucose from `sinceMs` on. */
  listGlucoseSources(sinceMs: number): Promise<HealthResult<HealthSourceApp[]>>;
  /**
   * Calls `listener` when glucose changes, waking the app if necessary. Subscribe at every launch,
   * after access was requested. Health Connect has no observer and never calls `listener`.
   */
  subscribeToGlucoseChanges(listener: () => void | Promise<void>): Unsubscribe;
  /** Calls `listener` when Health Connect opens the app to show its privacy policy. */
  subscribeToPolicyRequests(listener: () => void): Unsubscribe;
}

/** The prefix of the sync identifier or client record id of every sample that this app writes. */
export const OWN_SAMPLE_PREFIX = 'evenday:';
