import type { EntryType } from '@/domain/entries';
import { DAY_MS, getUtcDayIndex, HOUR_MS, MINUTE_MS } from '@/domain/time';

import { buildEntry, buildReading, buildReadings } from '../../test/fakes/builders';
import { DEFAULT_TEST_TIME_MS as NOON_MS } from '../../test/fakes/FakeClock';
import { startTestServices } from '../../test/fakes/startTestServices';
import type { Services } from './services';

const TODAY = getUtcDayIndex(NOON_MS);

let services: Services;

beforeEach(async () => {
  ({ services } = await startTestServices());
});

function listRows(dayIndex = TODAY) {
  return services.diaryList.readDay(dayIndex)?.rows ?? [];
}

function listLows(dayIndex = TODAY) {
  return listRows(dayIndex).flatMap((row) => (row.kind === 'low' ? [row.low] : []));
}

describe('readDay', () => {
  it('returns null for a day without records', () => {
    expect(services.diaryList.readDay(TODAY)).toBeNull();
  });

  it('lists the sensor summary, then entries and lows from newest to oldest', () => {
    services.repository.readings.addReadings([buildReading(NOON_MS - HOUR_MS, 60)]);
    services.diary.addEntries([
      buildEntry('meal', { timeMs: NOON_MS - 2 * HOUR_MS }),
      buildEntry('insulin', { timeMs: NOON_MS }),
    ]);

    expect(listRows()).toMatchObject([
      { kind: 'sensor' },
      { entry: { type: 'insulin' } },
      { kind: 'low' },
      { entry: { type: 'meal' } },
    ]);
  });

  it('sums bolus, correction and basal units', () => {
    services.diary.addEntries([
      buildEntry('insulin', { kind: 'bolus', units: 6 }),
      buildEntry('insulin', { kind: 'correction', units: 1.5 }),
      buildEntry('insulin', { kind: 'basal', units: 18 }),
    ]);

    expect(services.diaryList.readDay(TODAY)?.insulinUnits).toBe(25.5);
  });

  it('has no insulin total on a day without doses', () => {
    services.diary.addEntries([buildEntry('meal', { carbsG: 0 })]);

    expect(services.diaryList.readDay(TODAY)).toMatchObject({ insulinUnits: null, carbsG: 0 });
  });

  it('groups an entry by the local date on which it was made', () => {
    const timeMs = TODAY * DAY_MS + 3 * HOUR_MS;
    services.diary.addEntries([buildEntry('meal', { timeMs, offsetMinutes: -420 })]);

    expect([listRows(TODAY - 1).length, listRows(TODAY).length]).toEqual([1, 0]);
  });

  it('lists a single reading of 69 mg/dL as a low', () => {
    services.repository.readings.addReadings(buildReadings(NOON_MS, [90, 69, 90]));

    expect(listLows()).toMatchObject([{ timeMs: NOON_MS - 5 * MINUTE_MS }]);
  });

  it('lists no low for 70 mg/dL', () => {
    services.repository.readings.addReadings(buildReadings(NOON_MS, [90, 70, 90]));

    expect(listLows()).toEqual([]);
  });

  it('joins lows with less than 15 minutes between them', () => {
    services.repository.readings.addReadings(buildReadings(NOON_MS, [65, 72, 72, 65]));

    expect(listLows()).toMatchObject([{ durationMs: 20 * MINUTE_MS }]);
  });

  it('separates lows with 15 minutes between them', () => {
    services.repository.readings.addReadings(buildReadings(NOON_MS, [65, 72, 72, 72, 65]));

    expect(listLows()).toHaveLength(2);
  });

  it('prefers a below-range reading as the lowest value', () => {
    services.repository.readings.addReadings([
      buildReading(NOON_MS - 5 * MINUTE_MS, 40),
      buildReading(NOON_MS, 40, { flag: 'belowRange' }),
    ]);

    expect(listLows()).toMatchObject([{ extreme: { flag: 'belowRange' } }]);
  });

  it('lists a low that crosses midnight once, on the day of its start', () => {
    const endMs = TODAY * DAY_MS + 5 * MINUTE_MS;
    services.repository.readings.addReadings(buildReadings(endMs, [65, 60, 55, 60]));

    expect(listLows(TODAY - 1)).toMatchObject([{ durationMs: 20 * MINUTE_MS }]);
    expect(listLows(TODAY)).toEqual([]);
  });
});

describe('scanEntryTypes', () => {
  it('reports each stored type once, the most recent first', async () => {
    services.diary.addEntries([
      buildEntry('meal'),
      buildEntry('meal', { timeMs: NOON_MS - DAY_MS }),
      buildEntry('labA1c', { timeMs: NOON_MS - 900 * DAY_MS }),
    ]);
    const types: EntryType[] = [];

    await services.diaryList.scanEntryTypes((type) => types.push(type));

    expect(types).toEqual(['meal', 'labA1c']);
  });
});
