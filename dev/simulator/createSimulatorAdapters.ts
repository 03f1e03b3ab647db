import { Platform } from 'react-native';

import type { PlatformAdapters } from '@/platform/adapters';
import { NativeDateTimePicker } from '@/platform/dateTimePicker/dateTimePicker.adapter';
import { createNativeFileAccess } from '@/platform/files/fileAccess.adapter';
import { nativeHaptics } from '@/platform/haptics/haptics.adapter';
import { BundledInsulinNames } from '@/platform/insulinNames/bundledInsulinNames';
import { readLocaleSettings } from '@/platform/locale/locale.adapter';
import { createNativePrinter } from '@/platform/printer/printer.adapter';

import type { FakeAdapters } from '../../test/fakes/createFakeAdapters';
import { BrowserDateTimePicker } from '../browser/BrowserDateTimePicker';
import { browserFileAccess } from '../browser/browserFileAccess';
import { createBrowserPrinter } from '../browser/createBrowserPrinter';

/** The fakes, except for the capabilities that cannot reach the real diary or health data. */
export function createSimulatorAdapters(fakes: FakeAdapters): PlatformAdapters {
  const isBrowser = Platform.OS === 'web';
  return {
    ...fakes,
    readLocaleSettings,
    insulinNames: new BundledInsulinNames(),
    fileAccess: isBrowser ? browserFileAccess : createNativeFileAccess(fakes),
    printer: isBrowser ? createBrowserPrinter(fakes.printer) : createNativePrinter(fakes),
    haptics: isBrowser ? fakes.haptics : nativeHaptics,
    DateTimePicker: isBrowser ? BrowserDateTimePicker : NativeDateTimePicker,
    logError(operation, error) {
      fakes.logError(operation, error);
      console.warn(`${operation} failed:`, error);
    },
  };
}
