import { HOUR_MS, MINUTE_MS } from '@/domain/time';

import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import {
  emitReadingsFor,
  flushPromises,
  startLiveStatus,
  waitMinutes,
} from '../../../test/fakes/startLiveStatus';
import { startTestSensor } from '../../../test/fakes/startTestSensor';
import { startTestServices } from '../../../test/fakes/startTestServices';
import { RENEWAL_PROMPT } from './activityPublisher';

describe('starting the live activity', () => {
  it('waits for the foreground on iOS', async () => {
    const { fakes } = await startTestSensor({ profile: { liveActivityOn: true } });
    fakes.appState.setState('background');
    await fakes.sensorSources.emitReading(108);
    expect(fakes.liveActivity.startCount).toBe(0);

    fakes.appState.setState('active');
    await flushPromises();

    expect(fakes.liveActivity.startCount).toBe(1);
  });

  it('needs no foreground on Android', async () => {
    const fakes = createFakeAdapters({ operatingSystem: 'android' });
    await startTestSensor({ fakes, profile: { liveActivityOn: true } });
    fakes.appState.setState('background');
    await fakes.sensorSources.emitReading(108);
    expect(fakes.liveActivity.startCount).toBe(1);
  });

  it('does not start with a stale reading', async () => {
    const { services, fakes } = await startTestSensor({ profile: { liveActivityOn: true } });
    await fakes.sensorSources.emitReading(108, { ageMs: 15 * MINUTE_MS });
    expect(fakes.liveActivity.startCount).toBe(0);
    expect(services.liveStatus.activityStatus.getState()).toBe('waiting');
  });

  it('asks for the notification permission on Android', async () => {
    const fakes = createFakeAdapters({ operatingSystem: 'android' });
    fakes.notifications.permission = 'undetermined';
    const { services } = await startTestServices({ fakes });
    await services.liveStatus.setLiveActivityOn(true);
    expect(fakes.notifications.permission).toBe('granted');
  });

  it('reports a block by system settings, and starts once it is lifted', async () => {
    const { application, services, fakes } = await startTestSensor();
    await fakes.sensorSources.emitReading(108);
    fakes.liveActivity.isAllowed = false;
    await services.liveStatus.setLiveActivityOn(true);
    expect(services.liveStatus.activityStatus.getState()).toBe('blocked');

    fakes.liveActivity.isAllowed = true;
    await application.refreshServices();

    expect(services.liveStatus.activityStatus.getState()).toBe('running');
  });

  it('starts a dismissed activity again only when the app is opened', async () => {
    const { fakes } = await startLiveStatus();
    fakes.appState.setState('background');
    fakes.liveActivity.dismissActivity();
    await emitReadingsFor(fakes, 10);
    expect(fakes.liveActivity.content.getState()).toBeNull();

    fakes.appState.setState('active');
    await flushPromises();

    expect(fakes.liveActivity.content.getState()?.valueText).toBe('6.0');
  });
});

describe('ending the live activity', () => {
  it('ends when the setting is turned off', async () => {
    const { services, fakes } = await startLiveStatus();
    await services.liveStatus.setLiveActivityOn(false);
    expect(fakes.liveActivity.content.getState()).toBeNull();
  });

  it.each(['ios', 'android'] as const)('ends 30 minutes after a reading on %s', async (system) => {
    const { fakes } = await startLiveStatus(system);
    await waitMinutes(fakes, 29);
    expect(fakes.liveActivity.content.getState()?.isStale).toBe(true);

    await waitMinutes(fakes, 1);

    expect(fakes.liveActivity.content.getState()).toBeNull();
  });
});

describe('an activity from an earlier launch', () => {
  it('is updated after a background launch', async () => {
    const { application, fakes } = await startLiveStatus();
    application.stop();
    fakes.appState.setState('background');
    await startTestServices({ fakes });
    await flushPromises();

    await emitReadingsFor(fakes, 5, 63);

    expect(fakes.liveActivity.content.getState()?.valueText).toBe('3.5');
    expect(fakes.liveActivity.startCount).toBe(1);
  });

  it('ends at the first execution 30 minutes after the reading', async () => {
    const { application, fakes } = await startLiveStatus();
    application.stop();
    await waitMinutes(fakes, 45);

    await startTestServices({ fakes });
    await flushPromises();

    expect(fakes.liveActivity.content.getState()).toBeNull();
  });
});

describe('the eight-hour limit', () => {
  it('is restarted, with the prompt, when the app is opened', async () => {
    const { fakes } = await startLiveStatus();
    fakes.appState.setState('background');
    await emitReadingsFor(fakes, 30);

    fakes.appState.setState('active');
    await flushPromises();

    expect(fakes.liveActivity.startCount).toBe(2);
    expect(fakes.notifications.scheduled.get(RENEWAL_PROMPT.id)?.timeMs).toBe(
      fakes.clock.getTimeMs() + 7 * HOUR_MS,
    );
  });

  it('leaves the activity updating when its renewal fails', async () => {
    const { fakes } = await startLiveStatus();
    fakes.liveActivity.interceptCall = async (method) => {
      if (method === 'start') throw new Error('Injected');
    };
    await emitReadingsFor(fakes, 30);

    await emitReadingsFor(fakes, 5, 63);

    expect(fakes.liveActivity.content.getState()?.valueText).toBe('3.5');
  });

  it('is anticipated, so that iOS never freezes a fresh value', async () => {
    const { fakes } = await startLiveStatus();
    fakes.appState.setState('background');
    await emitReadingsFor(fakes, 7 * 60 + 35);
    expect(fakes.liveActivity.content.getState()).not.toBeNull();

    await emitReadingsFor(fakes, 5);

    expect(fakes.liveActivity.content.getState()).toBeNull();
  });

  it('has its prompt cancelled when the setting is turned off', async () => {
    const { services, fakes } = await startLiveStatus();
    await services.liveStatus.setLiveActivityOn(false);
    expect(fakes.notifications.scheduled.has(RENEWAL_PROMPT.id)).toBe(false);
  });

  it('has its prompt cancelled after a dismissal', async () => {
    const { fakes } = await startLiveStatus();
    fakes.appState.setState('background');
    fakes.liveActivity.dismissActivity();
    await emitReadingsFor(fakes, 5);
    expect(fakes.notifications.scheduled.has(RENEWAL_PROMPT.id)).toBe(false);
  });

  it('does not apply on Android', async () => {
    const { fakes } = await startLiveStatus('android');
    await emitReadingsFor(fakes, 60);
    expect(fakes.liveActivity.startCount).toBe(1);
    expect(fakes.notifications.scheduled.has(RENEWAL_PROMPT.id)).toBe(false);
  });
});
