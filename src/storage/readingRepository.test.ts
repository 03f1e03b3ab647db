import fc from 'fast-check';

import { createGlucoseValue } from '@/domain/glucose';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { TRENDS } from '@/domain/trend';

import { buildReading, buildReadings } from '../../test/fakes/builders';
import { InMemoryKeyValueStore } from '../../test/fakes/InMemoryKeyValueStore';
import { openTestRepository } from '../../test/support/openTestRepository';

const MIDNIGHT_MS = Date.parse('2026-06-15T00:00:00Z');
const RANGE = { startMs: MIDNIGHT_MS - 2 * DAY_MS, endMs: MIDNIGHT_MS + 2 * DAY_MS };

function countStored(first, second) {
  const { readings } = openTestRepository();
  readings.addReadings([first]);
  readings.addReadings([second]);
  return readings.listInRange(RANGE).length;
}

describe('ReadingRepository', () => {
  it('returns every field unchanged after a restart', () => {
    const fieldsArbitrary = fc.record({
      offsetMinutes: fc.constantFrom(-480, 0, 345),
      glucose: fc
        .tuple(
          fc.double({ min: 1, max: 33, noNaN: true }),
          fc.constantFrom('normal', 'belowRange', 'aboveRange'),
        )
        .map(([valueMmol, flag]) => createGlucoseValue(valueMmol, flag)),
      trend: fc.constantFrom(null, ...TRENDS),
      origin: fc.constantFrom('a', 'line\nbreak'),
      hasId: fc.boolean(),
    });
    fc.assert(
      fc.property(fc.array(fieldsArbitrary, { maxLength: 40 }), (fieldList) => {
        const expected = fieldList.map(({ hasId, ...fields }, index) => ({
          ...fields,
          timeMs: MIDNIGHT_MS + (index - 10) * 5 * MINUTE_MS,
          externalId: hasId ? `id"${index}` : null,
        }));
        const store = new InMemoryKeyValueStore();
        openTestRepository(store).readings.addReadings([...expected].reverse());
        expect(openTestRepository(store).readings.listInRange(RANGE)).toEqual(expected);
      }),
    );
  });

  it('drops a reading with a known externalId', () => {
    const first = buildReading(MIDNIGHT_MS, 100, { externalId: 'a' });
    expect(
      countStored(first, buildReading(MIDNIGHT_MS + 5 * MINUTE_MS, 120, { externalId: 'a' })),
    ).toBe(1);
  });

  it.each([
    [60, 101, 1],
    [61, 100, 2],
    [0, 102, 2],
    [-30, 100, 1],
  ])(
    'given another origin %i s away at %i mg/dL, stores %i',
    (seconds, valueMgdl, expectedCount) => {
      const second = buildReading(MIDNIGHT_MS + seconds * 1000, valueMgdl, { origin: 'other' });
      expect(countStored(buildReading(MIDNIGHT_MS, 100), second)).toBe(expectedCount);
    },
  );

  it('keeps equal values from a one-minute sensor', () => {
    expect(
      countStored(buildReading(MIDNIGHT_MS, 100), buildReading(MIDNIGHT_MS + MINUTE_MS, 100)),
    ).toBe(2);
  });

  it('drops a repeated reading whose time has a fraction of a second', () => {
    const reading = buildReading(MIDNIGHT_MS + 123.5, 100);
    expect(countStored(reading, reading)).toBe(1);
  });

  it('does not add a deleted reading again', () => {
    const store = new InMemoryKeyValueStore();
    const reading = buildReading(MIDNIGHT_MS, 100);
    openTestRepository(store).readings.addReadings([reading]);
    openTestRepository(store).readings.deleteReadings([reading]);
    expect(openTestRepository(store).readings.addReadings([reading])).toEqual([]);
  });

  it('rejects a value that is not a number', () => {
    expect(() =>
      openTestRepository().readings.addReadings([buildReading(MIDNIGHT_MS, NaN)]),
    ).toThrow('valueMgdl NaN');
  });

  it('ends the last duration of a day at the first reading of the next', () => {
    const { readings } = openTestRepository();
    readings.addReadings(buildReadings(MIDNIGHT_MS - MINUTE_MS, [100, 100, 100]));
    readings.addReadings([buildReading(MIDNIGHT_MS + MINUTE_MS, 100)]);
    expect([...readings.readSeries(RANGE).weights]).toEqual([300, 300, 120, 300]);
  });
});
