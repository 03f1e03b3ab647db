import type { HealthSample } from '@/domain/health';
import { createHealthEntry, HEALTH_ENTRY_ID_PREFIX } from '@/domain/healthEntries';
import type { SensorReading } from '@/domain/readings';
import type { HealthSelection } from '@/domain/sensor';
import type { Unsubscribe } from '@/domain/state';
import { createZonedTime, DAY_MS, getRecentRange } from '@/domain/time';
import type { HealthFailure, HealthResult } from '@/platform/health/healthStore';
import { BaseSensorSource } from '@/platform/sensor/sensorSource';
import { HEALTH_GLUCOSE_CURSOR_DOCUMENT } from '@/storage/sensorDocuments';
import type { StoredDocument } from '@/storage/storedDocument';

import { CoalescingTask } from '../coalescingTask';
import type { ServiceContext } from '../serviceContext';

/** How far back the first import reads. */
export const HEALTH_HISTORY_MS = 30 * DAY_MS;
const DELETION_HISTORY_MS = 14 * DAY_MS;
// The end of a UUID identifies a sample within a day, at less than half the storage.
const EXTERNAL_ID_LENGTH = 16;

type GlucoseSample = HealthSample<'glucose'>;

interface GlucoseChanges {
  samples: GlucoseSample[];
  deletedIds: string[];
  cursor: string;
}

const getExternalId = (sampleId: string) => sampleId.slice(-EXTERNAL_ID_LENGTH);

/** Blood glucose that one selected app writes to Apple Health or Health Connect. */
export class HealthSensorSource extends BaseSensorSource {
  private readonly cursor: StoredDocument<string | null>;
  private readonly syncTask: CoalescingTask;
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly context: ServiceContext,
    private readonly selection: HealthSelection,
  ) {
    super(context.adapters.logError);
    this.cursor = context.repository.openDocument(HEALTH_GLUCOSE_CURSOR_DOCUMENT);
    this.syncTask = new CoalescingTask(
      () => this.importChanges(),
      (error) => context.adapters.logError('sync health glucose', error),
    );
  }

  override startListening(): void {
    super.startListening();
    const { appState, healthStore } = this.context.adapters;
    this.subscriptions = [
      healthStore.subscribeToGlucoseChanges(() => this.syncReadings()),
      // Health Connect has no observer, so the open app also polls each minute.
      this.context.time.tickMs.subscribe(() => {
        if (appState.getState() === 'active') void this.syncReadings();
      }),
    ];
  }

  override async stopListening(): Promise<void> {
    this.subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    await super.stopListening();
  }

  syncReadings(): Promise<void> {
    return this.syncTask.requestRun();
  }

  private async importChanges(): Promise<void> {
    const result = await this.readChanges();
    if (this.isStopped()) return;
    if (result.status !== 'ok') return this.reportFailure(result);
    this.setStatus('listening');

    const { samples, deletedIds, cursor } = result.value;
    // Deletions go first, because some apps revise a sample by deleting it and writing another.
    const isDiaryUpdated = this.updateDiary(samples, deletedIds);
    const readings = samples
      .filter((sample) => !sample.isFingerPrick)
      .map((sample) => this.createReading(sample));
    const { isStored } = await this.emitBatch({ readings, isBackfillPending: false });
    if (isStored && isDiaryUpdated && !this.isStopped()) this.saveCursor(cursor);
  }

  /** Reads every page before it returns, so that only the newest sample of all can alert. */
  private async readChanges(): Promise<HealthResult<GlucoseChanges>> {
    const { clock, healthStore } = this.context.adapters;
    const sinceMs = clock.getTimeMs() - HEALTH_HISTORY_MS;
    let cursor = this.cursor.getState();
    const samplesById = new Map<string, GlucoseSample>();
    const deletedIds: string[] = [];
    for (;;) {
      const result = await healthStore.readSamples('glucose', { cursor, sinceMs });
      if (result.status !== 'ok') return result;
      const page = result.value;
      for (const sample of page.samples) {
        if (sample.sourceId === this.selection.appId) samplesById.set(sample.id, sample);
      }
      for (const id of page.deletedIds) {
        samplesById.delete(id);
        deletedIds.push(id);
      }
      cursor = page.cursor;
      if (!page.hasMore) {
        return { status: 'ok', value: { samples: [...samplesById.values()], deletedIds, cursor } };
      }
    }
  }

  /** Applies `deletedIds` and imports the finger pricks. Returns false when a write fails. */
  private updateDiary(samples: readonly GlucoseSample[], deletedIds: readonly string[]): boolean {
    const { entries } = this.context.repository;
    try {
      if (deletedIds.length > 0) this.removeSamples(deletedIds);
      const fingerPricks = samples
        .filter((sample) => sample.isFingerPrick)
        .map((sample) => createHealthEntry(sample, this.context.adapters.clock));
      entries.applyChanges({ saved: fingerPricks.filter((entry) => !entries.isKnown(entry)) });
      return true;
    } catch (error) {
      this.context.adapters.logError('apply health glucose changes', error);
      return false;
    }
  }

  private removeSamples(sampleIds: readonly string[]): void {
    const { adapters, repository } = this.context;
    const range = getRecentRange(adapters.clock.getTimeMs(), DELETION_HISTORY_MS);
    const externalIds = new Set<string | null>(sampleIds.map(getExternalId));
    const entryIds = new Set(sampleIds.map((id) => HEALTH_ENTRY_ID_PREFIX + id));
    repository.readings.purgeReadings(
      repository.readings
        .listInRange(range)
        .filter(({ externalId }) => externalIds.has(externalId)),
    );
    repository.entries.applyChanges({
      purged: repository.entries.listInRange(range).filter(({ id }) => entryIds.has(id)),
    });
  }

  private saveCursor(cursor: string): void {
    try {
      this.cursor.write(cursor);
    } catch (error) {
      this.context.adapters.logError('save health glucose cursor', error);
    }
  }

  private reportFailure(failure: HealthFailure): void {
    if (failure.status === 'failed') this.context.adapters.logError('read glucose', failure.error);
    // A locked iPhone is no fault of the link: the next sync after unlocking succeeds.
    if (failure.status === 'locked') return;
    this.setStatus(failure.status === 'denied' ? 'permissionDenied' : 'unreachable');
  }

  private createReading({ id, timeMs, glucose, trend }: GlucoseSample): SensorReading {
    return {
      ...createZonedTime(timeMs, this.context.adapters.clock),
      glucose,
      trend,
      externalId: getExternalId(id),
      origin: this.selection.name,
    };
  }
}
