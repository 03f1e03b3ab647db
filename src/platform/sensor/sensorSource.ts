import type { SensorReading } from '@/domain/readings';
import type { SourceStatus } from '@/domain/sensor';
import { type ErrorLogger, type Unsubscribe, WritableState } from '@/domain/state';

export interface ReadingBatch {
  /** In any order, and possibly repeats. Empty when a sync found nothing new. */
  readings: readonly SensorReading[];
  /** True while readings between the resume time and this batch are still to be fetched. */
  isBackfillPending: boolean;
}

/** Resolves once the batch is stored and its alert is delivered. Never rejects. */
export type ReadingListener = (batch: ReadingBatch) => Promise<{ isStored: boolean }>;

/** The time up to which every reading is stored, from which a source backfills. */
export type GetResumeTime = () => number;

export interface SensorSource {
  startListening(): void;
  stopListening(): Promise<void>;
  /** Fetches missed readings and retries a broken link. Failures appear in `getStatus`. */
  syncReadings(): Promise<void>;
  /** A source has one listener, and does not wait for it before it delivers the next batch. */
  onReading(listener: ReadingListener): Unsubscribe;
  getStatus(): SourceStatus;
  onStatusChange(listener: () => void): Unsubscribe;
}

/** The listener and status handling that every source shares. */
export abstract class BaseSensorSource implements SensorSource {
  private readonly status: WritableState<SourceStatus>;
  private listener: ReadingListener | null = null;

  constructor(logError: ErrorLogger) {
    this.status = new WritableState<SourceStatus>('stopped', logError);
  }

  abstract syncReadings(): Promise<void>;

  startListening(): void {
    this.status.setState('connecting');
  }

  async stopListening(): Promise<void> {
    this.status.setState('stopped');
  }

  onReading(listener: ReadingListener): Unsubscribe {
    this.listener = listener;
    return () => {
      if (this.listener === listener) this.listener = null;
    };
  }

  getStatus(): SourceStatus {
    return this.status.getState();
  }

  onStatusChange(listener: () => void): Unsubscribe {
    return this.status.subscribe(listener);
  }

  protected isStopped(): boolean {
    return this.getStatus() === 'stopped';
  }

  /** Has no effect after `stopListening`, so that a late reply cannot revive the source. */
  protected setStatus(status: SourceStatus): void {
    if (!this.isStopped()) this.status.setState(status);
  }

  protected async emitBatch(batch: ReadingBatch): Promise<{ isStored: boolean }> {
    return this.listener && !this.isStopped() ? this.listener(batch) : { isStored: false };
  }
}
