// Imported by path: the package's index adds about 300 modules to the bundle.
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { Day } from 'date-fns';

import { listIntegers } from './statistics/aggregates';

export interface CalendarMonth {
  firstDayIndex: number;
  lastDayIndex: number;
  /** Seven day indexes each, including dates of the neighbouring months. */
  weeks: number[][];
}

// date-fns calculates in the system time zone, so dates pass through it as local dates.
function convertToDate(dayIndex: number): Date {
  return new Date(1970, 0, 1 + dayIndex);
}

function convertToDayIndex(date: Date): number {
  return differenceInCalendarDays(date, convertToDate(0));
}

/** The month `monthOffset` months after that of `dayIndex`. `firstWeekday` 0 is Sunday. */
export function getCalendarMonth(
  dayIndex: number,
  monthOffset: number,
  firstWeekday: number,
): CalendarMonth {
  const start = addMonths(startOfMonth(convertToDate(dayIndex)), monthOffset);
  const end = endOfMonth(start);
  const weekStarts = eachWeekOfInterval({ start, end }, { weekStartsOn: firstWeekday as Day });
  return {
    firstDayIndex: convertToDayIndex(start),
    lastDayIndex: convertToDayIndex(end),
    weeks: weekStarts.map(convertToDayIndex).map((first) => listIntegers(first, first + 6)),
  };
}

export function getDayOfMonth(dayIndex: number): number {
  return convertToDate(dayIndex).getDate();
}
