import { MINUTE_MS } from '@/domain/time';
import type { PlatformAdapters } from '@/platform/adapters';

import { createFakeAdapters, type FakeAdapters } from './createFakeAdapters';
import { startTestSensor } from './startTestSensor';

/** Resolves after all promise callbacks that are already queued, and those that they queue. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Starts the services with the live activity on and a first reading of 6.0 mmol/L, steady. */
export async function startLiveStatus(
  operatingSystem: PlatformAdapters['operatingSystem'] = 'ios',
) {
  const fakes = createFakeAdapters({ operatingSystem });
  const started = await startTestSensor({ fakes, profile: { liveActivityOn: true } });
  await fakes.sensorSources.emitReading(108, { trend: 'flat' });
  return started;
}

export async function waitMinutes({ clock }: FakeAdapters, minuteCount: number) {
  clock.advanceTime(minuteCount * MINUTE_MS);
  await flushPromises();
}

/** Emits a reading of `valueMgdl` every five minutes for `minuteCount` minutes. */
export async function emitReadingsFor(fakes: FakeAdapters, minuteCount: number, valueMgdl = 108) {
  for (let elapsedMinutes = 0; elapsedMinutes < minuteCount; elapsedMinutes += 5) {
    await waitMinutes(fakes, 5);
    await fakes.sensorSources.emitReading(valueMgdl);
  }
}
