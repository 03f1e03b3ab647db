import { getTargetRange } from '@/domain/profile';
import type { SensorReading } from '@/domain/readings';
import {
  buildSnapshot,
  hasSameContent,
  type LiveSnapshot,
  SNAPSHOT_VERSION,
  SPARKLINE_DURATION_MS,
} from '@/domain/snapshot';
import { type Unsubscribe, WritableState } from '@/domain/state';
import { FUTURE_TOLERANCE_MS, SECOND_MS } from '@/domain/time';

import { CoalescingTask } from './coalescingTask';
import { ActivityPublisher, type ActivityStatus } from './liveStatus/activityPublisher';
import { type WatchDeliveryStatus, WatchPublisher } from './liveStatus/watchPublisher';
import type { SensorStateService } from './sensorState.service';
import type { ServiceContext, ServiceLifecycle } from './serviceContext';
import { applyTimeout } from './timeout';

export const PUBLISH_TIMEOUT_MS = 5 * SECOND_MS;

/** Publishes the latest sensor reading to the lock screen and the watch. */
export class LiveStatusService implements ServiceLifecycle {
  /** Keeps its reference while its content is unchanged, which is how publishers skip it. */
  readonly snapshot: WritableState<LiveSnapshot>;
  readonly activityStatus: WritableState<ActivityStatus>;
  readonly watchStatus: WritableState<WatchDeliveryStatus>;
  private readonly snapshotTask: CoalescingTask;
  private readonly surfaceTasks: CoalescingTask[];
  private unsubscribers: Unsubscribe[] = [];

  constructor(
    private readonly context: ServiceContext,
    private readonly sensorState: SensorStateService,
  ) {
    const { clock, logError } = context.adapters;
    this.snapshot = new WritableState<LiveSnapshot>(
      { version: SNAPSHOT_VERSION, createdAtMs: clock.getTimeMs(), glucose: null },
      logError,
    );
    this.activityStatus = new WritableState<ActivityStatus>('off', logError);
    this.watchStatus = new WritableState<WatchDeliveryStatus>('unavailable', logError);

    const activity = new ActivityPublisher(context);
    const watch = new WatchPublisher(context);
    this.snapshotTask = new CoalescingTask(
      () => this.updateSnapshot(),
      (error) => logError('build snapshot', error),
    );
    this.surfaceTasks = [
      this.createSurfaceTask('publish live activity', this.activityStatus, ({ glucose }) =>
        activity.publishGlucose(glucose, context.profile.getSettings().liveActivityOn),
      ),
      this.createSurfaceTask('publish to watch', this.watchStatus, (snapshot) =>
        watch.publishSnapshot(snapshot),
      ),
    ];
  }

  start(): void {
    const { diary, profile, time } = this.context;
    const sources = [diary.readingChanges, profile.state, this.sensorState.state, time.tickMs];
    this.unsubscribers = sources.map((source) => source.subscribe(() => void this.refresh()));
  }

  /** Resolves when both surfaces are up to date, have failed or have timed out. Never rejects. */
  async refresh(): Promise<void> {
    await this.snapshotTask.requestRun();
    await Promise.all(this.surfaceTasks.map((task) => task.requestRun()));
  }

  stop(): void {
    for (const unsubscribe of this.unsubscribers.splice(0)) unsubscribe();
  }

  /** Rejects when the setting cannot be stored. */
  async setLiveActivityOn(liveActivityOn: boolean): Promise<void> {
    const { adapters, profile } = this.context;
    profile.updateProfile({ liveActivityOn });
    if (liveActivityOn && adapters.operatingSystem === 'android') {
      await adapters.notifications
        .requestPermission()
        .catch((error: unknown) => adapters.logError('request notification permission', error));
    }
    await this.refresh();
  }

  async openSystemSettings(): Promise<void> {
    const { liveActivity, logError } = this.context.adapters;
    await liveActivity
      .openSystemSettings()
      .catch((error: unknown) => logError('open live activity settings', error));
  }

  /** Each surface has its own task and timeout, so one that hangs does not delay the other. */
  private createSurfaceTask<Status extends string>(
    operation: string,
    status: WritableState<Status | 'failed'>,
    publishSnapshot: (snapshot: LiveSnapshot) => Promise<Status>,
  ): CoalescingTask {
    const { clock, logError } = this.context.adapters;
    return new CoalescingTask(
      async () => {
        const publishing = publishSnapshot(this.snapshot.getState());
        status.setState(await applyTimeout(publishing, PUBLISH_TIMEOUT_MS, clock));
      },
      (error) => {
        logError(operation, error);
        status.setState('failed');
      },
    );
  }

  private updateSnapshot(): void {
    const { adapters, profile } = this.context;
    const nowMs = adapters.clock.getTimeMs();
    const snapshot = buildSnapshot({
      readings: this.listLiveReadings(nowMs),
      target: getTargetRange(profile.getSettings()),
      formatter: profile.getFormatter(),
      nowMs,
    });
    if (!hasSameContent(snapshot, this.snapshot.getState())) this.snapshot.setState(snapshot);
  }

  /** Ends at the sensor's last reading: anything newer came from an import or a restore. */
  private listLiveReadings(nowMs: number): SensorReading[] {
    const { status, lastReadingMs } = this.sensorState.state.getState();
    if (status === 'disconnected' || lastReadingMs === null) return [];
    const latestMs = Math.min(lastReadingMs, nowMs + FUTURE_TOLERANCE_MS);
    const range = { startMs: latestMs - SPARKLINE_DURATION_MS, endMs: latestMs + 1 };
    return this.context.diary.listReadings(range);
  }
}
