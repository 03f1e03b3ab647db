import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const readText = (path: string) => readFileSync(path, 'utf8');

describe('iOS', () => {
  it.each(['com.apple.developer.healthkit', 'com.apple.developer.healthkit.background-delivery'])(
    'has the entitlement %s',
    (key) => {
      expect(readText('ios/Evenday/Evenday.entitlements')).toMatch(
        new RegExp(`<key>${key}</key>\\s*<true/>`),
      );
    },
  );

  it.each([
    ['NSHealthShareUsageDescription', 'Evenday shows your steps'],
    ['NSHealthUpdateUsageDescription', 'Evenday saves the glucose'],
  ])('has its own text for %s', (key, text) => {
    expect(readText('ios/Evenday/Info.plist')).toMatch(
      new RegExp(`<key>${key}</key>\\s*<string>${text}`),
    );
  });
});

describe('Android', () => {
  const readManifest = () => readText('android/app/src/main/AndroidManifest.xml');

  it('declares exactly the Health Connect permissions that the adapter requests', () => {
    const permissions = readManifest().match(/(?<=android\.permission\.health\.)\w+/g);
    expect(permissions?.sort()).toEqual([
      'READ_ACTIVE_CALORIES_BURNED',
      'READ_BASAL_METABOLIC_RATE',
      'READ_BLOOD_GLUCOSE',
      'READ_BLOOD_PRESSURE',
      'READ_EXERCISE',
      'READ_HEALTH_DATA_IN_BACKGROUND',
      'READ_HEART_RATE',
      'READ_STEPS',
      'READ_TOTAL_CALORIES_BURNED',
      'READ_WEIGHT',
      'WRITE_BLOOD_GLUCOSE',
      'WRITE_BLOOD_PRESSURE',
      'WRITE_HEART_RATE',
      'WRITE_NUTRITION',
      'WRITE_WEIGHT',
    ]);
  });

  it.each([
    'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
    'android.intent.action.VIEW_PERMISSION_USAGE',
  ])('receives %s', (action) => {
    expect(readManifest()).toContain(`<action android:name="${action}"/>`);
  });

  it('links the package that turns those intents into the privacy link', () => {
    const modules = execFileSync(
      'npx',
      ['expo-modules-autolinking', 'resolve', '--platform', 'android', '--json'],
      { encoding: 'utf8' },
    );
    expect(modules).toContain('app.evenday.healthprivacy.HealthPrivacyPackage');
  });
});
