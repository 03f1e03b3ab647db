import type { EventSubscription } from 'react-native';
import type BleManager from 'react-native-ble-manager';
import type { BleState, ConnectOptions, EventCallback } from 'react-native-ble-manager';

import { MINUTE_MS } from '@/domain/time';
import { readUint16 } from '@/platform/sensor/bluetooth/binary';

import { appendCrc, encodeMeasurement, encodeSessionStart, encodeUint16 } from './cgmPackets';

type Library = typeof BleManager;
type EventOf<Name extends keyof Library> = Library[Name] extends (
  callback: EventCallback<infer Event>,
) => unknown
  ? Event
  : never;

export const DEVICE_ID = 'AA:BB:CC:DD:EE:FF';

class EventChannel<Event> {
  readonly listeners = new Set<EventCallback<Event>>();

  subscribe = (listener: EventCallback<Event>) => {
    this.listeners.add(listener);
    return { remove: () => void this.listeners.delete(listener) } as EventSubscription;
  };

  async emitEvent(event: Event): Promise<void> {
    await Promise.all([...this.listeners].map((listener) => listener(event)));
  }
}

/** A double of react-native-ble-manager with one CGM sensor in range. */
export class FakeBleManager implements Partial<Library> {
  state = 'on' as BleState;
  isInRange = true;
  isConnected = false;
  /** The 16-bit form is what iOS reports, and the 128-bit form what Android does. */
  usesLongUuids = false;
  answersRecordRequests = true;
  sessionStatus = 0;
  /** How far the sensor's own clock is ahead of the true time. */
  clockErrorMs = 0;
  readonly records: { sessionMinutes: number; glucoseWord: number }[] = [];
  readonly connectOptions: (ConnectOptions | undefined)[] = [];
  readonly discoveries = new EventChannel<EventOf<'onDiscoverPeripheral'>>();
  private readonly states = new EventChannel<EventOf<'onDidUpdateState'>>();
  private readonly disconnections = new EventChannel<EventOf<'onDisconnectPeripheral'>>();
  private readonly values = new EventChannel<EventOf<'onDidUpdateValueForCharacteristic'>>();
  private readonly notifyingUuids = new Set<string>();
  private completeConnection: (() => void) | null = null;

  constructor(
    private readonly sessionStartMs: number,
    private readonly getTrueTimeMs: () => number,
  ) {}

  onDiscoverPeripheral = this.discoveries.subscribe;
  onDidUpdateState = this.states.subscribe;
  onDisconnectPeripheral = this.disconnections.subscribe;
  onDidUpdateValueForCharacteristic = this.values.subscribe;

  async start(..._options: Parameters<Library['start']>) {}

  async scan(..._options: Parameters<Library['scan']>) {}

  async stopScan() {}

  async createBond(_id: string) {}

  /** Both native implementations emit the state event here too. */
  async checkState() {
    void this.states.emitEvent({ state: this.state });
    return this.state;
  }

  async connect(_id: string, options?: ConnectOptions) {
    this.connectOptions.push(options);
    if (!this.isInRange) await new Promise<void>((resolve) => (this.completeConnection = resolve));
    this.isConnected = true;
  }

  async disconnect(_id: string) {
    await this.dropConnection();
  }

  async isPeripheralConnected(_id: string) {
    return this.isConnected;
  }

  async retrieveServices(id: string) {
    return { id, rssi: -60, advertising: {} };
  }

  async startNotification(_id: string, _service: string, uuid: string) {
    this.notifyingUuids.add(uuid);
  }

  async read(_id: string, _service: string, uuid: string) {
    if (uuid === '2aa8') return appendCrc([0x00, 0x10, 0x00, 0x59]);
    if (uuid === '2aaa') return encodeSessionStart(this.sessionStartMs + this.clockErrorMs);
    return appendCrc([...encodeUint16(this.getSessionMinutes()), this.sessionStatus, 0, 0]);
  }

  async write(_id: string, _service: string, _uuid: string, request: number[]) {
    if (!this.answersRecordRequests) return;
    for (const record of this.records) {
      if (record.sessionMinutes >= readUint16(request, 3)) {
        void this.notifyValue('2aa7', encodeMeasurement(record));
      }
    }
    void this.notifyValue('2a52', [0x06, 0x00, 0x01, 0x01]);
  }

  /** The sensor stores a measurement, and notifies it if it is connected. */
  async measureGlucose(glucoseWord: number): Promise<void> {
    const record = { glucoseWord, sessionMinutes: this.getSessionMinutes() };
    this.records.push(record);
    await this.notifyValue('2aa7', encodeMeasurement(record));
  }

  async notifyValue(uuid: string, value: number[]): Promise<void> {
    if (!this.notifyingUuids.has(uuid)) return;
    const characteristic = this.usesLongUuids ? `0000${uuid}-0000-1000-8000-00805f9b34fb` : uuid;
    await this.values.emitEvent({ peripheral: DEVICE_ID, service: '181f', characteristic, value });
  }

  async setInRange(isInRange: boolean): Promise<void> {
    this.isInRange = isInRange;
    if (isInRange) this.completeConnection?.();
    else await this.dropConnection();
  }

  async setState(state: `${BleState}`): Promise<void> {
    this.state = state as BleState;
    await this.states.emitEvent({ state: this.state });
    if (state !== 'on') await this.dropConnection();
  }

  private async dropConnection(): Promise<void> {
    if (!this.isConnected) return;
    this.isConnected = false;
    this.notifyingUuids.clear();
    await this.disconnections.emitEvent({ peripheral: DEVICE_ID });
  }

  private getSessionMinutes(): number {
    return Math.floor((this.getTrueTimeMs() - this.sessionStartMs) / MINUTE_MS);
  }
}
