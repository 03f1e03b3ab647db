import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  A1C_WINDOW_MS,
  calculateGmiPercent,
  estimateA1cPercent,
  getCoveredMinutes,
} from '@/domain/statistics/a1c';
import { STANDARD_TARGET } from '@/domain/statistics/goals';
import { calculateHourlyProfile } from '@/domain/statistics/hourlyProfile';
import { calculateCvPercent, type GlucoseSummary } from '@/domain/statistics/summary';

import { buildReading } from '../fakes/builders';
import { startTestServices } from '../fakes/startTestServices';
import type { CreateReferenceChecks } from './referenceCheck';

const TOLERANCE = 0.1;

type Figures = Record<string, number | null>;

/** Stores the trace through the repository, with its local times taken as UTC. */
async function summarizeTrace(path: string, durationMs?: number): Promise<GlucoseSummary> {
  const readings = readFileSync(path, 'utf8')
    .trim()
    .split('\n')
    .slice(1)
    .map((line) => {
      const [time, valueMgdl] = line.split(',');
      return buildReading(Date.parse(`${time}Z`), Number(valueMgdl));
    });
  const { services } = await startTestServices();
  services.repository.readings.addReadings(readings);
  const endMs = readings.at(-1)!.timeMs + 1;
  const startMs = durationMs === undefined ? readings[0]!.timeMs : endMs - durationMs;
  const series = services.repository.readings.readSeries({ startMs, endMs });
  return calculateHourlyProfile(series, STANDARD_TARGET)!.summary;
}

function listCommonFigures(summary: GlucoseSummary): Figures {
  const { veryLow, low, inRange, high, veryHigh } = summary.rangePercents;
  return {
    mean_mgdl: summary.meanMgdl,
    cv_percent: calculateCvPercent(summary),
    percent_below_54: veryLow,
    percent_below_70: veryLow + low,
    percent_70_to_180: inRange,
    percent_above_180: high + veryHigh,
    percent_above_250: veryHigh,
  };
}

function assertFigures(actualFigures: Figures, expectedFigures: Figures): void {
  for (const [name, actual] of Object.entries(actualFigures)) {
    const expected = expectedFigures[name];
    assert.ok(
      Math.abs((actual ?? NaN) - (expected ?? NaN)) <= TOLERANCE,
      `${name} is ${actual}; expected ${expected} within ${TOLERANCE}`,
    );
  }
}

export const createChecks: CreateReferenceChecks = (dataDirectory) => {
  const getPath = (fileName: string) => join(dataDirectory, 'cgm', fileName);
  const readExpected = (fileName: string) =>
    JSON.parse(readFileSync(getPath(fileName), 'utf8')).files;
  const igluFigures: Record<string, Record<'all' | 'last_14_days', Figures>> = readExpected(
    'expected.json',
  );
  const weightedFigures: Record<string, Figures> = readExpected('expected-weighted.json');

  const weightedChecks = Object.entries(weightedFigures).map(([fileName, expected]) => ({
    name: `${fileName} matches the duration-weighted figures`,
    async run() {
      const summary = await summarizeTrace(getPath(fileName));
      assertFigures(
        { ...listCommonFigures(summary), covered_minutes: getCoveredMinutes(summary) },
        expected,
      );
    },
  }));

  const igluChecks = Object.entries(igluFigures)
    .filter(([fileName]) => !(fileName in weightedFigures))
    .flatMap(([fileName, expected]) => [
      {
        name: `${fileName} matches iglu`,
        async run() {
          const summary = await summarizeTrace(getPath(fileName));
          const gmiPercent = calculateGmiPercent(summary.meanMgdl);
          const figures = {
            ...listCommonFigures(summary),
            count: summary.readingCount,
            sd_mgdl: summary.sdMgdl,
            gmi_percent: gmiPercent,
          };
          assertFigures(figures, expected.all);
        },
      },
      {
        name: `${fileName} has iglu's HbA1c estimate, or none below 2,822 readings`,
        async run() {
          const estimatePercent = estimateA1cPercent(
            await summarizeTrace(getPath(fileName), A1C_WINDOW_MS),
          );
          if (expected.last_14_days.count! < 2822) assert.equal(estimatePercent, null);
          else assertFigures({ ea1c_percent: estimatePercent }, expected.last_14_days);
        },
      },
    ]);

  return [...igluChecks, ...weightedChecks];
};
