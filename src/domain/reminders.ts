import { z } from 'zod';

import { type Entry, GLUCOSE_CONTEXTS, type GlucoseContext } from './entries';
import { listIntegers } from './statistics/aggregates';
import {
  DAY_MS,
  getLocalDayIndex,
  HOUR_MS,
  MINUTE_MS,
  resolveLocalTime,
  type TimeZone,
} from './time';

export const AFTER_MEAL_DELAYS_MINUTES = [60, 90, 120, 180] as const;
export const MAX_DAILY_REMINDER_COUNT = 12;

/** What a tap on the notification opens. */
export const reminderTargetSchema = z.object({
  kind: z.enum(['basal', 'medication', 'glucose', 'afterMeal']),
  medicationId: z.string().nullable(),
  context: z.enum(GLUCOSE_CONTEXTS).nullable(),
});

export const reminderSchema = reminderTargetSchema.extend({
  id: z.string(),
  name: z.string(),
  updatedAtMs: z.number(),
  isEnabled: z.boolean(),
  /** Minutes after local midnight; for `afterMeal`, minutes after the meal. */
  minutes: z.number().int().min(0).max(1439),
});

export type Reminder = z.infer<typeof reminderSchema>;
export type ReminderTarget = z.infer<typeof reminderTargetSchema>;

export const DEFAULT_REMINDER_MINUTES: Record<Reminder['kind'], number> = {
  basal: 22 * 60,
  medication: 8 * 60,
  glucose: 7 * 60,
  afterMeal: 120,
};

const READING_NAMES: Record<GlucoseContext, string> = {
  fasting: 'Fasting reading',
  beforeMeal: 'Reading before a meal',
  afterMeal: 'Reading after a meal',
  bedtime: 'Bedtime reading',
};

/** A diary has at most one; its fixed id lets a restore merge it. */
export const DEFAULT_AFTER_MEAL_REMINDER: Reminder = {
  id: 'afterMeal',
  kind: 'afterMeal',
  name: READING_NAMES.afterMeal,
  medicationId: null,
  context: 'afterMeal',
  minutes: DEFAULT_REMINDER_MINUTES.afterMeal,
  isEnabled: false,
  updatedAtMs: 0,
};

/** The name of a reminder that is not for a medication. */
export function getReminderName({ kind, context }: ReminderTarget): string {
  if (kind === 'basal') return 'Basal insulin';
  return context ? READING_NAMES[context] : 'Glucose reading';
}

type ReminderIdentity = Pick<Reminder, 'kind' | 'medicationId' | 'minutes'>;

export function isSameReminder(first: ReminderIdentity, second: ReminderIdentity): boolean {
  return (
    first.kind === second.kind &&
    first.medicationId === second.medicationId &&
    first.minutes === second.minutes
  );
}

/** A daily reminder on one local date. */
export interface Occurrence {
  reminder: Reminder;
  dayIndex: number;
  timeMs: number;
}

/** How early a reading without a matching tag, or an entry on the evening before, still counts. */
const EARLY_TOLERANCE_MS = HOUR_MS;

/** How early a reading with the reminder's tag counts. The meal tags recur within a day. */
const TAG_TOLERANCE_MS: Record<GlucoseContext, number> = {
  fasting: DAY_MS,
  bedtime: DAY_MS,
  beforeMeal: 2 * HOUR_MS,
  afterMeal: 2 * HOUR_MS,
};

export function listOccurrences(
  reminders: readonly Reminder[],
  firstDayIndex: number,
  lastDayIndex: number,
  timeZone: TimeZone,
): Occurrence[] {
  return listIntegers(firstDayIndex, lastDayIndex).flatMap((dayIndex) =>
    reminders.map((reminder) => {
      const { timeMs } = resolveLocalTime(
        dayIndex * DAY_MS + reminder.minutes * MINUTE_MS,
        timeZone,
      );
      return { reminder, dayIndex, timeMs };
    }),
  );
}

function canComplete(entry: Entry, { reminder, dayIndex, timeMs }: Occurrence): boolean {
  const leadMs = timeMs - entry.timeMs;
  const isTimely = leadMs <= EARLY_TOLERANCE_MS;
  if (dayIndex > getLocalDayIndex(entry) && !isTimely) return false;
  switch (entry.type) {
    case 'insulin':
      return reminder.kind === 'basal' && entry.kind === 'basal';
    case 'medication':
      return reminder.kind === 'medication' && entry.medicationId === reminder.medicationId;
    case 'glucose':
      // A reading at midnight says nothing about 03:00, so it does not replace that check.
      if (reminder.kind !== 'glucose') return false;
      return entry.context !== null && entry.context === reminder.context
        ? leadMs <= TAG_TOLERANCE_MS[entry.context]
        : isTimely;
    default:
      return false;
  }
}

/**
 * Each entry completes one occurrence, the nearest in time. A morning tablet therefore leaves the
 * evening reminder, and last night's basal logged at 00:30 leaves tonight's.
 */
export function findCompletedOccurrences(
  occurrences: readonly Occurrence[],
  entries: readonly Entry[],
): Set<Occurrence> {
  return new Set(
    entries.flatMap((entry) => {
      const getDistanceMs = ({ timeMs }: Occurrence) => Math.abs(timeMs - entry.timeMs);
      return occurrences
        .filter((occurrence) => canComplete(entry, occurrence))
        .sort((first, second) => getDistanceMs(first) - getDistanceMs(second))
        .slice(0, 1);
    }),
  );
}
