import fc from 'fast-check';

import type { Entry } from '@/domain/entries';
import { DAY_MS, getLocalDayIndex, getUtcDayIndex, MINUTE_MS } from '@/domain/time';

import { buildEntry, buildReading } from '../../../test/fakes/builders';
import { DEFAULT_TEST_TIME_MS as NOON_MS } from '../../../test/fakes/FakeClock';
import { startTestServices } from '../../../test/fakes/startTestServices';
import { type DiaryFilter, UNFILTERED } from './diaryDay';
import type { DiaryPager } from './diaryPager';

const TODAY = getUtcDayIndex(NOON_MS);

async function openPager(entries: Entry[], filter: Partial<DiaryFilter> = {}) {
  const { services, fakes } = await startTestServices();
  services.diary.addEntries(entries);
  const createPager = () => services.diaryList.createPager({ ...UNFILTERED, ...filter });
  return { services, fakes, createPager, pager: createPager() };
}

function buildDailyMeals(dayCount: number): Entry[] {
  return Array.from({ length: dayCount }, (_, age) =>
    buildEntry('meal', { timeMs: NOON_MS - age * DAY_MS }),
  );
}

async function loadAllPages(pager: DiaryPager) {
  await pager.reloadPages();
  while (pager.pages.getState().status === 'partial') await pager.loadNextPage();
}

function listRows(pager: DiaryPager) {
  return pager.pages.getState().days.flatMap((day) => day.rows);
}

function listEntryIds(pager: DiaryPager): string[] {
  return listRows(pager).flatMap((row) => (row.kind === 'entry' ? [row.entry.id] : []));
}

describe('paging', () => {
  it('is complete at once for an empty diary', async () => {
    const { pager } = await openPager([]);

    expect(pager.pages.getState()).toEqual({ days: [], status: 'complete' });
  });

  it('reads as many records for the first page of five years as for 20 days', async () => {
    const countReads = async (dayCount: number) => {
      const { fakes, createPager } = await openPager(buildDailyMeals(dayCount));
      const spies = [jest.spyOn(fakes.store, 'getString'), jest.spyOn(fakes.store, 'getAllKeys')];
      createPager();
      return spies.map((spy) => spy.mock.calls.length);
    };

    expect(await countReads(1826)).toEqual(await countReads(20));
  });

  it('adds 30 rows with each page', async () => {
    const { pager } = await openPager(buildDailyMeals(100));
    await pager.reloadPages();

    await pager.loadNextPage();

    expect(listRows(pager)).toHaveLength(60);
  });

  it('lists every entry once, on its local date, for any offsets and gaps', async () => {
    const timeArbitrary = fc.record({
      timeMs: fc
        .tuple(
          fc.oneof(fc.integer({ min: -3, max: 3 }), fc.integer({ min: -900, max: 60 })),
          fc.nat(1439),
        )
        .map(([dayOffset, minute]) => (TODAY + dayOffset) * DAY_MS + minute * MINUTE_MS),
      offsetMinutes: fc.integer({ min: -720, max: 840 }),
    });
    const typeArbitrary = fc.constantFrom(null, 'meal' as const);

    await fc.assert(
      fc.asyncProperty(
        fc.array(timeArbitrary, { maxLength: 50, size: 'max' }),
        typeArbitrary,
        async (times, type) => {
          const entries = times.map((time) => buildEntry('meal', time));
          const { pager } = await openPager(entries, { type });
          await loadAllPages(pager);

          const listed = listRows(pager).map(
            (row) => row.kind === 'entry' && `${row.dayIndex} ${row.entry.id}`,
          );
          const expected = entries.map((entry) => `${getLocalDayIndex(entry)} ${entry.id}`);
          expect(listed.sort()).toEqual(expected.sort());
        },
      ),
      { numRuns: 50 },
    );
  });

  it('starts at newestDayIndex', async () => {
    const { pager } = await openPager(buildDailyMeals(10), { newestDayIndex: TODAY - 4 });
    await loadAllPages(pager);

    expect(pager.pages.getState().days[0]?.dayIndex).toBe(TODAY - 4);
  });

  it('lists a day that has only sensor readings', async () => {
    const { services, pager } = await openPager([]);
    services.repository.readings.addReadings([buildReading(NOON_MS - 400 * DAY_MS, 120)]);
    await loadAllPages(pager);

    expect(listRows(pager)).toMatchObject([{ kind: 'sensor', dayIndex: TODAY - 400 }]);
  });
});

describe('filters', () => {
  it('combines the search with the type', async () => {
    const meal = buildEntry('meal', { note: 'Pizza night' });
    const dose = buildEntry('insulin', { note: 'For the pizza' });
    const { pager } = await openPager([meal, dose, buildEntry('meal')], {
      type: 'meal',
      searchText: 'pizza',
    });

    expect(listEntryIds(pager)).toEqual([meal.id]);
  });

  it('has no totals during a search', async () => {
    const { pager } = await openPager([buildEntry('meal', { note: 'Pizza' })], {
      searchText: 'pizza',
    });

    expect(pager.pages.getState().days).toMatchObject([{ carbsG: null }]);
  });

  it.each([
    ['glucose', ['sensor', 'low']],
    ['meal', []],
  ] as const)('lists, for the %s filter, the sensor rows %j', async (type, expectedKinds) => {
    const { services, createPager } = await openPager([], { type });
    services.repository.readings.addReadings([buildReading(NOON_MS, 55)]);

    expect(listRows(createPager()).map((row) => row.kind)).toEqual(expectedKinds);
  });

  it('finds a match five years back', async () => {
    const match = buildEntry('note', { note: 'Diagnosis', timeMs: NOON_MS - 1826 * DAY_MS });
    const { pager } = await openPager([...buildDailyMeals(1826), match], {
      searchText: 'diagnosis',
    });
    await pager.reloadPages();

    expect(listEntryIds(pager)).toEqual([match.id]);
  });

  it('yields at least once per 100 searched days', async () => {
    const { fakes, pager } = await openPager(buildDailyMeals(1000), { searchText: 'absent' });
    const yieldSpy = jest.spyOn(fakes.clock, 'yieldToEventLoop');

    await pager.reloadPages();

    expect(yieldSpy.mock.calls.length).toBeGreaterThanOrEqual(10);
  });

  it('searches past an unreadable record', async () => {
    const match = buildEntry('note', { note: 'Holiday', timeMs: NOON_MS - 5 * DAY_MS });
    const { fakes, createPager } = await openPager([match], { searchText: 'holiday' });
    fakes.store.set(`entries/${TODAY - 1}`, '{"entries":[');

    expect(listEntryIds(createPager())).toEqual([match.id]);
  });
});

describe('startUpdates', () => {
  it('removes a deleted entry before deleteEntries returns', async () => {
    const meals = buildDailyMeals(3);
    const { services, pager } = await openPager(meals);
    pager.startUpdates();

    services.diary.deleteEntries(meals.slice(0, 1));

    expect(listEntryIds(pager)).toEqual(meals.slice(1).map((meal) => meal.id));
  });

  it('adds a new sensor low', async () => {
    const { services, pager } = await openPager([]);
    pager.startUpdates();

    services.repository.readings.addReadings([buildReading(NOON_MS, 55)]);

    expect(listRows(pager).map((row) => row.kind)).toContain('low');
  });

  it('keeps the loaded days while a reload is in progress', async () => {
    const { services, pager } = await openPager(buildDailyMeals(90));
    await loadAllPages(pager);
    pager.startUpdates();

    services.diary.addEntries([buildEntry('note', { note: 'New' })]);

    expect(pager.pages.getState()).toMatchObject({ status: 'loading', days: { length: 90 } });
  });

  it('keeps its pages when it starts again and nothing has changed', async () => {
    const { pager } = await openPager(buildDailyMeals(3));
    const stopUpdates = pager.startUpdates();
    stopUpdates();
    const pages = pager.pages.getState();

    pager.startUpdates();

    expect(pager.pages.getState()).toBe(pages);
  });

  it('shows a change that was made while it was stopped', async () => {
    const { services, pager } = await openPager([]);
    const meal = buildEntry('meal');
    const stopUpdates = pager.startUpdates();
    stopUpdates();
    services.diary.addEntries([meal]);

    pager.startUpdates();

    expect(listEntryIds(pager)).toEqual([meal.id]);
  });

  it('ignores changes after it is stopped', async () => {
    const { services, pager } = await openPager([]);
    const stopUpdates = pager.startUpdates();

    stopUpdates();
    services.diary.addEntries([buildEntry('meal')]);

    expect(listRows(pager)).toEqual([]);
  });
});
