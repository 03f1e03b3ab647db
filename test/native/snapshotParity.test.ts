import { readFileSync } from 'node:fs';
import path from 'node:path';

import { GLUCOSE_RANGES } from '@/domain/glucose';
import { SNAPSHOT_COLORS, SNAPSHOT_VERSION } from '@/domain/snapshot';

import { buildReading } from '../fakes/builders';
import { buildTestSnapshot } from '../fakes/buildTestSnapshot';
import { DEFAULT_TEST_TIME_MS } from '../fakes/FakeClock';

const WEAR_SOURCES = 'wear/src/main/java/app/evenday/wear';
const ANDROID_MODULE =
  'modules/watch-link/android/src/main/java/app/evenday/watchlink/WatchLinkModule.kt';
const TYPE_NAMES = ['LiveSnapshot', 'SnapshotGlucose', 'SnapshotPoint'] as const;

/** The Swift and Kotlin type of each TypeScript type. */
const NATIVE_TYPES: Record<string, { swift: string; kotlin: string }> = {
  string: { swift: 'String', kotlin: 'String' },
  GlucoseRange: { swift: 'String', kotlin: 'String' },
  boolean: { swift: 'Bool', kotlin: 'Boolean' },
  number: { swift: 'Double', kotlin: 'Double' },
  'SnapshotPoint[]': { swift: '[SnapshotPoint]', kotlin: 'List<SnapshotPoint>' },
  'SnapshotGlucose | null': { swift: 'SnapshotGlucose?', kotlin: 'SnapshotGlucose?' },
};

function readSource(relativePath: string): string {
  return readFileSync(path.join(__dirname, '../..', relativePath), 'utf8');
}

/** Maps field names to types, for the declaration that starts with `header`. */
function parseFields(relativePath: string, header: string): Record<string, string> {
  const body = readSource(relativePath).split(header)[1]?.split(/^[})]/m)[0];
  if (!body) throw new Error(`${relativePath} does not declare ${header}`);
  const fields = [...body.matchAll(/^ +(?:let |val )?(\w+): ([^,;\n]+)/gm)];
  return Object.fromEntries(fields.map(([, name, type]) => [name, type]));
}

function parseTypeScriptFields(typeName: string) {
  return parseFields('src/domain/snapshot.ts', `interface ${typeName} {`);
}

function getExpectedFields(typeName: string, language: 'swift' | 'kotlin') {
  const getNativeType = (name: string, type: string) => {
    if (name === 'version') return 'Int';
    return language === 'kotlin' && name.endsWith('Ms') ? 'Long' : NATIVE_TYPES[type]?.[language];
  };
  const fields = Object.entries(parseTypeScriptFields(typeName));
  return Object.fromEntries(fields.map(([name, type]) => [name, getNativeType(name, type)]));
}

describe.each(TYPE_NAMES)('%s', (typeName) => {
  it('is built with exactly its declared fields', () => {
    const snapshot = buildTestSnapshot([buildReading(DEFAULT_TEST_TIME_MS, 108)]);
    const values = {
      LiveSnapshot: snapshot,
      SnapshotGlucose: snapshot.glucose!,
      SnapshotPoint: snapshot.glucose!.points[0]!,
    };
    expect(Object.keys(values[typeName])).toEqual(Object.keys(parseTypeScriptFields(typeName)));
  });

  it('has the same fields and types in Swift', () => {
    const fields = parseFields('targets/_shared/LiveSnapshot.swift', `struct ${typeName}:`);
    expect(fields).toStrictEqual(getExpectedFields(typeName, 'swift'));
  });

  it('has the same fields and types in Kotlin', () => {
    const fields = parseFields(`${WEAR_SOURCES}/LiveSnapshot.kt`, `data class ${typeName}(`);
    expect(fields).toStrictEqual(getExpectedFields(typeName, 'kotlin'));
  });
});

it('is decoded by both watches at its current version', () => {
  expect(readSource('targets/_shared/SnapshotStore.swift')).toContain(
    `supportedVersion = ${SNAPSHOT_VERSION}\n`,
  );
  expect(readSource(`${WEAR_SOURCES}/SnapshotStore.kt`)).toContain(
    `SUPPORTED_VERSION = ${SNAPSHOT_VERSION}\n`,
  );
});

it('is sent to the path and the capability that the Wear OS app declares', () => {
  const moduleSource = readSource(ANDROID_MODULE);
  const messagePath = /SNAPSHOT_PATH = "(.+)"/.exec(moduleSource)?.[1];
  const capability = /WATCH_CAPABILITY = "(.+)"/.exec(moduleSource)?.[1];
  expect(readSource('wear/src/main/AndroidManifest.xml')).toContain(`path="${messagePath}"`);
  expect(readSource('wear/src/main/res/values/wear.xml')).toContain(`<item>${capability}</item>`);
});

it.each(GLUCOSE_RANGES)("uses the dark theme's colour for %s", (range) => {
  const darkTheme = readSource('global.css').split('@variant dark')[1];
  const tokenName = range.replace(/[A-Z]/, (letter) => `-${letter.toLowerCase()}`);
  expect(darkTheme).toContain(`--${tokenName}: ${SNAPSHOT_COLORS[range].toLowerCase()};`);
});
