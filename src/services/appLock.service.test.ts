import { createFakeAdapters, type FakeAdapters } from '../../test/fakes/createFakeAdapters';
import { flushPromises } from '../../test/fakes/startLiveStatus';
import { startTestSensor } from '../../test/fakes/startTestSensor';
import { LOCK_TIMEOUT_MS } from './appLock.service';

type DeviceLockChanges = Partial<FakeAdapters['deviceLock']>;

async function launchApp(changes: DeviceLockChanges = {}, fakes = createFakeAdapters()) {
  Object.assign(fakes.deviceLock, changes);
  const { services } = await startTestSensor({ fakes });
  await flushPromises();
  return { services, fakes, appLock: services.appLock, getLock: services.appLock.state.getState };
}

/** The lock is on and open, and the next prompt is cancelled. */
async function launchUnlockedApp() {
  const launched = await launchApp({ isEnabled: true });
  launched.fakes.deviceLock.promptResult = 'cancelled';
  return launched;
}

async function leaveAndReturn({ appState, clock }: FakeAdapters, durationMs: number) {
  appState.setState('background');
  clock.setTime(clock.getTimeMs() + durationMs);
  appState.setState('active');
  await flushPromises();
}

describe('at launch', () => {
  it('is open, without a prompt, while the lock is off', async () => {
    const { fakes, getLock } = await launchApp();
    expect(getLock().isLocked).toBe(false);
    expect(fakes.deviceLock.promptMessages).toEqual([]);
  });

  it('is locked until the prompt succeeds', async () => {
    const { fakes, getLock } = await launchApp({ isEnabled: true, promptResult: 'pending' });
    expect(getLock().isLocked).toBe(true);

    fakes.deviceLock.resolvePrompt('success');
    await flushPromises();

    expect(getLock().isLocked).toBe(false);
  });

  it.each(['cancelled', 'failed'] as const)('stays locked after a %s prompt', async (result) => {
    const { getLock } = await launchApp({ isEnabled: true, promptResult: result });
    expect(getLock()).toMatchObject({ isLocked: true, hasFailed: result === 'failed' });
  });

  it('can be unlocked after a prompt that never resolved', async () => {
    const { appLock, fakes, getLock } = await launchApp({
      isEnabled: true,
      promptResult: 'pending',
    });
    fakes.deviceLock.promptResult = 'success';

    await appLock.unlockApp();
    await flushPromises();
    await appLock.unlockApp();

    expect(getLock().isLocked).toBe(false);
  });

  it('prompts only in the foreground', async () => {
    const fakes = createFakeAdapters();
    fakes.appState.setState('background');
    await launchApp({ isEnabled: true }, fakes);
    expect(fakes.deviceLock.promptMessages).toEqual([]);

    fakes.appState.setState('active');

    expect(fakes.deviceLock.promptMessages).toEqual(['Unlock Evenday']);
  });

  it('is locked when the flag is unreadable', async () => {
    const { getLock } = await launchApp({ isFlagAccessible: false, promptResult: 'cancelled' });
    expect(getLock().isLocked).toBe(true);
  });

  it('opens on a phone whose passcode was removed', async () => {
    const { getLock } = await launchApp({ isEnabled: true, method: 'none' });
    expect(getLock().isLocked).toBe(false);
  });
});

describe('after the background', () => {
  it('stays open for less than a minute', async () => {
    const { fakes, getLock } = await launchUnlockedApp();
    await leaveAndReturn(fakes, LOCK_TIMEOUT_MS - 1);
    expect(getLock().isLocked).toBe(false);
  });

  it('locks after a minute', async () => {
    const { fakes, getLock } = await launchUnlockedApp();
    await leaveAndReturn(fakes, LOCK_TIMEOUT_MS);
    expect(getLock().isLocked).toBe(true);
  });

  it('locks when the clock was set back', async () => {
    const { fakes, getLock } = await launchUnlockedApp();
    await leaveAndReturn(fakes, -1);
    expect(getLock().isLocked).toBe(true);
  });

  it('does not lock while the lock is off', async () => {
    const { fakes, getLock } = await launchApp({ promptResult: 'cancelled' });
    await leaveAndReturn(fakes, LOCK_TIMEOUT_MS);
    expect(getLock().isLocked).toBe(false);
  });

  it('locks when the user left during a prompt in Settings', async () => {
    const { appLock, fakes, getLock } = await launchUnlockedApp();
    fakes.deviceLock.promptResult = 'pending';
    void appLock.setEnabled(false);
    await leaveAndReturn(fakes, LOCK_TIMEOUT_MS);
    expect(getLock().isLocked).toBe(true);
  });
});

describe("Android's passcode screen, which puts the app in the background", () => {
  async function finishPasscodeScreen(result: 'success' | 'cancelled') {
    const launched = await launchApp({ isEnabled: true, promptResult: 'pending' });
    const { appState, clock, deviceLock } = launched.fakes;
    appState.setState('background');
    clock.advanceTime(2 * LOCK_TIMEOUT_MS);
    deviceLock.resolvePrompt(result);
    await flushPromises();
    appState.setState('active');
    return launched;
  }

  it('does not lock the app again after a slow entry', async () => {
    const { getLock } = await finishPasscodeScreen('success');
    expect(getLock().isLocked).toBe(false);
  });

  it('does not reappear when it is cancelled', async () => {
    const { fakes } = await finishPasscodeScreen('cancelled');
    expect(fakes.deviceLock.promptMessages).toHaveLength(1);
  });
});

describe('the app switcher', () => {
  it.each([true, false])('has isCovered %s when isEnabled is the same', async (isEnabled) => {
    const { fakes, getLock } = await launchApp({ isEnabled });
    fakes.appState.setState('inactive');
    expect(getLock().isCovered).toBe(isEnabled);
    expect(fakes.deviceLock.isSwitcherProtected).toBe(isEnabled);
  });
});

describe('setEnabled', () => {
  it.each([true, false])('stores %s after authentication', async (isEnabled) => {
    const { appLock, fakes } = await launchApp({ isEnabled: !isEnabled });
    expect(await appLock.setEnabled(isEnabled)).toBe('changed');
    expect(fakes.deviceLock).toMatchObject({ isEnabled, isSwitcherProtected: isEnabled });
  });

  it.each([true, false])('does not store %s after a failed prompt', async (isEnabled) => {
    const { appLock, fakes } = await launchApp({ isEnabled: !isEnabled });
    fakes.deviceLock.promptResult = 'failed';
    expect(await appLock.setEnabled(isEnabled)).toBe('failed');
    expect(fakes.deviceLock.isEnabled).toBe(!isEnabled);
  });

  it('refuses to turn on without a passcode', async () => {
    const { appLock } = await launchApp({ method: 'none' });
    expect(await appLock.setEnabled(true)).toBe('noPasscode');
  });

  it('turns off without a passcode', async () => {
    const { appLock } = await launchApp({ isEnabled: true, method: 'none' });
    expect(await appLock.setEnabled(false)).toBe('changed');
  });

  it('stays off when the flag cannot be stored', async () => {
    const { appLock, fakes, getLock } = await launchApp();
    fakes.deviceLock.isFlagAccessible = false;
    expect(await appLock.setEnabled(true)).toBe('notStored');
    expect(getLock().isEnabled).toBe(false);
  });
});

it('stores and alerts a low reading while locked', async () => {
  const { services, fakes } = await launchApp({ isEnabled: true, promptResult: 'cancelled' });
  await fakes.sensorSources.emitReading(63);
  expect(services.diary.getCurrentGlucose()).not.toBeNull();
  expect(fakes.notifications.delivered).toMatchObject([{ channel: 'low' }]);
});

it('turns the lock off when all data is erased', async () => {
  const { services, fakes } = await launchUnlockedApp();
  await services.erase.eraseAllData();
  expect(fakes.deviceLock.isEnabled).toBe(false);
});
