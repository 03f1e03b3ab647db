import {
  ALERT_KINDS,
  type AlertKind,
  alertKindSchema,
  type AlertRecord,
  classifyAlert,
  createSnooze,
  getSnoozeEndMs,
  type GlucoseAlertKind,
  isThrottled,
  MAX_ALERT_RECORD_COUNT,
  SNOOZE_MINUTES,
  type Snoozes,
} from '@/domain/alerts';
import type { SensorReading } from '@/domain/readings';
import { type ReadableState, type Unsubscribe, WritableState } from '@/domain/state';
import { createZonedTime, SECOND_MS } from '@/domain/time';
import type {
  LocalNotification,
  NotificationPermission,
  NotificationResponse,
} from '@/platform/notifications/notifications';
import { BestEffortDocument } from '@/storage/bestEffortDocument';
import { ALERT_HISTORY_DOCUMENT, ALERT_SNOOZES_DOCUMENT } from '@/storage/sensorDocuments';

import {
  ALERT_ID_PREFIX,
  buildGlucoseNotification,
  getAlertNotificationId,
  TEST_NOTIFICATION,
} from './alerts/alertNotifications';
import { NoReadingsAlert } from './alerts/noReadingsAlert';
import type { ServiceContext, ServiceLifecycle } from './serviceContext';

/** A delivery that takes longer counts as hung and no longer suppresses the next alert. */
const DELIVERY_TIMEOUT_MS = 10 * SECOND_MS;

export class AlertService implements ServiceLifecycle {
  /** Null until the first check. `denied` includes an alert channel that the user turned off. */
  readonly permission: WritableState<NotificationPermission | null>;
  /** False when Android may deliver the no-readings alert and the reminders late. */
  readonly canScheduleExactAlarms: WritableState<boolean>;
  /** Newest first. The throttle is derived from it, and so holds across restarts. */
  readonly history: ReadableState<AlertRecord[]>;
  readonly snoozes: ReadableState<Snoozes>;
  private readonly historyDocument: BestEffortDocument<AlertRecord[]>;
  private readonly snoozesDocument: BestEffortDocument<Snoozes>;
  private readonly noReadingsAlert: NoReadingsAlert;
  private readonly pendingRecords = new Set<AlertRecord>();
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly context: ServiceContext) {
    const { adapters, repository } = context;
    this.permission = new WritableState<NotificationPermission | null>(null, adapters.logError);
    this.canScheduleExactAlarms = new WritableState(true, adapters.logError);
    this.historyDocument = new BestEffortDocument(repository, ALERT_HISTORY_DOCUMENT);
    this.snoozesDocument = new BestEffortDocument(repository, ALERT_SNOOZES_DOCUMENT);
    this.history = this.historyDocument;
    this.snoozes = this.snoozesDocument;
    this.noReadingsAlert = new NoReadingsAlert(context, this.snoozes, (timeMs) => {
      const isDelivered = (this.permission.getState() ?? 'granted') === 'granted';
      const time = createZonedTime(timeMs, adapters.clock);
      this.addRecord({ ...time, kind: 'noReadings', reading: null, isDelivered });
    });
  }

  start(): void {
    const { adapters, profile, time } = this.context;
    this.subscriptions = [
      profile.state.subscribe(() => void this.updateNoReadingsAlert()),
      time.tickMs.subscribe(() => this.noReadingsAlert.reportIfFired()),
    ];
    // Last, so that a failure of the adapter leaves the other subscriptions in place.
    this.subscriptions.push(
      adapters.notifications.onResponse((response) => this.handleResponse(response)),
    );
  }

  async refresh(): Promise<void> {
    await Promise.all([
      this.checkPermission(),
      this.checkExactAlarms(),
      this.updateNoReadingsAlert(),
    ]);
  }

  async reset(): Promise<void> {
    const cancellations = [
      this.noReadingsAlert.cancelAlert(),
      ...ALERT_KINDS.map((kind) => this.dismissNotification(kind)),
    ];
    this.historyDocument.resetState();
    this.snoozesDocument.resetState();
    await Promise.all(cancellations);
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  async requestPermission(): Promise<NotificationPermission> {
    await this.context.adapters.notifications.requestPermission();
    return this.checkPermission();
  }

  openSystemSettings(): Promise<void> {
    return this.context.adapters.notifications.openSystemSettings();
  }

  openExactAlarmSettings(): Promise<void> {
    return this.context.adapters.notifications.openExactAlarmSettings();
  }

  /** `reading` must be the source's newest and under 15 minutes old. A repeat is harmless. */
  async evaluateReading(reading: SensorReading): Promise<void> {
    const kind = this.findDueAlert(reading);
    if (kind) await this.fireAlert(kind, reading);
  }

  postponeNoReadingsAlert(lastLiveReadingMs: number): Promise<void> {
    return this.updateNoReadingsAlert(lastLiveReadingMs);
  }

  async cancelNoReadingsAlert(): Promise<void> {
    await this.noReadingsAlert
      .cancelAlert()
      .catch((error: unknown) => this.context.adapters.logError('cancel noReadings', error));
  }

  /** Resolves to whether the notification was delivered. Leaves history and throttle unchanged. */
  async sendTestAlert(): Promise<boolean> {
    await this.requestPermission();
    return this.deliverNotification(TEST_NOTIFICATION);
  }

  async snoozeAlert(kind: AlertKind, durationMinutes = SNOOZE_MINUTES[kind][0]): Promise<void> {
    const snooze = createSnooze(kind, durationMinutes, this.context.adapters.clock.getTimeMs());
    this.snoozesDocument.setState({ ...this.snoozes.getState(), [kind]: snooze });
    await (kind === 'noReadings' ? this.updateNoReadingsAlert() : this.dismissNotification(kind));
  }

  async endSnooze(kind: AlertKind): Promise<void> {
    const { [kind]: endedSnooze, ...otherSnoozes } = this.snoozes.getState();
    this.snoozesDocument.setState(otherSnoozes);
    await this.updateNoReadingsAlert();
  }

  /** Calls `listener` when the user taps an alert, including the tap that launched the app. */
  onAlertOpened(listener: () => void): Unsubscribe {
    return this.context.adapters.notifications.onResponse(({ notificationId, action }) => {
      if (action === 'open' && notificationId.startsWith(ALERT_ID_PREFIX)) listener();
    });
  }

  private findDueAlert(reading: SensorReading): GlucoseAlertKind | null {
    const settings = this.context.profile.getSettings();
    const kind = settings.alertsOn ? classifyAlert(reading.glucose, settings) : null;
    if (!kind) return null;
    const nowMs = this.context.adapters.clock.getTimeMs();
    const records = [
      ...this.history.getState().filter((record) => record.isDelivered),
      ...[...this.pendingRecords].filter(({ timeMs }) => nowMs - timeMs < DELIVERY_TIMEOUT_MS),
    ];
    const isSnoozed = getSnoozeEndMs(this.snoozes.getState(), kind, nowMs) !== null;
    return isSnoozed || isThrottled(kind, records, nowMs) ? null : kind;
  }

  private async fireAlert(kind: GlucoseAlertKind, reading: SensorReading): Promise<void> {
    const { profile, time } = this.context;
    const notification = buildGlucoseNotification(kind, reading, profile.getFormatter());
    const record: AlertRecord = {
      ...time.getNow(),
      kind,
      reading: { timeMs: reading.timeMs, glucose: reading.glucose },
      isDelivered: false,
    };
    this.pendingRecords.add(record);
    const isDelivered = await this.deliverNotification(notification);
    this.pendingRecords.delete(record);
    // Every reading retries a failed delivery; the history lists one failure per 30 minutes.
    if (isDelivered || !isThrottled(kind, this.history.getState(), record.timeMs)) {
      this.addRecord({ ...record, isDelivered });
    }
  }

  private async deliverNotification(notification: LocalNotification): Promise<boolean> {
    const { notifications, logError } = this.context.adapters;
    try {
      return (await notifications.displayNotification(notification)) === 'delivered';
    } catch (error) {
      logError(`display notification ${notification.id}`, error);
      return false;
    }
  }

  private async dismissNotification(kind: AlertKind): Promise<void> {
    const { notifications, logError } = this.context.adapters;
    await notifications
      .cancelNotification(getAlertNotificationId(kind))
      .catch((error: unknown) => logError(`cancel ${kind} notification`, error));
  }

  private async updateNoReadingsAlert(lastLiveReadingMs?: number): Promise<void> {
    await this.noReadingsAlert
      .updateSchedule(lastLiveReadingMs)
      .catch((error: unknown) => this.context.adapters.logError('schedule noReadings', error));
  }

  private addRecord(record: AlertRecord): void {
    const records = [record, ...this.history.getState()];
    this.historyDocument.setState(records.slice(0, MAX_ALERT_RECORD_COUNT));
  }

  private async checkPermission(): Promise<NotificationPermission> {
    const { notifications } = this.context.adapters;
    const [appPermission, blockedChannels] = await Promise.all([
      notifications.getPermission(),
      notifications.listBlockedChannels(),
    ]);
    const isChannelBlocked = ALERT_KINDS.some((kind) => blockedChannels.includes(kind));
    const permission = appPermission === 'granted' && isChannelBlocked ? 'denied' : appPermission;
    this.permission.setState(permission);
    return permission;
  }

  private async checkExactAlarms(): Promise<void> {
    const { notifications } = this.context.adapters;
    this.canScheduleExactAlarms.setState(await notifications.canScheduleExactAlarms());
  }

  private async handleResponse({ action, data }: NotificationResponse): Promise<void> {
    const kind = alertKindSchema.safeParse(data.alertKind).data;
    if (action === 'snooze' && kind) await this.snoozeAlert(kind);
  }
}
