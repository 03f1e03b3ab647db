import { AppRegistry, Platform } from 'react-native';

const PACKAGES_BY_PLATFORM = {
  ios: ['@kingstinct/react-native-healthkit', 'expo-widgets'],
  android: ['react-native-health-connect'],
};

const mockLoadedPackages: string[] = [];
const mockRequiredModules: string[] = [];

/** A native module or package whose every function resolves to undefined. */
function mockCreateStub(): object {
  return new Proxy({}, { get: () => async () => undefined });
}

function mockLoadPackage(name: string): object {
  mockLoadedPackages.push(name);
  return mockCreateStub();
}

jest.mock('@kingstinct/react-native-healthkit', () =>
  mockLoadPackage('@kingstinct/react-native-healthkit'),
);
jest.mock('expo-widgets', () => mockLoadPackage('expo-widgets'));
jest.mock('react-native-health-connect', () => mockLoadPackage('react-native-health-connect'));
jest.mock('react-native-ble-manager', () => mockCreateStub());
jest.mock('react-native-notify-kit', () => {
  const library = jest.requireActual('react-native-notify-kit/jest-mock');
  library.default.getInitialNotification.mockResolvedValue(null);
  return library;
});
jest.mock('@react-native-community/datetimepicker', () => mockCreateStub());
jest.mock('react-native-mmkv', () => ({ existsMMKV: () => false, createMMKV: mockCreateStub }));
jest.mock('expo-background-task', () => mockCreateStub());
jest.mock('expo-task-manager', () => mockCreateStub());
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const requireNativeModule = (name: string) => {
    mockRequiredModules.push(name);
    return mockCreateStub();
  };
  return { ...expo, requireNativeModule };
});
jest.mock('@/services/application');
jest.mock('@/App', () => ({ App: () => null }));

describe('index.ts', () => {
  beforeAll(() => void jest.requireActual('../index'));

  it('loads the platform-specific packages of this platform only', () => {
    expect(mockLoadedPackages.sort()).toEqual(Platform.select(PACKAGES_BY_PLATFORM));
  });

  it('requires the broadcast module on Android only', () => {
    expect(mockRequiredModules.includes('GlucoseBroadcast')).toBe(Platform.OS === 'android');
  });

  it('opens the diary without a mounted screen', () => {
    const { Application } = jest.requireMock('@/services/application');

    expect(Application.prototype.openDiary).toHaveBeenCalledTimes(1);
  });

  it('registers the root component', () => {
    expect(AppRegistry.getAppKeys()).toContain('main');
  });
});
