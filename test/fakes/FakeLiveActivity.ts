import type { Clock } from '@/platform/clock/clock';
import type { LiveActivity } from '@/platform/liveActivity/liveActivity';

export class FakeLiveActivity implements LiveActivity {
  constructor(readonly clock: Clock) {}
}
