import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getEffectiveMmol } from '@/domain/glucose';
import { sumCounts } from '@/domain/imports';
import { calculateMean, calculateSum } from '@/domain/statistics/aggregates';
import { compareByTime, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { GLUCOSE_UNIT_LABELS, MGDL_PER_MMOL } from '@/domain/units';

import { FakeClock } from '../fakes/FakeClock';
import { importText, planImportOf } from '../support/fileTransfers';
import { parseTestFile } from '../support/parseTestFile';
import { RESAVED_CSV_FORMS, RESAVED_TEXT_FORMS } from '../support/resavedForms';
import { startTestServices } from '../fakes/startTestServices';
import type { CreateReferenceChecks, ReferenceCheck } from './referenceCheck';

/** expected.json gives means to four decimals. */
const TOLERANCE = 0.0001;

type Figures = Record<string, string | number | null>;

/** Computes the fields of expected.json from the parsed rows, without deduplication or weights. */
async function calculateFigures(text: string): Promise<Figures> {
  const { format, unit, readings, entries, entryValues, skipCounts } = await parseTestFile(text);
  const meterReadings = entries.flatMap(({ timeMs, values }) =>
    values.type === 'glucose' ? [{ timeMs, glucose: values.glucose }] : [],
  );
  const counted = (format === 'mysugr' ? meterReadings : readings).sort(compareByTime);
  const meanMmol = calculateMean(counted.map(({ glucose }) => getEffectiveMmol(glucose)));
  const meanMgdl = meanMmol && meanMmol * MGDL_PER_MMOL;
  const formatTime = (time?: { timeMs: number }) =>
    time ? new Date(time.timeMs).toISOString().slice(0, 19) : null;
  const doses = entryValues.filter((values) => values.type === 'insulin');
  const basalDoses = doses.filter(({ kind }) => kind === 'basal');
  const meals = entryValues.filter((values) => values.type === 'meal');
  return {
    format,
    unit: GLUCOSE_UNIT_LABELS[unit],
    glucose_count: counted.length,
    distinct_timestamp_count: new Set(counted.map(({ timeMs }) => timeMs)).size,
    below_range_count: counted.filter(({ glucose }) => glucose.flag === 'belowRange').length,
    above_range_count: counted.filter(({ glucose }) => glucose.flag === 'aboveRange').length,
    mean: unit === 'mmol' ? meanMmol : meanMgdl,
    mean_mgdl: meanMgdl,
    first_time: formatTime(counted[0]),
    last_time: formatTime(counted.at(-1)),
    meter_count: meterReadings.length,
    insulin_count: doses.length,
    insulin_units: calculateSum(doses.map(({ units }) => units)),
    basal_count: basalDoses.length,
    basal_units: calculateSum(basalDoses.map(({ units }) => units)),
    carb_count: meals.length,
    carb_grams: calculateSum(meals.map(({ carbsG }) => carbsG)),
    zero_amount_count: skipCounts.zeroAmount ?? 0,
    status_code_count: skipCounts.statusCode ?? 0,
    ...(format === 'libreview' && (await calculateHistoricFigures(text, readings.length))),
  };
}

/** The importer does not distinguish scans, so it runs again without the rows of record type 1. */
async function calculateHistoricFigures(text: string, readingCount: number): Promise<Figures> {
  const withoutScans = text.replace(/^.*\d:\d\d( [AP]M)?"?([,;\t]) ?"?1"?\2[^\r\n]*/gm, '');
  const { readings, unit } = await parseTestFile(withoutScans);
  const meanMmol = calculateMean(readings.map(({ glucose }) => getEffectiveMmol(glucose)));
  return {
    historic_count: readings.length,
    historic_mean: meanMmol && (unit === 'mmol' ? meanMmol : meanMmol * MGDL_PER_MMOL),
    scan_count: readingCount - readings.length,
  };
}

function assertFigures(actual: Figures, { time_zone: _timeZone, ...expected }: Figures): void {
  for (const [field, expectedValue] of Object.entries(expected)) {
    const actualValue = actual[field];
    const isEqual =
      typeof actualValue === 'number' && typeof expectedValue === 'number'
        ? Math.abs(actualValue - expectedValue) <= TOLERANCE
        : actualValue === expectedValue;
    assert.ok(isEqual, `${field} is ${actualValue}; expected ${expectedValue}`);
  }
}

function createFileChecks(name: string, text: string, expected: Figures): ReferenceCheck[] {
  const forms = name.endsWith('.json') ? RESAVED_TEXT_FORMS : RESAVED_CSV_FORMS;
  return [
    { name, run: async () => assertFigures(await calculateFigures(text), expected) },
    ...Object.entries(forms).map(([formName, resaveText]) => ({
      name: `${name} with ${formName}`,
      run: async () => assertFigures(await calculateFigures(resaveText(text)), expected),
    })),
    {
      name: `${name} as UTF-16 is refused by name`,
      run: () => assert.rejects(parseTestFile(Buffer.from(text, 'utf16le')), /UTF-16/),
    },
    {
      name: `${name} adds nothing when imported again`,
      async run() {
        const { services } = await startTestServices();
        await importText(services, text);
        assert.equal(sumCounts((await planImportOf(services, text)).newCounts), 0);
      },
    },
  ];
}

export const createChecks: CreateReferenceChecks = (dataDirectory) => {
  const readExport = (name: string) =>
    readFileSync(path.join(dataDirectory, 'exports', name), 'utf8');
  const { files }: { files: Record<string, Figures> } = JSON.parse(readExport('expected.json'));
  return [
    ...Object.entries(files).flatMap(([name, expected]) =>
      createFileChecks(name, readExport(name), expected),
    ),
    {
      name: 'the two passes of the repeated hour in clarity_en_mgdl_events.csv follow each other',
      async run() {
        const timeZone = new FakeClock(0, 'Europe/Helsinki');
        const { readings } = await parseTestFile(readExport('clarity_en_mgdl_events.csv'), {
          timeZone,
        });
        const dayStartMs = Date.parse('2019-10-27T00:00:00+03:00');
        const timesMs = readings
          .map(({ timeMs }) => timeMs)
          .filter((timeMs) => timeMs >= dayStartMs && timeMs < dayStartMs + 6 * HOUR_MS);
        const spacingsMinutes = timesMs
          .slice(1)
          .map((timeMs, index) => Math.round((timeMs - timesMs[index]!) / MINUTE_MS));
        assert.deepEqual([...new Set(spacingsMinutes)], [5]);
      },
    },
  ];
};
