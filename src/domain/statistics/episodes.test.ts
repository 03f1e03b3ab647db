import fc from 'fast-check';

import { buildReading, buildReadings } from '../../../test/fakes/builders';
import { buildSeries } from '../../../test/fakes/buildSeries';
import { DEFAULT_TEST_TIME_MS as NOW_MS } from '../../../test/fakes/FakeClock';
import { getEffectiveMgdl } from '../glucose';
import type { SensorReading } from '../readings';
import { MINUTE_MS, SECOND_MS } from '../time';
import { type EpisodeKind, findEpisodes, findEpisodesOfKind } from './episodes';
import { STANDARD_TARGET } from './goals';

function findReadingEpisodes(readings: SensorReading[]) {
  return findEpisodes(buildSeries(readings), STANDARD_TARGET);
}

function listDurationsMinutes(readings: SensorReading[]): number[] {
  return findReadingEpisodes(readings).map((episode) => episode.durationMs / MINUTE_MS);
}

/** Writes one character per minute ("B" beyond, "i" inside) and matches the rule as a pattern. */
function findNaiveEpisodes(valuesMgdl: number[], intervalMinutes: number, kind: EpisodeKind) {
  const minuteValues = valuesMgdl.flatMap((valueMgdl) =>
    Array<number>(intervalMinutes).fill(valueMgdl),
  );
  const text = minuteValues
    .map((value) => ((kind === 'low' ? value < 70 : value > 180) ? 'B' : 'i'))
    .join('');
  return Array.from(text.matchAll(/B{15,}(i{1,14}B+)*/g), ({ index, 0: { length } }) => ({
    startMinute: index,
    durationMinutes: length,
    extremeMgdl: Math[kind === 'low' ? 'min' : 'max'](...minuteValues.slice(index, index + length)),
  }));
}

describe('findEpisodes', () => {
  it.each(['low', 'high'] as const)(
    'equals a naive minute-by-minute search for %s episodes',
    (kind) => {
      const runArbitrary = fc.tuple(
        fc.constantFrom(45, 60, 69, 70, 120, 180, 181, 220, 300),
        fc.integer({ min: 1, max: 9 }),
      );
      const runsArbitrary = fc.array(runArbitrary, { minLength: 3, maxLength: 60, size: 'max' });
      fc.assert(
        fc.property(runsArbitrary, fc.constantFrom(1, 3, 5, 15), (runs, intervalMinutes) => {
          const valuesMgdl = runs.flatMap(([valueMgdl, count]) =>
            Array<number>(count).fill(valueMgdl),
          );
          const readings = buildReadings(NOW_MS, valuesMgdl, intervalMinutes);
          const episodes = findEpisodesOfKind(buildSeries(readings), kind, STANDARD_TARGET).map(
            (episode) => ({
              startMinute: (episode.timeMs - readings[0]!.timeMs) / MINUTE_MS,
              durationMinutes: episode.durationMs / MINUTE_MS,
              extremeMgdl: getEffectiveMgdl(episode.extreme),
            }),
          );
          expect(episodes).toEqual(findNaiveEpisodes(valuesMgdl, intervalMinutes, kind));
        }),
      );
    },
  );

  it.each([
    ['10 minutes below is no episode', [100, 69, 69, 100], []],
    ['15 minutes below is an episode', [100, 69, 69, 69, 100], [15]],
    ['70 mg/dL is not low', [70, 70, 70], []],
    ['180 mg/dL is not high', [180, 180, 180], []],
    ['10 minutes inside continues an episode', [60, 60, 60, 90, 90, 60], [30]],
    ['15 minutes inside ends an episode', [60, 60, 60, 90, 90, 90, 60, 60, 60], [15, 15]],
  ])('%s', (_title, valuesMgdl, expectedMinutes) => {
    expect(listDurationsMinutes(buildReadings(NOW_MS, valuesMgdl))).toEqual(expectedMinutes);
  });

  it.each([
    [20, [50]],
    [25, [15, 15]],
  ])('with a gap of %d minutes gives durations %j', (gapMinutes, expectedMinutes) => {
    const laterEndMs = NOW_MS + (gapMinutes + 15) * MINUTE_MS;
    const readings = [
      ...buildReadings(NOW_MS, [60, 60, 60]),
      ...buildReadings(laterEndMs, [60, 60, 60]),
    ];
    expect(listDurationsMinutes(readings)).toEqual(expectedMinutes);
  });

  it('accepts three readings that are 299 seconds apart', () => {
    const readings = [60, 60, 60, 100].map((valueMgdl, index) =>
      buildReading(NOW_MS + index * 299 * SECOND_MS, valueMgdl),
    );
    expect(listDurationsMinutes(readings)).toEqual([15]);
  });

  it('reports a below-range reading as the extreme', () => {
    const readings = [
      ...buildReadings(NOW_MS, [50, 40]),
      buildReading(NOW_MS + 5 * MINUTE_MS, 40, { flag: 'belowRange' }),
    ];
    expect(findReadingEpisodes(readings)[0]?.extreme.flag).toBe('belowRange');
  });
});
