import { z } from 'zod';

import type { DocumentDefinition } from './storedDocument';

/** When the live activity started. It outlives the app's process, and iOS does not report its age. */
export const ACTIVITY_START_DOCUMENT: DocumentDefinition<number | null> = {
  name: 'liveActivityStartMs',
  schema: z.number().nullable(),
  initialValue: null,
};
