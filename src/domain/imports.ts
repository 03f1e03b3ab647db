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
  /** The time of the import; an imported entry with a later `updatedAtMs` has been edited. */
  updatedAtMs: z.number(),
  firstDayIndex: z.number(),
  lastDayIndex: z.number(),
  /** False while the import or its undo has been started and not finished. */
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

const IMPORT_ORIGIN_PREFIX = 'import:';

/** The `origin` of the sensor readings that the import added. */
export function getImportOrigin(importId: string): string {
  return IMPORT_ORIGIN_PREFIX + importId;
}

export function isImportOrigin(origin: string): boolean {
  return origin.startsWith(IMPORT_ORIGIN_PREFIX);
}
