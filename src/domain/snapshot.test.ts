import fc from 'fast-check';

import { buildReading, buildReadings } from '../../test/fakes/builders';
import { buildTestGlucose, buildTestSnapshot } from '../../test/fakes/buildTestSnapshot';
import { DEFAULT_TEST_TIME_MS as NOW_MS } from '../../test/fakes/FakeClock';
import { hasSameContent, isSnapshotStale, SNAPSHOT_COLORS } from './snapshot';
import { HOUR_MS, MINUTE_MS } from './time';

const ACTIVITY_PAYLOAD_LIMIT_BYTES = 4096;

describe('buildSnapshot', () => {
  it('has no glucose without a reading', () => {
    expect(buildTestSnapshot([])).toEqual({ version: 1, createdAtMs: NOW_MS, glucose: null });
  });

  it('holds the texts of a fresh reading', () => {
    expect(buildTestGlucose([buildReading(NOW_MS, 108, { trend: 'flat' })])).toMatchObject({
      valueText: '6.0',
      shortValueText: '6.0',
      unitText: 'mmol/L',
      arrow: '→',
      rangeText: 'In range',
      accessibilityText: '6.0 mmol/L, steady, in range',
      readingTimeText: '12:00',
    });
  });

  it('uses the unit of the profile', () => {
    const glucose = buildTestGlucose([buildReading(NOW_MS, 63)], { unit: 'mgdl' });
    expect(glucose).toMatchObject({ valueText: '63', unitText: 'mg/dL' });
  });

  it.each([
    ['belowRange', 40, 'LOW 2.2', 'LOW', 'veryLow'],
    ['aboveRange', 400, 'HIGH 22.2', 'HIGH', 'veryHigh'],
  ] as const)('names a %s reading', (flag, limitMgdl, valueText, shortValueText, range) => {
    const glucose = buildTestGlucose([buildReading(NOW_MS, limitMgdl, { flag })]);
    expect(glucose).toMatchObject({ valueText, shortValueText, range });
  });

  it.each([
    [53, 'veryLow'],
    [69, 'low'],
    [70, 'inRange'],
    [181, 'high'],
    [251, 'veryHigh'],
  ] as const)('colours %i mg/dL as %s', (valueMgdl, range) => {
    const glucose = buildTestGlucose([buildReading(NOW_MS, valueMgdl)]);
    expect(glucose).toMatchObject({ range, color: SNAPSHOT_COLORS[range] });
  });

  it('derives the arrow when the sensor reports no trend', () => {
    expect(buildTestGlucose(buildReadings(NOW_MS, [130, 115, 100, 85])).arrow).toBe('↓');
  });

  it('drops the arrow of a reading that is 15 minutes old', () => {
    const glucose = buildTestGlucose([buildReading(NOW_MS - 15 * MINUTE_MS, 108, { trend: 'up' })]);
    expect(glucose).toMatchObject({ arrow: '', isStale: true });
  });

  it('ignores a reading more than 5 minutes in the future', () => {
    const readings = [buildReading(NOW_MS, 108), buildReading(NOW_MS + 6 * MINUTE_MS, 200)];
    expect(buildTestGlucose(readings)).toMatchObject({ valueText: '6.0', points: [{ x: 1 }] });
  });
});

describe('the sparkline', () => {
  it('spans three hours on a true time axis', () => {
    const readings = [4, 3, 1.5, 0].map((hours) => buildReading(NOW_MS - hours * HOUR_MS, 100));
    expect(buildTestGlucose(readings).points.map(({ x }) => x)).toEqual([0, 0.5, 1]);
  });

  it('draws readings at the target bounds on the edges of the band', () => {
    const glucose = buildTestGlucose(buildReadings(NOW_MS, [180, 70]));
    expect(glucose.points.map(({ y }) => y)).toEqual([glucose.targetTopY, glucose.targetBottomY]);
    expect(glucose.targetTopY).toBeLessThan(glucose.targetBottomY);
  });

  it('keeps a single low reading of a one-minute sensor', () => {
    const valuesMgdl = Array.from({ length: 180 }, (_, index) => (index === 91 ? 60 : 100));
    const { points } = buildTestGlucose(buildReadings(NOW_MS, valuesMgdl, 1));
    expect(points.filter(({ color }) => color === SNAPSHOT_COLORS.low)).toHaveLength(1);
  });

  const glucoseArbitrary = fc
    .array(fc.integer({ min: 18, max: 600 }), { minLength: 1, maxLength: 240, size: 'max' })
    .map((valuesMgdl) => buildTestGlucose(buildReadings(NOW_MS, valuesMgdl, 1)));

  it('keeps every point inside its bounds', () => {
    fc.assert(
      fc.property(glucoseArbitrary, ({ points }) => {
        const coordinates = points.flatMap(({ x, y }) => [x, y]);
        expect(Math.min(...coordinates)).toBeGreaterThanOrEqual(0);
        expect(Math.max(...coordinates)).toBeLessThanOrEqual(1);
      }),
    );
  });

  it('fits the payload limit of ActivityKit, which encodes the JSON a second time', () => {
    fc.assert(
      fc.property(glucoseArbitrary, (glucose) => {
        const payload = JSON.stringify({ name: 'GlucoseActivity', props: JSON.stringify(glucose) });
        expect(Buffer.byteLength(payload)).toBeLessThan(ACTIVITY_PAYLOAD_LIMIT_BYTES);
      }),
    );
  });
});

describe('isSnapshotStale', () => {
  it('turns true 15 minutes after the reading', () => {
    const glucose = buildTestGlucose([buildReading(NOW_MS, 108)]);
    expect(isSnapshotStale(glucose, NOW_MS + 15 * MINUTE_MS - 1)).toBe(false);
    expect(isSnapshotStale(glucose, NOW_MS + 15 * MINUTE_MS)).toBe(true);
  });
});

describe('hasSameContent', () => {
  it('ignores the creation time', () => {
    const readings = buildReadings(NOW_MS, [100, 108]);
    const later = buildTestSnapshot(readings, { nowMs: NOW_MS + MINUTE_MS });
    expect(hasSameContent(buildTestSnapshot(readings), later)).toBe(true);
  });
});
