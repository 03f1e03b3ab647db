import type { PickedFile } from '@/platform/files/fileAccess';

import { readCsvBatches } from '../text/csvRows';
import { type DateOrder, inferDateOrder, parseDate } from '../text/dates';
import { readTextChunks, type ReportProgress } from '../text/textChunks';
import { splitTimestamp, TimestampParser } from '../text/timestamps';
import type { CsvHeader } from './csvHeader';
import { ParsedFile } from './parsedFile';
import type { DateOrderQuestion, ParseOptions, ParseResult } from './parseOptions';
import { RowReader } from './rowReader';

/** Exporters leave out up to this many cells at the end of a complete row. */
const MAX_OMITTED_CELL_COUNT = 2;

function getDateSeparator(dateText: string): string | undefined {
  return /\D/.exec(dateText)?.[0];
}

/** A spreadsheet rewrites the rows' dates but not the title's, which changes the separator. */
function inferTitleDateOrder(header: CsvHeader, rowDateText: string): DateOrder | null {
  for (const cell of header.titleCells) {
    const dateText = splitTimestamp(cell.trim())?.dateText;
    if (dateText && getDateSeparator(dateText) === getDateSeparator(rowDateText)) {
      return inferDateOrder(dateText);
    }
  }
  return null;
}

/** Reads up to the first date that settles the order of day and month for the whole file. */
async function detectDateOrder(
  file: PickedFile,
  header: CsvHeader,
  reportProgress: ReportProgress,
): Promise<DateOrder | DateOrderQuestion> {
  let question: DateOrderQuestion | null = null;
  let previousDateText = '';
  const chunks = readTextChunks(file, () => reportProgress(0));
  for await (const { rows, firstRowNumber } of readCsvBatches(chunks, header.delimiter)) {
    for (const cells of rows.slice(Math.max(0, header.rowNumber + 1 - firstRowNumber))) {
      const dateText = splitTimestamp(header.importer.getTimestampText(cells))?.dateText;
      if (dateText === undefined || dateText === previousDateText) continue;
      previousDateText = dateText;
      const order = inferDateOrder(dateText);
      if (order) return order;

      const dayFirst = parseDate(dateText, 'dayFirst');
      const monthFirst = parseDate(dateText, 'monthFirst');
      if (dayFirst === null || monthFirst === null) continue;
      if (dayFirst !== monthFirst) question ??= { dateText, dayIndexes: { dayFirst, monthFirst } };
      // The year comes first or the month is a name, so the order does not apply.
      else if (!question && /^\d{4}|[a-z]/i.test(dateText)) return 'dayFirst';
    }
  }
  return question ? (inferTitleDateOrder(header, question.dateText) ?? question) : 'dayFirst';
}

function hasText(cell: string): boolean {
  return cell.trim() !== '';
}

export async function parseCsvFile(
  file: PickedFile,
  header: CsvHeader,
  options: ParseOptions,
): Promise<ParseResult> {
  const { importer, columnCount } = header;
  const dateOrder =
    options.dateOrder ?? (await detectDateOrder(file, header, options.reportProgress));
  if (typeof dateOrder !== 'string') return { status: 'needsDateOrder', question: dateOrder };

  const parsedFile = new ParsedFile(importer.format, importer.unit);
  const timestamps = new TimestampParser(options.timeZone, dateOrder);
  const row = new RowReader(parsedFile, timestamps, options.latestTimeMs);
  const batches = readCsvBatches(readTextChunks(file, options.reportProgress), header.delimiter);
  for await (const { rows, firstRowNumber, isTerminated } of batches) {
    rows.forEach((cells, index) => {
      row.cells = cells;
      row.rowNumber = firstRowNumber + index;
      if (row.rowNumber <= header.rowNumber || !cells.some(hasText)) return;
      const isCutOff = !isTerminated && cells.length < columnCount - MAX_OMITTED_CELL_COUNT;
      const hasExtraCells = cells.length > columnCount && cells.slice(columnCount).some(hasText);
      if (isCutOff || hasExtraCells) row.skipValue('misalignedRow');
      else importer.readRow(row);
    });
  }
  return { status: 'parsed', file: parsedFile };
}
