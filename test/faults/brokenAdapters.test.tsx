import { act, screen } from '@testing-library/react-native';

import { buildEntry } from '../fakes/builders';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { SIMULATED_SENSOR } from '../fakes/FakeSensorSources';
import { startTestServices } from '../fakes/startTestServices';
import { flushUpdates, renderApp } from '../support/renderApp';

const OUTPUT_ADAPTERS = [
  'healthStore',
  'liveActivity',
  'watchLink',
  'deviceLock',
  'fileAccess',
  'printer',
  'insulinNames',
];
// A deviceLock that cannot report whether the lock is on keeps the app locked; see the last test.
const ALL_ADAPTERS = [...OUTPUT_ADAPTERS, 'notifications', 'sensorSources'].filter(
  (name) => name !== 'deviceLock',
);

/** Breaks each method of `adapter`. A synchronous method cannot hang, so it can only throw. */
function breakAdapter(adapter: object, fault: 'throws' | 'hangs') {
  const methodNames = Object.getOwnPropertyNames(Object.getPrototypeOf(adapter));
  const workingAdapter = Object.assign(Object.create(Object.getPrototypeOf(adapter)), adapter);
  for (const name of methodNames.filter((methodName) => methodName !== 'constructor')) {
    adapter[name] = (...args: unknown[]) => {
      const result = workingAdapter[name](...args);
      const error = new Error(`Injected failure in ${name}`);
      if (typeof result?.then === 'function') {
        return fault === 'hangs' ? new Promise(() => undefined) : Promise.reject(error);
      }
      if (fault === 'throws') throw error;
      return result;
    };
  }
}

/** Fakes of a phone with a connected sensor and the live activity on, after its app was closed. */
async function createUsedPhone() {
  const fakes = createFakeAdapters();
  const { application, services } = await startTestServices({
    fakes,
    profile: { liveActivityOn: true },
  });
  await services.sensor.connectSource(SIMULATED_SENSOR);
  await services.health.requestAccess();
  application.stop();
  return fakes;
}

describe.each(['throws', 'hangs'] as const)('when every call of an adapter %s', (fault) => {
  it.each(ALL_ADAPTERS)('%s: the app opens and shows a new entry', async (name) => {
    const fakes = await createUsedPhone();
    breakAdapter(fakes[name], fault);
    const { services } = await renderApp({ fakes });
    await act(async () => services.diary.addEntries([buildEntry('insulin')]));
    expect(screen.getByLabelText('Bolus: 6 u')).toBeOnTheScreen();
  });

  it.each(OUTPUT_ADAPTERS)('%s: a low reading is stored and alerts', async (name) => {
    const fakes = await createUsedPhone();
    breakAdapter(fakes[name], fault);
    const { application, services } = await startTestServices({ fakes });
    void fakes.sensorSources.emitReading(60);
    await flushUpdates();
    application.stop();
    expect(services.diary.getCurrentGlucose()).not.toBeNull();
    expect(fakes.notifications.delivered.map(({ channel }) => channel)).toEqual(['low']);
  });
});

it('opens on the lock screen when every call of deviceLock throws', async () => {
  const fakes = await createUsedPhone();
  breakAdapter(fakes.deviceLock, 'throws');
  await renderApp({ fakes });
  expect(screen.getByRole('button', { name: /^Unlock/ })).toBeOnTheScreen();
});
