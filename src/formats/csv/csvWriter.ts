import Papa from 'papaparse';

import type { Entry } from '@/domain/entries';
import { ENTRY_TYPE_REGISTRY } from '@/domain/entryTypes';
import type { SensorReading } from '@/domain/readings';
import { compareByTime } from '@/domain/time';
import { TREND_LABELS } from '@/domain/trend';

import { formatIsoTimestamp } from '../text/timestamps';
import { type CellFormat, escapeText, formatCellGlucose } from './cells';
import { type Column, getColumnHeaders, RANGE_FLAG_LABELS, SENSOR_TYPE_LABEL } from './columns';
import { type Cells, writeEntryValues } from './entryFields';

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_ENDING = '\r\n';
const SENSOR_CELL_COUNT = 5;

const SOURCE_LABELS: Record<Entry['source'], string> = {
  manual: 'Manual',
  health: 'Health store',
  import: 'Import',
};

/** Formats Evenday's CSV. Spreadsheets expect semicolons wherever decimals have a comma. */
export class CsvWriter {
  private readonly headers: Record<Column, string>;
  private readonly columns: Column[];
  private readonly delimiter: string;
  private readonly sensorRowEnding: string;

  constructor(private readonly format: CellFormat) {
    this.headers = getColumnHeaders(format);
    this.columns = Object.keys(this.headers) as Column[];
    this.delimiter = format.decimalSeparator === ',' ? ';' : ',';
    this.sensorRowEnding =
      this.delimiter.repeat(this.columns.length - SENSOR_CELL_COUNT) + LINE_ENDING;
  }

  formatHeader(): string {
    return BYTE_ORDER_MARK + this.formatCells(this.headers);
  }

  /** One row per record, ascending by time. */
  formatRows(readings: readonly SensorReading[], entries: readonly Entry[]): string {
    return [...readings, ...entries]
      .sort(compareByTime)
      .map((record) => ('type' in record ? this.formatEntry(record) : this.formatReading(record)))
      .join('');
  }

  // These cells never need quotes; Papa Parse would test 30 cells in each of 105,000 rows a year.
  private formatReading(reading: SensorReading): string {
    const cells = [
      formatIsoTimestamp(reading),
      SENSOR_TYPE_LABEL,
      formatCellGlucose(reading.glucose, this.format),
      RANGE_FLAG_LABELS[reading.glucose.flag],
      reading.trend === null ? '' : TREND_LABELS[reading.trend],
    ];
    return cells.join(this.delimiter) + this.sensorRowEnding;
  }

  private formatEntry(entry: Entry): string {
    return this.formatCells({
      time: formatIsoTimestamp(entry),
      type: ENTRY_TYPE_REGISTRY[entry.type].label,
      note: escapeText(entry.note),
      source: SOURCE_LABELS[entry.source],
      id: escapeText(entry.id),
      ...writeEntryValues(entry, this.format),
    });
  }

  private formatCells(cells: Cells): string {
    const row = this.columns.map((column) => cells[column]);
    // Some spreadsheets split at commas, semicolons and tabs alike.
    const quotes = (cell: string) => /[;\t]|\D,|,\D/.test(cell);
    return Papa.unparse([row], { delimiter: this.delimiter, quotes }) + LINE_ENDING;
  }
}
