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

const SEPARATORS = [',', ';', '\t', '|'];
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

/** A quote opens a field only directly after the delimiter, so a space before it is part of that. */
function getDelimiter(separator: string, text: string): string {
  const hasSpace = text.includes(`${separator} "`) && !text.includes(`${separator}"`);
  return hasSpace ? `${separator} ` : separator;
}

function findHeaderRow(text: string, delimiter: string): CsvHeader | null {
  const rows = parseCsvText(text, delimiter).data;
  for (const [index, cells] of rows.entries()) {
    const importer = createImporter(cells);
    if (!importer) continue;
    const titleCells = rows.slice(0, index).flat();
    return { delimiter, rowNumber: index + 1, columnCount: cells.length, titleCells, importer };
  }
  return null;
}

/**
 * Finds the first row that is the header of a known format. Papa Parse's own delimiter detection
 * is misled by title rows and decimal commas.
 */
export function findCsvHeader(leadingText: string): CsvHeader | null {
  const sampleText = leadingText.split('\n', SAMPLE_LINE_COUNT).join('\n');
  for (const separator of SEPARATORS) {
    // The space can also have come from a note, in which case the header does not split at it.
    const header =
      findHeaderRow(sampleText, getDelimiter(separator, sampleText)) ??
      findHeaderRow(sampleText, separator);
    if (header) return header;
  }
  return null;
}
