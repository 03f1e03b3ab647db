import { getCurrentGlucose } from '@/domain/currentGlucose';
import { ReadingSet, type SensorReading } from '@/domain/readings';
import { findNewestReading, isBackfillTime, isLiveTime, isPlausibleReading } from '@/domain/sensor';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import type { Trend } from '@/domain/trend';
import type { ReadingBatch } from '@/platform/sensor/sensorSource';

import type { AlertService } from '../alert.service';
import type { LiveStatusService } from '../liveStatus.service';
import type { SensorStateService } from '../sensorState.service';
import type { ServiceContext } from '../serviceContext';
import { applyTimeout } from '../timeout';

const OUTPUT_TIMEOUT_MS = 8 * SECOND_MS;
const TREND_HISTORY_MS = 20 * MINUTE_MS;
// Two days of a one-minute sensor. Older readings are fetched again by backfill.
const MAX_UNSAVED_READING_COUNT = 2880;

function removeDuplicates(readings: readonly SensorReading[]): SensorReading[] {
  const knownReadings = new ReadingSet();
  return readings.filter((reading) => {
    const isNew = !knownReadings.has(reading);
    if (isNew) knownReadings.add(reading);
    return isNew;
  });
}

/** Stores each batch, then passes its newest reading to the alerts and the live status. */
export class ReadingIngestor {
  constructor(
    private readonly context: ServiceContext,
    private readonly sensorState: SensorStateService,
    private readonly alerts: AlertService,
    private readonly liveStatus: LiveStatusService,
  ) {}

  /** Everything before the first `await` is synchronous, so concurrent batches need no queue. */
  async ingestBatch(batch: ReadingBatch): Promise<{ isStored: boolean }> {
    const nowMs = this.context.adapters.clock.getTimeMs();
    const readings = batch.readings.filter(isPlausibleReading);
    const isStored = this.storeReadings(readings);
    // The alert candidate comes from the batch, not from storage: it must alert even when its
    // write failed or it duplicates an imported reading.
    const newest = findNewestReading(readings, nowMs);
    const { latestReading } = this.sensorState.progress.getState();
    const latest = newest && !isBackfillTime(newest.timeMs, latestReading, nowMs) ? newest : null;

    const isNewLatest = latest !== null && latest.timeMs !== latestReading?.timeMs;
    const canResume = newest !== null && isStored && !batch.isBackfillPending;
    this.sensorState.updateProgress({
      lastSyncMs: nowMs,
      ...(isNewLatest && { latestReading: { timeMs: latest.timeMs, receivedMs: nowMs } }),
      ...(canResume && { resumeMs: newest.timeMs }),
    });

    await Promise.all([
      latest &&
        isLiveTime(latest.timeMs, nowMs) &&
        this.runOutput('alert', () => this.updateAlerts(latest)),
      readings.length > 0 && this.runOutput('live status', () => this.liveStatus.refresh()),
    ]);
    return { isStored };
  }

  /** Also retries the unsaved readings. Returns false when the write fails. */
  storeReadings(readings: readonly SensorReading[]): boolean {
    const unsavedReadings = this.sensorState.unsavedReadings.getState();
    const allReadings = [...unsavedReadings, ...readings];
    try {
      this.context.repository.readings.addReadings(allReadings);
    } catch (error) {
      this.context.adapters.logError('store readings', error);
      const retryReadings = removeDuplicates(allReadings).slice(-MAX_UNSAVED_READING_COUNT);
      this.sensorState.unsavedReadings.setState(retryReadings);
      return false;
    }
    if (unsavedReadings.length > 0) this.sensorState.unsavedReadings.setState([]);
    return true;
  }

  private async updateAlerts(liveReading: SensorReading): Promise<void> {
    await Promise.all([
      this.alerts.evaluateReading({ ...liveReading, trend: this.getTrend(liveReading) }),
      this.alerts.postponeNoReadingsAlert(liveReading.timeMs),
    ]);
  }

  private getTrend(reading: SensorReading): Trend | null {
    if (reading.trend) return reading.trend;
    try {
      const range = { startMs: reading.timeMs - TREND_HISTORY_MS, endMs: reading.timeMs };
      const readings = [...this.context.diary.listReadings(range), reading];
      return getCurrentGlucose(readings, reading.timeMs)?.trend ?? null;
    } catch (error) {
      this.context.adapters.logError('derive trend', error);
      return null;
    }
  }

  private async runOutput(name: string, updateOutput: () => Promise<void>): Promise<void> {
    const { clock, logError } = this.context.adapters;
    try {
      await applyTimeout(updateOutput(), OUTPUT_TIMEOUT_MS, clock);
    } catch (error) {
      logError(`update ${name}`, error);
    }
  }
}
