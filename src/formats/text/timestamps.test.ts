import { FakeClock } from '../../../test/fakes/FakeClock';
import { formatIsoTimestamp, TimestampParser } from './timestamps';

function parseInBerlin(text: string): string | null {
  const time = new TimestampParser(new FakeClock(0, 'Europe/Berlin'), 'dayFirst').parseTimestamp(
    text,
  );
  return time && formatIsoTimestamp(time);
}

describe('TimestampParser', () => {
  it.each([
    ['2026-01-07T16:42:37', '2026-01-07T16:42:37+01:00'],
    ['2026/7/7 6:42', '2026-07-07T06:42:00+02:00'],
    ['07.01.2026 16.42.37', '2026-01-07T16:42:37+01:00'],
    ['7/1/26 12:05 AM', '2026-01-07T00:05:00+01:00'],
    ['07-01-2026 12:05 p.m.', '2026-01-07T12:05:00+01:00'],
    ['Jan 7, 2026 9:42:20\u202FPM', '2026-01-07T21:42:20+01:00'],
    ['7. Okt. 2026 09:42', '2026-10-07T09:42:00+02:00'],
    ['2026-01-07T16:42:37-03:30', '2026-01-07T16:42:37-03:30'],
    ['2026-03-29 02:30', '2026-03-29T02:30:00+01:00'],
    ['2026-10-25 02:30', '2026-10-25T02:30:00+02:00'],
  ])('reads %s as %s', (text, expectedText) => {
    expect(parseInBerlin(text)).toBe(expectedText);
  });

  it.each([
    '2026-02-30 08:00',
    '2026-01-07',
    '2026-01-07 24:00',
    '07-01-2026 13:00 PM',
    '26-10-25 08:00',
    '7 Foo 2026 08:00',
  ])('returns null for %s', (text) => {
    expect(parseInBerlin(text)).toBeNull();
  });
});
