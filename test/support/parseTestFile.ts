import { getEffectiveMgdl } from '@/domain/glucose';
import { compareByTime } from '@/domain/time';
import { parseImportFile } from '@/formats/import/parseImportFile';
import type { ParseOptions } from '@/formats/import/parseOptions';

import { FakeClock } from '../fakes/FakeClock';
import { buildPickedFile } from '../fakes/FakeFileAccess';

export function runParser(content: string | Uint8Array, options: Partial<ParseOptions> = {}) {
  return parseImportFile(buildPickedFile(content), {
    timeZone: new FakeClock(),
    latestTimeMs: Infinity,
    reportProgress: async () => undefined,
    ...options,
  });
}

/** Parses `content` and lists its rows by time. Rejects when the date order is ambiguous. */
export async function parseTestFile(content: string | Uint8Array, options?: Partial<ParseOptions>) {
  const result = await runParser(content, options);
  if (result.status !== 'parsed') throw new Error(`Unexpected parse status ${result.status}`);
  const { format, unit, readingsByDay, entriesByDay, skippedRows } = result.file;
  const readings = [...readingsByDay.values()].flat().sort(compareByTime);
  const entries = [...entriesByDay.values()].flat().sort(compareByTime);
  return {
    format,
    unit,
    readings,
    entries,
    valuesMgdl: readings.map(({ glucose }) => getEffectiveMgdl(glucose)),
    entryValues: entries.map(({ values }) => values),
    skipCounts: Object.fromEntries([...skippedRows].map(([reason, { count }]) => [reason, count])),
  };
}
