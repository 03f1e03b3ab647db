import { getTargetRange } from '@/domain/profile';
import { type Reminder, type ReminderTarget, reminderTargetSchema } from '@/domain/reminders';
import { type ReadableState, type Unsubscribe, WritableState } from '@/domain/state';
import { DAY_MS, getLocalDayIndex } from '@/domain/time';
import type { NotificationChannel } from '@/platform/notifications/notifications';
import { RECHECKS_DOCUMENT, REMINDERS_DOCUMENT } from '@/storage/reminderDocuments';

import { CatalogService } from './catalog.service';
import { CoalescingTask } from './coalescingTask';
import { NotificationScheduler } from './reminders/notificationScheduler';
import {
  findActiveRecheck,
  type PlanInput,
  planReminders,
  RECHECK_DELAY_MS,
} from './reminders/reminderPlan';
import type { ServiceContext, ServiceLifecycle } from './serviceContext';

export type ReminderValues = Omit<Reminder, 'id' | 'updatedAtMs'> & { id?: string };

export interface ScheduleStatus {
  /** `blocked`: notifications are not allowed. `failed`: the system refused to schedule one. */
  problem: 'blocked' | 'failed' | null;
  /** The time of the last daily reminder that fires if the app never runs again. */
  horizonMs: number | null;
}

/** Keeps the system's scheduled notifications in step with the reminders and the diary. */
export class ReminderService implements ServiceLifecycle {
  /** Changes whenever the result of `listReminders` can. */
  readonly items: ReadableState<readonly Reminder[]>;
  readonly status: WritableState<ScheduleStatus>;
  private readonly catalog: CatalogService<Reminder>;
  private readonly rechecks;
  private readonly scheduler: NotificationScheduler;
  private readonly scheduleTask: CoalescingTask;
  private unsubscribers: Unsubscribe[] = [];
  private plannedOffsetMinutes: number | null = null;
  private isRecheckScheduled = false;

  constructor(private readonly context: ServiceContext) {
    const { adapters, repository } = context;
    this.catalog = new CatalogService(adapters, repository.openDocument(REMINDERS_DOCUMENT));
    this.items = this.catalog.items;
    this.rechecks = repository.openDocument(RECHECKS_DOCUMENT);
    this.status = new WritableState<ScheduleStatus>(
      { problem: null, horizonMs: null },
      adapters.logError,
    );
    this.scheduler = new NotificationScheduler(adapters);
    this.scheduleTask = new CoalescingTask(
      () => this.updateSchedule(),
      (error) => {
        adapters.logError('schedule reminders', error);
        this.isRecheckScheduled = false;
        this.status.setState({ problem: 'failed', horizonMs: null });
      },
    );
  }

  start(): void {
    const { diary, medications, profile, time } = this.context;
    const sources = [
      this.items,
      medications.items,
      diary.entryChanges,
      profile.state,
      time.todayIndex,
    ];
    this.unsubscribers = [
      ...sources.map((source) => source.subscribe(() => void this.refresh())),
      time.tickMs.subscribe(() => {
        if (time.getNow().offsetMinutes !== this.plannedOffsetMinutes) void this.refresh();
      }),
    ];
  }

  refresh(): Promise<void> {
    return this.scheduleTask.requestRun();
  }

  stop(): void {
    for (const unsubscribe of this.unsubscribers.splice(0)) unsubscribe();
  }

  /** By time. A medication's reminder has its current name, and is absent once it is removed. */
  listReminders(): Reminder[] {
    return this.items
      .getState()
      .flatMap((reminder) => {
        if (reminder.kind !== 'medication') return reminder;
        const medication = this.context.medications.findItem(reminder.medicationId);
        return medication ? { ...reminder, name: medication.name } : [];
      })
      .sort((first, second) => first.minutes - second.minutes);
  }

  /** Throws when the reminder cannot be stored. Asks for notification permission if necessary. */
  saveReminder(values: ReminderValues): Reminder {
    const reminder = this.catalog.saveItem(values);
    if (reminder.isEnabled) void this.requestPermission();
    return reminder;
  }

  /** Throws when the removal cannot be stored. */
  removeReminder(id: string): void {
    this.catalog.removeItem(id);
  }

  /** Schedules one reminder to check glucose in 15 minutes, for the low treatment `entryId`. */
  async scheduleRecheck(entryId: string): Promise<'scheduled' | 'blocked'> {
    const requestedAtMs = this.context.adapters.clock.getTimeMs();
    await this.requestPermission();
    if (await this.isChannelBlocked('recheck')) return 'blocked';
    this.rechecks.update((rechecks) => [
      ...rechecks.filter((recheck) => recheck.requestedAtMs > requestedAtMs - DAY_MS),
      { entryId, requestedAtMs },
    ]);
    await this.refresh();
    if (!this.isRecheckScheduled) {
      this.rechecks.update((rechecks) => rechecks.filter((recheck) => recheck.entryId !== entryId));
      throw new Error(`No recheck was scheduled for entryId ${entryId}`);
    }
    return 'scheduled';
  }

  /** Null when `entryId` has no recheck, or it was cancelled or replaced. */
  getRecheckTimeMs(entryId: string): number | null {
    const recheck = findActiveRecheck(this.readPlanInput());
    return recheck?.entryId === entryId ? recheck.requestedAtMs + RECHECK_DELAY_MS : null;
  }

  /** Shows the system prompt, or the system settings once the prompt has been refused. */
  async unblockNotifications(): Promise<void> {
    const { notifications } = this.context.adapters;
    if ((await notifications.getPermission()) === 'undetermined') await this.requestPermission();
    else await notifications.openSystemSettings();
  }

  subscribeToOpenedReminders(listener: (target: ReminderTarget) => void): Unsubscribe {
    return this.context.adapters.notifications.onResponse(({ action, data }) => {
      if (action !== 'open' || data.reminderTarget === undefined) return;
      listener(reminderTargetSchema.parse(JSON.parse(data.reminderTarget)));
    });
  }

  private async requestPermission(): Promise<void> {
    const { notifications, logError } = this.context.adapters;
    try {
      if ((await notifications.getPermission()) !== 'undetermined') return;
      await notifications.requestPermission();
      await this.refresh();
    } catch (error) {
      logError('request notification permission', error);
    }
  }

  private async isChannelBlocked(channel: NotificationChannel): Promise<boolean> {
    const { notifications } = this.context.adapters;
    if ((await notifications.getPermission()) !== 'granted') return true;
    return (await notifications.listBlockedChannels()).includes(channel);
  }

  private readPlanInput(): PlanInput {
    const { adapters, diary, profile, time } = this.context;
    const now = time.getNow();
    const todayIndex = getLocalDayIndex(now);
    return {
      reminders: this.listReminders(),
      rechecks: this.rechecks.getState(),
      entries: diary.listDayEntries(todayIndex - 1, todayIndex + 1),
      nowMs: now.timeMs,
      timeZone: adapters.clock,
      target: getTargetRange(profile.getSettings()),
      formatter: profile.getFormatter(),
    };
  }

  private async updateSchedule(): Promise<void> {
    this.plannedOffsetMinutes = this.context.time.getNow().offsetMinutes;
    const { notifications, horizonMs } = planReminders(this.readPlanInput());
    const failures = await this.scheduler.applyPlan(notifications);
    this.isRecheckScheduled = notifications.some(
      (planned) => planned.notification.channel === 'recheck' && !failures.includes(planned),
    );
    const failure = failures.length > 0 ? 'failed' : null;
    this.status.setState({
      problem: (await this.isChannelBlocked('reminder')) ? 'blocked' : failure,
      horizonMs,
    });
  }
}
