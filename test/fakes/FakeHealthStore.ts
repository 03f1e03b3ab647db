import { createGlucoseValue, type GlucoseFlag } from '@/domain/glucose';
import type {
  HealthSample,
  HeartRateSummary,
  OutgoingSample,
  ReadMetric,
  SampleMetric,
  TotalMetric,
  WriteMetric,
} from '@/domain/health';
import { type Unsubscribe, WritableState } from '@/domain/state';
import type { TimeRange } from '@/domain/time';
import type { Trend } from '@/domain/trend';
import type { Clock } from '@/platform/clock/clock';
import type {
  HealthAccess,
  HealthFailure,
  HealthResult,
  HealthSourceApp,
  HealthStore,
  SamplePage,
  SampleQuery,
} from '@/platform/health/healthStore';

export const FAKE_SOURCE_APP: HealthSourceApp = { id: 'com.dexcom.g7app', name: 'Dexcom G7' };

type SampleChange = { sample: HealthSample; isDeletion: boolean };

interface GlucoseSampleOptions {
  flag?: GlucoseFlag;
  trend?: Trend | null;
  isFingerPrick?: boolean;
  sourceApp?: HealthSourceApp;
}

export class FakeHealthStore implements HealthStore {
  /** `denied` refuses every metric; `deniedReads` and `deniedWrites` refuse single ones. */
  status: 'available' | 'denied' | 'unavailable' | 'locked' | 'failing' = 'available';
  readonly deniedReads = new Set<ReadMetric>();
  readonly deniedWrites = new Set<WriteMetric>();
  /** False models HealthKit, where a refused read succeeds without data. */
  disclosesReadAccess = true;
  /** The totals of every day. */
  totals: Record<TotalMetric, number | null> = {
    steps: 6240,
    activityMinutes: 32,
    activeEnergy: 400,
    restingEnergy: 1600,
  };
  recordedEnergyKcal: number | null = null;
  heartRate: HeartRateSummary | null = { averageBpm: 72, minimumBpm: 54, maximumBpm: 128 };
  /** Scales the totals of one day, and its average heart rate by a fifth as much. */
  getDayFactor: (range: TimeRange) => number = () => 1;
  pageSize = 1000;
  /** What this app has written and not deleted, by entry id. */
  readonly writtenSamples = new Map<string, OutgoingSample>();
  writeCount = 0;
  settingsOpenCount = 0;
  readonly requestedReads = new Set<ReadMetric>();
  readonly revision = new WritableState(0, console.error);
  private readonly changes: SampleChange[] = [];
  private readonly sourceApps = new Map<string, HealthSourceApp>();
  private readonly glucoseListeners = new Set<() => void | Promise<void>>();
  private readonly policyListeners = new Set<() => void>();

  constructor(readonly clock: Clock) {}

  /** Adds or replaces a sample of another app. */
  addSample(sample: HealthSample): void {
    this.changes.push({ sample, isDeletion: false });
  }

  removeSample(sample: HealthSample): void {
    this.changes.push({ sample, isDeletion: true });
  }

  /** Notifies no subscriber; `emitGlucoseChange` does. */
  addGlucoseSample(timeMs: number, valueMmol: number, options: GlucoseSampleOptions = {}) {
    const { flag, trend = null, isFingerPrick = false, sourceApp = FAKE_SOURCE_APP } = options;
    const sample: HealthSample<'glucose'> = {
      metric: 'glucose',
      id: `${sourceApp.id}-${timeMs}`,
      timeMs,
      sourceId: sourceApp.id,
      glucose: createGlucoseValue(valueMmol, flag),
      trend,
      isFingerPrick,
    };
    this.sourceApps.set(sourceApp.id, sourceApp);
    this.addSample(sample);
    return sample;
  }

  async emitGlucoseChange(): Promise<void> {
    await Promise.all([...this.glucoseListeners].map((listener) => listener()));
  }

  emitPolicyRequest(): void {
    for (const listener of this.policyListeners) listener();
  }

  async isAvailable() {
    return this.status !== 'unavailable';
  }

  async openSystemSettings() {
    this.settingsOpenCount++;
    return this.respond(undefined);
  }

  async requestReadAccess(metrics: readonly ReadMetric[]) {
    for (const metric of metrics) this.requestedReads.add(metric);
    return this.respond(undefined);
  }

  async requestWriteAccess(_metrics: readonly WriteMetric[]) {
    return this.respond(undefined);
  }

  async getReadAccess(metric: ReadMetric) {
    if (!this.disclosesReadAccess) return this.respond<HealthAccess>('undisclosed');
    return this.respond<HealthAccess>(this.isReadDenied(metric) ? 'denied' : 'granted');
  }

  async getWriteAccess(metric: WriteMetric) {
    return this.respond<HealthAccess>(this.isWriteDenied(metric) ? 'denied' : 'granted');
  }

  async readTotal(metric: TotalMetric, range: TimeRange) {
    const total = this.totals[metric];
    return this.respondToRead(metric, total && Math.round(total * this.getDayFactor(range)), null);
  }

  async readRecordedEnergy() {
    return this.respondToRead('restingEnergy', this.recordedEnergyKcal, null);
  }

  async readHeartRateSummary(range: TimeRange) {
    const factor = 1 + (this.getDayFactor(range) - 1) / 5;
    const summary = this.heartRate && {
      ...this.heartRate,
      averageBpm: this.heartRate.averageBpm * factor,
    };
    return this.respondToRead('heartRate', summary, null);
  }

  async readSamples<Metric extends SampleMetric>(metric: Metric, { cursor, sinceMs }: SampleQuery) {
    const startIndex = Number(cursor ?? 0);
    const endIndex = Math.min(startIndex + this.pageSize, this.changes.length);
    const page: SamplePage<SampleMetric> = {
      samples: [],
      deletedIds: [],
      cursor: String(endIndex),
      hasMore: endIndex < this.changes.length,
    };
    for (const { sample, isDeletion } of this.changes.slice(startIndex, endIndex)) {
      if (sample.metric !== metric) continue;
      if (isDeletion) page.deletedIds.push(sample.id);
      else if (sample.timeMs >= sinceMs) page.samples.push(sample);
    }
    const emptyPage = { samples: [], deletedIds: [], cursor: String(startIndex), hasMore: false };
    return this.respondToRead(metric, page as SamplePage<Metric>, emptyPage);
  }

  async writeSample(sample: OutgoingSample) {
    return this.respondToWrite(sample.metric, () => {
      this.writeCount++;
      const storedVersion = this.writtenSamples.get(sample.entryId)?.version ?? -Infinity;
      if (sample.version > storedVersion) this.writtenSamples.set(sample.entryId, sample);
    });
  }

  async deleteSample({ metric, entryId }: OutgoingSample) {
    return this.respondToWrite(metric, () => this.writtenSamples.delete(entryId));
  }

  async listGlucoseSources(_sinceMs: number) {
    return this.respondToRead('glucose', [...this.sourceApps.values()], []);
  }

  subscribeToGlucoseChanges(listener: () => void | Promise<void>): Unsubscribe {
    this.glucoseListeners.add(listener);
    return () => void this.glucoseListeners.delete(listener);
  }

  subscribeToPolicyRequests(listener: () => void): Unsubscribe {
    this.policyListeners.add(listener);
    return () => void this.policyListeners.delete(listener);
  }

  private isReadDenied(metric: ReadMetric): boolean {
    return this.status === 'denied' || this.deniedReads.has(metric);
  }

  private isWriteDenied(metric: WriteMetric): boolean {
    return this.status === 'denied' || this.deniedWrites.has(metric);
  }

  private findFailure(): HealthFailure | null {
    if (this.status === 'unavailable') return { status: 'unavailable' };
    if (this.status !== 'failing') return null;
    return { status: 'failed', error: new Error('FakeHealthStore status is failing') };
  }

  private respond<Value>(value: Value): HealthResult<Value> {
    return this.findFailure() ?? { status: 'ok', value };
  }

  private respondToRead<Value>(
    metric: ReadMetric,
    value: Value,
    emptyValue: NoInfer<Value>,
  ): HealthResult<Value> {
    if (this.status === 'locked') return { status: 'locked' };
    if (!this.isReadDenied(metric)) return this.respond(value);
    return this.disclosesReadAccess ? { status: 'denied' } : this.respond(emptyValue);
  }

  private respondToWrite(metric: WriteMetric, applyWrite: () => void): HealthResult {
    const failure = this.findFailure();
    if (failure) return failure;
    if (this.isWriteDenied(metric)) return { status: 'denied' };
    applyWrite();
    this.revision.setState(this.revision.getState() + 1);
    return { status: 'ok', value: undefined };
  }
}
