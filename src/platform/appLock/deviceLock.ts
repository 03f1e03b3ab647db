/** The strongest method that is set up on the phone. `none` means that it has no passcode. */
export type UnlockMethod = 'faceId' | 'touchId' | 'biometrics' | 'passcode' | 'none';

/** `noPasscode` means that the phone has nothing to authenticate against. */
export type AuthenticationResult = 'success' | 'cancelled' | 'failed' | 'noPasscode';

export interface DeviceLock {
  /** Synchronous, so that the first frame is already locked. Throws when the flag is unreadable. */
  readEnabledFlag(): boolean;
  writeEnabledFlag(isEnabled: boolean): Promise<void>;
  getUnlockMethod(): Promise<UnlockMethod>;
  /** Shows the system's biometric prompt, which falls back to the passcode. */
  authenticateOwner(promptMessage: string): Promise<AuthenticationResult>;
  /** Makes a pending `authenticateOwner` resolve as `cancelled`, where the platform can. */
  cancelAuthentication(): Promise<void>;
  /** Hides the app's content in the app switcher. Call it on each return to the foreground. */
  setSwitcherProtection(isProtected: boolean): Promise<void>;
}
