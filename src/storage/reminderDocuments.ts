import { z } from 'zod';

import { reminderSchema } from '@/domain/reminders';

import { defineCatalogDocument } from './documents';
import type { DocumentDefinition } from './storedDocument';

export const REMINDERS_DOCUMENT = defineCatalogDocument('reminders', reminderSchema);

const recheckSchema = z.object({ entryId: z.string(), requestedAtMs: z.number() });

export type Recheck = z.infer<typeof recheckSchema>;

/** The recent requests for a recheck after a low treatment, oldest first. Not part of a backup. */
export const RECHECKS_DOCUMENT: DocumentDefinition<Recheck[]> = {
  name: 'rechecks',
  schema: z.array(recheckSchema),
  initialValue: [],
};
