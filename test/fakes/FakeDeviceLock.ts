import type { AuthenticationResult, DeviceLock, UnlockMethod } from '@/platform/appLock/deviceLock';
import type { Clock } from '@/platform/clock/clock';

export class FakeDeviceLock implements DeviceLock {
  isEnabled = false;
  isFlagAccessible = true;
  isSwitcherProtected = false;
  method: UnlockMethod = 'faceId';
  /** The result of each prompt. `pending` keeps the prompt open until `resolvePrompt`. */
  promptResult: Exclude<AuthenticationResult, 'noPasscode'> | 'pending' = 'success';
  readonly promptMessages: string[] = [];
  resolvePrompt: (result: AuthenticationResult) => void = () => undefined;

  constructor(readonly clock: Clock) {}

  readEnabledFlag(): boolean {
    this.assertFlagAccessible();
    return this.isEnabled;
  }

  async writeEnabledFlag(isEnabled: boolean): Promise<void> {
    this.assertFlagAccessible();
    this.isEnabled = isEnabled;
  }

  async getUnlockMethod(): Promise<UnlockMethod> {
    return this.method;
  }

  async authenticateOwner(promptMessage: string): Promise<AuthenticationResult> {
    if (this.method === 'none') return 'noPasscode';
    this.promptMessages.push(promptMessage);
    if (this.promptResult !== 'pending') return this.promptResult;
    return new Promise((resolve) => {
      this.resolvePrompt = resolve;
    });
  }

  async cancelAuthentication(): Promise<void> {
    this.resolvePrompt('cancelled');
  }

  async setSwitcherProtection(isProtected: boolean): Promise<void> {
    this.isSwitcherProtected = isProtected;
  }

  private assertFlagAccessible(): void {
    if (!this.isFlagAccessible) throw new Error('isFlagAccessible is false');
  }
}
