import { listDescendingRanges } from './descriptions';

describe('listDescendingRanges', () => {
  it.each([
    [70, 180, ['veryHigh', 'high', 'inRange', 'low', 'veryLow']],
    [54, 180, ['veryHigh', 'high', 'inRange', 'veryLow']],
    [70, 250, ['veryHigh', 'inRange', 'low', 'veryLow']],
  ])('lists the ranges that a target of %d to %d mg/dL leaves', (lowMgdl, highMgdl, expected) => {
    expect(listDescendingRanges({ lowMgdl, highMgdl })).toEqual(expected);
  });
});
