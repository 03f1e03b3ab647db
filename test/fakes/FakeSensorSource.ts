import type { SensorReading } from '@/domain/readings';
import type { SourceStatus } from '@/domain/sensor';
import { BaseSensorSource } from '@/platform/sensor/sensorSource';

export class FakeSensorSource extends BaseSensorSource {
  /** The status that the next sync reports. */
  linkStatus: SourceStatus = 'listening';
  /** Readings that the next successful sync delivers as one batch. */
  readonly pendingReadings: SensorReading[] = [];

  constructor() {
    super(console.error);
  }

  async syncReadings(): Promise<void> {
    this.setStatus(this.linkStatus);
    if (this.linkStatus === 'listening' && this.pendingReadings.length > 0) {
      await this.emitReadings(this.pendingReadings.splice(0));
    }
  }

  /** Resolves when `readings` are stored and their alert is delivered. */
  async emitReadings(readings: readonly SensorReading[], isBackfillPending = false): Promise<void> {
    await this.emitBatch({ readings, isBackfillPending });
  }

  setLinkStatus(status: SourceStatus): void {
    this.linkStatus = status;
    this.setStatus(status);
  }
}
