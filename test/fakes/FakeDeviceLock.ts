import type { Clock } from '@/platform/clock/clock';
import type { DeviceLock } from '@/platform/appLock/deviceLock';

export class FakeDeviceLock implements DeviceLock {
  constructor(readonly clock: Clock) {}
}
