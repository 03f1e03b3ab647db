import type { Clock } from '@/platform/clock/clock';
import type { WatchLink } from '@/platform/watch/watchLink';

export class FakeWatchLink implements WatchLink {
  constructor(readonly clock: Clock) {}
}
