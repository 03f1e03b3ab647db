import type { SnapshotGlucose } from '@/domain/snapshot';
import { WritableState } from '@/domain/state';
import type { Clock } from '@/platform/clock/clock';
import {
  IOS_ACTIVITY_LIFETIME_MS,
  type LiveActivity,
  type StartActivityResult,
} from '@/platform/liveActivity/liveActivity';

export class FakeLiveActivity implements LiveActivity {
  /** What is on the lock screen. */
  readonly content = new WritableState<SnapshotGlucose | null>(null, () => undefined);
  isAllowed = true;
  /** Runs before each start, update and end; a test replaces it to fail or delay the call. */
  interceptCall: (method: 'start' | 'update' | 'end') => Promise<void> = async () => undefined;
  startCount = 0;
  updateCount = 0;
  settingsOpenCount = 0;
  private startMs = 0;

  constructor(readonly clock: Clock) {}

  async isRunning(): Promise<boolean> {
    return this.content.getState() !== null && !this.hasExpired();
  }

  async startActivity(glucose: SnapshotGlucose): Promise<StartActivityResult> {
    await this.interceptCall('start');
    if (!this.isAllowed) return 'blocked';
    this.startCount++;
    this.startMs = this.clock.getTimeMs();
    this.content.setState(glucose);
    return 'started';
  }

  async updateActivity(glucose: SnapshotGlucose): Promise<void> {
    await this.interceptCall('update');
    this.updateCount++;
    if (await this.isRunning()) this.content.setState(glucose);
  }

  async endActivity(): Promise<void> {
    await this.interceptCall('end');
    if (await this.isRunning()) this.content.setState(null);
  }

  async openSystemSettings(): Promise<void> {
    this.settingsOpenCount++;
  }

  /** Models the user's swipe on the lock screen. */
  dismissActivity(): void {
    this.content.setState(null);
  }

  /** As on iOS, an expired activity keeps its content and accepts no update or end. */
  private hasExpired(): boolean {
    return this.clock.getTimeMs() - this.startMs >= IOS_ACTIVITY_LIFETIME_MS;
  }
}
