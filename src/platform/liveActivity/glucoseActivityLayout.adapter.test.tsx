import { MINUTE_MS } from '@/domain/time';

import { buildReading, buildReadings } from '../../../test/fakes/builders';
import { buildTestGlucose } from '../../../test/fakes/buildTestSnapshot';
import { DEFAULT_TEST_TIME_MS as NOW_MS } from '../../../test/fakes/FakeClock';
import {
  listNodes,
  listTexts,
  renderActivityLayout,
} from '../../../test/support/renderActivityLayout';

const glucose = buildTestGlucose(buildReadings(NOW_MS, [108, 108, 108]));

describe('GlucoseActivityLayout', () => {
  it('shows the value, the arrow, the unit and the range on the lock screen', () => {
    const { banner } = renderActivityLayout(glucose, false);
    expect(listTexts(banner)).toEqual(['6.0 →', 'mmol/L · In range']);
  });

  it('draws one circle per point', () => {
    const { banner } = renderActivityLayout(glucose, false);
    expect(listNodes(banner).filter(({ type }) => type === 'Circle')).toHaveLength(3);
  });

  it('shows LOW, and no number, in the smallest layouts', () => {
    const lowGlucose = buildTestGlucose([buildReading(NOW_MS, 40, { flag: 'belowRange' })]);
    const { minimal, compactLeading } = renderActivityLayout(lowGlucose, false);
    expect(listTexts([minimal, compactLeading])).toEqual(['LOW', 'LOW']);
  });

  it.each(['banner', 'bannerSmall', 'compactTrailing', 'expandedBottom'] as const)(
    'gives the %s an age that the system advances',
    (section) => {
      const nodes = listNodes(renderActivityLayout(glucose, false)[section]);
      expect(nodes.flatMap(({ props }) => props.date ?? [])).toEqual([new Date(NOW_MS)]);
    },
  );

  it('has no value, arrow or range colour anywhere once the system marks it stale', () => {
    const layoutJson = JSON.stringify(renderActivityLayout(glucose, true));
    expect(layoutJson).not.toMatch(new RegExp(`6\\.0|→|${glucose.color}`));
  });

  it('hides the value of a stale snapshot even if the system does not mark it', () => {
    const staleGlucose = buildTestGlucose([buildReading(NOW_MS - 15 * MINUTE_MS, 108)]);
    const { banner } = renderActivityLayout(staleGlucose, false);
    expect(listTexts(banner)).toEqual(['– –', 'No reading since 11:45']);
  });
});
