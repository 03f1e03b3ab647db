import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { NOTIFICATION_ICON } from '@/platform/notifications/notificationIcon';

/** Without the whitespace between tags. */
function readXml(path: string): string {
  return readFileSync(path, 'utf8').replace(/>\s+</g, '><');
}

function findTag(xml: string, attributeValue: string): string | undefined {
  return xml.match(/<[^>]+>/g)?.find((tag) => tag.includes(`"${attributeValue}"`));
}

describe('iOS', () => {
  const infoPlist = readXml('ios/Evenday/Info.plist');

  it('has the time-sensitive entitlement', () => {
    expect(readXml('ios/Evenday/Evenday.entitlements')).toContain(
      '<key>com.apple.developer.usernotifications.time-sensitive</key><true/>',
    );
  });

  it.each(['bluetooth-central', 'processing'])('has the background mode %s', (mode) => {
    const modes = /<key>UIBackgroundModes<\/key><array>(.*?)<\/array>/.exec(infoPlist)?.[1];

    expect(modes).toContain(`<string>${mode}</string>`);
  });

  it('permits the background task', () => {
    expect(infoPlist).toContain('<string>com.expo.modules.backgroundtask.processing</string>');
  });

  it('explains its use of Bluetooth', () => {
    expect(infoPlist).toMatch(
      /NSBluetoothAlwaysUsageDescription<\/key><string>[^<]*glucose sensor/,
    );
  });
});

describe('Android', () => {
  const manifest = readXml('android/app/src/main/AndroidManifest.xml');
  const moduleManifest = readXml('modules/glucose-broadcast/android/src/main/AndroidManifest.xml');

  it.each([
    'BLUETOOTH_CONNECT',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_CONNECTED_DEVICE',
    'POST_NOTIFICATIONS',
  ])('declares the permission %s', (name) => {
    expect(findTag(manifest, `android.permission.${name}`)).toMatch(/^<uses-permission /);
  });

  it('declares that scanning is never used for location', () => {
    expect(findTag(manifest, 'android.permission.BLUETOOTH_SCAN')).toContain('neverForLocation');
  });

  it('limits the location permission to Android 11 and earlier', () => {
    expect(findTag(manifest, 'android.permission.ACCESS_FINE_LOCATION')).toContain(
      'android:maxSdkVersion="30"',
    );
  });

  it('gives the foreground service the connectedDevice type', () => {
    expect(findTag(manifest, 'app.notifee.core.ForegroundService')).toContain(
      'android:foregroundServiceType="connectedDevice"',
    );
  });

  it('allows cleartext for the loopback address only', () => {
    const config = readXml('android/app/src/main/res/xml/network_security_config.xml');

    expect(findTag(manifest, '@xml/network_security_config')).toMatch(/^<application /);
    expect(config).toContain('<base-config cleartextTrafficPermitted="false" />');
    expect([...config.matchAll(/<domain [^>]*>([^<]*)/g)].map(([, domain]) => domain)).toEqual([
      '127.0.0.1',
    ]);
  });

  it('contains the icon that notifications name', () => {
    expect(existsSync(`android/app/src/main/res/drawable-xxhdpi/${NOTIFICATION_ICON}.png`)).toBe(
      true,
    );
  });

  it('links the broadcast module', () => {
    const command = ['expo-modules-autolinking', 'resolve', '--platform', 'android', '--json'];

    expect(execFileSync('npx', command, { encoding: 'utf8' })).toContain(
      'app.evenday.glucosebroadcast.GlucoseBroadcastModule',
    );
  });

  it.each([
    'com.eveningoutpost.dexdrip.BgEstimate',
    'com.eveningoutpost.dexdrip.permissions.RECEIVE_BG_ESTIMATE',
    'glucodata.Minute',
  ])('merges %s from the manifest of the broadcast module', (name) => {
    expect(findTag(moduleManifest, name)).toBeDefined();
  });

  it('enables the receiver on installation, so that Juggluco lists the app', () => {
    expect(moduleManifest).not.toContain('android:enabled="false"');
  });
});
