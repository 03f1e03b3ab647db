import fc from 'fast-check';

import { getEffectiveMgdl } from '@/domain/glucose';
import { isPlausibleReading } from '@/domain/sensor';

import { DEFAULT_TEST_TIME_MS, FakeClock } from '../../../../test/fakes/FakeClock';
import { createSgvReadings, decodeSgv, parseSgvEntries } from './sgvEntries';

const clock = new FakeClock();

describe('decodeSgv', () => {
  it.each([
    ['xdrip', 5, null],
    ['xdrip', 38, null],
    ['xdrip', 39, ['belowRange', 40]],
    ['xdrip', 40, ['normal', 40]],
    ['xdrip', 399, ['normal', 399]],
    ['xdrip', 400, ['aboveRange', 400]],
    ['juggluco', 0, null],
    ['juggluco', 38, ['normal', 38]],
    ['juggluco', 39, ['belowRange', 40]],
    ['juggluco', 450, ['normal', 450]],
    ['juggluco', 501, ['aboveRange', 500]],
  ] as const)('reads the %s value %d as %j', (app, sgv, expectedValue) => {
    const glucose = decodeSgv(app, sgv);

    expect(glucose && [glucose.flag, getEffectiveMgdl(glucose)]).toEqual(expectedValue);
  });
});

describe('createSgvReadings', () => {
  it.each([
    ['DoubleDown', 'down2'],
    ['SingleDown', 'down2'],
    ['FortyFiveDown', 'down'],
    ['Flat', 'flat'],
    ['FortyFiveUp', 'up'],
    ['SingleUp', 'up2'],
    ['NOT COMPUTABLE', null],
    [undefined, null],
  ])('maps the direction %s to %s', (direction, expectedTrend) => {
    const entries = [{ date: DEFAULT_TEST_TIME_MS, sgv: 100, direction }];

    expect(createSgvReadings('xdrip', entries, clock)[0]?.trend).toBe(expectedTrend);
  });

  it('creates only plausible readings from arbitrary sgv values', () => {
    const sgvArbitrary = fc.oneof(fc.jsonValue(), fc.integer({ min: -50, max: 1200 }));
    fc.assert(
      fc.property(fc.array(sgvArbitrary), (values) => {
        const text = JSON.stringify(values.map((sgv) => ({ date: DEFAULT_TEST_TIME_MS, sgv })));

        const readings = createSgvReadings('juggluco', parseSgvEntries(text) ?? [], clock);

        expect(readings.filter((reading) => !isPlausibleReading(reading))).toEqual([]);
      }),
    );
  });
});
