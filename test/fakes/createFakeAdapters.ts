import type { LocaleSettings } from '@/domain/formatter';
import { WritableState } from '@/domain/state';
import type { PlatformAdapters } from '@/platform/adapters';
import type { AppVisibility } from '@/platform/appState/appState';
import { BundledInsulinNames } from '@/platform/insulinNames/bundledInsulinNames';

import { FakeClock } from './FakeClock';
import { FakeDeviceLock } from './FakeDeviceLock';
import { FakeDiaryStorage } from './FakeDiaryStorage';
import { FakeFileAccess } from './FakeFileAccess';
import { FakeHealthStore } from './FakeHealthStore';
import { FakeLiveActivity } from './FakeLiveActivity';
import { FakeNotifications } from './FakeNotifications';
import { FakePrinter } from './FakePrinter';
import { FakeSensorSources } from './FakeSensorSources';
import { FakeWatchLink } from './FakeWatchLink';
import { InMemoryKeyValueStore } from './InMemoryKeyValueStore';

export const BRITISH_LOCALE: LocaleSettings = {
  languageTag: 'en-GB',
  regionCode: 'GB',
  decimalSeparator: '.',
  groupingSeparator: ',',
  uses24HourClock: true,
  firstWeekday: 1,
};

export interface FakeAdapterOptions {
  clock?: FakeClock;
  store?: InMemoryKeyValueStore;
  locale?: LocaleSettings;
  /** The default draws nothing, so that tests without a screen load no React Native code. */
  DateTimePicker?: PlatformAdapters['DateTimePicker'];
  operatingSystem?: PlatformAdapters['operatingSystem'];
}

export function createFakeAdapters({
  clock = new FakeClock(),
  store = new InMemoryKeyValueStore(),
  locale = BRITISH_LOCALE,
  operatingSystem = 'ios',
  DateTimePicker = () => null,
}: FakeAdapterOptions = {}) {
  const loggedErrors: { operation: string; error: unknown }[] = [];
  const logError = (operation: string, error: unknown) => {
    loggedErrors.push({ operation, error });
  };
  const adapters = {
    operatingSystem,
    clock,
    logError,
    appState: new WritableState<AppVisibility>('active', logError),
    createId: () => Math.random().toString(36).slice(2),
    readLocaleSettings: () => locale,
    diaryStorage: new FakeDiaryStorage(store),
    haptics: { playFeedback: () => undefined },
    insulinNames: new BundledInsulinNames(),
    DateTimePicker,
    notifications: new FakeNotifications(clock),
    sensorSources: new FakeSensorSources(clock),
    healthStore: new FakeHealthStore(clock),
    liveActivity: new FakeLiveActivity(clock),
    watchLink: new FakeWatchLink(clock),
    deviceLock: new FakeDeviceLock(clock),
    fileAccess: new FakeFileAccess(clock),
    printer: new FakePrinter(clock),
  } satisfies PlatformAdapters;
  return { ...adapters, store, loggedErrors };
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;
