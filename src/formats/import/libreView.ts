import { createMealValues, type DoseKind } from '@/domain/entries';
import { createGlucoseValue, type GlucoseValue } from '@/domain/glucose';
import { MINUTE_MS, type ZonedTime } from '@/domain/time';
import { convertToMmol, type GlucoseUnit } from '@/domain/units';

import { findGlucoseUnit, parseCellNumber } from '../text/cellValues';
import { type CreateCsvImporter, type CsvImporter, hasMovedColumn } from './csvLayout';
import { createDoseValues, createMeterValues } from './entryValues';
import { MAX_AMOUNTS, type MeasurementRange, METER_RANGE, type RowReader } from './rowReader';

const COLUMNS = {
  timestamp: 2,
  recordType: 3,
  historicGlucose: 4,
  scanGlucose: 5,
  rapidInsulin: 7,
  carbs: 9,
  servings: 10,
  longInsulin: 12,
  note: 13,
  stripGlucose: 14,
  ketones: 15,
  mealInsulin: 16,
  correctionInsulin: 17,
  userChangeInsulin: 18,
};

const HEADER_PATTERNS = {
  [COLUMNS.timestamp]: /timestamp|zeitstempel/,
  [COLUMNS.recordType]: /record.?type|aufzeichnungstyp/,
  [COLUMNS.historicGlucose]: /historic|verlauf/,
  [COLUMNS.rapidInsulin]: /^(rapid|schnell)/,
  [COLUMNS.carbs]: /gram/,
  [COLUMNS.longInsulin]: /^(long|depot)/,
  [COLUMNS.note]: /^(notes|notizen)/,
  [COLUMNS.ketones]: /keton/,
};

const RECORD_TYPES = { historic: 0, scan: 1, strip: 2, ketones: 3, insulin: 4, food: 5, note: 6 };
const HISTORIC_INTERVAL_MS = 15 * MINUTE_MS;

const SENSOR_RANGE: MeasurementRange = {
  mgdl: { low: 40, high: 500 },
  mmol: { low: 2.2, high: 27.8 },
};

/** LibreView writes the sensor's limit in place of LO and HI. */
function flagClampedValue(glucose: GlucoseValue, unit: GlucoseUnit): GlucoseValue {
  if (glucose.flag !== 'normal') return glucose;
  const { valueMmol } = glucose;
  const { low, high } = SENSOR_RANGE[unit];
  if (valueMmol <= convertToMmol(low, unit)) return createGlucoseValue(valueMmol, 'belowRange');
  if (valueMmol >= convertToMmol(high, unit)) return createGlucoseValue(valueMmol, 'aboveRange');
  return glucose;
}

function readGlucoseCell(row: RowReader, index: number, range: MeasurementRange) {
  // An unquoted decimal comma moves the fraction into the next column.
  return row.getText(index + 1) === ''
    ? row.readGlucose(index, range)
    : row.skipValue('misalignedRow');
}

function readDoses(row: RowReader, time: ZonedTime): void {
  const readDose = (index: number, kind: DoseKind) => {
    const units = row.readAmount(index, MAX_AMOUNTS.insulinUnits);
    if (units !== null) row.file.addEntry(time, createDoseValues(units, kind));
  };
  readDose(COLUMNS.rapidInsulin, 'bolus');
  readDose(COLUMNS.longInsulin, 'basal');
  // The calculator's parts are the dose only when there is no total and the user changed nothing.
  if (row.getText(COLUMNS.rapidInsulin) + row.getText(COLUMNS.userChangeInsulin) === '') {
    readDose(COLUMNS.mealInsulin, 'bolus');
    readDose(COLUMNS.correctionInsulin, 'correction');
  }
}

function readFood(row: RowReader, time: ZonedTime): void {
  const carbsG = row.readAmount(COLUMNS.carbs, MAX_AMOUNTS.carbsG);
  if (carbsG !== null) row.file.addEntry(time, createMealValues(carbsG));
  if (row.getText(COLUMNS.carbs) === '' && row.getText(COLUMNS.servings) !== '') {
    row.skipValue('notGrams');
  }
}

function readRecord(row: RowReader, recordType: number | null, time: ZonedTime): void {
  const { file } = row;
  switch (recordType) {
    case RECORD_TYPES.historic:
    case RECORD_TYPES.scan: {
      const isScan = recordType === RECORD_TYPES.scan;
      const index = isScan ? COLUMNS.scanGlucose : COLUMNS.historicGlucose;
      const glucose = readGlucoseCell(row, index, SENSOR_RANGE);
      if (glucose) row.addReading(time, flagClampedValue(glucose, file.unit));
      return;
    }
    case RECORD_TYPES.strip: {
      const glucose = readGlucoseCell(row, COLUMNS.stripGlucose, METER_RANGE);
      if (glucose) file.addEntry(time, createMeterValues(glucose));
      return;
    }
    case RECORD_TYPES.ketones: {
      const ketonesMmol = row.readNumber(COLUMNS.ketones, MAX_AMOUNTS.ketonesMmol);
      if (ketonesMmol !== null) file.addEntry(time, { type: 'ketones', ketonesMmol });
      return;
    }
    case RECORD_TYPES.insulin:
      return readDoses(row, time);
    case RECORD_TYPES.food:
      return readFood(row, time);
    case RECORD_TYPES.note:
      return;
    default:
      row.skipValue('unknownType', row.getText(COLUMNS.recordType));
  }
}

class LibreViewImporter implements CsvImporter {
  readonly format = 'libreview';
  /** Historic rows are in the sensor's order, which tells the passes of a repeated hour apart. */
  private nextHistoricMs: number | null = null;

  constructor(readonly unit: GlucoseUnit) {}

  getTimestampText(cells: readonly string[]): string {
    return cells[COLUMNS.timestamp]?.trim() ?? '';
  }

  readRow(row: RowReader): void {
    const { file } = row;
    const recordType = parseCellNumber(row.getText(COLUMNS.recordType));
    const isHistoric = recordType === RECORD_TYPES.historic;
    const expectedMs = isHistoric ? this.nextHistoricMs : null;
    const time = row.readTime(this.getTimestampText(row.cells), expectedMs);
    if (!time) return;
    if (isHistoric) this.nextHistoricMs = time.timeMs + HISTORIC_INTERVAL_MS;

    const previousOutcomeCount = file.recordCount + row.skipCount;
    readRecord(row, recordType, time);
    const note = row.getText(COLUMNS.note);
    if (note !== '') file.addEntry(time, { type: 'note' }, note);
    if (file.recordCount + row.skipCount === previousOutcomeCount) row.skipValue('noValue');
  }
}

export const createLibreViewImporter: CreateCsvImporter = (headers) => {
  const unit = findGlucoseUnit(headers[COLUMNS.historicGlucose]);
  const hasGlucoseColumns = [COLUMNS.scanGlucose, COLUMNS.stripGlucose].every(
    (index) => findGlucoseUnit(headers[index]) === unit,
  );
  if (!unit || !hasGlucoseColumns || hasMovedColumn(headers, HEADER_PATTERNS)) return null;
  return new LibreViewImporter(unit);
};
