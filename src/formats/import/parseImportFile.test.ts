import {
  buildClarityCsv,
  buildClarityReadings,
  buildLibreViewCsv,
  CLARITY_HEADER,
} from '../../../test/fakes/exportFiles';
import { FakeClock } from '../../../test/fakes/FakeClock';
import { parseTestFile } from '../../../test/support/parseTestFile';
import { RESAVED_CSV_FORMS } from '../../../test/support/resavedForms';
import { MAX_IMPORT_BYTES, parseImportFile } from './parseImportFile';

const END_TIME = '2026-06-01T08:00:00';
/** Long enough for several chunks. */
const CLEAN_TEXT = buildClarityCsv([
  ...buildClarityReadings(END_TIME, 1000, (timeMs) => 100 + (timeMs % 7)),
  { time: END_TIME, type: 'Insulin', subtype: 'Fast-Acting', insulin: 3.85 },
]);

describe('parseImportFile', () => {
  it.each(Object.entries(RESAVED_CSV_FORMS))(
    'gives the same result with %s',
    async (_, resaveText) => {
      expect(await parseTestFile(resaveText(CLEAN_TEXT))).toEqual(await parseTestFile(CLEAN_TEXT));
    },
  );

  it('keeps multi-line, multi-byte notes whole across chunk boundaries', async () => {
    const note = 'crème 🍰\n"brûlée", 葡萄糖\n'.repeat(9).trim();
    const rows = Array.from({ length: 500 }, () => ({ time: '20-05-2026 08:00', type: 6, note }));
    const { entries } = await parseTestFile(buildLibreViewCsv(rows).replaceAll('\n', '\r\n'));
    expect(entries.map((entry) => entry.note)).toEqual(rows.map(() => note));
  });

  it('skips a last row that was cut off inside its value', async () => {
    const { valuesMgdl, skipCounts } = await parseTestFile(`${CLEAN_TEXT},${END_TIME},EGV,,,,,25`);
    expect(valuesMgdl).not.toContain(25);
    expect(skipCounts).toEqual({ misalignedRow: 1 });
  });

  it('skips rows after latestTimeMs', async () => {
    const latestTimeMs = Date.parse('2026-06-01T07:55:00Z');
    expect((await parseTestFile(CLEAN_TEXT, { latestTimeMs })).skipCounts).toEqual({
      futureTime: 2,
    });
  });

  it.each<[string, string | Uint8Array, RegExp]>([
    ['an empty file', '', /empty/],
    ['a workbook', 'PK\x03\x04data', /workbook/],
    ['a PDF', '%PDF-1.7', /PDF/],
    ['UTF-16 with a byte order mark', Buffer.from(`\uFEFF${CLEAN_TEXT}`, 'utf16le'), /UTF-16/],
    ['UTF-16 without a byte order mark', Buffer.from(CLEAN_TEXT, 'utf16le'), /UTF-16/],
    ['Windows-1252', Buffer.from(`Gerät\n${CLEAN_TEXT}`, 'latin1'), /not UTF-8/],
    ['an unknown layout', 'Date,Glucose\n2026-06-01,110\n', /columns of this file/],
    ['a backup', '{"format":"evenday-backup","version":1}\n', /Restore from backup/],
    [
      'swapped columns',
      CLEAN_TEXT.replace(/(Insulin Value \(u\)),(Carb Value \(grams\))/, '$2,$1'),
      /columns were moved/,
    ],
    [
      'an unclosed quote',
      `${CLARITY_HEADER}\n,${END_TIME},"EGV,,,,,110\n,${END_TIME},EGV,,,,,110\n`,
      /Row 2 has a quotation mark/,
    ],
    [
      'serial dates',
      CLEAN_TEXT.replace(/2026-[\dT:-]+/g, '46174.33'),
      /not readable, first in row 5: “46174.33”/,
    ],
    [
      'mg/dL values under a mmol/L header',
      CLEAN_TEXT.replaceAll('mg/dL', 'mmol/L'),
      /outside the possible range/,
    ],
  ])('refuses %s and names the cause', async (_, content, expectedMessage) => {
    await expect(parseTestFile(content)).rejects.toThrow(expectedMessage);
  });

  it('refuses an oversized file without reading it', async () => {
    const file = { name: 'large.csv', sizeBytes: MAX_IMPORT_BYTES + 1, readBytes: jest.fn() };
    const options = { timeZone: new FakeClock(), latestTimeMs: 0, reportProgress: jest.fn() };
    await expect(parseImportFile(file, options)).rejects.toThrow(/101 MB and the limit is 100 MB/);
    expect(file.readBytes).not.toHaveBeenCalled();
  });
});
