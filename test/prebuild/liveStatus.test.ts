import { readFileSync } from 'node:fs';
import path from 'node:path';

import { IOSConfig } from 'expo/config-plugins';

const PROJECT_ROOT = path.join(__dirname, '../..');

interface Reference {
  value: string;
  comment: string;
}

interface Target {
  buildPhases: Reference[];
  fileSystemSynchronizedGroups?: Reference[];
}

const project = IOSConfig.XcodeUtils.getPbxproj(PROJECT_ROOT);

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(PROJECT_ROOT, relativePath), 'utf8');
}

function getTarget(targetName: string): Target {
  return IOSConfig.Target.findNativeTargetByName(project, targetName)[1];
}

function getBundleIdentifier(targetName: string): string | null {
  return IOSConfig.BundleIdentifier.getBundleIdentifierFromPbxproj(PROJECT_ROOT, { targetName });
}

/** Each element has the form "PRODUCT in PHASE". */
function listEmbeddedProducts(targetName: string): string[] {
  const copyPhases = project.hash.project.objects.PBXCopyFilesBuildPhase;
  return getTarget(targetName)
    .buildPhases.flatMap(({ value }): Reference[] => copyPhases[value]?.files ?? [])
    .map(({ comment }) => comment);
}

describe('the Xcode project', () => {
  it('embeds the Live Activity extension and the watch app in the phone app', () => {
    expect(listEmbeddedProducts('Evenday')).toEqual([
      'ExpoWidgetsTarget.appex in Embed Foundation Extensions',
      'EvendayWatch.app in Embed Watch Content',
    ]);
  });

  it('embeds the watch widget in the watch app', () => {
    expect(listEmbeddedProducts('EvendayWatch')).toEqual([
      'EvendayWatchWidget.appex in Embed Foundation Extensions',
    ]);
  });

  it.each([
    ['ExpoWidgetsTarget', 'Evenday'],
    ['EvendayWatch', 'Evenday'],
    ['EvendayWatchWidget', 'EvendayWatch'],
  ])('nests the identifier of %s under that of %s', (targetName, hostName) => {
    const parentIdentifier = getBundleIdentifier(targetName)?.replace(/\.\w+$/, '');
    expect(parentIdentifier).toEqual(expect.any(String));
    expect(parentIdentifier).toBe(getBundleIdentifier(hostName));
  });

  describe.each([
    ['EvendayWatch', 'watch'],
    ['EvendayWatchWidget', 'watch-widget'],
  ])('%s', (targetName, directoryName) => {
    it('compiles its own sources and the shared ones', () => {
      const groups = getTarget(targetName).fileSystemSynchronizedGroups;
      expect(groups?.map(({ comment }) => comment)).toEqual([directoryName, '_shared']);
    });

    it('is entitled to the App Group that SnapshotStore opens', () => {
      const storeSource = readProjectFile('targets/_shared/SnapshotStore.swift');
      const appGroup = /suiteName: "(.+)"/.exec(storeSource)?.[1];
      expect(readProjectFile(`ios/.targets/${targetName}/generated.entitlements`)).toContain(
        `<string>${appGroup}</string>`,
      );
    });
  });
});

describe("the phone app's Info.plist", () => {
  const infoPlist = readProjectFile('ios/Evenday/Info.plist');

  it('declares Live Activities', () => {
    expect(infoPlist).toMatch(/<key>NSSupportsLiveActivities<\/key>\s*<true\/>/);
  });

  it('explains the use of Face ID', () => {
    expect(infoPlist).toContain('Evenday uses Face ID to unlock your diary.');
  });

  it('has no AppGroupIdentifier, which would move the diary into the shared container', () => {
    expect(infoPlist).not.toContain('<key>AppGroupIdentifier</key>');
  });
});

describe('the Android project', () => {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');

  it('may use biometrics', () => {
    expect(manifest).toContain('android.permission.USE_BIOMETRIC');
  });

  it("removes expo-screen-capture's access to photos", () => {
    expect(manifest).toMatch(/READ_MEDIA_IMAGES"[^>]*tools:node="remove"/);
  });

  it('has the applicationId of the Wear OS app, as the Data Layer requires', () => {
    const applicationId = /applicationId '(.+)'/.exec(readProjectFile('android/app/build.gradle'));
    expect(readProjectFile('wear/build.gradle.kts')).toContain(
      `applicationId = "${applicationId?.[1]}"`,
    );
  });
});
