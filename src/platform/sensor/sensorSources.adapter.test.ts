import { requireNativeModule } from 'expo';
import { AppRegistry, Platform } from 'react-native';

import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { SIMULATED_SENSOR } from '../../../test/fakes/FakeSensorSources';
import { startTestServices } from '../../../test/fakes/startTestServices';
import { BluetoothSensorSource } from './bluetooth/bluetoothSource.adapter';
import type { GlucoseBroadcastModule } from './companion/glucoseBroadcasts.adapter';
import { createNativeSensorSources } from './sensorSources.adapter';

const mockModule: GlucoseBroadcastModule = {
  getPackageName: () => 'com.example.diary',
  setTaskEnabled: jest.fn(),
};
const mockFetch = jest.fn<ReturnType<typeof fetch>, Parameters<typeof fetch>>();

jest.mock('expo', () => ({ requireNativeModule: jest.fn(() => mockModule) }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA1: 'SHA-1' },
  digestStringAsync: async (algorithm: string, text: string) => `${algorithm}(${text})`,
}));
jest.mock('react-native', () => ({
  AppRegistry: { registerHeadlessTask: jest.fn() },
  Platform: { OS: 'android' },
}));
jest.mock('react-native-ble-manager', () => ({}));
jest.mock('react-native-notify-kit', () => ({ registerForegroundService: jest.fn() }));

const XDRIP = { kind: 'xdrip', apiSecret: 'secret' } as const;

beforeEach(() => {
  jest.clearAllMocks();
  // The adapter uses the real address of the companion apps, so no request may leave the test.
  global.fetch = mockFetch;
  mockFetch.mockImplementation(async () => Response.json([]));
});

function createSources(operatingSystem: 'ios' | 'android', fakes = createFakeAdapters()) {
  Object.assign(Platform, { OS: operatingSystem });
  return createNativeSensorSources(fakes);
}

it.each(['ios', 'android'] as const)('creates the Bluetooth source on %s', (operatingSystem) => {
  const source = createSources(operatingSystem).createSource(SIMULATED_SENSOR, () => 0);

  expect(source).toBeInstanceOf(BluetoothSensorSource);
});

describe('iOS', () => {
  it('does not load the Android module', () => {
    createSources('ios');

    expect(requireNativeModule).not.toHaveBeenCalled();
  });

  it('refuses a companion app', () => {
    expect(() => createSources('ios').createSource(XDRIP, () => 0)).toThrow('requires Android');
  });
});

describe('Android', () => {
  it('returns the package name of the running app', () => {
    expect(createSources('android').getPackageName()).toBe('com.example.diary');
  });

  it('requests the loopback service with the SHA-1 of the secret', async () => {
    const source = createSources('android').createSource(XDRIP, () => 0);

    await source.syncReadings();

    expect(mockFetch).toHaveBeenCalledWith(
      expect.stringContaining('http://127.0.0.1:17580/sgv.json?'),
      expect.objectContaining({ headers: { 'api-secret': 'SHA-1(secret)' } }),
    );
  });

  it('delivers a low alert before the task that launched the process finishes', async () => {
    const { fakes, services, application } = await startTestServices();
    await services.sensor.connectSource(XDRIP);
    application.stop();
    const readingTimeMs = fakes.clock.getTimeMs();
    mockFetch.mockImplementation(async () => Response.json([{ date: readingTimeMs, sgv: 60 }]));
    fakes.appState.setState('background');
    Object.assign(fakes.sensorSources, createSources('android', fakes));
    const [, provideTask] = jest.mocked(AppRegistry.registerHeadlessTask).mock.calls[0]!;

    const task = provideTask()({ readingTimeMs });
    void startTestServices({ fakes });
    await task;

    expect(fakes.notifications.listDeliveredChannels()).toEqual(['low']);
  });
});
