import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import type { CoreAdapters } from '@/platform/adapters';
import { createNativeDeviceLock } from '@/platform/appLock/deviceLock.adapter';
import { nativeAppState } from '@/platform/appState/appState.adapter';
import { registerBackgroundTasks } from '@/platform/background/backgroundTasks.adapter';
import { systemClock } from '@/platform/clock/systemClock.adapter';
import { NativeDateTimePicker } from '@/platform/dateTimePicker/dateTimePicker.adapter';
import { createNativeFileAccess } from '@/platform/files/fileAccess.adapter';
import { nativeHaptics } from '@/platform/haptics/haptics.adapter';
import { createNativeHealthStore } from '@/platform/health/healthStore.adapter';
import { BundledInsulinNames } from '@/platform/insulinNames/bundledInsulinNames';
import { createNativeLiveActivity } from '@/platform/liveActivity/liveActivity.adapter';
import { readLocaleSettings } from '@/platform/locale/locale.adapter';
import { createNativeNotifications } from '@/platform/notifications/notifications.adapter';
import { createNativePrinter } from '@/platform/printer/printer.adapter';
import { createNativeSensorSources } from '@/platform/sensor/sensorSources.adapter';
import { mmkvDiaryStorage } from '@/platform/storage/mmkvStorage.adapter';
import { createNativeWatchLink } from '@/platform/watch/watchLink.adapter';
import { Application } from '@/services/application';

const core: CoreAdapters = {
  clock: systemClock,
  appState: nativeAppState,
  logError: (operation, error) => console.warn(`${operation} failed:`, error),
};

const application = new Application({
  ...core,
  operatingSystem: Platform.OS === 'ios' ? 'ios' : 'android',
  createId: randomUUID,
  readLocaleSettings,
  diaryStorage: mmkvDiaryStorage,
  haptics: nativeHaptics,
  insulinNames: new BundledInsulinNames(),
  DateTimePicker: NativeDateTimePicker,
  notifications: createNativeNotifications(core),
  sensorSources: createNativeSensorSources(core),
  healthStore: createNativeHealthStore(core),
  liveActivity: createNativeLiveActivity(core),
  watchLink: createNativeWatchLink(core),
  deviceLock: createNativeDeviceLock(core),
  fileAccess: createNativeFileAccess(core),
  printer: createNativePrinter(core),
});

// A background wake-up runs this module and mounts no screen, so the services start here.
void application.openDiary();
registerBackgroundTasks(() => application.refreshServices());
registerRootComponent(() => createElement(App, { application }));
