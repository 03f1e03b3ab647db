import { BRITISH_LOCALE } from '../../../test/fakes/createFakeAdapters';
import { Formatter } from '../formatter';
import { DEFAULT_PROFILE_SETTINGS } from '../profile';
import { listIntegers } from '../statistics/aggregates';
import { STANDARD_TARGET } from '../statistics/goals';
import { drawDailyChart } from './dailyChart';
import { findCursorStop } from './drawing';
import { createProfileChart } from './timeOfDayCharts';

const SIZE = { width: 320, height: 160 };
const formatter = new Formatter(BRITISH_LOCALE, DEFAULT_PROFILE_SETTINGS);

describe('the profile chart with 10:00 to 16:00 empty', () => {
  const percentiles = { p5: 70, p25: 90, p50: 108, p75: 144, p95: 420 };
  const hours = listIntegers(0, 23).map((hour) => ({
    dayIndexes: [],
    percentiles: hour >= 10 && hour < 16 ? null : percentiles,
  }));
  const { shapes, stops, labels } = createProfileChart(hours, {
    target: STANDARD_TARGET,
    formatter,
  }).draw(SIZE);

  it('breaks the median line', () => {
    const median = shapes.find((shape) => shape.color === 'foreground');
    expect(median?.path.match(/M/g)).toHaveLength(2);
  });

  it('has no cursor stop in the gap', () => {
    expect(findCursorStop(stops, (280 * 13) / 24, 28)).toBeNull();
  });

  it('extends the value axis above the 95th percentile', () => {
    expect(labels.map((label) => label.text)).toContain('25.0');
  });
});

describe('drawDailyChart', () => {
  function drawLine(dayIndexes: number[]) {
    const days = dayIndexes.map((dayIndex) => ({ dayIndex, value: 75 }));
    const layers = [{ label: 'Weight', color: 'insulin' as const, days }];
    return drawDailyChart(
      { style: 'line', layers, firstDayIndex: 0, lastDayIndex: 13, formatValues: String },
      formatter,
      SIZE,
    );
  }

  it('spaces values by date', () => {
    const [first = 0, second = 0, third = 0] = drawLine([0, 1, 11]).stops.map((stop) => stop.x);
    expect(third - second).toBeCloseTo(10 * (second - first));
  });

  it('centres a single value in the plot', () => {
    expect(drawLine([5]).stops[0]?.y).toBeCloseTo(69);
  });
});
