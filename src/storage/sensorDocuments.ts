import { z } from 'zod';

import {
  alertKindSchema,
  type AlertRecord,
  alertRecordSchema,
  type Snoozes,
} from '@/domain/alerts';
import { type SourceSelection, sourceSelectionSchema } from '@/domain/sensor';

import type { DocumentDefinition } from './storedDocument';

export const SENSOR_SELECTION_DOCUMENT: DocumentDefinition<SourceSelection | null> = {
  name: 'sensorSelection',
  schema: sourceSelectionSchema.nullable(),
  initialValue: null,
};

const sensorProgressSchema = z.object({
  latestReading: z.object({ timeMs: z.number(), receivedMs: z.number() }).nullable(),
  lastSyncMs: z.number().nullable(),
  /** Every reading of the source up to this time is stored; backfill resumes here. */
  resumeMs: z.number().nullable(),
});

export type SensorProgress = z.infer<typeof sensorProgressSchema>;

export const SENSOR_PROGRESS_DOCUMENT: DocumentDefinition<SensorProgress> = {
  name: 'sensorProgress',
  schema: sensorProgressSchema,
  initialValue: { latestReading: null, lastSyncMs: null, resumeMs: null },
};

export const HEALTH_GLUCOSE_CURSOR_DOCUMENT: DocumentDefinition<string | null> = {
  name: 'healthGlucoseCursor',
  schema: z.string().nullable(),
  initialValue: null,
};

/** Newest first. */
export const ALERT_HISTORY_DOCUMENT: DocumentDefinition<AlertRecord[]> = {
  name: 'alertHistory',
  schema: z.array(alertRecordSchema),
  initialValue: [],
};

export const ALERT_SNOOZES_DOCUMENT: DocumentDefinition<Snoozes> = {
  name: 'alertSnoozes',
  schema: z.partialRecord(alertKindSchema, z.object({ startMs: z.number(), endMs: z.number() })),
  initialValue: {},
};

const noReadingsStateSchema = z.object({
  lastLiveReadingMs: z.number().nullable(),
  /** The time for which the notification is scheduled. */
  dueMs: z.number().nullable(),
});

export type NoReadingsState = z.infer<typeof noReadingsStateSchema>;

export const NO_READINGS_DOCUMENT: DocumentDefinition<NoReadingsState> = {
  name: 'noReadingsAlert',
  schema: noReadingsStateSchema,
  initialValue: { lastLiveReadingMs: null, dueMs: null },
};
