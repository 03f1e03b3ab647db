import { createMealValues, type DoseKind } from '@/domain/entries';
import { SECOND_MS, type ZonedTime } from '@/domain/time';
import type { GlucoseUnit } from '@/domain/units';

import { findGlucoseUnit } from '../text/cellValues';
import { type CreateCsvImporter, type CsvImporter, hasMovedColumn } from './csvLayout';
import { createDoseValues, createMeterValues } from './entryValues';
import { MAX_AMOUNTS, type MeasurementRange, METER_RANGE, type RowReader } from './rowReader';

const COLUMNS = {
  timestamp: 1,
  eventType: 2,
  subtype: 3,
  glucose: 7,
  insulin: 8,
  carbs: 9,
  duration: 10,
  transmitterSeconds: 12,
};

const HEADER_PATTERNS = {
  [COLUMNS.eventType]: /event.?type|ereignisart/,
  [COLUMNS.subtype]: /subtype|unterart/,
  [COLUMNS.insulin]: /insulin/,
  [COLUMNS.carbs]: /carb|kohlenh/,
};

const SENSOR_RANGE: MeasurementRange = {
  mgdl: { low: 40, high: 400 },
  mmol: { low: 2.2, high: 22.2 },
};

// "EGV" is the same in every language; the other event names are translated.
const METER_EVENT_PATTERN = /[ck]alibr|étalonn|blood.?glucose|blutzucker/;
const AMOUNT_EVENT_PATTERN = /insulin|carb|kohlenh/;
const EXERCISE_EVENT_PATTERN = /exerc|eserc|ejerc|a[ck]tiv|attiv|sport|bewegung|training/;
const HEALTH_EVENT_PATTERN = /health|gesundheit|salute|salud|santé/;
const LONG_ACTING_PATTERN = /long|lang|lång|lent|lung|basal|depot/;
const FAST_ACTING_PATTERN = /fast|r[aá]pid|schnell|kurz|snel|snabb|hurtig/;
const DURATION_PATTERN = /^(\d\d?):(\d\d)(?::\d\d)?$/;

function findDoseKind(subtype: string): DoseKind | null {
  if (LONG_ACTING_PATTERN.test(subtype)) return 'basal';
  return FAST_ACTING_PATTERN.test(subtype) ? 'bolus' : null;
}

function readDose(row: RowReader, time: ZonedTime): void {
  const units = row.readAmount(COLUMNS.insulin, MAX_AMOUNTS.insulinUnits);
  if (units === null) return;
  const kind = findDoseKind(row.getKeyword(COLUMNS.subtype));
  if (kind) row.file.addEntry(time, createDoseValues(units, kind));
  else row.skipValue('unknownType', row.getText(COLUMNS.subtype));
}

function readExercise(row: RowReader, time: ZonedTime): void {
  const match = DURATION_PATTERN.exec(row.getKeyword(COLUMNS.duration));
  if (!match) {
    row.skipValue('unreadableValue', row.getText(COLUMNS.duration));
    return;
  }
  const activityMin = Number(match[1]) * 60 + Number(match[2]);
  const intensity = row.getText(COLUMNS.subtype);
  row.file.addEntry(time, { type: 'activity', activityMin, steps: null }, intensity);
}

function readEvent(row: RowReader, time: ZonedTime): void {
  const eventType = row.getKeyword(COLUMNS.eventType);
  if (row.getText(COLUMNS.insulin) !== '') {
    readDose(row, time);
  } else if (row.getText(COLUMNS.carbs) !== '') {
    const carbsG = row.readAmount(COLUMNS.carbs, MAX_AMOUNTS.carbsG);
    if (carbsG !== null) row.file.addEntry(time, createMealValues(carbsG));
  } else if (METER_EVENT_PATTERN.test(eventType) && row.getText(COLUMNS.glucose) !== '') {
    const glucose = row.readGlucose(COLUMNS.glucose, METER_RANGE);
    if (glucose) row.file.addEntry(time, createMeterValues(glucose));
  } else if (EXERCISE_EVENT_PATTERN.test(eventType)) {
    readExercise(row, time);
  } else if (HEALTH_EVENT_PATTERN.test(eventType) && row.getText(COLUMNS.subtype) !== '') {
    row.file.addEntry(time, { type: 'note' }, row.getText(COLUMNS.subtype));
  } else if (AMOUNT_EVENT_PATTERN.test(eventType) || METER_EVENT_PATTERN.test(eventType)) {
    row.skipValue('noValue');
  } else {
    row.skipValue('unknownType', row.getText(COLUMNS.eventType));
  }
}

class ClarityImporter implements CsvImporter {
  readonly format = 'clarity';
  private hasSeenEvent = false;
  /** The instant at which the transmitter's counter was 0, according to the previous reading. */
  private transmitterStartMs: number | null = null;

  constructor(readonly unit: GlucoseUnit) {}

  getTimestampText(cells: readonly string[]): string {
    return cells[COLUMNS.timestamp]?.trim() ?? '';
  }

  readRow(row: RowReader): void {
    const timestampText = this.getTimestampText(row.cells);
    const isReading = row.getKeyword(COLUMNS.eventType) === 'egv';
    // The rows before the first event hold the name, the birth date and the alert settings.
    if (!this.hasSeenEvent && !isReading && timestampText === '') return;
    this.hasSeenEvent = true;

    if (isReading) {
      this.readSensorRow(row, timestampText);
      return;
    }
    const time = row.readTime(timestampText);
    if (time) readEvent(row, time);
  }

  private readSensorRow(row: RowReader, timestampText: string): void {
    if (row.getText(COLUMNS.glucose) === '') {
      row.skipValue('noValue');
      return;
    }
    // An unquoted decimal comma moves the fraction into the next column.
    if (row.getText(COLUMNS.insulin) !== '') {
      row.skipValue('misalignedRow');
      return;
    }
    // Only the transmitter's counter tells the two passes of a repeated hour apart.
    const counterMs = Number(row.getText(COLUMNS.transmitterSeconds)) * SECOND_MS || null;
    const startMs = this.transmitterStartMs;
    const time = row.readTime(timestampText, counterMs && startMs && startMs + counterMs);
    const glucose = time && row.readGlucose(COLUMNS.glucose, SENSOR_RANGE);
    if (!time || !glucose) return;
    this.transmitterStartMs = counterMs && time.timeMs - counterMs;
    row.addReading(time, glucose);
  }
}

export const createClarityImporter: CreateCsvImporter = (headers) => {
  const unit = findGlucoseUnit(headers[COLUMNS.glucose]);
  const hasTimeColumns = [COLUMNS.timestamp, COLUMNS.duration].every((index) =>
    /hh.?mm.?ss/.test(headers[index] ?? ''),
  );
  if (!unit || !hasTimeColumns || hasMovedColumn(headers, HEADER_PATTERNS)) return null;
  return new ClarityImporter(unit);
};
