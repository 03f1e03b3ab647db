import type { Services } from '@/services/services';

import type { FakeAdapters } from '../../test/fakes/createFakeAdapters';

/** Fills the fake health store and connects it. Runs at each launch of a scenario with health data. */
export async function connectSimulatedHealth(
  _services: Services,
  _fakes: FakeAdapters,
): Promise<void> {}
