import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Heart from 'lucide-react-native/icons/heart';
import Smartphone from 'lucide-react-native/icons/smartphone';

import type { IconComponent } from '@/components';
import { HEALTH_STORE_NAMES } from '@/domain/health';
import { COMPANION_APP_NAMES, type SourceSelection } from '@/domain/sensor';
import type { PlatformAdapters } from '@/platform/adapters';

export type SourceKind = SourceSelection['kind'];
type OperatingSystem = PlatformAdapters['operatingSystem'];

export const SENSOR_BRANDS = [
  { value: 'dexcom', title: 'Dexcom' },
  { value: 'libre', title: 'FreeStyle Libre' },
  { value: 'smartGuide', title: 'Accu-Chek SmartGuide' },
  { value: 'other', title: 'Another sensor' },
] as const;

export type SensorBrand = (typeof SENSOR_BRANDS)[number]['value'];

export const SOURCE_ICONS: Record<SourceKind, IconComponent> = {
  bluetooth: Bluetooth,
  xdrip: Smartphone,
  juggluco: Smartphone,
  health: Heart,
};

/** The best source comes first. */
const SOURCES_BY_BRAND: Record<SensorBrand, SourceKind[]> = {
  dexcom: ['xdrip', 'juggluco', 'health'],
  libre: ['juggluco', 'xdrip', 'health'],
  smartGuide: ['bluetooth', 'juggluco'],
  other: ['bluetooth', 'xdrip', 'juggluco', 'health'],
};

export const BRAND_NOTES: Record<SensorBrand, string> = {
  dexcom:
    'The Dexcom app passes readings to your phone’s health app three hours late. Those count in your statistics, but can’t alert you.',
  libre:
    'Libre sensors can’t connect to Evenday directly. Another app has to receive the readings and share them.',
  smartGuide: 'A sensor connects to one app at a time, so its own app may stop getting readings.',
  other:
    'Bluetooth works with sensors that use the open CGM standard. Most others need an app that shares their readings.',
};

export const HEALTH_ALERT_LIMITS: Record<OperatingSystem, string> = {
  ios: 'Apple Health can’t be read while your iPhone is locked, so Evenday can’t alert you overnight.',
  android:
    'Health Connect doesn’t announce new readings, so Evenday can’t alert you reliably while it is closed.',
};

export function listSourceKinds(brand: SensorBrand, operatingSystem: OperatingSystem) {
  return SOURCES_BY_BRAND[brand].filter(
    (kind) => operatingSystem === 'android' || kind === 'bluetooth' || kind === 'health',
  );
}

export function getSourceTitle(kind: SourceKind, operatingSystem: OperatingSystem): string {
  if (kind === 'bluetooth') return 'Bluetooth';
  return kind === 'health' ? HEALTH_STORE_NAMES[operatingSystem] : COMPANION_APP_NAMES[kind];
}

export function getSourceDescription(kind: SourceKind): string {
  if (kind === 'bluetooth') return 'Direct · live readings and alerts';
  return kind === 'health' ? 'For your diary and statistics' : 'Live readings and alerts';
}

const BATTERY_STEP =
  'In your phone’s settings, set Evenday’s battery use to Unrestricted, so that it keeps running overnight.';

export function listSetupSteps(
  kind: SourceKind,
  { operatingSystem, sensorSources }: PlatformAdapters,
): string[] {
  switch (kind) {
    case 'bluetooth':
      return [
        'Apply and start your sensor as its instructions describe, and keep its PIN at hand.',
        'Search, choose your sensor and enter the PIN when your phone asks for it.',
        operatingSystem === 'ios'
          ? 'Leave Evenday in the background. Swiping it away stops readings and alerts.'
          : BATTERY_STEP,
        'After your phone restarts, open Evenday once to reconnect.',
      ];
    case 'xdrip':
      return [
        'In xDrip+, open Settings, then Inter-app settings, and turn on xDrip Web Service.',
        'On the same page, turn on Broadcast locally and Compatible Broadcast.',
        `Enter ${sensorSources.getPackageName()} under Identify receiver. If another app is listed, keep it and put a space between them.`,
        BATTERY_STEP,
      ];
    case 'juggluco':
      return [
        'In Juggluco, open Settings, then Exchange data, then Web server, and tick Active.',
        `Under Exchange data, tick Glucodata broadcast, select ${sensorSources.getPackageName()} and save.`,
        BATTERY_STEP,
      ];
    case 'health':
      return [
        `In your sensor’s app, turn on sharing blood glucose with ${HEALTH_STORE_NAMES[operatingSystem]}.`,
        'Allow Evenday to read blood glucose, then choose that app. Its finger pricks are added to your diary too.',
      ];
  }
}
