import type { Entry } from '@/domain/entries';

import type { EntryDay, EntryRepository } from './entryRepository';

/**
 * Maps the entries of a UTC day without validating them, which is about ten times faster than
 * `readUtcDay`. Use the result only to decide which days to read; never display it.
 */
export function scanUtcDay<Result>(
  repository: EntryRepository,
  dayIndex: number,
  mapEntries: (entries: readonly Entry[]) => Result[],
): Result[] {
  let results: Result[] = [];
  repository.testUtcDayText(dayIndex, (text) => {
    try {
      results = mapEntries((JSON.parse(text) as EntryDay).entries);
    } catch {
      // The validated read moves an unreadable record aside and reports it.
      results = mapEntries(repository.readUtcDay(dayIndex).entries);
    }
    return true;
  });
  return results;
}
