import { classifyGlucose } from '@/domain/glucose';
import { getTargetRange } from '@/domain/profile';
import { getSourceDelayMs } from '@/domain/sensor';
import { DAY_MS, getRecentRange, HOUR_MS, MINUTE_MS } from '@/domain/time';
import type { Services } from '@/services/services';

import { buildReading } from '../fakes/builders';
import { FAKE_SOURCE_APP } from '../fakes/FakeHealthStore';
import { startTestSensor } from '../fakes/startTestSensor';
import { startTestServices } from '../fakes/startTestServices';

function listStatisticsValues({ diary, time }: Services): number[] {
  return [...diary.readSensorSeries(getRecentRange(time.getNow().timeMs, DAY_MS)).valuesMgdl];
}

describe('units', () => {
  it.each(['mmol', 'mgdl'] as const)(
    'treats 70 mg/dL as in range and 69 as low in %s',
    async (unit) => {
      const { services, fakes } = await startTestSensor({ profile: { unit } });
      const target = getTargetRange(services.profile.getSettings());
      const getRange = () =>
        classifyGlucose(services.diary.getCurrentGlucose()!.reading.glucose, target);

      await fakes.sensorSources.emitReading(70);
      expect(getRange()).toBe('inRange');
      expect(fakes.notifications.listDeliveredChannels()).toEqual([]);

      fakes.clock.advanceTime(5 * MINUTE_MS);
      await fakes.sensorSources.emitReading(69);
      expect(getRange()).toBe('low');
      expect(fakes.notifications.listDeliveredChannels()).toEqual(['low']);
    },
  );

  it('states 63 mg/dL as 3.5 mmol/L in the notification of an mmol/L profile', async () => {
    const { fakes } = await startTestSensor({ profile: { unit: 'mmol' } });

    await fakes.sensorSources.emitReading(63);

    expect(fakes.notifications.delivered[0]?.title).toBe('Low glucose: 3.5 mmol/L');
  });
});

describe('alerts', () => {
  it('stores a batch of 15.0 from 30 minutes ago and 7.9 now without an alert', async () => {
    const { services, fakes } = await startTestSensor();
    const nowMs = fakes.clock.getTimeMs();

    await fakes.sensorSources.source.emitReadings([
      buildReading(nowMs, 142),
      buildReading(nowMs - 30 * MINUTE_MS, 270),
    ]);

    expect(listStatisticsValues(services)).toEqual([270, 142]);
    expect(fakes.notifications.delivered).toEqual([]);
  });

  it('fires a high alert for an aboveRange reading', async () => {
    const { fakes } = await startTestSensor();

    await fakes.sensorSources.emitReading(400, { flag: 'aboveRange' });

    expect(fakes.notifications.delivered).toMatchObject([
      { channel: 'high', title: 'High glucose: HIGH 22.2 mmol/L' },
    ]);
  });

  it('sends two notifications for 3.8 and belowRange 10 minutes later', async () => {
    const { fakes } = await startTestSensor();

    await fakes.sensorSources.emitReading(68);
    fakes.clock.advanceTime(10 * MINUTE_MS);
    await fakes.sensorSources.emitReading(40, { flag: 'belowRange' });

    expect(fakes.notifications.listDeliveredChannels()).toEqual(['low', 'urgentLow']);
  });

  it('sends one notification for 3.8 and 3.6 10 minutes later', async () => {
    const { fakes } = await startTestSensor();

    await fakes.sensorSources.emitReading(68);
    fakes.clock.advanceTime(10 * MINUTE_MS);
    await fakes.sensorSources.emitReading(65);

    expect(fakes.notifications.listDeliveredChannels()).toEqual(['low']);
  });

  it('fires the low alert for 3.4 while high is snoozed for 90 minutes', async () => {
    const { services, fakes } = await startTestSensor();
    await services.alerts.snoozeAlert('high', 90);

    await fakes.sensorSources.emitReading(61);

    expect(fakes.notifications.listDeliveredChannels()).toEqual(['low']);
  });

  it('fires one high and one noReadings alert for 15.0 and 60 minutes without data', async () => {
    const { application, fakes } = await startTestSensor();
    const reading = buildReading(fakes.clock.getTimeMs(), 270);

    // A source that is polled returns its last reading again on every sync.
    for (let syncIndex = 0; syncIndex <= 12; syncIndex++) {
      fakes.sensorSources.source.pendingReadings.push(reading);
      await application.refreshServices();
      fakes.clock.advanceTime(5 * MINUTE_MS);
    }

    expect(fakes.notifications.listDeliveredChannels()).toEqual(['high', 'noReadings']);
  });
});

describe('health', () => {
  it('counts 3.0 that arrives three hours late, without an alert, and reports the delay', async () => {
    const { services, fakes } = await startTestServices();
    const { id: appId, name } = FAKE_SOURCE_APP;
    await services.sensor.connectSource({ kind: 'health', appId, name });

    fakes.healthStore.addGlucoseSample(fakes.clock.getTimeMs() - 3 * HOUR_MS, 3);
    await fakes.healthStore.emitGlucoseChange();
    fakes.clock.advanceTime(HOUR_MS);

    const { selection, progress } = services.sensorState;
    expect(listStatisticsValues(services)).toEqual([54]);
    expect(fakes.notifications.delivered).toEqual([]);
    expect(getSourceDelayMs(selection.getState(), progress.getState().latestReading)).toBe(
      3 * HOUR_MS,
    );
  });
});
