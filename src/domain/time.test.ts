import { FakeClock } from '../../test/fakes/FakeClock';
import { DAY_MS, getDayRange, getMealBlock, HOUR_MS, resolveLocalTime } from './time';

const berlin = new FakeClock(0, 'Europe/Berlin');
const parseWallClock = (text: string) => Date.parse(`${text}Z`);

describe('resolveLocalTime', () => {
  it.each([
    ['a winter time', '2026-01-10T08:00', '2026-01-10T07:00Z', 60],
    ['a time after the autumn change', '2026-10-25T23:30', '2026-10-25T22:30Z', 60],
    ['a repeated time to its first occurrence', '2026-10-25T02:30', '2026-10-25T00:30Z', 120],
    ['a skipped time forward', '2026-03-29T02:30', '2026-03-29T01:30Z', 120],
  ])('resolves %s', (_description, wallClock, expectedInstant, offsetMinutes) => {
    expect(resolveLocalTime(parseWallClock(wallClock), berlin)).toEqual({
      timeMs: Date.parse(expectedInstant),
      offsetMinutes,
    });
  });
});

describe('getDayRange', () => {
  it.each([
    ['2026-03-29', 23],
    ['2026-06-15', 24],
    ['2026-10-25', 25],
  ])('gives %s %i hours', (date, expectedHours) => {
    const { startMs, endMs } = getDayRange(Date.parse(date) / DAY_MS, berlin);
    expect((endMs - startMs) / HOUR_MS).toBe(expectedHours);
  });
});

describe('getMealBlock', () => {
  it.each([
    ['04:59', 'night'],
    ['05:00', 'breakfast'],
    ['10:59', 'breakfast'],
    ['11:00', 'lunch'],
    ['16:00', 'dinner'],
    ['21:59', 'dinner'],
    ['22:00', 'night'],
  ])('assigns %s to %s', (time, expectedBlock) => {
    const zonedTime = resolveLocalTime(parseWallClock(`2026-06-15T${time}`), berlin);
    expect(getMealBlock(zonedTime)).toBe(expectedBlock);
  });
});
