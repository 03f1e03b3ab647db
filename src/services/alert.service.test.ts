import { MAX_ALERT_RECORD_COUNT } from '@/domain/alerts';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';

import { buildEntry, buildReading } from '../../test/fakes/builders';
import { startTestSensor } from '../../test/fakes/startTestSensor';
import { startTestServices } from '../../test/fakes/startTestServices';

async function setUp(options?: Parameters<typeof startTestSensor>[0]) {
  const started = await startTestSensor(options);
  const { clock, notifications, sensorSources } = started.fakes;
  return {
    ...started,
    clock,
    notifications,
    alerts: started.services.alerts,
    async emitAfter(minuteCount: number, valueMgdl: number) {
      clock.advanceTime(minuteCount * MINUTE_MS);
      await sensorSources.emitReading(valueMgdl);
    },
    restartServices() {
      started.application.stop();
      return startTestServices({ fakes: started.fakes });
    },
  };
}

describe('thresholds', () => {
  it.each([
    [53, ['urgentLow']],
    [54, ['low']],
    [69, ['low']],
    [70, []],
    [250, []],
    [251, ['high']],
  ])('fires for %d mg/dL: %j', async (valueMgdl, expectedChannels) => {
    const { emitAfter, notifications } = await setUp();

    await emitAfter(0, valueMgdl);

    expect(notifications.listDeliveredChannels()).toEqual(expectedChannels);
  });

  it('states the value, time and derived trend in the unit of the profile', async () => {
    const { emitAfter, notifications } = await setUp({ profile: { unit: 'mgdl' } });

    await emitAfter(0, 72);
    await emitAfter(5, 65);

    expect(notifications.delivered).toMatchObject([
      { title: 'Low glucose: 65 mg/dL', body: 'Sensor reading at 12:05, falling.' },
    ]);
  });

  it('fires nothing while alerts are off', async () => {
    const { emitAfter, clock, notifications } = await setUp({ profile: { alertsOn: false } });

    await emitAfter(0, 45);
    clock.advanceTime(HOUR_MS);

    expect(notifications.delivered).toEqual([]);
  });

  it('fires nothing for a manual reading', async () => {
    const { application, services, notifications } = await setUp();

    services.diary.addEntries([buildEntry('glucose', { glucose: buildReading(0, 45).glucose })]);
    await application.refreshServices();

    expect(notifications.delivered).toEqual([]);
  });
});

describe('throttle', () => {
  it('fires again after exactly 30 minutes', async () => {
    const { emitAfter, notifications } = await setUp();

    await emitAfter(0, 60);
    await emitAfter(29, 60);
    expect(notifications.listDeliveredChannels()).toEqual(['low']);

    await emitAfter(1, 60);
    expect(notifications.listDeliveredChannels()).toEqual(['low', 'low']);
  });

  it('restarts the low throttle with an urgent low', async () => {
    const { emitAfter, notifications } = await setUp();

    await emitAfter(0, 60);
    await emitAfter(20, 50);
    await emitAfter(20, 60);

    expect(notifications.listDeliveredChannels()).toEqual(['low', 'urgentLow']);
  });

  it('holds across a restart', async () => {
    const { emitAfter, notifications, restartServices } = await setUp();
    await emitAfter(0, 60);

    await restartServices();
    await emitAfter(5, 60);

    expect(notifications.listDeliveredChannels()).toEqual(['low']);
  });

  it('sends one notification for a reading that two syncs deliver concurrently', async () => {
    const { emitAfter, notifications } = await setUp();

    await Promise.all([emitAfter(0, 60), emitAfter(0, 60)]);

    expect(notifications.listDeliveredChannels()).toEqual(['low']);
  });

  it('does not start with a delivery that failed', async () => {
    const { emitAfter, notifications } = await setUp();
    jest.spyOn(notifications, 'displayNotification').mockRejectedValueOnce(new Error('Injected'));

    await emitAfter(0, 60);
    await emitAfter(5, 60);

    expect(notifications.listDeliveredChannels()).toEqual(['low']);
  });

  it('does not start with a notification that was blocked', async () => {
    const { emitAfter, notifications } = await setUp();
    notifications.permission = 'denied';
    await emitAfter(0, 60);

    notifications.permission = 'granted';
    await emitAfter(5, 60);

    expect(notifications.listDeliveredChannels()).toEqual(['low']);
  });

  it('does not start with a delivery that hangs', async () => {
    const { emitAfter, notifications } = await setUp();
    jest.spyOn(notifications, 'displayNotification').mockReturnValueOnce(new Promise(() => {}));

    void emitAfter(0, 60);
    await emitAfter(1, 60);

    expect(notifications.listDeliveredChannels()).toEqual(['low']);
  });

  it('does not start with a test alert', async () => {
    const { alerts, emitAfter, notifications } = await setUp();

    await alerts.sendTestAlert();
    await emitAfter(0, 60);

    expect(notifications.delivered.map(({ title }) => title)).toEqual([
      'Test alert',
      'Low glucose: 3.3 mmol/L',
    ]);
  });

  it('ignores an alert from before the clock was set back', async () => {
    const { emitAfter, clock, notifications } = await setUp();
    await emitAfter(0, 60);

    clock.setTime(clock.getTimeMs() - HOUR_MS);
    await emitAfter(5, 60);

    expect(notifications.listDeliveredChannels()).toEqual(['low', 'low']);
  });
});

describe('snooze', () => {
  it('suppresses its kind until it expires, across a restart', async () => {
    const { alerts, emitAfter, notifications, restartServices } = await setUp();
    await alerts.snoozeAlert('low', 45);
    await restartServices();

    await emitAfter(44, 60);
    expect(notifications.delivered).toEqual([]);

    await emitAfter(1, 60);
    expect(notifications.listDeliveredChannels()).toEqual(['low']);
  });

  it('lets an urgent low through a snoozed low', async () => {
    const { alerts, emitAfter, notifications } = await setUp();
    await alerts.snoozeAlert('low', 60);

    await emitAfter(5, 50);

    expect(notifications.listDeliveredChannels()).toEqual(['urgentLow']);
  });

  it('limits urgentLow to 30 minutes', async () => {
    const { alerts, emitAfter, notifications } = await setUp();
    await alerts.snoozeAlert('urgentLow', 120);

    await emitAfter(30, 50);

    expect(notifications.listDeliveredChannels()).toEqual(['urgentLow']);
  });

  it('starts from the Snooze action of a notification', async () => {
    const { alerts, clock, emitAfter, notifications } = await setUp();
    await emitAfter(0, 300);

    await notifications.emitResponse(notifications.delivered[0]!, 'snooze');

    expect(alerts.snoozes.getState().high?.endMs).toBe(clock.getTimeMs() + HOUR_MS);
  });

  it('ends early on request', async () => {
    const { alerts, emitAfter, notifications } = await setUp();
    await alerts.snoozeAlert('high', 120);

    await alerts.endSnooze('high');
    await emitAfter(5, 300);

    expect(notifications.listDeliveredChannels()).toEqual(['high']);
  });
});

describe('noReadings', () => {
  it('fires 30 minutes after the last reading while the app is terminated', async () => {
    const { application, clock, emitAfter, notifications } = await setUp();
    await emitAfter(0, 100);
    await emitAfter(5, 100);
    const expectedTimeMs = clock.getTimeMs() + 30 * MINUTE_MS;

    application.stop();
    clock.advanceTime(2 * HOUR_MS);

    expect(notifications.delivered).toMatchObject([
      { title: 'No readings since 12:05', timeMs: expectedTimeMs },
    ]);
  });

  it('enters the history at the next launch', async () => {
    const { application, clock, emitAfter, restartServices } = await setUp();
    await emitAfter(0, 100);
    const expectedTimeMs = clock.getTimeMs() + 30 * MINUTE_MS;
    application.stop();
    clock.advanceTime(HOUR_MS);

    const { services } = await restartServices();

    expect(services.alerts.history.getState()).toMatchObject([
      { kind: 'noReadings', timeMs: expectedTimeMs },
    ]);
  });

  it('is cancelled when the source is removed', async () => {
    const { services, emitAfter, notifications } = await setUp();
    await emitAfter(0, 100);

    await services.sensor.removeSource();
    await services.alerts.refresh();

    expect(notifications.scheduled.size).toBe(0);
  });

  it('follows the alerts switch', async () => {
    const { services, emitAfter, notifications } = await setUp();
    await emitAfter(0, 100);

    services.profile.updateProfile({ alertsOn: false });
    expect(notifications.scheduled.size).toBe(0);

    services.profile.updateProfile({ alertsOn: true });
    expect(await notifications.listScheduledIds()).toEqual(['alert-noReadings']);
  });

  it('moves to the end of a snooze', async () => {
    const { alerts, clock, emitAfter, notifications } = await setUp();
    await emitAfter(0, 100);
    const expectedTimeMs = clock.getTimeMs() + 2 * HOUR_MS;

    await alerts.snoozeAlert('noReadings', 120);
    clock.advanceTime(3 * HOUR_MS);

    expect(notifications.delivered).toMatchObject([{ timeMs: expectedTimeMs }]);
  });

  it('does not keep a low from alerting when scheduling fails', async () => {
    const { emitAfter, notifications } = await setUp();
    jest.spyOn(notifications, 'scheduleNotification').mockRejectedValue(new Error('Injected'));

    await emitAfter(0, 60);

    expect(notifications.listDeliveredChannels()).toEqual(['low']);
  });
});

describe('history', () => {
  it('lists one undelivered alert per 30 minutes', async () => {
    const { alerts, emitAfter, notifications } = await setUp();
    notifications.permission = 'denied';

    await emitAfter(0, 60);
    await emitAfter(5, 60);

    expect(alerts.history.getState()).toMatchObject([{ kind: 'low', isDelivered: false }]);
  });

  it('keeps the newest records up to the limit', async () => {
    const { alerts, clock, emitAfter } = await setUp();

    for (let index = 0; index <= MAX_ALERT_RECORD_COUNT; index++) await emitAfter(30, 300);

    expect(alerts.history.getState()).toHaveLength(MAX_ALERT_RECORD_COUNT);
    expect(alerts.history.getState()[0]?.timeMs).toBe(clock.getTimeMs());
  });
});

describe('permission', () => {
  it('is denied when one alert channel is blocked', async () => {
    const { alerts, notifications } = await setUp();
    notifications.blockedChannels = ['urgentLow'];

    await alerts.refresh();

    expect(alerts.permission.getState()).toBe('denied');
  });

  it('stays granted when only reminders are blocked', async () => {
    const { alerts, notifications } = await setUp();
    notifications.blockedChannels = ['reminder'];

    await alerts.refresh();

    expect(alerts.permission.getState()).toBe('granted');
  });
});
