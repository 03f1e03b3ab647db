import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { createNativeDeviceLock } from './deviceLock.adapter';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-local-authentication', () => ({
  AuthenticationType: { FINGERPRINT: 1, FACIAL_RECOGNITION: 2 },
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 7,
  getItem: jest.fn(),
  setItemAsync: jest.fn(),
}));

const authentication = jest.mocked(LocalAuthentication);
const screenCapture = jest.mocked(ScreenCapture);
const { AuthenticationType, SecurityLevel } = LocalAuthentication;

function createDeviceLock(operatingSystem: 'ios' | 'android' = 'ios') {
  jest.replaceProperty(Platform, 'OS', operatingSystem);
  return createNativeDeviceLock(createFakeAdapters());
}

beforeEach(() => jest.resetAllMocks());

describe('the flag', () => {
  it('is off when nothing is stored', () => {
    jest.mocked(SecureStore.getItem).mockReturnValue(null);
    expect(createDeviceLock().readEnabledFlag()).toBe(false);
  });

  it.each([true, false])('reads back %s', async (isEnabled) => {
    await createDeviceLock().writeEnabledFlag(isEnabled);
    const [storedKey, storedValue] = jest.mocked(SecureStore.setItemAsync).mock.lastCall!;
    jest
      .mocked(SecureStore.getItem)
      .mockImplementation((key) => (key === storedKey ? storedValue : null));
    expect(createDeviceLock().readEnabledFlag()).toBe(isEnabled);
  });

  it('is readable while the phone is locked and is not bound to biometrics', async () => {
    await createDeviceLock().writeEnabledFlag(true);
    expect(jest.mocked(SecureStore.setItemAsync).mock.lastCall![2]).toEqual({
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK,
    });
  });
});

describe('getUnlockMethod', () => {
  it.each([
    ['ios', SecurityLevel.NONE, AuthenticationType.FACIAL_RECOGNITION, 'none'],
    ['ios', SecurityLevel.SECRET, AuthenticationType.FACIAL_RECOGNITION, 'passcode'],
    ['ios', SecurityLevel.BIOMETRIC_STRONG, AuthenticationType.FACIAL_RECOGNITION, 'faceId'],
    ['ios', SecurityLevel.BIOMETRIC_STRONG, AuthenticationType.FINGERPRINT, 'touchId'],
    ['android', SecurityLevel.BIOMETRIC_WEAK, AuthenticationType.FINGERPRINT, 'biometrics'],
  ] as const)('on %s maps level %i and type %i to %s', async (system, level, type, expected) => {
    authentication.getEnrolledLevelAsync.mockResolvedValue(level);
    authentication.supportedAuthenticationTypesAsync.mockResolvedValue([type]);
    expect(await createDeviceLock(system).getUnlockMethod()).toBe(expected);
  });
});

describe('authenticateOwner', () => {
  it('allows the passcode as a fallback', async () => {
    authentication.authenticateAsync.mockResolvedValue({ success: true });
    expect(await createDeviceLock().authenticateOwner('Unlock')).toBe('success');
    expect(authentication.authenticateAsync).toHaveBeenCalledWith(
      expect.objectContaining({ promptMessage: 'Unlock', disableDeviceFallback: false }),
    );
  });

  it.each([
    ['user_cancel', SecurityLevel.SECRET, 'cancelled'],
    ['lockout', SecurityLevel.SECRET, 'failed'],
    ['not_enrolled', SecurityLevel.SECRET, 'failed'],
    ['not_enrolled', SecurityLevel.NONE, 'noPasscode'],
    ['passcode_not_set', SecurityLevel.NONE, 'noPasscode'],
  ] as const)('maps %s at level %i to %s', async (error, level, expected) => {
    authentication.authenticateAsync.mockResolvedValue({ success: false, error });
    authentication.getEnrolledLevelAsync.mockResolvedValue(level);
    expect(await createDeviceLock().authenticateOwner('Unlock')).toBe(expected);
  });
});

describe('setSwitcherProtection', () => {
  it('passes only changes to the blur on iOS', async () => {
    const deviceLock = createDeviceLock('ios');
    for (const isProtected of [false, true, true, false]) {
      await deviceLock.setSwitcherProtection(isProtected);
    }
    expect(screenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(1);
    expect(screenCapture.disableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(1);
  });

  it('protects the window anew on each call on Android, and releases every key', async () => {
    const deviceLock = createDeviceLock('android');
    for (const isProtected of [true, true, false]) {
      await deviceLock.setSwitcherProtection(isProtected);
    }
    const heldKeys = screenCapture.preventScreenCaptureAsync.mock.calls.flat();
    expect(new Set(heldKeys).size).toBe(2);
    expect(screenCapture.allowScreenCaptureAsync.mock.calls.flat()).toEqual(heldKeys);
  });
});
