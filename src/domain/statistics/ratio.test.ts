import { buildEntry } from '../../../test/fakes/builders';
import { type Entry, type EntryOf } from '../entries';
import { createGlucoseValue } from '../glucose';
import { compareByTime, DAY_MS, getLocalDayIndex, MINUTE_MS } from '../time';
import { convertMgdlToMmol } from '../units';
import { createManualSeriesFromEntries } from './insights';
import { calculateRatios } from './ratio';
import { allocateSeries } from './series';

const parseTime = (time: string) => Date.parse(`2026-06-10T${time}Z`);
const buildMeal = (time: string, overrides: Partial<EntryOf<'meal'>> = {}) =>
  buildEntry('meal', { timeMs: parseTime(time), carbsG: 60, ...overrides });
const buildBolus = (time: string, overrides: Partial<EntryOf<'insulin'>> = {}) =>
  buildEntry('insulin', { timeMs: parseTime(time), units: 6, ...overrides });
const buildGlucose = (time: string, valueMgdl: number) =>
  buildEntry('glucose', {
    timeMs: parseTime(time),
    glucose: createGlucoseValue(convertMgdlToMmol(valueMgdl)),
  });

function repeatDaily(entries: Entry[], dayCount: number): Entry[] {
  return Array.from({ length: dayCount }).flatMap((_, day) =>
    entries.map((entry) => ({ ...entry, timeMs: entry.timeMs + day * DAY_MS })),
  );
}

function calculateBlocks(entries: Entry[], firstDayIndex = 0) {
  const sortedEntries = [...entries].sort(compareByTime);
  const sources = {
    sensor: allocateSeries(0),
    manual: createManualSeriesFromEntries(sortedEntries),
  };
  return calculateRatios(sortedEntries, sources, firstDayIndex);
}

const calculateBreakfast = (entries: Entry[]) => calculateBlocks(entries)[0]!;

describe('pairing', () => {
  it.each([
    ['07:30', 1],
    ['07:29:59', 0],
    ['08:30', 1],
    ['08:30:01', 0],
  ])('of a meal at 08:00 with a bolus at %s gives %d pairs', (time, expectedCount) => {
    expect(calculateBreakfast([buildMeal('08:00'), buildBolus(time)]).pairs).toHaveLength(
      expectedCount,
    );
  });

  it.each([
    ['04:59', 'night'],
    ['05:00', 'breakfast'],
    ['10:59', 'breakfast'],
    ['11:00', 'lunch'],
    ['16:00', 'dinner'],
    ['22:00', 'night'],
  ])('puts a meal at %s in %s', (time, expectedBlock) => {
    const blocks = calculateBlocks([buildMeal(time), buildBolus(time)]);
    expect(blocks.find(({ pairs }) => pairs.length > 0)?.block).toBe(expectedBlock);
  });

  it('puts a group in the block of its first meal', () => {
    const { pairs } = calculateBreakfast([
      buildMeal('10:50'),
      buildBolus('11:00'),
      buildMeal('11:10'),
    ]);
    expect(pairs).toMatchObject([{ carbsG: 120, bolusUnits: 6 }]);
  });

  it('adds up a split bolus', () => {
    const { pairs } = calculateBreakfast([
      buildBolus('07:45'),
      buildMeal('08:00'),
      buildBolus('08:20'),
    ]);
    expect(pairs).toMatchObject([{ carbsG: 60, bolusUnits: 12 }]);
  });

  it('leaves out a second meal that has no bolus within 30 minutes', () => {
    const { pairs } = calculateBreakfast([
      buildBolus('07:45'),
      buildMeal('08:00'),
      buildMeal('08:25'),
    ]);
    expect(pairs).toMatchObject([{ carbsG: 60 }]);
  });

  it.each<[string, Entry[]]>([
    ['a correction', [buildMeal('08:00'), buildBolus('08:00', { kind: 'correction' })]],
    ['a basal dose', [buildMeal('08:00'), buildBolus('08:00', { kind: 'basal' })]],
    ['a mixed insulin', [buildMeal('08:00'), buildBolus('08:00', { insulinKind: 'mixed' })]],
    ['a dose of 0 u', [buildMeal('08:00'), buildBolus('08:00', { units: 0 })]],
    ['a meal of 0 g', [buildMeal('08:00', { carbsG: 0 }), buildBolus('08:00')]],
    ['a low treatment', [buildMeal('08:00', { isLowTreatment: true }), buildBolus('08:00')]],
  ])('excludes %s', (_title, entries) => {
    expect(calculateBreakfast(entries).pairs).toEqual([]);
  });

  it('keeps a bolus from before the first date with its meal', () => {
    const meal = buildMeal('00:10');
    const bolus = buildBolus('00:10', { timeMs: meal.timeMs - 20 * MINUTE_MS });
    const night = calculateBlocks([bolus, meal], getLocalDayIndex(meal))[3];
    expect(night?.pairs).toHaveLength(1);
  });
});

describe('gramsPerUnit', () => {
  const pair = [buildMeal('08:00'), buildBolus('08:00')];

  it('is null with 2 pairs', () => {
    expect(calculateBreakfast(repeatDaily(pair, 2)).gramsPerUnit).toBeNull();
  });

  it('divides the sums instead of averaging the ratios', () => {
    const entries = [
      ...repeatDaily(pair, 2),
      buildMeal('10:00', { carbsG: 20 }),
      buildBolus('10:00', { units: 8 }),
    ];
    expect(calculateBreakfast(entries).gramsPerUnit).toBe(7);
  });
});

describe('outcome', () => {
  const measuredPair = [
    buildGlucose('07:55', 100),
    buildMeal('08:00'),
    buildBolus('08:00'),
    buildGlucose('11:10', 150),
  ];

  it('has the glucose before and 3 hours after', () => {
    const { outcome } = calculateBreakfast(repeatDaily(measuredPair, 3));
    expect(outcome).toEqual({ pairCount: 3, beforeMgdl: 100, afterMgdl: 150 });
  });

  it.each([
    ['10:59', 3],
    ['11:00', 4],
  ])('with more food at %s on one of 4 days counts %d pairs', (time, expectedCount) => {
    const { outcome } = calculateBreakfast([...repeatDaily(measuredPair, 4), buildMeal(time)]);
    expect(outcome?.pairCount).toBe(expectedCount);
  });

  it('is null when no reading lies within 30 minutes of the third hour', () => {
    const entries = [...measuredPair.slice(0, 3), buildGlucose('11:31', 150)];
    expect(calculateBreakfast(repeatDaily(entries, 3)).outcome).toBeNull();
  });
});
