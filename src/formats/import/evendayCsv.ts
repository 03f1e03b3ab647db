import type { EntryType } from '@/domain/entries';
import { ENTRY_TYPE_REGISTRY, ENTRY_TYPES } from '@/domain/entryTypes';
import type { ZonedTime } from '@/domain/time';
import { TREND_LABELS } from '@/domain/trend';

import { CellReader } from '../csv/cells';
import { type Column, type CsvUnits, getColumnHeaders, SENSOR_TYPE_LABEL } from '../csv/columns';
import { readEntryValues } from '../csv/entryFields';
import { findGlucoseUnit } from '../text/cellValues';
import { EXPORT_AGAIN_ADVICE, FileRefusal } from '../text/fileRefusal';
import type { CreateCsvImporter } from './csvLayout';

const TYPES_BY_KEYWORD = new Map<string, EntryType | 'sensor'>([
  [SENSOR_TYPE_LABEL.toLowerCase(), 'sensor'],
  ...ENTRY_TYPES.map((type) => [ENTRY_TYPE_REGISTRY[type].label.toLowerCase(), type] as const),
]);

/** A file with fewer of Evenday's columns is taken to be another format. */
const MIN_MATCHING_COLUMN_COUNT = 15;

function getHeaderKey(header: string): string {
  return header.toLowerCase().replace(/[^a-z0-9]/g, '');
}

function readSensorRow(reader: CellReader, time: ZonedTime): void {
  const { row } = reader;
  const previousSkipCount = row.skipCount;
  const glucose = reader.readGlucose();
  const trend = reader.readChoice('trend', TREND_LABELS);
  if (row.skipCount > previousSkipCount) return;
  if (glucose) row.addReading(time, glucose, trend);
  else row.skipValue('noValue');
}

function readEntryRow(reader: CellReader, type: EntryType, time: ZonedTime): void {
  const { row } = reader;
  const previousSkipCount = row.skipCount;
  const values = readEntryValues(type, reader);
  if (row.skipCount > previousSkipCount) return;
  const id = reader.readText('id').trim() || null;
  if (values) row.file.addEntry(time, values, reader.readText('note'), id);
  else row.skipValue('noValue');
}

/** Finds the columns by name, so their order does not matter. */
export const createEvendayImporter: CreateCsvImporter = (headers) => {
  const keys = headers.map(getHeaderKey);
  const units: CsvUnits = {
    unit: findGlucoseUnit(headers.find((header) => header.startsWith('glucose'))) ?? 'mmol',
    weightUnit: keys.includes('weightlb') ? 'lb' : 'kg',
    a1cUnit: keys.includes('hba1cmmolmol') ? 'mmolMol' : 'percent',
  };
  const expectedHeaders = Object.entries(getColumnHeaders(units));
  const missingHeaders = expectedHeaders
    .map(([, header]) => header)
    .filter((header) => !keys.includes(getHeaderKey(header)));
  if (expectedHeaders.length - missingHeaders.length < MIN_MATCHING_COLUMN_COUNT) return null;
  if (missingHeaders.length > 0) {
    throw new FileRefusal(
      `This Evenday file has no “${missingHeaders[0]}” column. ${EXPORT_AGAIN_ADVICE}`,
    );
  }

  const indexes = Object.fromEntries(
    expectedHeaders.map(([column, header]) => [column, keys.indexOf(getHeaderKey(header))]),
  ) as Record<Column, number>;
  return {
    format: 'evenday',
    unit: units.unit,
    getTimestampText: (cells) => cells[indexes.time]?.trim() ?? '',
    readRow(row) {
      const time = row.readTime(row.getText(indexes.time));
      if (!time) return;
      const reader = new CellReader(row, indexes, units);
      const type = TYPES_BY_KEYWORD.get(row.getKeyword(indexes.type));
      if (type === undefined) row.skipValue('unknownType', row.getText(indexes.type));
      else if (type === 'sensor') readSensorRow(reader, time);
      else readEntryRow(reader, type, time);
    },
  };
};
