import Papa from 'papaparse';

type Rows = string[][];

function rewriteCsv(text: string, mapRows: (rows: Rows) => Rows, config: Papa.UnparseConfig = {}) {
  const delimiter = text.includes('";"') ? ';' : ',';
  const lines = text.replace(/^\uFEFF/, '').replace(/\r+\n/g, '\n');
  const { data } = Papa.parse<string[]>(lines, { delimiter, skipEmptyLines: true });
  return `${Papa.unparse(mapRows(data), config)}\r\n`;
}

function mapCells(mapCell: (cell: string) => string) {
  return (rows: Rows) => rows.map((row) => row.map(mapCell));
}

const keepRows = (rows: Rows) => rows;

type Forms = Record<string, (text: string) => string>;

/** Ways in which editors save any text file. Each must give the same result as the original. */
export const RESAVED_TEXT_FORMS: Forms = {
  'a byte order mark': (text) => `\uFEFF${text.replace(/^\uFEFF/, '')}`,
  'LF line endings': (text) => text.replace(/\r*\n/g, '\n'),
  'CR line endings': (text) => text.replace(/\r*\n/g, '\r'),
  'CR CR LF line endings': (text) => text.replace(/\r*\n/g, '\r\r\n'),
  'no final line ending': (text) => text.trimEnd(),
};

/** Ways in which people and spreadsheets save a CSV file, with the same requirement. */
export const RESAVED_CSV_FORMS: Forms = {
  ...RESAVED_TEXT_FORMS,
  semicolons: (text) => rewriteCsv(text, keepRows, { delimiter: ';' }),
  tabs: (text) => rewriteCsv(text, keepRows, { delimiter: '\t' }),
  'every cell quoted': (text) => rewriteCsv(text, keepRows, { quotes: true }),
  'a space after each comma': (text) =>
    rewriteCsv(text, keepRows, { delimiter: ', ', quotes: true }),
  'decimal commas': (text) =>
    rewriteCsv(
      text,
      mapCells((cell) => cell.replace(/^(\d+)\.(\d+)$/, '$1,$2')),
      { delimiter: ';' },
    ),
  'upper case': (text) => text.toUpperCase(),
  'empty rows': (text) =>
    rewriteCsv(text, (rows) => rows.flatMap((row) => [row, [], ['', '', '']])),
  'title rows': (text) => rewriteCsv(text, (rows) => [['My glucose; 2026'], [], ...rows]),
  'an added column': (text) => rewriteCsv(text, (rows) => rows.map((row) => [...row, ''])),
  'slashes in dates': (text) =>
    rewriteCsv(
      text,
      mapCells((cell) => cell.replace(/^(\d\d)-(\d\d)-(\d{4})/, '$1/$2/$3')),
    ),
};
