import { normalizeCell } from '../text/cellValues';
import { parseCsvText } from '../text/csvRows';
import { createClarityImporter } from './clarity';
import type { CreateCsvImporter, CsvImporter } from './csvLayout';
import { createEvendayImporter } from './evendayCsv';
import { createLibreViewImporter } from './libreView';
import { createMySugrImporter } from './mySugr';

const IMPORTER_FACTORIES: CreateCsvImporter[] = [
  createClarityImporter,
  createLibreViewImporter,
  createMySugrImporter,
  createEvendayImporter,
];

/** A delimiter with a space comes first: a quote opens a field only directly after a delimiter. */
const DELIMITERS = [', ', ',', '; ', ';', '\t', '|'];
const SAMPLE_LINE_COUNT = 30;

export interface CsvHeader {
  delimiter: string;
  /** The one-based number of the header row. */
  rowNumber: number;
  columnCount: number;
  /** The cells above the header. */
  titleCells: string[];
  importer: CsvImporter;
}

function createImporter(cells: readonly string[]): CsvImporter | null {
  const headers = cells.map(normalizeCell);
  for (const createFormatImporter of IMPORTER_FACTORIES) {
    const importer = createFormatImporter(headers);
    if (importer) return importer;
  }
  return null;
}

/**
 * Finds the first row that is the header of a known format. Papa Parse's own delimiter detection
 * is misled by title rows and decimal commas.
 */
export function findCsvHeader(leadingText: string): CsvHeader | null {
  const sampleText = leadingText.split('\n', SAMPLE_LINE_COUNT).join('\n');
  let bestHeader: CsvHeader | null = null;
  let bestRowCount = -1;
  for (const delimiter of DELIMITERS) {
    const rows = parseCsvText(sampleText, delimiter).data;
    for (const [index, cells] of rows.entries()) {
      const importer = cells.length > 1 ? createImporter(cells) : null;
      if (!importer) continue;
      const columnCount = cells.length;
      const wideRowCount = rows.filter((row) => row.length > columnCount / 2).length;
      if (wideRowCount > bestRowCount) {
        const titleCells = rows.slice(0, index).flat();
        bestHeader = { delimiter, rowNumber: index + 1, columnCount, titleCells, importer };
        bestRowCount = wideRowCount;
      }
      break;
    }
  }
  return bestHeader;
}
