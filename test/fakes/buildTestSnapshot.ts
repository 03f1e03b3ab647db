import { Formatter } from '@/domain/formatter';
import { DEFAULT_PROFILE_SETTINGS, getTargetRange, type ProfileSettings } from '@/domain/profile';
import type { SensorReading } from '@/domain/readings';
import { buildSnapshot, type LiveSnapshot, type SnapshotGlucose } from '@/domain/snapshot';

import { BRITISH_LOCALE } from './createFakeAdapters';
import { DEFAULT_TEST_TIME_MS } from './FakeClock';

type SnapshotOptions = Partial<ProfileSettings> & { nowMs?: number };

export function buildTestSnapshot(
  readings: readonly SensorReading[],
  { nowMs = DEFAULT_TEST_TIME_MS, ...changes }: SnapshotOptions = {},
): LiveSnapshot {
  const settings = { ...DEFAULT_PROFILE_SETTINGS, ...changes };
  const formatter = new Formatter(BRITISH_LOCALE, settings);
  return buildSnapshot({ readings, target: getTargetRange(settings), formatter, nowMs });
}

export function buildTestGlucose(
  readings: readonly SensorReading[],
  options?: SnapshotOptions,
): SnapshotGlucose {
  const { glucose } = buildTestSnapshot(readings, options);
  if (!glucose) throw new Error(`None of ${readings.length} readings is current`);
  return glucose;
}
