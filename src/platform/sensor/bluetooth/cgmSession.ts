import type { SensorReading } from '@/domain/readings';
import type { BluetoothSelection, SourceStatus } from '@/domain/sensor';
import { createZonedTime, MINUTE_MS } from '@/domain/time';

import type { CoreAdapters } from '../../adapters';
import type { GetResumeTime, ReadingBatch } from '../sensorSource';
import { type Bytes, calculateCrc } from './binary';
import { type CgmMeasurement, parseMeasurements } from './cgmMeasurement';
import {
  type CgmCharacteristic,
  type CgmStatus,
  encodeRecordRequest,
  isRecordRequestComplete,
  parseCrcSupport,
  parseSessionStartMs,
  parseStatus,
  resolveSessionStartMs,
} from './cgmProtocol';

/** A backfill without a packet for this long is abandoned and requested again. */
const BACKFILL_TIMEOUT_MS = MINUTE_MS;
/** A live measurement whose time is further from now means that a clock has changed. */
const LIVE_LAG_MS = 7 * MINUTE_MS;
const LIVE_LEAD_MS = 2 * MINUTE_MS;

/** The characteristics of one connected sensor. */
export interface CgmLink {
  readValue(characteristic: CgmCharacteristic): Promise<Bytes>;
  writeValue(characteristic: CgmCharacteristic, value: number[]): Promise<void>;
  enableNotifications(characteristic: CgmCharacteristic): Promise<void>;
}

interface CgmSessionOptions extends Pick<CoreAdapters, 'clock' | 'logError'> {
  link: CgmLink;
  sensor: BluetoothSelection;
  getResumeTimeMs: GetResumeTime;
  emitBatch(batch: ReadingBatch): Promise<unknown>;
  setStatus(status: SourceStatus): void;
}

interface Backfill {
  /** Measurements from this session minute on are live, and do not wait for the backfill. */
  liveMinutes: number;
  readings: SensorReading[];
  lastActivityMs: number;
}

/** The CGM Service protocol for the duration of one connection. It uses no timers. */
export class CgmSession {
  private isCrcRequired = false;
  private timeBase: { startMs: number; sessionKey: string } | null = null;
  private backfill: Backfill | null = null;
  private isBackfillPending = true;

  constructor(private readonly options: CgmSessionOptions) {}

  /** The first read of a protected characteristic makes iOS show its pairing dialog. */
  async openSession(): Promise<void> {
    const { link } = this.options;
    const isCrcRequired = parseCrcSupport(await link.readValue('feature'));
    if (isCrcRequired === null) throw new Error('Malformed CGM Feature value');
    this.isCrcRequired = isCrcRequired;
    const { isSessionStopped } = await this.readTimeBase();
    if (!isSessionStopped) this.options.setStatus('listening');
    await link.enableNotifications('measurement');
    try {
      await link.enableNotifications('recordAccess');
    } catch (error) {
      // Live measurements, and so alerts, work without backfill.
      this.options.logError('enable CGM record access', error);
    }
    await this.requestBackfill();
  }

  /** Stores what an interrupted backfill has received. */
  async closeSession(): Promise<void> {
    await this.finishBackfill(false);
  }

  /** Reads the time first: after a clock change, old records must not be taken for recent ones. */
  async syncRecords(): Promise<void> {
    if (this.getActiveBackfill()) return;
    if (await this.refreshTimeBase()) await this.requestBackfill();
  }

  async handleValue(characteristic: CgmCharacteristic, value: Bytes): Promise<void> {
    if (characteristic === 'recordAccess')
      await this.finishBackfill(isRecordRequestComplete(value));
    if (characteristic === 'measurement') await this.handlePacket(value);
  }

  /** Resolves when the request is sent. Does nothing while a backfill is making progress. */
  private async requestBackfill(): Promise<void> {
    const { clock, link, getResumeTimeMs, logError } = this.options;
    const nowMs = clock.getTimeMs();
    if (!this.timeBase || this.getActiveBackfill()) return;

    void this.finishBackfill(false);
    const { startMs } = this.timeBase;
    const liveMinutes = Math.floor((nowMs - startMs) / MINUTE_MS);
    this.backfill = { liveMinutes, readings: [], lastActivityMs: nowMs };
    try {
      const resumeMinutes = (getResumeTimeMs() - startMs) / MINUTE_MS;
      await link.writeValue('recordAccess', encodeRecordRequest(resumeMinutes));
    } catch (error) {
      this.backfill = null;
      logError('request CGM records', error);
    }
  }

  private async handlePacket(packet: Bytes): Promise<void> {
    const measurements = parseMeasurements(packet, this.isCrcRequired);
    if (!measurements) {
      this.options.logError(
        'parse CGM packet',
        new Error(`Malformed ${packet.length}-byte packet`),
      );
      this.isBackfillPending = true;
      return this.requestBackfill();
    }
    const backfill = this.getActiveBackfill();
    const isLive = ({ sessionMinutes }: CgmMeasurement) =>
      !backfill || sessionMinutes >= backfill.liveMinutes;
    const storedMeasurements = measurements.filter((measurement) => !isLive(measurement));
    if (backfill && storedMeasurements.length > 0) {
      backfill.readings.push(...this.createReadings(storedMeasurements));
      backfill.lastActivityMs = this.options.clock.getTimeMs();
    }
    await this.emitLiveMeasurements(measurements.filter(isLive));
  }

  private async emitLiveMeasurements(measurements: CgmMeasurement[]): Promise<void> {
    const { emitBatch, setStatus } = this.options;
    const newest = measurements.at(-1);
    if (!newest) return;
    if (!this.isCurrent(newest)) {
      await this.refreshTimeBase();
    }
    if (newest.isSessionStopped) setStatus('sensorEnded');
    else setStatus(newest.glucose ? 'listening' : 'sensorError');

    const { isBackfillPending } = this;
    await Promise.all([
      emitBatch({ readings: this.createReadings(measurements), isBackfillPending }),
      isBackfillPending && this.requestBackfill(),
    ]);
  }

  /** One batch for the whole backfill, so that only its newest reading can alert. */
  private async finishBackfill(isComplete: boolean): Promise<void> {
    const readings = this.backfill?.readings;
    this.backfill = null;
    if (!readings) return;
    this.isBackfillPending = !isComplete;
    // Records arrive oldest first, so an interrupted backfill leaves no gap before its last one.
    if (isComplete || readings.length > 0) {
      await this.options.emitBatch({ readings, isBackfillPending: false });
    }
  }

  private getActiveBackfill(): Backfill | null {
    const { backfill } = this;
    const nowMs = this.options.clock.getTimeMs();
    const isActive = backfill && Math.abs(nowMs - backfill.lastActivityMs) < BACKFILL_TIMEOUT_MS;
    return isActive ? backfill : null;
  }

  /** Keeps the previous time base and returns false when the read fails. */
  private async refreshTimeBase(): Promise<boolean> {
    try {
      await this.readTimeBase();
      return true;
    } catch (error) {
      this.options.logError('read CGM time', error);
      return false;
    }
  }

  private async readTimeBase(): Promise<CgmStatus> {
    const { clock, link, sensor, setStatus } = this.options;
    const startValue = await link.readValue('sessionStart');
    const status = parseStatus(await link.readValue('status'), this.isCrcRequired);
    if (!status) throw new Error('Malformed CGM Status value');

    const reportedStartMs = parseSessionStartMs(startValue, this.isCrcRequired, clock);
    const startMs = resolveSessionStartMs(reportedStartMs, status, clock.getTimeMs());
    // With the session minute, this identifies a record whichever clock gave it its time.
    const keyBytes = Array.from(`${sensor.deviceId}/${reportedStartMs}`, (text) =>
      text.charCodeAt(0),
    );
    const sessionKey = calculateCrc(keyBytes).toString(36);
    this.timeBase = startMs === null ? null : { startMs, sessionKey };
    if (status.isSessionStopped) setStatus('sensorEnded');
    return status;
  }

  private isCurrent({ sessionMinutes }: CgmMeasurement): boolean {
    if (!this.timeBase) return false;
    const ageMs =
      this.options.clock.getTimeMs() - this.timeBase.startMs - sessionMinutes * MINUTE_MS;
    return ageMs >= -LIVE_LEAD_MS && ageMs <= LIVE_LAG_MS;
  }

  private createReadings(measurements: readonly CgmMeasurement[]): SensorReading[] {
    const { clock, sensor } = this.options;
    const { timeBase } = this;
    return measurements.flatMap(({ sessionMinutes, glucose, trend }) => {
      if (!timeBase || !glucose) return [];
      return {
        ...createZonedTime(timeBase.startMs + sessionMinutes * MINUTE_MS, clock),
        glucose,
        trend,
        externalId: `${timeBase.sessionKey}-${sessionMinutes}`,
        origin: sensor.name,
      };
    });
  }
}
