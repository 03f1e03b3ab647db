import { z } from 'zod';

import { importRecordSchema } from '@/domain/imports';

import { defineCatalogDocument } from './documents';
import type { DocumentDefinition } from './storedDocument';

/** `deletedIds` are the imports that were undone, which a restore must not bring back. */
export const IMPORTS_DOCUMENT = defineCatalogDocument('imports', importRecordSchema);

/** The local date (`dayIndex`) of the newest backup that is known to be saved; null without one. */
export const LAST_BACKUP_DOCUMENT: DocumentDefinition<number | null> = {
  name: 'lastBackupDay',
  schema: z.number().nullable(),
  initialValue: null,
};
