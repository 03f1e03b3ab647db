import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import type { CoreAdapters } from '../adapters';
import type { AuthenticationResult, DeviceLock, UnlockMethod } from './deviceLock';

const FLAG_KEY = 'appLock.enabled';
// A background launch reads the flag while the phone is locked. The item is not bound to
// biometrics, because the system would invalidate it when they change.
const FLAG_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };
const CANCEL_ERRORS: LocalAuthentication.LocalAuthenticationError[] = [
  'user_cancel',
  'system_cancel',
  'app_cancel',
];
const MAX_BLUR_INTENSITY = 1;

async function getUnlockMethod(): Promise<UnlockMethod> {
  const { AuthenticationType, SecurityLevel } = LocalAuthentication;
  const level = await LocalAuthentication.getEnrolledLevelAsync();
  if (level === SecurityLevel.NONE) return 'none';
  if (level === SecurityLevel.SECRET) return 'passcode';
  if (Platform.OS !== 'ios') return 'biometrics';
  const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
  return types.includes(AuthenticationType.FACIAL_RECOGNITION) ? 'faceId' : 'touchId';
}

async function authenticateOwner(promptMessage: string): Promise<AuthenticationResult> {
  const result = await LocalAuthentication.authenticateAsync({
    promptMessage,
    disableDeviceFallback: false,
    requireConfirmation: false,
  });
  if (result.success) return 'success';
  if (CANCEL_ERRORS.includes(result.error)) return 'cancelled';
  // The error codes for a missing passcode differ by platform and overlap with sensor faults.
  return (await getUnlockMethod()) === 'none' ? 'noPasscode' : 'failed';
}

/** Each native call adds an observer, so only a change is passed on. */
function createIosProtection(): DeviceLock['setSwitcherProtection'] {
  let isBlurEnabled = false;
  return async (isProtected) => {
    if (isProtected === isBlurEnabled) return;
    if (isProtected) await ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
    else await ScreenCapture.disableAppSwitcherProtectionAsync();
    isBlurEnabled = isProtected;
  };
}

/**
 * Sets FLAG_SECURE. A recreated activity has a window without the flag, and the library ignores a
 * key that it already holds, so each call uses a new key and then releases the previous one.
 */
function createAndroidProtection(): DeviceLock['setSwitcherProtection'] {
  let callCount = 0;
  let heldKey: string | null = null;
  return async (isProtected) => {
    const previousKey = heldKey;
    heldKey = isProtected ? `appLock.${++callCount}` : null;
    try {
      if (heldKey) await ScreenCapture.preventScreenCaptureAsync(heldKey);
    } finally {
      if (previousKey) await ScreenCapture.allowScreenCaptureAsync(previousKey);
    }
  };
}

export function createNativeDeviceLock(_core: CoreAdapters): DeviceLock {
  return {
    readEnabledFlag: () => SecureStore.getItem(FLAG_KEY, FLAG_OPTIONS) === 'true',
    writeEnabledFlag: (isEnabled) =>
      SecureStore.setItemAsync(FLAG_KEY, String(isEnabled), FLAG_OPTIONS),
    getUnlockMethod,
    authenticateOwner,
    async cancelAuthentication() {
      if (Platform.OS === 'android') await LocalAuthentication.cancelAuthenticate();
    },
    setSwitcherProtection:
      Platform.OS === 'ios' ? createIosProtection() : createAndroidProtection(),
  };
}
