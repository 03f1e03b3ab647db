import type { Entry } from '@/domain/entries';
import type { ImportMetric } from '@/domain/health';
import {
  createHealthEntry,
  HEALTH_ENTRY_ID_PREFIX,
  isUneditedHealthEntry,
} from '@/domain/healthEntries';
import type { MetricStatus } from '@/domain/healthSummary';
import { DAY_MS, getUtcDayIndex } from '@/domain/time';
import type { SamplePage } from '@/platform/health/healthStore';
import { HEALTH_CURSORS_DOCUMENT } from '@/storage/healthDocuments';

import type { ServiceContext } from '../serviceContext';

const IMPORT_DURATION_MS = 90 * DAY_MS;

/** Mirrors other apps' weights and blood pressures as diary entries. */
export class SampleImporter {
  private readonly cursors;

  constructor(private readonly context: ServiceContext) {
    this.cursors = context.repository.openDocument(HEALTH_CURSORS_DOCUMENT);
  }

  async importSamples(metric: ImportMetric): Promise<MetricStatus> {
    const { healthStore, clock, logError } = this.context.adapters;
    const sinceMs = clock.getTimeMs() - IMPORT_DURATION_MS;
    let cursor = this.cursors.getState()[metric] ?? null;
    for (;;) {
      const result = await healthStore.readSamples(metric, { cursor, sinceMs });
      if (result.status === 'failed') logError(`import health ${metric}`, result.error);
      if (result.status === 'unavailable' || !this.context.profile.state.getState()) return 'off';
      if (result.status !== 'ok') return result.status === 'locked' ? 'loading' : result.status;

      const page = result.value;
      cursor = page.cursor;
      this.applyPage(page, sinceMs);
      // A refused HealthKit read looks like an empty page. Its anchor could skip the samples that
      // become readable later, so the first cursor is stored only with the first sample.
      if (page.samples.length > 0 || metric in this.cursors.getState())
        this.storeCursor(metric, cursor);
      if (!page.hasMore) return 'ok';
    }
  }

  private storeCursor(metric: ImportMetric, cursor: string): void {
    const cursors = this.cursors.getState();
    if (cursors[metric] !== cursor) this.cursors.write({ ...cursors, [metric]: cursor });
  }

  /** An entry that the user has hidden or edited is never changed. */
  private applyPage({ samples, deletedIds }: SamplePage<ImportMetric>, sinceMs: number): void {
    const { adapters, repository } = this.context;
    const deletedEntryIds = new Set(deletedIds.map((id) => HEALTH_ENTRY_ID_PREFIX + id));
    const incomingEntries = samples.map((sample) => createHealthEntry(sample, adapters.clock));
    const incomingById = new Map(incomingEntries.map((entry) => [entry.id, entry]));
    for (const id of deletedEntryIds) incomingById.delete(id);

    const known = this.findKnownEntries(
      new Set([...incomingById.keys(), ...deletedEntryIds]),
      sinceMs,
    );
    for (const id of known.hiddenIds) incomingById.delete(id);
    const replacedEntries: Entry[] = [];
    for (const stored of known.entries) {
      const incoming = incomingById.get(stored.id);
      if (!isUneditedHealthEntry(stored)) {
        incomingById.delete(stored.id);
        continue;
      }
      replacedEntries.push(stored);
      // A sample that is read again after travel keeps its local time.
      if (incoming?.timeMs === stored.timeMs) incoming.offsetMinutes = stored.offsetMinutes;
    }

    const deletedAtMs = adapters.clock.getTimeMs();
    repository.entries.applyChanges({
      purged: replacedEntries,
      tombstones: replacedEntries
        .filter(({ id }) => deletedEntryIds.has(id))
        .map(({ id, timeMs }) => ({ id, timeMs, deletedAtMs })),
      saved: [...incomingById.values()],
    });
  }

  /** A deletion has no time and an update can change it, so all days from `sinceMs` are searched. */
  private findKnownEntries(
    ids: ReadonlySet<string>,
    sinceMs: number,
  ): { entries: Entry[]; hiddenIds: string[] } {
    if (ids.size === 0) return { entries: [], hiddenIds: [] };
    const { entries } = this.context.repository;
    const days = entries
      .listUtcDays()
      .filter((dayIndex) => dayIndex >= getUtcDayIndex(sinceMs))
      .map((dayIndex) => entries.readUtcDay(dayIndex));
    return {
      entries: days.flatMap((day) => day.entries).filter(({ id }) => ids.has(id)),
      hiddenIds: days.flatMap((day) => day.tombstones).map(({ id }) => id),
    };
  }
}
