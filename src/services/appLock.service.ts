import { type Unsubscribe, WritableState } from '@/domain/state';
import { MINUTE_MS } from '@/domain/time';
import type { PlatformAdapters } from '@/platform/adapters';
import type { AuthenticationResult, UnlockMethod } from '@/platform/appLock/deviceLock';

import type { ServiceContext, ServiceLifecycle } from './serviceContext';

export const LOCK_TIMEOUT_MS = MINUTE_MS;

export interface AppLockState {
  isEnabled: boolean;
  isLocked: boolean;
  /** True while the lock is enabled and the app is not active, as in the app switcher. */
  isCovered: boolean;
  /** Whether the latest authentication failed. A cancelled one is no failure. */
  hasFailed: boolean;
  /** Null until the phone has reported it. */
  method: UnlockMethod | null;
}

export type ChangeLockResult = 'changed' | 'cancelled' | 'failed' | 'noPasscode' | 'notStored';

/** Decides when the screens are hidden. No other service depends on it, so alerts continue. */
export class AppLockService implements ServiceLifecycle {
  readonly state: WritableState<AppLockState>;
  private readonly adapters: PlatformAdapters;
  private isAuthenticating = false;
  private backgroundSinceMs: number | null = null;
  /** One automatic prompt per visit; the prompt itself changes the app state and must not repeat. */
  private shouldPrompt = true;
  private unsubscribeAppState: Unsubscribe | null = null;

  constructor({ adapters }: ServiceContext) {
    this.adapters = adapters;
    const isEnabled = this.readEnabledFlag();
    this.state = new WritableState<AppLockState>(
      {
        isEnabled,
        isLocked: isEnabled,
        isCovered: false,
        hasFailed: false,
        method: null,
      },
      adapters.logError,
    );
  }

  start(): void {
    this.unsubscribeAppState = this.adapters.appState.subscribe(() => this.handleAppState());
    this.handleAppState();
  }

  async refresh(): Promise<void> {
    this.applySwitcherProtection();
    this.updateState({ method: await this.adapters.deviceLock.getUnlockMethod() });
  }

  reset(): Promise<void> {
    return this.storeEnabledFlag(false);
  }

  stop(): void {
    this.unsubscribeAppState?.();
  }

  /** A phone without a passcode cannot identify its owner, so the app opens. */
  async unlockApp(): Promise<void> {
    if (this.isAuthenticating) return this.cancelAuthentication();
    const result = await this.authenticateOwner('Unlock Evenday');
    if (result !== 'success' && result !== 'noPasscode') return;
    // The flag is read again in case it was unreadable at launch.
    this.updateState({ isLocked: false, isEnabled: this.readEnabledFlag() });
  }

  async setEnabled(isEnabled: boolean): Promise<ChangeLockResult> {
    const result = await this.authenticateOwner(`Turn ${isEnabled ? 'on' : 'off'} app lock`);
    const isAllowed = result === 'success' || (result === 'noPasscode' && !isEnabled);
    if (!isAllowed) return result;
    try {
      await this.storeEnabledFlag(isEnabled);
      return 'changed';
    } catch (error) {
      this.adapters.logError('store app lock flag', error);
      return 'notStored';
    }
  }

  private handleAppState(): void {
    const visibility = this.adapters.appState.getState();
    const { isEnabled, isLocked } = this.state.getState();
    if (visibility === 'background') {
      this.backgroundSinceMs ??= this.adapters.clock.getTimeMs();
      if (!this.isAuthenticating) this.shouldPrompt = true;
    }
    if (visibility !== 'active') {
      this.updateState({ isCovered: isEnabled });
      return;
    }

    const shouldLock = isLocked || (isEnabled && this.hasLockTimeoutPassed());
    this.backgroundSinceMs = null;
    this.updateState({ isLocked: shouldLock, isCovered: false });
    if (shouldLock && this.shouldPrompt) void this.unlockApp();
    this.shouldPrompt = false;
  }

  /** A clock that was set back locks the app too. */
  private hasLockTimeoutPassed(): boolean {
    if (this.backgroundSinceMs === null) return false;
    const elapsedMs = this.adapters.clock.getTimeMs() - this.backgroundSinceMs;
    return elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < 0;
  }

  private async authenticateOwner(promptMessage: string): Promise<AuthenticationResult> {
    if (this.isAuthenticating) return 'cancelled';
    const { deviceLock, clock, logError } = this.adapters;
    this.isAuthenticating = true;
    this.updateState({ hasFailed: false });
    const result = await deviceLock.authenticateOwner(promptMessage).catch((error: unknown) => {
      logError('authenticate owner', error);
      return 'failed' as const;
    });
    // Android's passcode screen puts the app in the background; that time does not count.
    if (result === 'success' && this.backgroundSinceMs !== null) {
      this.backgroundSinceMs = clock.getTimeMs();
    }
    this.isAuthenticating = false;
    this.updateState({ hasFailed: result === 'failed' });
    return result;
  }

  /** Android can lose a prompt's result with its activity, which must not block Unlock for good. */
  private async cancelAuthentication(): Promise<void> {
    const { deviceLock, logError } = this.adapters;
    await deviceLock
      .cancelAuthentication()
      .catch((error: unknown) => logError('cancel authentication', error));
  }

  /** An unreadable flag counts as enabled, which costs the owner one authentication. */
  private readEnabledFlag(): boolean {
    try {
      return this.adapters.deviceLock.readEnabledFlag();
    } catch (error) {
      this.adapters.logError('read app lock flag', error);
      return true;
    }
  }

  private async storeEnabledFlag(isEnabled: boolean): Promise<void> {
    await this.adapters.deviceLock.writeEnabledFlag(isEnabled);
    this.updateState({ isEnabled, isLocked: false, isCovered: false });
    this.applySwitcherProtection();
  }

  private applySwitcherProtection(): void {
    const { appState, deviceLock, logError } = this.adapters;
    // A background launch on Android has no window to protect.
    if (appState.getState() === 'background') return;
    deviceLock
      .setSwitcherProtection(this.state.getState().isEnabled)
      .catch((error: unknown) => logError('set switcher protection', error));
  }

  private updateState(changes: Partial<AppLockState>): void {
    this.state.setState({ ...this.state.getState(), ...changes });
  }
}
