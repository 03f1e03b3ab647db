import { PermissionsAndroid, Platform } from 'react-native';
import type { BleState } from 'react-native-ble-manager';

import { getEffectiveMgdl } from '@/domain/glucose';
import type { BluetoothSelection } from '@/domain/sensor';
import { DAY_MS, getRecentRange, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';

import { encodeMeasurement } from '../../../../test/fakes/cgmPackets';
import { createFakeAdapters } from '../../../../test/fakes/createFakeAdapters';
import { DEVICE_ID, FakeBleManager } from '../../../../test/fakes/FakeBleManager';
import { DEFAULT_TEST_TIME_MS } from '../../../../test/fakes/FakeClock';
import { startTestServices } from '../../../../test/fakes/startTestServices';
import type { SensorSources } from '../sensorSources';
import { BluetoothCentral, SCAN_TIMEOUT_MS } from './bluetoothCentral.adapter';
import { BluetoothSensorSource } from './bluetoothSource.adapter';

let mockManager: FakeBleManager;

jest.mock('react-native', () => ({
  Platform: { OS: 'ios', Version: 35 },
  PermissionsAndroid: {
    PERMISSIONS: { BLUETOOTH_SCAN: 'scan', BLUETOOTH_CONNECT: 'connect' },
    RESULTS: { GRANTED: 'granted' },
    check: jest.fn(),
    requestMultiple: jest.fn(async () => ({ scan: 'granted', connect: 'denied' })),
  },
}));
jest.mock('react-native-ble-manager', () => ({
  __esModule: true,
  BleState: {
    Unknown: 'unknown',
    Resetting: 'resetting',
    Unsupported: 'unsupported',
    Unauthorized: 'unauthorized',
    On: 'on',
    Off: 'off',
    TurningOn: 'turning_on',
    TurningOff: 'turning_off',
  } satisfies { [Name in keyof typeof BleState]: `${(typeof BleState)[Name]}` },
  get default() {
    return mockManager;
  },
}));

const SENSOR: BluetoothSelection = { kind: 'bluetooth', deviceId: DEVICE_ID, name: 'SmartGuide' };

async function setUp(operatingSystem: 'ios' | 'android' = 'ios') {
  Object.assign(Platform, { OS: operatingSystem });
  jest.mocked(PermissionsAndroid.check).mockResolvedValue(true);
  const fakes = createFakeAdapters({ operatingSystem });
  const { clock } = fakes;
  let trueTimeMs = DEFAULT_TEST_TIME_MS;
  const manager = new FakeBleManager(trueTimeMs - DAY_MS, () => trueTimeMs);
  manager.usesLongUuids = operatingSystem === 'android';
  mockManager = manager;

  const central = new BluetoothCentral(clock);
  const foregroundService = { startService: jest.fn(), stopService: jest.fn() };
  const createSource: SensorSources['createSource'] = (_selection, getResumeTimeMs) =>
    new BluetoothSensorSource({
      ...fakes,
      sensor: SENSOR,
      central,
      foregroundService,
      getResumeTimeMs,
    });
  Object.assign(fakes.sensorSources, { createSource });
  const { services } = await startTestServices({ fakes });
  const listReadings = () => services.diary.listReadings(getRecentRange(clock.getTimeMs(), DAY_MS));
  return {
    ...fakes,
    services,
    manager,
    central,
    foregroundService,
    listReadings,
    listValues: () => listReadings().map(({ glucose }) => getEffectiveMgdl(glucose)),
    getStatus: () => services.sensorState.sourceStatus.getState(),
    async connectSensor() {
      await services.sensor.connectSource(SENSOR);
      await clock.yieldToEventLoop();
    },
    /** Lets five minutes pass without running a timer, as in a suspended app, then measures. */
    async measureNext(glucoseWord: number) {
      trueTimeMs += 5 * MINUTE_MS;
      clock.setTime(clock.getTimeMs() + 5 * MINUTE_MS);
      await manager.measureGlucose(glucoseWord);
      await clock.yieldToEventLoop();
    },
    async setInRange(isInRange: boolean) {
      await manager.setInRange(isInRange);
      await clock.yieldToEventLoop();
    },
  };
}

describe.each(['ios', 'android'] as const)('readings on %s', (operatingSystem) => {
  it('stores a notified measurement at its session time and alerts', async () => {
    const { connectSensor, measureNext, clock, listReadings, notifications } =
      await setUp(operatingSystem);
    await connectSensor();

    await measureNext(60);

    expect(listReadings()).toMatchObject([{ timeMs: clock.getTimeMs(), origin: 'SmartGuide' }]);
    expect(notifications.listDeliveredChannels()).toEqual(['low']);
  });

  it('reconnects without a timer and backfills the gap without an alert', async () => {
    const { connectSensor, measureNext, setInRange, listValues, notifications } =
      await setUp(operatingSystem);
    await connectSensor();
    await measureNext(100);
    await setInRange(false);
    for (const valueMgdl of [80, 60, 65, 90]) await measureNext(valueMgdl);

    await setInRange(true);

    expect(listValues()).toEqual([100, 80, 60, 65, 90]);
    expect(notifications.delivered).toEqual([]);
  });

  it('resumes when Bluetooth is turned on again', async () => {
    const { connectSensor, measureNext, manager, getStatus, listValues } =
      await setUp(operatingSystem);
    await connectSensor();
    await manager.setState('off');
    await measureNext(100);
    expect(getStatus()).toBe('bluetoothOff');

    await manager.setState('on');
    await measureNext(110);

    expect(listValues()).toEqual([100, 110]);
  });
});

describe('session', () => {
  it('alerts when the newest backfilled record is a recent low', async () => {
    const { connectSensor, measureNext, setInRange, notifications } = await setUp();
    await connectSensor();
    await setInRange(false);
    await measureNext(60);

    await setInRange(true);

    expect(notifications.listDeliveredChannels()).toEqual(['low']);
  });

  it('alerts for a live low while the backfill is unanswered', async () => {
    const { connectSensor, measureNext, manager, notifications } = await setUp();
    manager.answersRecordRequests = false;
    await connectSensor();

    await measureNext(60);

    expect(notifications.listDeliveredChannels()).toEqual(['low']);
  });

  it('times readings by the phone when the clock of the sensor is an hour wrong', async () => {
    const { connectSensor, measureNext, manager, clock, listReadings } = await setUp();
    manager.clockErrorMs = -HOUR_MS;
    await connectSensor();

    await measureNext(100);

    expect(listReadings()).toMatchObject([{ timeMs: clock.getTimeMs() }]);
  });

  it.each([-HOUR_MS, HOUR_MS])(
    'alerts after the clock of the phone moved by %d ms',
    async (shiftMs) => {
      const { connectSensor, measureNext, clock, notifications } = await setUp();
      await connectSensor();
      await measureNext(100);

      clock.setTime(clock.getTimeMs() + shiftMs);
      await measureNext(60);

      expect(notifications.listDeliveredChannels()).toEqual(['low']);
    },
  );

  it('takes no old record for a recent one when it syncs after the clock was set back', async () => {
    const { services, connectSensor, measureNext, clock, notifications } = await setUp();
    await connectSensor();
    for (const valueMgdl of [60, 60, 100, 100, 100, 100]) await measureNext(valueMgdl);
    notifications.delivered.length = 0;

    clock.setTime(clock.getTimeMs() - 26 * MINUTE_MS);
    await services.sensor.refresh();
    await clock.yieldToEventLoop();

    expect(notifications.delivered).toEqual([]);
  });

  it('alerts for a live low during an unanswered backfill from a sensor whose clock lags', async () => {
    const { connectSensor, measureNext, manager, notifications } = await setUp();
    Object.assign(manager, { answersRecordRequests: false, clockErrorMs: -6 * MINUTE_MS });
    await connectSensor();

    await measureNext(60);

    expect(notifications.listDeliveredChannels()).toEqual(['low']);
  });

  it('discards a corrupt packet and fetches its record again', async () => {
    const { connectSensor, manager, clock, listValues } = await setUp();
    await connectSensor();
    const record = { glucoseWord: 60, sessionMinutes: 1440 };
    manager.records.push(record);
    const packet = encodeMeasurement(record);
    packet[2] = 160;

    await manager.notifyValue('2aa7', packet);
    await clock.yieldToEventLoop();

    expect(listValues()).toEqual([60]);
  });

  it('reports a sensor error until a value arrives', async () => {
    const { connectSensor, measureNext, getStatus } = await setUp();
    await connectSensor();

    await measureNext(0x07ff);
    expect(getStatus()).toBe('sensorError');

    await measureNext(100);
    expect(getStatus()).toBe('listening');
  });

  it('reports a stopped session', async () => {
    const { connectSensor, manager, getStatus } = await setUp();
    manager.sessionStatus = 0x01;

    await connectSensor();

    expect(getStatus()).toBe('sensorEnded');
  });
});

describe('connection', () => {
  it('starts the library with a restore identifier', async () => {
    const { connectSensor, manager } = await setUp();
    const startSpy = jest.spyOn(manager, 'start');

    await connectSensor();

    expect(startSpy.mock.calls).toEqual([
      [{ showAlert: false, restoreIdentifierKey: 'evenday.sensor' }],
    ]);
  });

  it('reconnects with autoconnect after a direct first connection', async () => {
    const { connectSensor, setInRange, manager } = await setUp('android');
    await connectSensor();

    await setInRange(false);

    expect(manager.connectOptions).toEqual([{ autoconnect: false }, { autoconnect: true }]);
  });

  it('retries three times at once and then doubles the delay', async () => {
    const { connectSensor, manager, clock, getStatus } = await setUp();
    const connectSpy = jest.spyOn(manager, 'connect').mockRejectedValue('Connection error');
    await connectSensor();

    const attemptCounts = [connectSpy.mock.calls.length];
    for (const delaySeconds of [5, 9, 1, 19, 1]) {
      clock.advanceTime(delaySeconds * SECOND_MS);
      await clock.yieldToEventLoop();
      attemptCounts.push(connectSpy.mock.calls.length);
    }

    expect(attemptCounts).toEqual([4, 5, 5, 6, 6, 7]);
    expect(getStatus()).toBe('unreachable');
  });

  it('does not open the pairing dialog again on the sync that follows a refusal', async () => {
    const { services, connectSensor, manager, clock, getStatus } = await setUp('android');
    const bondSpy = jest
      .spyOn(manager, 'createBond')
      .mockRejectedValue('Bond request has been denied');
    await connectSensor();

    await services.sensor.refresh();
    await clock.yieldToEventLoop();

    expect(getStatus()).toBe('pairingFailed');
    expect(bondSpy).toHaveBeenCalledTimes(1);
  });

  it('pairs again on request after iOS reported insufficient encryption', async () => {
    const { services, connectSensor, manager, clock, getStatus } = await setUp();
    jest.spyOn(manager, 'read').mockRejectedValueOnce({ domain: 'CBATTErrorDomain', code: 15 });
    await connectSensor();
    expect(getStatus()).toBe('pairingFailed');

    await services.sensor.restartSource();
    await clock.yieldToEventLoop();

    expect(getStatus()).toBe('listening');
  });

  it('starts no foreground service without the permission', async () => {
    const { connectSensor, foregroundService, getStatus } = await setUp('android');
    jest.mocked(PermissionsAndroid.check).mockResolvedValue(false);

    await connectSensor();

    expect(getStatus()).toBe('permissionDenied');
    expect(foregroundService.startService).not.toHaveBeenCalled();
  });

  it('starts no foreground service from the background', async () => {
    const { appState, connectSensor, foregroundService } = await setUp('android');
    appState.setState('background');

    await connectSensor();

    expect(foregroundService.startService).not.toHaveBeenCalled();
  });

  it('starts the foreground service when the app opens after a background launch', async () => {
    const { appState, clock, connectSensor, foregroundService } = await setUp('android');
    appState.setState('background');
    await connectSensor();

    appState.setState('active');
    await clock.yieldToEventLoop();

    expect(foregroundService.startService).toHaveBeenCalledTimes(1);
  });

  it('runs the foreground service and the connection until the source is removed', async () => {
    const { services, connectSensor, foregroundService, manager, clock } = await setUp('android');
    await connectSensor();
    expect(foregroundService.startService).toHaveBeenCalledWith('SmartGuide');

    await services.sensor.removeSource();
    await clock.yieldToEventLoop();

    expect(foregroundService.stopService).toHaveBeenCalledTimes(1);
    expect(manager.isConnected).toBe(false);
  });
});

describe('scanForSensors', () => {
  const { signal } = new AbortController();

  it('reports CGM sensors until the timeout', async () => {
    const { central, manager, clock } = await setUp();
    const scanSpy = jest.spyOn(manager, 'scan');
    const onFound = jest.fn();

    const result = central.scanForSensors(onFound, signal);
    await clock.yieldToEventLoop();
    await manager.discoveries.emitEvent({
      id: DEVICE_ID,
      rssi: -60,
      advertising: { localName: 'SmartGuide' },
    });
    clock.advanceTime(SCAN_TIMEOUT_MS);

    expect(await result).toBe('finished');
    expect(scanSpy).toHaveBeenCalledWith({ serviceUUIDs: ['181f'] });
    expect(onFound.mock.calls).toEqual([[SENSOR]]);
  });

  it('stops the scan when it is aborted', async () => {
    const { central, manager, clock } = await setUp();
    const stopSpy = jest.spyOn(manager, 'stopScan');
    const controller = new AbortController();
    const result = central.scanForSensors(jest.fn(), controller.signal);
    await clock.yieldToEventLoop();

    controller.abort();
    await result;

    expect(stopSpy).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['off', 'bluetoothOff'],
    ['unauthorized', 'permissionDenied'],
    ['unsupported', 'unsupported'],
  ] as const)('waits for the state %s and returns %s', async (state, expectedResult) => {
    const { central, manager, clock } = await setUp();
    await manager.setState('unknown');
    const result = central.scanForSensors(jest.fn(), signal);
    await clock.yieldToEventLoop();

    await manager.setState(state);

    expect(await result).toBe(expectedResult);
  });

  it('returns permissionDenied when Android grants only one of two permissions', async () => {
    const { central } = await setUp('android');

    expect(await central.scanForSensors(jest.fn(), signal)).toBe('permissionDenied');
  });
});
