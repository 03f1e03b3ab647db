import { z } from 'zod';

import {
  healthDaySchema,
  outgoingSampleSchema,
  SWITCHED_READ_METRICS,
  WRITE_METRICS,
} from '@/domain/health';

import type { DocumentDefinition } from './storedDocument';

// These documents describe this phone's health store, so a backup includes none of them.

const healthSettingsSchema = z.object({
  readMetrics: z.array(z.enum(SWITCHED_READ_METRICS)),
  writeMetrics: z.array(z.enum(WRITE_METRICS)),
});

export type HealthSettings = z.infer<typeof healthSettingsSchema>;

export const HEALTH_SETTINGS_DOCUMENT: DocumentDefinition<HealthSettings> = {
  name: 'healthSettings',
  schema: healthSettingsSchema,
  initialValue: { readMetrics: [...SWITCHED_READ_METRICS], writeMetrics: [] },
};

/** The cursor of each imported metric. */
export const HEALTH_CURSORS_DOCUMENT: DocumentDefinition<Record<string, string>> = {
  name: 'healthCursors',
  schema: z.record(z.string(), z.string()),
  initialValue: {},
};

const healthHistorySchema = z.object({
  days: z.array(healthDaySchema),
  /** For each metric, the last `dayIndex` that was read. */
  lastReadDays: z.record(z.string(), z.number()),
});

export const HEALTH_HISTORY_DOCUMENT: DocumentDefinition<z.infer<typeof healthHistorySchema>> = {
  name: 'healthHistory',
  schema: healthHistorySchema,
  initialValue: { days: [], lastReadDays: {} },
};

const outboxItemSchema = z.object({
  action: z.enum(['write', 'delete']),
  sample: outgoingSampleSchema,
});

export type OutboxItem = z.infer<typeof outboxItemSchema>;

export const HEALTH_OUTBOX_DOCUMENT: DocumentDefinition<OutboxItem[]> = {
  name: 'healthOutbox',
  schema: z.array(outboxItemSchema),
  initialValue: [],
};
