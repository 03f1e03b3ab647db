import { Linking, Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Event,
  EventType,
  type InitialNotification,
  type NotificationSettings,
} from 'react-native-notify-kit';

import { MINUTE_MS } from '@/domain/time';

import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { FakeClock } from '../../../test/fakes/FakeClock';
import { createForegroundService } from './foregroundService.adapter';
import type { LocalNotification } from './notifications';
import { createNativeNotifications } from './notifications.adapter';

// Only the native module is replaced, so the library's own validators check every payload.
const mockNativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
  cancelAllNotificationsWithIds: jest.fn(),
  cancelDisplayedNotification: jest.fn(),
  createChannel: jest.fn(async () => {}),
  createChannels: jest.fn(),
  createTriggerNotification: jest.fn(async (_notification: object, _trigger: object) => {}),
  displayNotification: jest.fn(async (_notification: object) => {}),
  getInitialNotification: jest.fn(async (): Promise<Partial<InitialNotification> | null> => null),
  getNotificationSettings: jest.fn(async (): Promise<Partial<NotificationSettings>> => ({})),
  isChannelBlocked: jest.fn(async (_id: string) => false),
  openNotificationSettings: jest.fn(),
  setNotificationCategories: jest.fn(),
};

jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const getEnforcing = (name: string) =>
    name === 'NotifeeApiModule' ? mockNativeModule : registry.getEnforcing(name);
  return { ...registry, getEnforcing };
});

const LOW_ALERT: LocalNotification = {
  id: 'alert-low',
  channel: 'low',
  title: 'Low glucose: 3.5 mmol/L',
  body: 'Sensor reading at 03:00.',
  data: { alertKind: 'low' },
  isSnoozable: true,
};
const OPEN_RESPONSE = { notificationId: 'alert-low', data: LOW_ALERT.data, action: 'open' };

function setUp(authorizationStatus = AuthorizationStatus.AUTHORIZED) {
  jest.clearAllMocks();
  mockNativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  const backgroundSpy = jest.spyOn(notifee, 'onBackgroundEvent');
  // The library compares a trigger's timestamp with the system clock.
  const fakes = createFakeAdapters({ clock: new FakeClock(Date.now() + 10 * MINUTE_MS) });
  const notifications = createNativeNotifications(fakes);
  const emitEvent = (type: Event['type'], actionId: string) =>
    backgroundSpy.mock.calls[0]![0]({
      type,
      detail: { notification: LOW_ALERT, pressAction: { id: actionId } },
    });
  return { notifications, clock: fakes.clock, loggedErrors: fakes.loggedErrors, emitEvent };
}

describe('delivery', () => {
  it('sets up its channels and categories without a validation error', async () => {
    const { clock, loggedErrors } = setUp();

    await clock.yieldToEventLoop();

    expect(loggedErrors).toEqual([]);
  });

  it('displays an alert as time-sensitive, with sound and a Snooze action', async () => {
    const { notifications } = setUp();
    const channelSpy = jest.spyOn(notifee, 'createChannel');

    expect(await notifications.displayNotification(LOW_ALERT)).toBe('delivered');

    expect(channelSpy.mock.calls[0]?.[0]).toMatchObject({
      id: 'low',
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    expect(mockNativeModule.displayNotification.mock.calls[0]?.[0]).toMatchObject(
      Platform.select<object>({
        ios: { ios: { interruptionLevel: 'timeSensitive', sound: 'default', categoryId: 'low' } },
        android: { android: { channelId: 'low', actions: [{ title: 'Snooze 30 min' }] } },
      })!,
    );
  });

  it('reports a notification as blocked when permission is denied', async () => {
    const { notifications } = setUp(AuthorizationStatus.DENIED);

    expect(await notifications.displayNotification(LOW_ALERT)).toBe('blocked');
  });

  it('lists a blocked channel on Android and none on iOS', async () => {
    const { notifications } = setUp();
    mockNativeModule.isChannelBlocked.mockResolvedValueOnce(true);

    expect(await notifications.listBlockedChannels()).toEqual(
      Platform.select({ ios: [], android: ['urgentLow'] }),
    );
  });

  it('reports a missing exact-alarm permission on Android only', async () => {
    const { notifications } = setUp();
    const { DISABLED } = AndroidNotificationSetting;
    mockNativeModule.getNotificationSettings.mockResolvedValue({
      android: { alarm: DISABLED, fullScreenIntent: DISABLED },
    });

    expect(await notifications.canScheduleExactAlarms()).toBe(Platform.OS === 'ios');
  });

  it('schedules a notification with a timestamp trigger', async () => {
    const { notifications, clock } = setUp();
    const timestamp = clock.getTimeMs() + 30 * MINUTE_MS;

    await notifications.scheduleNotification(LOW_ALERT, timestamp);

    expect(mockNativeModule.createTriggerNotification.mock.calls).toMatchObject([
      [{ id: 'alert-low' }, { timestamp }],
    ]);
  });

  it('moves a time in the past to the near future, which the library accepts', async () => {
    const { notifications, clock } = setUp();

    await notifications.scheduleNotification(LOW_ALERT, clock.getTimeMs() - 60 * MINUTE_MS);

    expect(mockNativeModule.createTriggerNotification).toHaveBeenCalledTimes(1);
  });

  it('opens the system settings', async () => {
    const { notifications } = setUp();
    const linkingSpy = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

    await notifications.openSystemSettings();

    expect(
      Platform.OS === 'ios' ? linkingSpy : mockNativeModule.openNotificationSettings,
    ).toHaveBeenCalledTimes(1);
  });

  it('displays a foreground service on Android only', async () => {
    setUp();

    await createForegroundService()?.startService('SmartGuide');

    expect(mockNativeModule.displayNotification.mock.calls).toMatchObject(
      Platform.OS === 'ios' ? [] : [[{ android: { asForegroundService: true } }]],
    );
  });
});

describe('responses', () => {
  it('holds a background Snooze until the diary has opened and subscribed', async () => {
    const { notifications, emitEvent } = setUp();
    const listener = jest.fn();

    const handling = emitEvent(EventType.ACTION_PRESS, 'snooze');
    notifications.onResponse(listener);
    await handling;

    expect(listener.mock.calls).toEqual([[{ ...OPEN_RESPONSE, action: 'snooze' }]]);
  });

  it('reports the launch response once when it also arrives as an event', async () => {
    mockNativeModule.getInitialNotification.mockResolvedValueOnce({ notification: LOW_ALERT });
    const { notifications, clock, emitEvent } = setUp();
    const listener = jest.fn();
    await clock.yieldToEventLoop();

    notifications.onResponse(listener);
    await emitEvent(EventType.PRESS, 'default');

    expect(listener.mock.calls).toEqual([[OPEN_RESPONSE]]);
  });

  it('does not replay a response from minutes ago', async () => {
    const { notifications, clock, emitEvent } = setUp();
    const listener = jest.fn();
    void emitEvent(EventType.PRESS, 'default');
    clock.advanceTime(5 * MINUTE_MS);

    notifications.onResponse(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  it('ignores a dismissal', async () => {
    const { notifications, emitEvent } = setUp();
    const listener = jest.fn();
    notifications.onResponse(listener);

    await emitEvent(EventType.DISMISSED, 'default');

    expect(listener).not.toHaveBeenCalled();
  });
});
