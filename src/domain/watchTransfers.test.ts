import { buildReading } from '../../test/fakes/builders';
import { buildTestSnapshot } from '../../test/fakes/buildTestSnapshot';
import { DEFAULT_TEST_TIME_MS as NOW_MS } from '../../test/fakes/FakeClock';
import { HOUR_MS, MINUTE_MS } from './time';
import { shouldUsePriorityTransfer, type TransferInput } from './watchTransfers';

function buildSnapshotOf(valueMgdl: number, ageMinutes = 0) {
  return buildTestSnapshot([buildReading(NOW_MS - ageMinutes * MINUTE_MS, valueMgdl)]);
}

/** By default an in-range reading follows another, five minutes after a priority transfer. */
function decideTransfer(overrides: Partial<TransferInput>): boolean {
  return shouldUsePriorityTransfer({
    previous: buildSnapshotOf(100, 5),
    next: buildSnapshotOf(105),
    remainingCount: 27,
    sinceLastPriorityMs: 5 * MINUTE_MS,
    untilMidnightMs: 12 * HOUR_MS,
    ...overrides,
  });
}

describe('shouldUsePriorityTransfer', () => {
  it('spreads the transfers above the reserve until midnight', () => {
    expect(decideTransfer({ sinceLastPriorityMs: HOUR_MS - 1 })).toBe(false);
    expect(decideTransfer({ sinceLastPriorityMs: HOUR_MS })).toBe(true);
  });

  it('keeps the last 15 transfers from routine readings', () => {
    expect(decideTransfer({ remainingCount: 15, sinceLastPriorityMs: Infinity })).toBe(false);
  });

  it('uses a reserved transfer for a range change', () => {
    expect(decideTransfer({ next: buildSnapshotOf(200), remainingCount: 6 })).toBe(true);
  });

  it('keeps the last 5 transfers from a change to high', () => {
    expect(decideTransfer({ next: buildSnapshotOf(200), remainingCount: 5 })).toBe(false);
  });

  it('uses the last transfer for a change to low', () => {
    expect(decideTransfer({ next: buildSnapshotOf(60), remainingCount: 1 })).toBe(true);
  });

  it('uses none when none remains', () => {
    expect(decideTransfer({ next: buildSnapshotOf(60), remainingCount: 0 })).toBe(false);
  });

  it('uses none for a reading that turned stale', () => {
    const input = { previous: buildSnapshotOf(60, 15), next: buildSnapshotOf(60, 15) };
    expect(decideTransfer({ ...input, sinceLastPriorityMs: Infinity })).toBe(false);
  });

  it.each<[string, Partial<TransferInput>]>([
    ['the first snapshot', { previous: null }],
    ['the end of a gap', { previous: buildSnapshotOf(100, 40) }],
    ['a deleted reading', { next: buildSnapshotOf(100, 10) }],
    ['a removed sensor', { next: buildTestSnapshot([]) }],
    ['a unit change', { next: buildTestSnapshot([buildReading(NOW_MS, 100)], { unit: 'mgdl' }) }],
  ])('uses one for %s', (_description, overrides) => {
    expect(decideTransfer(overrides)).toBe(true);
  });
});
