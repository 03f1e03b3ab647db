import Papa from 'papaparse';

import { EXPORT_AGAIN_ADVICE, FileRefusal } from './fileRefusal';

/** An open quote is taken to be unterminated once this much text follows it. */
const MAX_QUOTED_LENGTH = 128 * 1024;

export interface CsvBatch {
  rows: string[][];
  /** The one-based number of `rows[0]`, as a spreadsheet shows it. */
  firstRowNumber: number;
  /** False for a last row without a line ending, which may have been cut off. */
  isTerminated: boolean;
}

export function parseCsvText(text: string, delimiter: string) {
  return Papa.parse<string[]>(text, { delimiter, newline: '\n' });
}

function createQuoteRefusal(rowNumber: number): FileRefusal {
  return new FileRefusal(
    `Row ${rowNumber} has a quotation mark that is not closed, so the file is damaged or incomplete. ${EXPORT_AGAIN_ADVICE}`,
  );
}

/** Parses `chunks` in batches of whole rows. Refuses a malformed quote, which would merge rows. */
export async function* readCsvBatches(
  chunks: AsyncIterable<string>,
  delimiter: string,
): AsyncGenerator<CsvBatch> {
  let pendingText = '';
  let firstRowNumber = 1;
  for await (const chunk of chunks) {
    pendingText += chunk;
    const endIndex = pendingText.lastIndexOf('\n');
    const { data, errors } = parseCsvText(pendingText.slice(0, endIndex + 1), delimiter);
    const [error] = errors;
    const isRowIncomplete = endIndex === -1 || error?.code === 'MissingQuotes';
    if (isRowIncomplete && pendingText.length <= MAX_QUOTED_LENGTH) continue;
    if (isRowIncomplete || error) throw createQuoteRefusal(firstRowNumber + (error?.row ?? 0));

    // Papa Parse reports an empty row after the final line ending.
    const rows = data.slice(0, -1);
    yield { rows, firstRowNumber, isTerminated: true };
    firstRowNumber += rows.length;
    pendingText = pendingText.slice(endIndex + 1);
  }
  const { data, errors } = parseCsvText(pendingText, delimiter);
  if (errors[0]) throw createQuoteRefusal(firstRowNumber + (errors[0].row ?? 0));
  yield { rows: data.slice(0, -1), firstRowNumber, isTerminated: true };
  yield {
    rows: data.slice(-1),
    firstRowNumber: firstRowNumber + data.length - 1,
    isTerminated: false,
  };
}
