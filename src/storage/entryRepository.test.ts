import { DAY_MS, getUtcDayIndex } from '@/domain/time';

import { buildEntry } from '../../test/fakes/builders';
import { DEFAULT_TEST_TIME_MS as NOW_MS } from '../../test/fakes/FakeClock';
import { openTestRepository } from '../../test/support/openTestRepository';

const TODAY = getUtcDayIndex(NOW_MS);

describe('EntryRepository', () => {
  it('lists an entry under its own local date', () => {
    const { entries } = openTestRepository();
    const entry = buildEntry('meal', { offsetMinutes: 13 * 60 });
    entries.applyChanges({ saved: [entry] });
    expect([
      entries.listLocalDays(TODAY, TODAY),
      entries.listLocalDays(TODAY + 1, TODAY + 1),
    ]).toEqual([[], [entry]]);
  });

  it('stores none of a batch that contains an invalid entry', () => {
    const { entries } = openTestRepository();
    const saved = [buildEntry('meal'), buildEntry('insulin', { units: NaN })];
    expect(() => entries.applyChanges({ saved })).toThrow();
    expect(entries.listUtcDays()).toEqual([]);
  });

  it('knows a deleted entry by its tombstone', () => {
    const { entries } = openTestRepository();
    const entry = buildEntry('weight');
    entries.applyChanges({ saved: [entry] });
    entries.applyChanges({
      tombstones: [{ id: entry.id, timeMs: entry.timeMs, deletedAtMs: NOW_MS }],
    });
    expect(entries.isKnown(entry)).toBe(true);
  });

  it('finds a lab result of any age', () => {
    const { entries } = openTestRepository();
    const labResult = buildEntry('labA1c', { timeMs: NOW_MS - 2000 * DAY_MS });
    entries.applyChanges({ saved: [labResult, buildEntry('meal')] });
    expect(entries.listLabResults()).toEqual([labResult]);
  });

  it('finds the latest day across a long gap', () => {
    const { entries } = openTestRepository();
    entries.applyChanges({ saved: [buildEntry('meal', { timeMs: NOW_MS - 400 * DAY_MS })] });
    expect(entries.findLatestUtcDay(TODAY)).toBe(TODAY - 400);
  });
});
