import { mergeMarkers } from './markers';

describe('mergeMarkers', () => {
  it('sums markers that would overlap', () => {
    const markers = [
      { x: 0, amount: 40 },
      { x: 29, amount: 20 },
    ];
    expect(mergeMarkers(markers, 30)).toEqual([{ x: 0, amount: 60 }]);
  });

  it('starts a new group at minDistance from the start of the previous one', () => {
    const markers = [0, 20, 30].map((x) => ({ x, amount: 1 }));
    expect(mergeMarkers(markers, 30).map(({ x }) => x)).toEqual([0, 30]);
  });
});
