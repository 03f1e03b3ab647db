import type { Clock } from '@/platform/clock/clock';
import type { HealthStore } from '@/platform/health/healthStore';

export class FakeHealthStore implements HealthStore {
  constructor(readonly clock: Clock) {}
}
