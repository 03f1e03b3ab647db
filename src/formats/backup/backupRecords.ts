import { z } from 'zod';

import { foodSchema, insulinSchema, medicationSchema } from '@/domain/catalog';
import { entrySchema } from '@/domain/entries';
import { importRecordSchema } from '@/domain/imports';
import { profileSchema } from '@/domain/profile';
import { reminderSchema } from '@/domain/reminders';

import { readingRunSchema } from './readingRuns';

/*
 * A backup is JSON Lines: a header, a settings record, the day records and an end record. Each line
 * parses on its own, so neither writing nor reading holds the whole diary in memory.
 */

export const BACKUP_FORMAT = 'evenday-backup';
export const BACKUP_VERSION = 1;

export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().positive(),
  createdAtMs: z.number(),
});

/** A list is empty in a backup that was written before the list existed. */
function defineCatalogSchema<Item>(itemSchema: z.ZodType<Item>) {
  return z
    .object({ items: z.array(itemSchema), deletedIds: z.array(z.string()) })
    .default({ items: [], deletedIds: [] });
}

const settingsRecordSchema = z.object({
  kind: z.literal('settings'),
  profile: profileSchema.nullable(),
  catalogs: z.object({
    insulins: defineCatalogSchema(insulinSchema),
    foods: defineCatalogSchema(foodSchema),
    medications: defineCatalogSchema(medicationSchema),
    reminders: defineCatalogSchema(reminderSchema),
    imports: defineCatalogSchema(importRecordSchema),
  }),
});

const dayRecordSchema = z.object({
  kind: z.literal('day'),
  entries: z.array(entrySchema),
  tombstones: z.array(z.object({ id: z.string(), timeMs: z.number(), deletedAtMs: z.number() })),
  readings: z.array(readingRunSchema),
  deletedReadings: z.array(readingRunSchema),
});

/** Proves that the file is complete. */
const endRecordSchema = z.object({ kind: z.literal('end'), dayCount: z.int() });

export const backupRecordSchema = z.discriminatedUnion('kind', [
  settingsRecordSchema,
  dayRecordSchema,
  endRecordSchema,
]);

export type BackupHeader = z.infer<typeof backupHeaderSchema>;
export type BackupLine = BackupHeader | z.infer<typeof backupRecordSchema>;
export type BackupSettings = Omit<z.infer<typeof settingsRecordSchema>, 'kind'>;
export type BackupCatalogs = BackupSettings['catalogs'];
export type BackupDay = z.infer<typeof dayRecordSchema>;

export function isBackupText(leadingText: string): boolean {
  return /^\s*\{/.test(leadingText) && leadingText.slice(0, 200).includes(`"${BACKUP_FORMAT}"`);
}

export function formatBackupLine(line: BackupLine): string {
  return `${JSON.stringify(line)}\n`;
}
