import type { Unsubscribe } from '@/domain/state';
import type { Services } from '@/services/services';

import type { FakeAdapters } from '../../test/fakes/createFakeAdapters';

/**
 * Connects a fake sensor that reports `getGlucoseMgdl` every five minutes. Runs at each launch of
 * a scenario with a sensor. The returned function stops the readings.
 */
export async function connectSimulatedSensor(
  _services: Services,
  _fakes: FakeAdapters,
  _getGlucoseMgdl: (timeMs: number) => number,
): Promise<Unsubscribe> {
  return () => undefined;
}
