import { BRITISH_LOCALE } from '../../../test/fakes/createFakeAdapters';
import { Formatter } from '../formatter';
import { createGlucoseValue } from '../glucose';
import { DEFAULT_PROFILE_SETTINGS } from '../profile';
import { DAY_MS, HOUR_MS } from '../time';
import { listIntegers } from './aggregates';
import { describePattern } from './descriptions';
import type { Episode } from './episodes';
import { findPatterns } from './patterns';

const FIRST_DAY_INDEX = 20_600;

/** Lows from 02:30 to 03:30 on each of `days`, in a diary with `observedDayCount` days. */
function findNightPatterns(days: number[], observedDayCount: number) {
  const episodes = days.map((day): Episode => ({
    kind: 'low',
    timeMs: (FIRST_DAY_INDEX + day) * DAY_MS + 2.5 * HOUR_MS,
    offsetMinutes: 0,
    durationMs: HOUR_MS,
    extreme: createGlucoseValue(3.2),
  }));
  const dayIndexes = listIntegers(FIRST_DAY_INDEX, FIRST_DAY_INDEX + observedDayCount - 1);
  return findPatterns(
    episodes,
    listIntegers(0, 23).map(() => ({ dayIndexes, percentiles: null })),
  );
}

describe('findPatterns', () => {
  it('states a recurring low once, with its hours and evidence', () => {
    const formatter = new Formatter(BRITISH_LOCALE, DEFAULT_PROFILE_SETTINGS);
    const texts = findNightPatterns([0, 3, 7, 9], 14).map((pattern) =>
      describePattern(pattern, formatter),
    );
    expect(texts).toEqual(['Low between 02:00 and 04:00 on 4 of 14 nights']);
  });

  it('lists the dates of the evidence', () => {
    const expectedDayIndexes = [0, 3, 7].map((day) => FIRST_DAY_INDEX + day);
    expect(findNightPatterns([0, 3, 7], 14)[0]?.dayIndexes).toEqual(expectedDayIndexes);
  });

  it('ignores lows on 2 days', () => {
    expect(findNightPatterns([0, 3], 7)).toEqual([]);
  });

  it('ignores lows on under 20 % of the observed days', () => {
    expect(findNightPatterns([0, 3, 7], 16)).toEqual([]);
  });
});
