import { type Entry, filterEntries } from '@/domain/entries';
import { formatDuration, type Formatter } from '@/domain/formatter';
import { classifyGlucose, isLowRange, type TargetRange } from '@/domain/glucose';
import {
  findCompletedOccurrences,
  listOccurrences,
  type Occurrence,
  type Reminder,
  type ReminderTarget,
} from '@/domain/reminders';
import {
  compareByTime,
  createZonedTime,
  getLocalDayIndex,
  MINUTE_MS,
  type TimeZone,
} from '@/domain/time';
import type { LocalNotification } from '@/platform/notifications/notifications';
import type { Recheck } from '@/storage/reminderDocuments';

export const REMINDER_ID_PREFIX = 'reminder:';
export const RECHECK_DELAY_MS = 15 * MINUTE_MS;

/**
 * iOS keeps 64 pending notifications. Four are left for alerts and the live activity, and three
 * for the recheck, the after-meal reminder and the notice that the daily ones have run out.
 */
export const MAX_DAILY_NOTIFICATION_COUNT = 57;

export interface PlannedNotification {
  notification: LocalNotification;
  timeMs: number;
}

export interface PlanInput {
  reminders: readonly Reminder[];
  rechecks: readonly Recheck[];
  /** The entries from yesterday on, ascending. */
  entries: readonly Entry[];
  nowMs: number;
  timeZone: TimeZone;
  target: TargetRange;
  formatter: Formatter;
}

export interface ReminderPlan {
  /** Includes those that are already due and still have nothing logged. */
  notifications: PlannedNotification[];
  /** The time of the last daily reminder that fires if the app never runs again. */
  horizonMs: number | null;
}

function createNotification(
  key: string,
  title: string,
  body: string,
  target?: ReminderTarget,
): LocalNotification {
  const data: Record<string, string> = {};
  if (target) {
    const { kind, medicationId, context } = target;
    data.reminderTarget = JSON.stringify({ kind, medicationId, context });
  }
  return { id: REMINDER_ID_PREFIX + key, channel: 'reminder', title, body, data };
}

function planOccurrence(
  { reminder, dayIndex, timeMs }: Occurrence,
  formatter: Formatter,
): PlannedNotification {
  const body = `Your ${formatter.formatMinuteOfDay(reminder.minutes)} reminder. Tap to log it.`;
  return {
    timeMs,
    notification: createNotification(`${reminder.id}:${dayIndex}`, reminder.name, body, reminder),
  };
}

function planDailyReminders({
  reminders,
  entries,
  nowMs,
  timeZone,
  formatter,
}: PlanInput): ReminderPlan {
  const dailyReminders = reminders.filter(({ kind }) => kind !== 'afterMeal');
  const enabledCount = dailyReminders.filter(({ isEnabled }) => isEnabled).length;
  if (enabledCount === 0) return { notifications: [], horizonMs: null };

  const todayIndex = getLocalDayIndex(createZonedTime(nowMs, timeZone));
  const lastDayIndex = todayIndex + Math.ceil(MAX_DAILY_NOTIFICATION_COUNT / enabledCount) + 1;
  // Disabled reminders take part in the matching, so that their entries complete no other.
  const occurrences = listOccurrences(dailyReminders, todayIndex - 2, lastDayIndex, timeZone);
  const completed = findCompletedOccurrences(occurrences, entries);
  const open = occurrences
    .filter((occurrence) => occurrence.reminder.isEnabled && !completed.has(occurrence))
    .filter(({ dayIndex }) => dayIndex >= todayIndex - 1)
    .sort(compareByTime);
  const dueCount = open.filter(({ timeMs }) => timeMs <= nowMs).length;
  const notifications = open
    .slice(0, dueCount + MAX_DAILY_NOTIFICATION_COUNT)
    .map((occurrence) => planOccurrence(occurrence, formatter));

  const horizonMs = notifications.at(-1)?.timeMs ?? nowMs;
  const pauseNotice = createNotification(
    'paused',
    'Reminders have paused',
    'Open Evenday to keep them coming.',
  );
  notifications.push({ timeMs: horizonMs + MINUTE_MS, notification: pauseNotice });
  return { notifications, horizonMs };
}

/** Follows the latest meal. A reading in the second half of the delay, or later, completes it. */
function planAfterMealReminder({ reminders, entries }: PlanInput): PlannedNotification[] {
  const reminder = reminders.find(({ kind, isEnabled }) => kind === 'afterMeal' && isEnabled);
  const meal = filterEntries(entries, 'meal').findLast(
    ({ source, isLowTreatment }) => source === 'manual' && !isLowTreatment,
  );
  if (!reminder || !meal) return [];
  const delayMs = reminder.minutes * MINUTE_MS;
  if (filterEntries(entries, 'glucose').some(({ timeMs }) => timeMs >= meal.timeMs + delayMs / 2))
    return [];
  const body = `It is ${formatDuration(delayMs)} since your meal. Tap to log a reading.`;
  const notification = createNotification(`meal:${meal.id}`, reminder.name, body, reminder);
  return [{ timeMs: meal.timeMs + delayMs, notification }];
}

/** The latest request whose treatment still exists, unless a reading logged since is not low. */
export function findActiveRecheck({
  rechecks,
  entries,
  target,
}: Pick<PlanInput, 'rechecks' | 'entries' | 'target'>): Recheck | undefined {
  const findTreatment = ({ entryId }: Recheck) => entries.find(({ id }) => id === entryId);
  const recheck = rechecks.findLast(findTreatment);
  const treatment = recheck && findTreatment(recheck);
  if (!recheck || !treatment) return undefined;
  const reading = filterEntries(entries, 'glucose').at(-1);
  const hasRecovered =
    reading &&
    reading.timeMs >= treatment.timeMs &&
    reading.updatedAtMs >= recheck.requestedAtMs &&
    !isLowRange(classifyGlucose(reading.glucose, target));
  return hasRecovered ? undefined : recheck;
}

function planRecheck(input: PlanInput): PlannedNotification[] {
  const recheck = findActiveRecheck(input);
  if (!recheck) return [];
  const notification = createNotification(
    `recheck:${recheck.entryId}`,
    'Time to recheck your glucose',
    'You asked to be reminded after treating a low. Tap to log a reading.',
    { kind: 'glucose', medicationId: null, context: null },
  );
  return [
    {
      timeMs: recheck.requestedAtMs + RECHECK_DELAY_MS,
      notification: { ...notification, channel: 'recheck' },
    },
  ];
}

/** Derives every reminder from the stored state, so a restart, an edit and an undo need no log. */
export function planReminders(input: PlanInput): ReminderPlan {
  const daily = planDailyReminders(input);
  return {
    notifications: [...planRecheck(input), ...planAfterMealReminder(input), ...daily.notifications],
    horizonMs: daily.horizonMs,
  };
}
