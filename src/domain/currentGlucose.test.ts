import { buildReading, buildReadings } from '../../test/fakes/builders';
import { DEFAULT_TEST_TIME_MS as NOW_MS } from '../../test/fakes/FakeClock';
import { getCurrentGlucose } from './currentGlucose';
import { MINUTE_MS } from './time';
import { roundToMgdl } from './units';

describe('getCurrentGlucose', () => {
  it.each([
    [114, 'flat'],
    [115, 'up'],
    [130, 'up2'],
    [85, 'down'],
    [70, 'down2'],
  ])('derives the trend from 100 to %i mg/dL in 15 minutes as %s', (valueMgdl, expectedTrend) => {
    const readings = buildReadings(NOW_MS, [100, valueMgdl], 15);
    expect(getCurrentGlucose(readings, NOW_MS)?.trend).toBe(expectedTrend);
  });

  it("prefers the source's trend", () => {
    const readings = [
      buildReading(NOW_MS - 5 * MINUTE_MS, 100),
      buildReading(NOW_MS, 100, { trend: 'down' }),
    ];
    expect(getCurrentGlucose(readings, NOW_MS)?.trend).toBe('down');
  });

  it('derives no trend across a gap', () => {
    expect(getCurrentGlucose(buildReadings(NOW_MS, [100, 200], 30), NOW_MS)?.trend).toBeNull();
  });

  it('measures the change of a one-minute sensor over five minutes', () => {
    const readings = buildReadings(NOW_MS, [90, 100, 101, 102, 103, 104, 105], 1);
    expect(roundToMgdl(getCurrentGlucose(readings, NOW_MS)!.changeMmol!)).toBe(5);
  });

  it('is current just before 15 minutes', () => {
    const readings = buildReadings(NOW_MS, [100]);
    expect(getCurrentGlucose(readings, NOW_MS + 15 * MINUTE_MS - 1)?.isStale).toBe(false);
  });

  it('is stale and has no trend at 15 minutes', () => {
    const readings = [buildReading(NOW_MS, 100, { trend: 'up' })];
    expect(getCurrentGlucose(readings, NOW_MS + 15 * MINUTE_MS)).toMatchObject({
      isStale: true,
      trend: null,
    });
  });

  it('ignores a reading more than five minutes in the future', () => {
    const readings = [buildReading(NOW_MS, 100), buildReading(NOW_MS + 6 * MINUTE_MS, 200)];
    expect(getCurrentGlucose(readings, NOW_MS)?.reading).toBe(readings[0]);
  });
});
