import Papa from 'papaparse';

import { buildEntry } from '../fakes/builders';
import { startTestServices } from '../fakes/startTestServices';
import {
  createBackupText,
  exportCsvText,
  listAllEntries,
  restoreText,
  readDiaryState,
} from '../support/fileTransfers';

const ENTRY_A = buildEntry('meal', { id: 'A' });
const ENTRY_B = buildEntry('insulin', { id: 'B' });
const ENTRY_C = buildEntry('glucose', { id: 'C' });

async function startWithEntries(...entries: ReturnType<typeof buildEntry>[]) {
  const started = await startTestServices();
  started.services.diary.addEntries(entries);
  return started;
}

describe('backup regressions', () => {
  it('holds A, B and C once each after restoring A and B twice onto B and C', async () => {
    const text = await createBackupText(await startWithEntries(ENTRY_A, ENTRY_B));
    const { services } = await startWithEntries(ENTRY_B, ENTRY_C);
    await restoreText(services, text);
    await restoreText(services, text);
    expect(
      listAllEntries(services)
        .map(({ id }) => id)
        .sort(),
    ).toEqual(['A', 'B', 'C']);
  });

  it('refuses a file truncated at any byte and leaves the diary unchanged', async () => {
    const text = (await createBackupText(await startWithEntries(ENTRY_A, ENTRY_B))).trimEnd();
    const { services } = await startWithEntries(ENTRY_C);
    const initialState = readDiaryState(services);
    for (let length = text.indexOf('"version"'); length < text.length; length++) {
      await expect(restoreText(services, text.slice(0, length))).rejects.toThrow(
        /incomplete or damaged/,
      );
    }
    expect(readDiaryState(services)).toEqual(initialState);
  }, 60_000);
});

describe('CSV regressions', () => {
  async function exportNoteCells(note: string) {
    const text = await exportCsvText(await startWithEntries(buildEntry('note', { note })));
    const { data, errors } = Papa.parse<{ Note: string }>(text, {
      header: true,
      skipEmptyLines: true,
    });
    expect(errors).toEqual([]);
    return data.map((row) => row.Note);
  }

  it('writes a note with a comma, a quote and a line break as one cell', async () => {
    const note = 'Pizza, "large"\nshared';
    expect(await exportNoteCells(note)).toEqual([note]);
  });

  it.each(['=1+1', '=A1\nsecond line', '+1', '-2 units', '@home', ' =1', '1/2'])(
    'writes the note %j as text',
    async (note) => {
      expect(await exportNoteCells(note)).toEqual([`'${note}`]);
    },
  );
});
