import { getUtcDayIndex, HOUR_MS } from '@/domain/time';
import type { Services } from '@/services/services';

import type { FakeAdapters } from '../../test/fakes/createFakeAdapters';

/** Fills the fake health store and connects it. Runs at each launch of a scenario with health data. */
export async function connectSimulatedHealth(
  services: Services,
  { healthStore, clock }: FakeAdapters,
): Promise<void> {
  const getDaysAgo = (startMs: number) =>
    getUtcDayIndex(clock.getTimeMs()) - getUtcDayIndex(startMs + 12 * HOUR_MS);
  // Earlier days vary by up to 35 %, and today keeps the fake's default figures.
  healthStore.getDayFactor = ({ startMs }) => 1 + 0.35 * Math.sin(2.3 * getDaysAgo(startMs));
  await services.health.requestAccess();
}
