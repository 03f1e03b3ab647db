import { Platform } from 'react-native';

import type { PlatformAdapters } from '@/platform/adapters';
import { NativeDateTimePicker } from '@/platform/dateTimePicker/dateTimePicker.adapter';
import { nativeHaptics } from '@/platform/haptics/haptics.adapter';
import { BundledInsulinNames } from '@/platform/insulinNames/bundledInsulinNames';
import { readLocaleSettings } from '@/platform/locale/locale.adapter';

import type { FakeAdapters } from '../../test/fakes/createFakeAdapters';
import { BrowserDateTimePicker } from '../browser/BrowserDateTimePicker';

/** The fakes, except where the real adapter reads and writes nothing of the user's. */
export function createSimulatorAdapters(fakes: FakeAdapters): PlatformAdapters {
  const isBrowser = Platform.OS === 'web';
  return {
    ...fakes,
    readLocaleSettings,
    insulinNames: new BundledInsulinNames(),
    haptics: isBrowser ? fakes.haptics : nativeHaptics,
    DateTimePicker: isBrowser ? BrowserDateTimePicker : NativeDateTimePicker,
    logError(operation, error) {
      fakes.logError(operation, error);
      console.warn(`${operation} failed:`, error);
    },
  };
}
