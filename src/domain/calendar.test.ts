import { getCalendarMonth, getDayOfMonth } from './calendar';
import { DAY_MS } from './time';

const parseDayIndex = (date: string) => Date.parse(date) / DAY_MS;

describe('getCalendarMonth', () => {
  it('steps from 31 March to the 29 days of a leap February', () => {
    expect(getCalendarMonth(parseDayIndex('2028-03-31'), -1, 1)).toMatchObject({
      firstDayIndex: parseDayIndex('2028-02-01'),
      lastDayIndex: parseDayIndex('2028-02-29'),
    });
  });

  it.each([
    [0, 27],
    [1, 28],
    [6, 26],
  ])('with firstWeekday %d starts October 2026 on %d September', (firstWeekday, expectedDay) => {
    const { weeks } = getCalendarMonth(parseDayIndex('2026-10-14'), 0, firstWeekday);
    expect(getDayOfMonth(weeks[0]![0]!)).toBe(expectedDay);
  });
});
