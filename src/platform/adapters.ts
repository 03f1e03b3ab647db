import type { LocaleSettings } from '@/domain/formatter';
import type { ErrorLogger } from '@/domain/state';

import type { DeviceLock } from './appLock/deviceLock';
import type { AppStateMonitor } from './appState/appState';
import type { Clock } from './clock/clock';
import type { DateTimePickerComponent } from './dateTimePicker/dateTimePicker';
import type { FileAccess } from './files/fileAccess';
import type { Haptics } from './haptics/haptics';
import type { HealthStore } from './health/healthStore';
import type { InsulinNames } from './insulinNames/insulinNames';
import type { LiveActivity } from './liveActivity/liveActivity';
import type { Notifications } from './notifications/notifications';
import type { Printer } from './printer/printer';
import type { SensorSources } from './sensor/sensorSources';
import type { DiaryStorage } from './storage/diaryStorage';
import type { WatchLink } from './watch/watchLink';

/** The adapters on which other adapters depend. */
export interface CoreAdapters {
  clock: Clock;
  appState: AppStateMonitor;
  logError: ErrorLogger;
}

/** Everything that the app needs from a phone. Each entry point supplies one implementation. */
export interface PlatformAdapters extends CoreAdapters {
  operatingSystem: 'ios' | 'android';
  createId(): string;
  readLocaleSettings(): LocaleSettings;
  diaryStorage: DiaryStorage;
  haptics: Haptics;
  insulinNames: InsulinNames;
  DateTimePicker: DateTimePickerComponent;
  notifications: Notifications;
  sensorSources: SensorSources;
  healthStore: HealthStore;
  liveActivity: LiveActivity;
  watchLink: WatchLink;
  deviceLock: DeviceLock;
  fileAccess: FileAccess;
  printer: Printer;
}
