import type { SensorReading } from '@/domain/readings';
import {
  getSensorStatus,
  type SensorStatus,
  type SourceSelection,
  type SourceStatus,
} from '@/domain/sensor';
import { type ReadableState, type Unsubscribe, WritableState } from '@/domain/state';
import { BestEffortDocument } from '@/storage/bestEffortDocument';
import {
  HEALTH_GLUCOSE_CURSOR_DOCUMENT,
  SENSOR_PROGRESS_DOCUMENT,
  SENSOR_SELECTION_DOCUMENT,
  type SensorProgress,
} from '@/storage/sensorDocuments';
import type { StoredDocument } from '@/storage/storedDocument';

import type { ServiceContext, ServiceLifecycle } from './serviceContext';

export interface SensorState {
  /** `stale` includes a selected source that has not sent a reading yet. */
  status: SensorStatus;
  lastReadingMs: number | null;
  lastSyncMs: number | null;
}

/** The selected source and its progress. The status is derived from them, so it survives restarts. */
export class SensorStateService implements ServiceLifecycle {
  readonly state: ReadableState<SensorState>;
  readonly selection: ReadableState<SourceSelection | null>;
  readonly progress: ReadableState<SensorProgress>;
  readonly sourceStatus: WritableState<SourceStatus>;
  /** Readings that are held in memory because their write failed, in any order. */
  readonly unsavedReadings: WritableState<readonly SensorReading[]>;
  private readonly writableState: WritableState<SensorState>;
  private readonly selectionDocument: StoredDocument<SourceSelection | null>;
  private readonly progressDocument: BestEffortDocument<SensorProgress>;
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly context: ServiceContext) {
    const { adapters, repository } = context;
    this.selectionDocument = repository.openDocument(SENSOR_SELECTION_DOCUMENT);
    this.progressDocument = new BestEffortDocument(repository, SENSOR_PROGRESS_DOCUMENT);
    this.writableState = new WritableState(this.deriveState(), adapters.logError);
    this.sourceStatus = new WritableState<SourceStatus>('stopped', adapters.logError);
    this.unsavedReadings = context.diary.unsavedReadings;
    this.state = this.writableState;
    this.selection = this.selectionDocument;
    this.progress = this.progressDocument;
  }

  start(): void {
    this.subscriptions = [this.context.time.tickMs, this.selection, this.progress].map((source) =>
      source.subscribe(() => this.publishState()),
    );
  }

  async refresh(): Promise<void> {
    this.publishState();
  }

  async reset(): Promise<void> {
    this.unsavedReadings.setState([]);
    this.progressDocument.resetState();
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  /** Resets the progress. Throws, and keeps the selection, when a write fails. */
  selectSource(selection: SourceSelection | null): void {
    this.context.repository.openDocument(HEALTH_GLUCOSE_CURSOR_DOCUMENT).write(null);
    this.selectionDocument.write(selection);
    this.progressDocument.resetState();
  }

  updateProgress(changes: Partial<SensorProgress>): void {
    this.progressDocument.setState({ ...this.progress.getState(), ...changes });
  }

  private deriveState(): SensorState {
    const { latestReading, lastSyncMs } = this.progressDocument.getState();
    const lastReadingMs = latestReading?.timeMs ?? null;
    const nowMs = this.context.adapters.clock.getTimeMs();
    const status = getSensorStatus(this.selectionDocument.getState(), lastReadingMs, nowMs);
    return { status, lastReadingMs, lastSyncMs };
  }

  private publishState(): void {
    const previous = this.state.getState();
    const next = this.deriveState();
    const isChanged =
      next.status !== previous.status ||
      next.lastReadingMs !== previous.lastReadingMs ||
      next.lastSyncMs !== previous.lastSyncMs;
    if (isChanged) this.writableState.setState(next);
  }
}
