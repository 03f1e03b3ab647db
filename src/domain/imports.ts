import { z } from 'zod';

import type { EntryType } from './entries';

export type ImportFormat = 'clarity' | 'libreview' | 'mysugr' | 'nightscout' | 'evenday';

export const IMPORT_FORMAT_LABELS: Record<ImportFormat, string> = {
  clarity: 'Dexcom Clarity',
  libreview: 'LibreView',
  mysugr: 'mySugr',
  nightscout: 'Nightscout',
  evenday: 'Evenday CSV',
};

export const importRecordSchema = z.object({
  id: z.string(),
  /** The label of the format. The file name is not kept, because it can hold the patient's name. */
  name: z.string(),
  /** The `updatedAtMs` of the entries as imported; an entry with a later one has been edited. */
  updatedAtMs: z.number(),
  firstDayIndex: z.number(),
  lastDayIndex: z.number(),
  /** False after an interrupted import or undo, or the undo of an import that this one overlaps. */
  isComplete: z.boolean(),
});

export type ImportRecord = z.infer<typeof importRecordSchema>;

/** Numbers of sensor readings and entries, by type. A type without any is absent. */
export type RecordCounts = Partial<Record<EntryType | 'sensor', number>>;

export function addToCounts(counts: RecordCounts, type: keyof RecordCounts, count = 1): void {
  if (count > 0) counts[type] = (counts[type] ?? 0) + count;
}

export function sumCounts(counts: RecordCounts): number {
  return Object.values(counts).reduce((total, count) => total + count, 0);
}

/**
 * The imports of the same format that followed `record` and overlap its period. They skipped the
 * shared records as duplicates, so undoing `record` removes those from them too.
 */
export function listOverlappingImports(
  history: readonly ImportRecord[],
  record: ImportRecord,
): ImportRecord[] {
  return history
    .slice(history.findIndex(({ id }) => id === record.id) + 1)
    .filter(
      ({ name, firstDayIndex, lastDayIndex }) =>
        name === record.name &&
        firstDayIndex <= record.lastDayIndex &&
        lastDayIndex >= record.firstDayIndex,
    );
}

/** The `origin` of the sensor readings that the import added. */
export function getImportOrigin(importId: string): string {
  return `import:${importId}`;
}
