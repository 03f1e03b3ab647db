import {
  createMealValues,
  type DoseKind,
  type EntryValues,
  type GlucoseContext,
} from '@/domain/entries';
import { type A1cUnit, convertToA1cPercent, convertToKg, type WeightUnit } from '@/domain/units';

import { findGlucoseUnit, parseCellNumber } from '../text/cellValues';
import { type CreateCsvImporter, hasMovedColumn } from './csvLayout';
import { createDoseValues, createMeterValues } from './entryValues';
import { MAX_AMOUNTS, METER_RANGE, type RowReader } from './rowReader';

const COLUMNS = {
  date: 0,
  time: 1,
  tags: 2,
  glucose: 3,
  penInsulin: 4,
  basalInsulin: 5,
  pumpInsulin: 6,
  mealInsulin: 7,
  correctionInsulin: 8,
  temporaryBasal: 9,
  carbs: 11,
  mealDescription: 12,
  activityMinutes: 13,
  activityDescription: 15,
  steps: 16,
  note: 17,
  bloodPressure: 19,
  weight: 20,
  a1c: 21,
  ketones: 22,
  medication: 24,
};

const HEADER_PATTERNS = {
  [COLUMNS.penInsulin]: /\bpen\b/,
  [COLUMNS.basalInsulin]: /^basal.?inje[ck]tion/,
  [COLUMNS.correctionInsulin]: /[ck]orre[ck]t/,
  [COLUMNS.carbs]: /fa[ck]tor/,
  [COLUMNS.ketones]: /keton/,
  [COLUMNS.medication]: /^(medication|medicin)$/,
};

/** Tags are translated. The first match wins, because a fasting reading is also before a meal. */
const CONTEXT_PATTERNS: [GlucoseContext, RegExp][] = [
  ['fasting', /fasting|fastende|fastande|nüchtern|nuchter|jeun|ayunas|digiuno/],
  [
    'afterMeal',
    /after.*meal|e[ft]ter måltid|nach dem essen|après.*repas|después de com|dopo.*past/,
  ],
  [
    'beforeMeal',
    /before.*meal|f[øö]re? måltid|vor dem essen|avant.*repas|antes de com|prima.*past/,
  ],
  ['bedtime', /bedtime|sengetid|läggdags|schlafen|bedtijd|coucher|acostarse|dormir/],
];

const BLOOD_PRESSURE_PATTERN = /^(\d{2,3}) ?\/ ?(\d{2,3})$/;
const A1C_PERCENT_RANGE = { min: 3, max: 25 };
const MAX_WEIGHT = 1000;
/** Smaller than any pump's increment; absorbs floating-point error in a sum of doses. */
const DOSE_TOLERANCE_UNITS = 0.001;

interface Units {
  isCarbsInGrams: boolean;
  weight: WeightUnit | null;
  a1c: A1cUnit;
}

function readUnits(headers: readonly string[]): Units {
  const carbsHeader = headers[COLUMNS.carbs]!;
  const factorText = /\d+([.,]\d+)?/.exec(carbsHeader)?.[0];
  const weightUnit = /kg|lb/.exec(headers[COLUMNS.weight]!)?.[0];
  return {
    isCarbsInGrams: factorText ? parseCellNumber(factorText) === 1 : /gram/.test(carbsHeader),
    weight: weightUnit === 'kg' || weightUnit === 'lb' ? weightUnit : null,
    a1c: /mmol/.test(headers[COLUMNS.a1c]!) ? 'mmolMol' : 'percent',
  };
}

function readMeterValue(row: RowReader): EntryValues | null {
  const glucose = row.readGlucose(COLUMNS.glucose, METER_RANGE);
  const tags = row.getKeyword(COLUMNS.tags);
  const context = CONTEXT_PATTERNS.find(([, pattern]) => pattern.test(tags))?.[0];
  return glucose && createMeterValues(glucose, context);
}

function readMeal(row: RowReader, units: Units): EntryValues | null {
  const carbsG = row.readAmount(COLUMNS.carbs, MAX_AMOUNTS.carbsG);
  if (carbsG === null) return null;
  if (!units.isCarbsInGrams) return row.skipValue('notGrams');
  return createMealValues(carbsG, row.getText(COLUMNS.mealDescription));
}

/** The pen and pump columns can be the total of the meal and correction columns. */
function readDoses(row: RowReader): EntryValues[] {
  const readDose = (index: number, kind: DoseKind) => {
    const units = row.readAmount(index, MAX_AMOUNTS.insulinUnits);
    return units === null ? [] : [createDoseValues(units, kind)];
  };
  const sumUnits = (doses: EntryValues<'insulin'>[]) =>
    doses.reduce((total, dose) => total + dose.units, 0);

  const parts = [
    ...readDose(COLUMNS.mealInsulin, 'bolus'),
    ...readDose(COLUMNS.correctionInsulin, 'correction'),
  ];
  const totals = [
    ...readDose(COLUMNS.penInsulin, 'bolus'),
    ...readDose(COLUMNS.pumpInsulin, 'bolus'),
  ];
  const isDifferent = Math.abs(sumUnits(parts) - sumUnits(totals)) > DOSE_TOLERANCE_UNITS;
  if (parts.length > 0 && totals.length > 0 && isDifferent) {
    row.skipValue('conflictingDose', String(sumUnits(totals)));
  }
  return [...(parts.length > 0 ? parts : totals), ...readDose(COLUMNS.basalInsulin, 'basal')];
}

function readActivity(row: RowReader): EntryValues | null {
  const activityMin = row.readAmount(COLUMNS.activityMinutes);
  const steps = row.readCount(COLUMNS.steps) || null;
  return activityMin === null && steps === null ? null : { type: 'activity', activityMin, steps };
}

function readBloodPressure(row: RowReader): EntryValues | null {
  const text = row.getKeyword(COLUMNS.bloodPressure);
  if (text === '') return null;
  const match = BLOOD_PRESSURE_PATTERN.exec(text);
  if (!match) return row.skipValue('unreadableValue', text);
  return { type: 'bloodPressure', systolic: Number(match[1]), diastolic: Number(match[2]) };
}

function readWeight(row: RowReader, units: Units): EntryValues | null {
  const weight = row.readAmount(COLUMNS.weight, MAX_WEIGHT);
  if (weight === null) return null;
  if (!units.weight) return row.skipValue('unreadableValue', row.getText(COLUMNS.weight));
  return { type: 'weight', weightKg: convertToKg(weight, units.weight) };
}

function readLabResult(row: RowReader, units: Units): EntryValues | null {
  const text = row.getKeyword(COLUMNS.a1c);
  if (text === '') return null;
  const value = parseCellNumber(text.replace(/%$|mmol\/mol$/, ''));
  if (value === null) return row.skipValue('unreadableValue', text);
  const percent = convertToA1cPercent(value, units.a1c);
  const isPlausible = percent >= A1C_PERCENT_RANGE.min && percent <= A1C_PERCENT_RANGE.max;
  return isPlausible ? { type: 'labA1c', percent } : row.skipValue('implausibleValue', text);
}

function readKetones(row: RowReader): EntryValues | null {
  const ketonesMmol = row.readNumber(COLUMNS.ketones, MAX_AMOUNTS.ketonesMmol);
  return ketonesMmol === null ? null : { type: 'ketones', ketonesMmol };
}

/** The cell lists names separated by commas; a comma between digits is a decimal comma. */
function readMedications(row: RowReader): EntryValues[] {
  return row
    .getText(COLUMNS.medication)
    .split(/,(?!\d)/)
    .map((name) => name.trim())
    .filter((name) => name !== '')
    .map((medicationName) => ({
      type: 'medication',
      medicationId: null,
      medicationName,
      dose: null,
      doseUnit: '',
    }));
}

function getTimestampText(cells: readonly string[]): string {
  return `${cells[COLUMNS.date]?.trim() ?? ''} ${cells[COLUMNS.time]?.trim() ?? ''}`;
}

function readRow(row: RowReader, units: Units): void {
  const time = row.readTime(getTimestampText(row.cells));
  if (!time) return;
  const previousSkipCount = row.skipCount;
  const meal = readMeal(row, units);
  const entries = [
    readMeterValue(row),
    meal,
    ...readDoses(row),
    ...readMedications(row),
    readActivity(row),
    readBloodPressure(row),
    readWeight(row, units),
    readLabResult(row, units),
    readKetones(row),
  ].filter((values) => values !== null);
  if (row.getText(COLUMNS.temporaryBasal) !== '') row.skipValue('unsupportedType');

  // The row's text goes to its first entry, or becomes a note of its own.
  const note = [
    meal ? '' : row.getText(COLUMNS.mealDescription),
    row.getText(COLUMNS.activityDescription),
    row.getText(COLUMNS.note),
  ]
    .filter((text) => text !== '')
    .join('\n');
  if (entries.length === 0 && note !== '') entries.push({ type: 'note' });
  entries.forEach((values, index) => row.file.addEntry(time, values, index === 0 ? note : ''));
  if (entries.length === 0 && row.skipCount === previousSkipCount) row.skipValue('noValue');
}

export const createMySugrImporter: CreateCsvImporter = (headers) => {
  const unit = findGlucoseUnit(headers[COLUMNS.glucose]);
  const hasA1cColumn = /a.?1.?c/.test(headers[COLUMNS.a1c] ?? '');
  if (!unit || !hasA1cColumn || hasMovedColumn(headers, HEADER_PATTERNS)) return null;
  const units = readUnits(headers);
  return { format: 'mysugr', unit, getTimestampText, readRow: (row) => readRow(row, units) };
};
