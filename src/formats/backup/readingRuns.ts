import { z } from 'zod';

import { createGlucoseValue, getEffectiveMmol } from '@/domain/glucose';
import type { SensorReading } from '@/domain/readings';
import { SECOND_MS } from '@/domain/time';
import { TRENDS } from '@/domain/trend';
import { convertMgdlToMmol, convertToMmol, roundToMgdl } from '@/domain/units';

const MAX_TIME_SECONDS = 0xffff_ffff;
const MAX_OFFSET_MINUTES = 24 * 60;
const MAX_VALUE_MGDL = 0xffff;

function isStorableValue(valueMmol: number): boolean {
  const valueMgdl = roundToMgdl(valueMmol);
  return valueMgdl >= 1 && valueMgdl <= MAX_VALUE_MGDL;
}

/** Consecutive readings that share their origin, offset, flag and unit, as columns. */
export const readingRunSchema = z
  .object({
    origin: z.string(),
    offsetMinutes: z.int().min(-MAX_OFFSET_MINUTES).max(MAX_OFFSET_MINUTES),
    flag: z.enum(['normal', 'belowRange', 'aboveRange']),
    /** `mgdl` where integer mg/dL reproduces the stored value exactly, which is shorter. */
    unit: z.enum(['mgdl', 'mmol']),
    timesSeconds: z.array(z.number()),
    values: z.array(z.number()),
    trends: z.array(z.enum(TRENDS).nullable()),
    externalIds: z.array(z.string().nullable()),
  })
  .refine(
    ({ timesSeconds, values, trends, externalIds, unit }) =>
      [values, trends, externalIds].every(({ length }) => length === timesSeconds.length) &&
      timesSeconds.every((timeSeconds) => Math.abs(timeSeconds) <= MAX_TIME_SECONDS) &&
      values.every((value) => isStorableValue(convertToMmol(value, unit))),
  );

export type ReadingRun = z.infer<typeof readingRunSchema>;

export function encodeReadingRuns(readings: readonly SensorReading[]): ReadingRun[] {
  const runs: ReadingRun[] = [];
  let run: ReadingRun | undefined;
  for (const { timeMs, offsetMinutes, glucose, trend, externalId, origin } of readings) {
    const { flag } = glucose;
    const valueMmol = getEffectiveMmol(glucose);
    const valueMgdl = roundToMgdl(valueMmol);
    const unit = convertMgdlToMmol(valueMgdl) === valueMmol ? 'mgdl' : 'mmol';
    if (
      run?.origin !== origin ||
      run.offsetMinutes !== offsetMinutes ||
      run.flag !== flag ||
      run.unit !== unit
    ) {
      const columns = { timesSeconds: [], values: [], trends: [], externalIds: [] };
      run = { origin, offsetMinutes, flag, unit, ...columns };
      runs.push(run);
    }
    run.timesSeconds.push(timeMs / SECOND_MS);
    run.values.push(unit === 'mgdl' ? valueMgdl : valueMmol);
    run.trends.push(trend);
    run.externalIds.push(externalId);
  }
  return runs;
}

export function decodeReadingRuns(runs: readonly ReadingRun[]): SensorReading[] {
  return runs.flatMap((run) =>
    run.timesSeconds.map((timeSeconds, index) => ({
      timeMs: timeSeconds * SECOND_MS,
      offsetMinutes: run.offsetMinutes,
      glucose: createGlucoseValue(convertToMmol(run.values[index]!, run.unit), run.flag),
      trend: run.trends[index] ?? null,
      externalId: run.externalIds[index] ?? null,
      origin: run.origin,
    })),
  );
}
