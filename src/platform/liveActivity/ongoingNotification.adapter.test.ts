import notifee, { AuthorizationStatus, type NotificationSettings } from 'react-native-notify-kit';

import { MINUTE_MS } from '@/domain/time';

import { buildReading } from '../../../test/fakes/builders';
import { buildTestGlucose } from '../../../test/fakes/buildTestSnapshot';
import { FakeClock, DEFAULT_TEST_TIME_MS as NOW_MS } from '../../../test/fakes/FakeClock';
import { NOTIFICATION_COLORS, OngoingNotification } from './ongoingNotification.adapter';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

const mockedNotifee = jest.mocked(notifee);
const adapter = new OngoingNotification(new FakeClock());

function buildGlucose(ageMinutes: number) {
  return buildTestGlucose([buildReading(NOW_MS - ageMinutes * MINUTE_MS, 63, { trend: 'down2' })]);
}

function setAuthorization(authorizationStatus: AuthorizationStatus) {
  const settings = { authorizationStatus } as NotificationSettings;
  mockedNotifee.getNotificationSettings.mockResolvedValue(settings);
}

const getDisplayed = () => mockedNotifee.displayNotification.mock.lastCall![0];

beforeEach(() => {
  jest.clearAllMocks();
  setAuthorization(AuthorizationStatus.AUTHORIZED);
  mockedNotifee.isChannelBlocked.mockResolvedValue(false);
});

describe('OngoingNotification', () => {
  it('posts on a channel without sound or vibration', async () => {
    await adapter.startActivity(buildGlucose(0));
    const [channel] = mockedNotifee.createChannel.mock.lastCall!;
    expect(channel).toMatchObject({ id: getDisplayed().android?.channelId, vibration: false });
    expect(channel.sound).toBeUndefined();
  });

  it('shows the value, the arrow, the range colour and a running age', async () => {
    await adapter.startActivity(buildGlucose(2));
    expect(getDisplayed()).toMatchObject({
      title: '3.5 mmol/L ↓',
      body: 'Low · 11:58',
      android: {
        ongoing: true,
        color: NOTIFICATION_COLORS.low,
        showChronometer: true,
        timestamp: NOW_MS - 2 * MINUTE_MS,
      },
    });
  });

  it('has the system remove the value 15 minutes after the reading', async () => {
    await adapter.updateActivity(buildGlucose(2));
    expect(getDisplayed().android?.timeoutAfter).toBe(13 * MINUTE_MS);
  });

  it('schedules a notification without the value from minute 15 to minute 30', async () => {
    await adapter.updateActivity(buildGlucose(2));
    expect(mockedNotifee.createTriggerNotification.mock.lastCall).toMatchObject([
      { title: 'No recent reading', android: { timeoutAfter: 15 * MINUTE_MS } },
      { timestamp: NOW_MS + 13 * MINUTE_MS },
    ]);
  });

  it('replaces the value with the stale notification for the rest of the 30 minutes', async () => {
    await adapter.updateActivity(buildGlucose(20));
    expect(mockedNotifee.cancelNotification).toHaveBeenCalledWith('live-status');
    expect(getDisplayed()).toMatchObject({
      body: 'No reading since 11:40',
      android: { timeoutAfter: 10 * MINUTE_MS },
    });
  });

  it('removes the stale notification when a reading arrives', async () => {
    await adapter.updateActivity(buildGlucose(0));
    expect(mockedNotifee.cancelNotification.mock.calls).toEqual([['live-status-stale']]);
  });

  it('cancels both notifications at the end', async () => {
    await adapter.endActivity();
    expect(mockedNotifee.cancelNotification.mock.calls).toEqual([
      ['live-status'],
      ['live-status-stale'],
    ]);
  });

  it.each([
    ['live-status', true],
    ['live-status-stale', true],
    ['alert-low', false],
  ])('with %s displayed, reports isRunning as %s', async (id, expected) => {
    const displayed = {
      id,
      notification: { id },
      trigger: { type: 0, timestamp: NOW_MS },
    } as const;
    mockedNotifee.getDisplayedNotifications.mockResolvedValue([displayed]);
    expect(await adapter.isRunning()).toBe(expected);
  });

  it('returns blocked without the notification permission', async () => {
    setAuthorization(AuthorizationStatus.DENIED);
    expect(await adapter.startActivity(buildGlucose(0))).toBe('blocked');
  });

  it('returns blocked when its channel is turned off', async () => {
    mockedNotifee.isChannelBlocked.mockResolvedValue(true);
    expect(await adapter.startActivity(buildGlucose(0))).toBe('blocked');
  });
});
