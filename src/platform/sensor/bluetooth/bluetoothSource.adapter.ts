import { type EventSubscription, Platform } from 'react-native';
import BleManager, { type BleState } from 'react-native-ble-manager';
import { z } from 'zod';

import type { BluetoothSelection } from '@/domain/sensor';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';

import type { CoreAdapters } from '../../adapters';
import type { CancelTimer } from '../../clock/clock';
import type { ForegroundService } from '../../notifications/foregroundService.adapter';
import { BaseSensorSource, type GetResumeTime } from '../sensorSource';
import {
  type BluetoothCentral,
  hasConnectPermission,
  toAvailability,
} from './bluetoothCentral.adapter';
import { CGM_CHARACTERISTICS, CGM_SERVICE, type CgmCharacteristic } from './cgmProtocol';
import { type CgmLink, CgmSession } from './cgmSession';

// Timers do not run in a suspended app, so the first retries use none.
const IMMEDIATE_RETRY_COUNT = 3;
const MIN_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;
// Closing the pairing dialog foregrounds the app, and that sync must not open the dialog again.
const PAIRING_RETRY_DELAY_MS = 5 * MINUTE_MS;

// iOS: insufficient authentication (5) or encryption (15); pairing removed by the sensor (14).
const iosPairingErrorSchema = z.union([
  z.object({ domain: z.literal('CBATTErrorDomain'), code: z.literal([5, 15]) }),
  z.object({ domain: z.literal('CBErrorDomain'), code: z.literal(14) }),
]);

class PairingError extends Error {}

interface BluetoothSourceOptions extends CoreAdapters {
  sensor: BluetoothSelection;
  central: BluetoothCentral;
  foregroundService: ForegroundService | null;
  getResumeTimeMs: GetResumeTime;
}

function createLink(deviceId: string): CgmLink {
  return {
    readValue: (name) => BleManager.read(deviceId, CGM_SERVICE, CGM_CHARACTERISTICS[name]),
    writeValue: (name, value) =>
      BleManager.write(deviceId, CGM_SERVICE, CGM_CHARACTERISTICS[name], value),
    enableNotifications: (name) =>
      BleManager.startNotification(deviceId, CGM_SERVICE, CGM_CHARACTERISTICS[name]),
  };
}

/** iOS reports the 16-bit UUID, and Android the 128-bit form 0000xxxx-0000-1000-8000-00805f9b34fb. */
function findCharacteristic(uuid: string): CgmCharacteristic | undefined {
  const shortUuid = (uuid.length > 4 ? uuid.slice(4, 8) : uuid).toLowerCase();
  const names = Object.keys(CGM_CHARACTERISTICS) as CgmCharacteristic[];
  return names.find((name) => CGM_CHARACTERISTICS[name] === shortUuid);
}

/** Keeps one sensor connected. `CgmSession` speaks the protocol on each connection. */
export class BluetoothSensorSource extends BaseSensorSource {
  private subscriptions: EventSubscription[] = [];
  private session: CgmSession | null = null;
  /** Identifies the running connection attempt, so that a superseded one has no effect. */
  private attempt: symbol | null = null;
  private hasAttemptedConnection = false;
  private failureCount = 0;
  private pairingFailedMs = -Infinity;
  private cancelRetry: CancelTimer | null = null;

  constructor(private readonly options: BluetoothSourceOptions) {
    super(options.logError);
  }

  override startListening(): void {
    super.startListening();
    const { deviceId } = this.options.sensor;
    this.subscriptions = [
      BleManager.onDidUpdateState(({ state }) => this.handleRadioState(state)),
      BleManager.onDisconnectPeripheral(({ peripheral }) => {
        // During an attempt the pending call rejects, and `handleFailure` retries.
        if (peripheral !== deviceId || this.attempt || !this.session) return;
        this.closeSession();
        void this.connectSensor();
      }),
      BleManager.onDidUpdateValueForCharacteristic(async (event) => {
        const characteristic = findCharacteristic(event.characteristic);
        if (event.peripheral !== deviceId || !characteristic) return;
        await this.session?.handleValue(characteristic, event.value);
      }),
    ];
    void this.connectSensor();
  }

  override async stopListening(): Promise<void> {
    this.subscriptions.splice(0).forEach((subscription) => subscription.remove());
    this.abandonConnection();
    await Promise.all([
      super.stopListening(),
      this.disconnectSensor(),
      this.options.foregroundService?.stopService(),
    ]);
  }

  /** Does not wait for a connection, which is pending for as long as the sensor is out of range. */
  async syncReadings(): Promise<void> {
    if (this.isStopped()) return;
    const sincePairingFailureMs = Math.abs(this.options.clock.getTimeMs() - this.pairingFailedMs);
    if (!this.session && sincePairingFailureMs >= PAIRING_RETRY_DELAY_MS) void this.connectSensor();
    await Promise.all([
      this.startForegroundService(),
      !this.attempt && this.session?.syncRecords(),
    ]);
  }

  /** `checkState` emits this event too, so an unchanged state must have no effect. */
  private handleRadioState(state: BleState): void {
    const availability = toAvailability(state);
    const isWaitingForRadio = ['bluetoothOff', 'permissionDenied'].includes(this.getStatus());
    if (availability === 'ready') {
      if (isWaitingForRadio) void this.connectSensor();
    } else if (availability !== null || this.session) {
      this.abandonConnection();
      this.setStatus(availability === 'permissionDenied' ? availability : 'bluetoothOff');
    }
  }

  private async connectSensor(): Promise<void> {
    if (this.attempt || this.isStopped()) return;
    const attempt = Symbol('connection attempt');
    this.attempt = attempt;
    this.cancelRetry?.();
    try {
      await this.runAttempt(() => this.attempt === attempt);
      if (this.attempt === attempt) this.attempt = null;
    } catch (error) {
      if (this.attempt === attempt) await this.handleFailure(error, attempt);
    }
  }

  private async runAttempt(isCurrent: () => boolean): Promise<void> {
    const { central, sensor } = this.options;
    const isPermitted = await hasConnectPermission();
    const availability = isPermitted ? await central.getAvailability() : 'permissionDenied';
    if (!isCurrent()) return;
    if (availability !== 'ready') {
      return this.setStatus(availability === 'unsupported' ? 'bluetoothOff' : availability);
    }
    if (this.failureCount <= IMMEDIATE_RETRY_COUNT) this.setStatus('connecting');
    if (Platform.OS === 'android') {
      await BleManager.createBond(sensor.deviceId).catch((error: unknown) => {
        throw new PairingError(`createBond failed: ${String(error)}`);
      });
      if (!isCurrent()) return;
    }
    // A connection request has no timeout on iOS, nor with `autoconnect` on Android: the system
    // completes it when the sensor is back in range. The first one is direct, which is faster.
    const autoconnect = this.hasAttemptedConnection;
    this.hasAttemptedConnection = true;
    await BleManager.connect(sensor.deviceId, { autoconnect });
    await BleManager.retrieveServices(sensor.deviceId, [CGM_SERVICE]);
    if (!isCurrent()) return;

    this.session = new CgmSession({
      ...this.options,
      link: createLink(sensor.deviceId),
      emitBatch: (batch) => this.emitBatch(batch),
      setStatus: (status) => this.setStatus(status),
    });
    await this.session.openSession();
    this.failureCount = 0;
    // `openSession` tolerates a failed backfill request, whose cause may be a disconnection.
    if (!(await BleManager.isPeripheralConnected(sensor.deviceId))) {
      throw new Error(`Sensor ${sensor.deviceId} disconnected during set-up`);
    }
  }

  private async handleFailure(error: unknown, attempt: symbol): Promise<void> {
    const { clock, logError } = this.options;
    logError('connect sensor', error);
    this.closeSession();
    await this.disconnectSensor();
    if (this.attempt !== attempt) return;
    this.attempt = null;

    if (error instanceof PairingError || iosPairingErrorSchema.safeParse(error).success) {
      this.pairingFailedMs = clock.getTimeMs();
      return this.setStatus('pairingFailed');
    }
    this.failureCount++;
    if (this.failureCount <= IMMEDIATE_RETRY_COUNT) return this.connectSensor();
    this.setStatus('unreachable');
    const delayMs = MIN_RETRY_DELAY_MS * 2 ** (this.failureCount - IMMEDIATE_RETRY_COUNT - 1);
    this.cancelRetry = clock.setTimer(
      () => void this.connectSensor(),
      Math.min(delayMs, MAX_RETRY_DELAY_MS),
    );
  }

  private abandonConnection(): void {
    this.attempt = null;
    this.cancelRetry?.();
    this.closeSession();
  }

  private closeSession(): void {
    void this.session?.closeSession();
    this.session = null;
  }

  private async disconnectSensor(): Promise<void> {
    // The call rejects for a peripheral that the library has not seen, which needs no action.
    await BleManager.disconnect(this.options.sensor.deviceId).catch(() => undefined);
  }

  /**
   * Only in the foreground. When the background task has launched the app, Expo destroys the
   * JavaScript runtime after the task, and the service's notification would outlive the connection.
   */
  private async startForegroundService(): Promise<void> {
    const { appState, foregroundService, logError, sensor } = this.options;
    if (appState.getState() === 'background') return;
    try {
      // Android 14 terminates an app that starts this service type without the permission.
      if (foregroundService && (await hasConnectPermission()) && !this.isStopped()) {
        await foregroundService.startService(sensor.name);
      }
    } catch (error) {
      logError('start foreground service', error);
    }
  }
}
