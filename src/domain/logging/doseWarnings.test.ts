import { buildEntry } from '../../../test/fakes/builders';
import { DEFAULT_TEST_TIME_MS as NOW_MS } from '../../../test/fakes/FakeClock';
import type { DoseKind } from '../entries';
import { HOUR_MS } from '../time';
import { listDoseWarnings } from './doseWarnings';

const buildDose = (kind: DoseKind, units: number, hoursAgo = 0) =>
  buildEntry('insulin', { kind, units, timeMs: NOW_MS - hoursAgo * HOUR_MS });

const buildBasalHistory = (hoursAgo: number[]) =>
  hoursAgo.map((hours) => buildDose('basal', 18, hours));

const listKinds = (...parameters: Parameters<typeof listDoseWarnings>) =>
  listDoseWarnings(...parameters).map(({ kind }) => kind);

const BOLUS_HISTORY = [
  buildDose('bolus', 4, 30),
  buildDose('bolus', 5, 20),
  buildDose('bolus', 9, 5),
];

describe('large dose', () => {
  it('warns from three times the median', () => {
    expect(listDoseWarnings(buildDose('bolus', 14.5), BOLUS_HISTORY)).toEqual([]);
    expect(listDoseWarnings(buildDose('bolus', 15), BOLUS_HISTORY)).toMatchObject([
      { kind: 'largeDose', usualUnits: 5 },
    ]);
  });

  it('does not compare a basal dose with boluses', () => {
    expect(listKinds(buildDose('basal', 20), BOLUS_HISTORY)).toEqual([]);
  });

  it('compares a first correction with boluses', () => {
    expect(listKinds(buildDose('correction', 20), BOLUS_HISTORY)).toEqual(['largeDose']);
  });

  it('needs three earlier doses', () => {
    expect(listKinds(buildDose('bolus', 45), BOLUS_HISTORY.slice(1))).toEqual([]);
  });

  it('does not ask again when an edit keeps the amount', () => {
    const dose = buildDose('bolus', 45);
    expect(listKinds({ ...dose, note: 'Feast' }, [...BOLUS_HISTORY, dose], dose)).toEqual([]);
  });
});

describe('second basal dose', () => {
  it.each([
    ['the only other dose was 11 hours ago', [11], ['secondBasal']],
    ['the only other dose was 12 hours ago', [12], []],
    ['a daily dose was taken 9 hours ago', [81, 57, 33, 9], ['secondBasal']],
    ['a twice-daily dose was taken 9 hours ago', [48, 33, 24, 9], []],
    ['a twice-daily dose was taken 2 hours ago', [38, 26, 14, 2], ['secondBasal']],
    ['a weekly dose was taken a day ago', [528, 360, 192, 24], ['secondBasal']],
    ['a dose is already logged an hour later', [-1], ['secondBasal']],
  ])('when %s', (_title, hoursAgo, expectedKinds) => {
    expect(listKinds(buildDose('basal', 18), buildBasalHistory(hoursAgo))).toEqual(expectedKinds);
  });

  it('does not compare a moved dose with its own stored version', () => {
    const dose = buildDose('basal', 18);
    expect(listKinds({ ...dose, timeMs: NOW_MS - HOUR_MS }, [dose], dose)).toEqual([]);
  });
});
