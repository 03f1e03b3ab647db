import fc from 'fast-check';

import { buildReading } from '../../../test/fakes/builders';
import { buildSeries } from '../../../test/fakes/buildSeries';
import type { SensorReading } from '../readings';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { listIntegers } from './aggregates';
import { STANDARD_TARGET } from './goals';
import { calculateHourlyProfile } from './hourlyProfile';
import { getSeriesTimeMs, type GlucoseSeries } from './series';
import { summarizeGlucose } from './summary';

const START_MS = Date.parse('2026-06-01T00:00:00Z');

/** About a week of readings at irregular whole minutes, with one change of time zone. */
const seriesArbitrary = fc
  .record({
    steps: fc.array(
      fc.tuple(fc.constantFrom(2, 10, 15, 15, 15, 15, 40), fc.integer({ min: 40, max: 400 })),
      { minLength: 550, maxLength: 700 },
    ),
    offsets: fc.tuple(fc.constantFrom(-480, 0, 345), fc.constantFrom(-420, 0, 60)),
  })
  .map(({ steps, offsets }) => {
    let timeMs = START_MS;
    return buildSeries(
      steps.map(([minutes, valueMgdl], index) => {
        timeMs += minutes * MINUTE_MS;
        return buildReading(timeMs, valueMgdl, { offsetMinutes: offsets[index < 200 ? 0 : 1] });
      }),
    );
  });

/** Repeats each value once per minute of its weight, sorts, and takes the nearest rank. */
function calculateNaivePercentiles(series: GlucoseSeries, hour: number) {
  const minuteValues: number[] = [];
  const dates = new Set<string>();
  series.valuesMgdl.forEach((valueMgdl, index) => {
    const localDate = new Date(
      getSeriesTimeMs(series, index) + series.offsetsMinutes[index]! * 60_000,
    );
    if (localDate.getUTCHours() !== hour) return;
    dates.add(localDate.toISOString().slice(0, 10));
    minuteValues.push(...Array<number>(series.weights[index]! / 60).fill(valueMgdl));
  });
  if (dates.size < 5 || minuteValues.length < 120) return null;
  minuteValues.sort((first, second) => first - second);
  const [p5, p25, p50, p75, p95] = [5, 25, 50, 75, 95].map(
    (rank) => minuteValues[Math.ceil((minuteValues.length * rank) / 100) - 1],
  );
  return { p5, p25, p50, p75, p95 };
}

/** Five-minute readings from 08:00 to 08:55 UTC on each of `dayCount` days. */
function calculateMorningHours(dayCount: number, overrides: Partial<SensorReading> = {}) {
  const readings = listIntegers(0, dayCount - 1).flatMap((day) =>
    listIntegers(0, 11).map((step) =>
      buildReading(START_MS + day * DAY_MS + 8 * HOUR_MS + step * 5 * MINUTE_MS, 100, overrides),
    ),
  );
  const { hours } = calculateHourlyProfile(buildSeries(readings), STANDARD_TARGET)!;
  return listIntegers(0, 23).filter((hour) => hours[hour]!.percentiles !== null);
}

describe('calculateHourlyProfile', () => {
  it('equals a naive sort of every covered minute', () => {
    fc.assert(
      fc.property(seriesArbitrary, (series) => {
        const { hours } = calculateHourlyProfile(series, STANDARD_TARGET)!;
        const expectedPercentiles = listIntegers(0, 23).map((hour) =>
          calculateNaivePercentiles(series, hour),
        );
        expect(hours.map((hour) => hour.percentiles)).toEqual(expectedPercentiles);
      }),
      { numRuns: 40 },
    );
  });

  it('returns the same summary as summarizeGlucose', () => {
    fc.assert(
      fc.property(seriesArbitrary, (series) => {
        expect(calculateHourlyProfile(series, STANDARD_TARGET)?.summary).toEqual(
          summarizeGlucose(series, STANDARD_TARGET),
        );
      }),
      { numRuns: 20 },
    );
  });

  it('leaves an hour with readings on 4 days empty', () => {
    expect(calculateMorningHours(4)).toEqual([]);
  });

  it('fills an hour with readings on 5 days', () => {
    expect(calculateMorningHours(5)).toEqual([8]);
  });

  it('uses the local hour of each reading', () => {
    expect(calculateMorningHours(5, { offsetMinutes: -540 })).toEqual([23]);
  });

  it('returns null without readings', () => {
    expect(calculateHourlyProfile(buildSeries([]), STANDARD_TARGET)).toBeNull();
  });
});
