import type { Catalog } from '@/domain/catalog';
import {
  getImportOrigin,
  IMPORT_FORMAT_LABELS,
  type ImportRecord,
  listOverlappingImports,
} from '@/domain/imports';
import type { ReadableState } from '@/domain/state';
import { FUTURE_TOLERANCE_MS } from '@/domain/time';
import { parseImportFile } from '@/formats/import/parseImportFile';
import type { DateOrderQuestion } from '@/formats/import/parseOptions';
import type { DateOrder } from '@/formats/text/dates';
import { FileRefusal } from '@/formats/text/fileRefusal';
import type { Clock } from '@/platform/clock/clock';
import type { PickedFile } from '@/platform/files/fileAccess';
import { IMPORTS_DOCUMENT } from '@/storage/fileDocuments';
import type { Repository } from '@/storage/repository';
import type { StoredDocument } from '@/storage/storedDocument';

import { listStoredDays, runBulkWrite, SILENT_WRITE } from './files/diaryScan';
import { type ImportPlan, planImport } from './files/importPlan';
import { runSteps, scaleProgress, startLongTask, type TaskOptions } from './files/longTask';

/** The part of `ServiceContext` that an import needs. */
interface ImportContext {
  adapters: { clock: Clock };
  repository: Repository;
}

export type ImportPreview =
  | { status: 'planned'; plan: ImportPlan }
  | { status: 'needsDateOrder'; question: DateOrderQuestion };

/** Writes straight to the repository, so an import reaches no alert, reminder or health store. */
export class ImportService {
  /** The imports that have not been undone, oldest first. */
  readonly history: ReadableState<readonly ImportRecord[]>;
  private readonly document: StoredDocument<Catalog<ImportRecord>>;

  constructor(private readonly context: ImportContext) {
    const document = context.repository.openDocument(IMPORTS_DOCUMENT);
    this.document = document;
    this.history = { getState: () => document.getState().items, subscribe: document.subscribe };
  }

  /** Parses `file` and compares it with the diary, without writing. Rejects with a `FileRefusal`. */
  async previewImport(
    file: PickedFile,
    options: TaskOptions & { dateOrder?: DateOrder } = {},
  ): Promise<ImportPreview> {
    const { adapters, repository } = this.context;
    const reportProgress = startLongTask(adapters.clock, options);
    const result = await parseImportFile(file, {
      timeZone: adapters.clock,
      latestTimeMs: adapters.clock.getTimeMs() + FUTURE_TOLERANCE_MS,
      dateOrder: options.dateOrder,
      reportProgress: scaleProgress(reportProgress, 0, 0.7),
    });
    if (result.status === 'needsDateOrder') return result;
    if (result.file.recordCount === 0) {
      throw new FileRefusal(
        'This file has no readings or entries to import. Export a period that has data and try again.',
      );
    }
    const reportPlanning = scaleProgress(reportProgress, 0.7, 1);
    const plan = await planImport(repository, result.file, file.sizeBytes, reportPlanning);
    return { status: 'planned', plan };
  }

  /** The history record is written first, so that an interrupted import can be undone. */
  async applyImport(plan: ImportPlan, options: TaskOptions = {}): Promise<void> {
    const { adapters, repository } = this.context;
    const { importId: id, format, firstDayIndex, lastDayIndex } = plan;
    const earlierRecord = this.history.getState().find((record) => record.id === id);
    if (!earlierRecord && plan.days.length === 0) return;

    const updatedAtMs = earlierRecord?.updatedAtMs ?? plan.updatedAtMs;
    const name = IMPORT_FORMAT_LABELS[format];
    const record = { id, name, firstDayIndex, lastDayIndex, updatedAtMs, isComplete: false };
    this.saveRecord(record);
    await runBulkWrite(repository, () =>
      runSteps(plan.days, startLongTask(adapters.clock, options), ({ readings, entries }) => {
        repository.readings.addReadings(readings, SILENT_WRITE);
        const saved = entries.map((entry) => ({ ...entry, updatedAtMs }));
        repository.entries.applyChanges({ saved }, SILENT_WRITE);
      }),
    );
    this.saveRecord({ ...record, isComplete: true });
  }

  /**
   * Removes what the import added, except entries edited since, and lists the later imports that
   * overlap it as incomplete. Each of these files can be imported again.
   */
  async undoImport(record: ImportRecord, options: TaskOptions = {}): Promise<void> {
    const { adapters, repository } = this.context;
    for (const affected of [record, ...listOverlappingImports(this.history.getState(), record)]) {
      this.saveRecord({ ...affected, isComplete: false });
    }
    await runBulkWrite(repository, () =>
      runSteps(listStoredDays(repository), startLongTask(adapters.clock, options), (dayIndex) =>
        this.undoDay(record, dayIndex),
      ),
    );
    this.document.update(({ items, deletedIds }) => ({
      items: items.filter(({ id }) => id !== record.id),
      deletedIds: [...deletedIds, record.id],
    }));
  }

  private undoDay(record: ImportRecord, dayIndex: number): void {
    const { entries, readings } = this.context.repository;
    const imported = entries
      .readUtcDay(dayIndex)
      .entries.filter(({ importId }) => importId === record.id);
    const purged = imported.filter(({ updatedAtMs }) => updatedAtMs <= record.updatedAtMs);
    const saved = imported
      .filter(({ updatedAtMs }) => updatedAtMs > record.updatedAtMs)
      .map((entry) => ({ ...entry, importId: null }));
    entries.applyChanges({ purged, saved }, SILENT_WRITE);

    if (dayIndex < record.firstDayIndex - 1 || dayIndex > record.lastDayIndex + 1) return;
    const origin = getImportOrigin(record.id);
    const dayReadings = readings.readUtcDay(dayIndex).readings;
    readings.purgeReadings(
      dayReadings.filter((reading) => reading.origin === origin),
      SILENT_WRITE,
    );
  }

  private saveRecord(record: ImportRecord): void {
    this.document.update(({ items, deletedIds }) => ({
      items: items.some(({ id }) => id === record.id)
        ? items.map((item) => (item.id === record.id ? record : item))
        : [...items, record],
      deletedIds: deletedIds.filter((id) => id !== record.id),
    }));
  }
}
