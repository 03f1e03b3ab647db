import type { CompanionApp, CompanionSelection, SourceStatus } from '@/domain/sensor';
import type { Unsubscribe } from '@/domain/state';
import { FUTURE_TOLERANCE_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';

import type { CoreAdapters } from '../../adapters';
import { BaseSensorSource, type GetResumeTime } from '../sensorSource';
import { createSgvReadings, parseSgvEntries, type SgvEntry } from './sgvEntries';

export const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;
const RECENT_ENTRY_COUNT = 24;

interface AppQueries {
  recentParameters: string;
  backfillParameters: string;
  /** The shortest spacing of the entries in a backfill reply. */
  backfillIntervalMs: number;
  maxCount: number;
}

const APP_QUERIES: Record<CompanionApp, AppQueries> = {
  // `all_data` includes earlier sensors.
  xdrip: {
    recentParameters: 'all_data=Y',
    backfillParameters: 'all_data=Y',
    backfillIntervalMs: MINUTE_MS,
    maxCount: 1000,
  },
  // `interval` is the minimum spacing in seconds; 55 returns every reading of a one-minute sensor.
  juggluco: {
    recentParameters: 'interval=55',
    backfillParameters: 'interval=270',
    backfillIntervalMs: 270 * SECOND_MS,
    maxCount: 5000,
  },
};

/** Signals a new reading in the companion app, with the reading's time if the app sent one. */
export type BroadcastListener = (readingTimeMs: number | null) => Promise<void>;

export interface CompanionSourceOptions extends Pick<CoreAdapters, 'clock' | 'logError'> {
  selection: CompanionSelection;
  baseUrl: string;
  getResumeTimeMs: GetResumeTime;
  calculateSha1Hex(text: string): Promise<string>;
  subscribeToBroadcasts(listener: BroadcastListener): Unsubscribe;
}

/**
 * Reads xDrip+ or Juggluco through its sgv.json web service. Any app can send the broadcast, so it
 * only triggers a request and never supplies a value.
 */
export class CompanionSensorSource extends BaseSensorSource {
  private unsubscribe: Unsubscribe | null = null;

  constructor(private readonly options: CompanionSourceOptions) {
    super(options.logError);
  }

  override startListening(): void {
    super.startListening();
    this.unsubscribe = this.options.subscribeToBroadcasts((timeMs) => this.syncReadings(timeMs));
  }

  override async stopListening(): Promise<void> {
    this.unsubscribe?.();
    await super.stopListening();
  }

  /** Fetches the recent entries first, so that a long backfill never delays an alert. */
  async syncReadings(broadcastTimeMs: number | null = null): Promise<void> {
    const { clock, getResumeTimeMs, selection } = this.options;
    const queries = APP_QUERIES[selection.kind];
    const resumeMs = getResumeTimeMs();
    const recentEntries = await this.fetchEntries(RECENT_ENTRY_COUNT, queries.recentParameters);
    if (!recentEntries) return;

    const hasGap =
      recentEntries.length >= RECENT_ENTRY_COUNT &&
      recentEntries.every(({ date }) => date > resumeMs);
    const recentIngestion = this.emitEntries(recentEntries, broadcastTimeMs, hasGap);
    if (hasGap) {
      // Entries in the future, left by a clock change, count towards the limit too.
      const endMs = Math.max(clock.getTimeMs(), ...recentEntries.map(({ date }) => date));
      const gapCount = Math.ceil((endMs - resumeMs) / queries.backfillIntervalMs);
      const count = Math.min(queries.maxCount, gapCount + RECENT_ENTRY_COUNT);
      const entries = await this.fetchEntries(count, queries.backfillParameters);
      if (entries) await this.emitEntries(entries, broadcastTimeMs, false);
    }
    await recentIngestion;
  }

  /**
   * Skips entries in the future: after the clock was set back, the app lists old ones as its newest.
   * The broadcast's time admits a new reading from a device whose clock is slightly ahead.
   */
  private async emitEntries(
    entries: readonly SgvEntry[],
    broadcastTimeMs: number | null,
    isBackfillPending: boolean,
  ): Promise<void> {
    const { clock, selection } = this.options;
    const nowMs = clock.getTimeMs();
    const leadMs = Math.min(Math.max(0, (broadcastTimeMs ?? nowMs) - nowMs), FUTURE_TOLERANCE_MS);
    const pastEntries = entries.filter(({ date }) => date <= nowMs + leadMs + SECOND_MS);
    const readings = createSgvReadings(selection.kind, pastEntries, clock);
    await this.emitBatch({ readings, isBackfillPending });
  }

  /** Updates the status. Null when the request fails. */
  private async fetchEntries(count: number, parameters: string): Promise<SgvEntry[] | null> {
    const { baseUrl, clock, logError } = this.options;
    const controller = new AbortController();
    const cancelTimer = clock.setTimer(() => controller.abort(), REQUEST_TIMEOUT_MS);
    let entries: SgvEntry[] | null = null;
    let failureStatus: SourceStatus = 'invalidResponse';
    try {
      const response = await fetch(`${baseUrl}/sgv.json?count=${count}&${parameters}`, {
        headers: await this.createHeaders(),
        redirect: 'error',
        signal: controller.signal,
      });
      const text = await response.text();
      if (response.ok) entries = text.trim() === '' ? [] : parseSgvEntries(text);
      if (response.status === 401 || response.status === 403) failureStatus = 'secretRejected';
    } catch (error) {
      logError('fetch sgv.json', error);
      failureStatus = 'unreachable';
    } finally {
      cancelTimer();
    }
    this.setStatus(entries ? 'listening' : failureStatus);
    return entries;
  }

  private async createHeaders(): Promise<Record<string, string>> {
    const { calculateSha1Hex, selection } = this.options;
    return selection.apiSecret ? { 'api-secret': await calculateSha1Hex(selection.apiSecret) } : {};
  }
}
