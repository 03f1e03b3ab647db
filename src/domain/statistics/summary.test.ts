import fc from 'fast-check';

import { buildReading, buildReadings } from '../../../test/fakes/builders';
import { buildSeries } from '../../../test/fakes/buildSeries';
import { DEFAULT_TEST_TIME_MS as NOW_MS } from '../../../test/fakes/FakeClock';
import { MINUTE_MS } from '../time';
import { calculateSum } from './aggregates';
import { evaluateGoals, STANDARD_TARGET } from './goals';
import { formatRangePercent, roundRangePercents, summarizeGlucose } from './summary';

const NO_TIME = { veryLow: 0, low: 0, inRange: 0, high: 0, veryHigh: 0 };

function summarizeValues(valuesMgdl: number[]) {
  return summarizeGlucose(buildSeries(buildReadings(NOW_MS, valuesMgdl)), STANDARD_TARGET);
}

describe('summarizeGlucose', () => {
  it('returns null without readings', () => {
    expect(summarizeValues([])).toBeNull();
  });

  it.each([
    [53, 'veryLow'],
    [54, 'low'],
    [69, 'low'],
    [70, 'inRange'],
    [180, 'inRange'],
    [181, 'high'],
    [250, 'high'],
    [251, 'veryHigh'],
  ])('counts %d mg/dL as %s', (valueMgdl, range) => {
    expect(summarizeValues([valueMgdl])?.rangePercents).toEqual({ ...NO_TIME, [range]: 100 });
  });

  it('returns the sample standard deviation', () => {
    expect(summarizeValues([90, 100, 110])?.sdMgdl).toBeCloseTo(10);
  });

  it('counts a below-range reading as very low when the limit is inside the target', () => {
    const series = buildSeries([buildReading(NOW_MS, 70, { flag: 'belowRange' })]);
    expect(summarizeGlucose(series, STANDARD_TARGET)?.rangePercents.veryLow).toBe(100);
  });

  it('weights an extra scan by the time until the next reading', () => {
    const readings = [
      [0, 100],
      [15, 100],
      [30, 100],
      [42, 200],
      [45, 100],
    ].map(([minute, valueMgdl]) => buildReading(NOW_MS + minute! * MINUTE_MS, valueMgdl!));
    expect(summarizeGlucose(buildSeries(readings), STANDARD_TARGET)?.rangePercents.high).toBe(5);
  });
});

describe('displayed percentages', () => {
  it('sum to 100', () => {
    const valuesArbitrary = fc.array(fc.integer({ min: 40, max: 400 }), { minLength: 1 });
    fc.assert(
      fc.property(valuesArbitrary, (valuesMgdl) => {
        const percents = roundRangePercents(summarizeValues(valuesMgdl)!.rangePercents);
        expect(calculateSum(Object.values(percents))).toBe(100);
      }),
    );
  });

  it('show a short low as "<1 %" instead of 0', () => {
    expect(formatRangePercent({ ...NO_TIME, veryLow: 0.2, inRange: 99.8 }, 'veryLow')).toBe('<1 %');
  });
});

describe('evaluateGoals', () => {
  it('meets no goal at its limit', () => {
    const percents = { veryLow: 1, low: 4, inRange: 70, high: 20, veryHigh: 5 };
    expect(evaluateGoals(percents, STANDARD_TARGET).filter((goal) => goal.isMet)).toEqual([]);
  });

  it('meets all five goals just inside their limits', () => {
    const percents = { veryLow: 0.9, low: 3, inRange: 71.2, high: 20, veryHigh: 4.9 };
    expect(evaluateGoals(percents, STANDARD_TARGET).filter((goal) => goal.isMet)).toHaveLength(5);
  });

  it('returns no goals for a custom target', () => {
    expect(evaluateGoals({ ...NO_TIME, inRange: 100 }, { lowMgdl: 70, highMgdl: 160 })).toEqual([]);
  });
});
