import { FakeClock } from '../../../test/fakes/FakeClock';
import { createZonedTime } from '../time';
import { convertFromPickerMs, convertToPickerMs } from './entryTime';

describe('an entry from Berlin on a phone in Los Angeles', () => {
  const phoneZone = new FakeClock(0, 'America/Los_Angeles');
  const breakfast = { timeMs: Date.parse('2026-06-14T08:00+02:00'), offsetMinutes: 120 };

  it('opens the picker at its own wall-clock time', () => {
    expect(convertToPickerMs(breakfast, phoneZone)).toBe(Date.parse('2026-06-14T08:00-07:00'));
  });

  it('takes the picked time as Berlin time', () => {
    const pickerMs = Date.parse('2026-06-14T08:15-07:00');
    expect(convertFromPickerMs(pickerMs, breakfast, Infinity, phoneZone)).toBe(
      Date.parse('2026-06-14T08:15+02:00'),
    );
  });
});

describe('a time in the hour that daylight saving repeats', () => {
  const phoneZone = new FakeClock(0, 'Europe/Berlin');
  const parseTime = (timeText: string) => Date.parse(`2026-10-25T${timeText}`);

  it.each([
    ['is never the future occurrence', '02:50+02:00', '02:05+01:00', '02:05+02:00'],
    ['is the recent occurrence', '02:40+01:00', '02:30+02:00', '02:30+01:00'],
    ['can lie before the change', '02:10+01:00', '02:50+01:00', '02:50+02:00'],
  ])('%s', (_title, nowText, pickerText, expectedText) => {
    const now = createZonedTime(parseTime(nowText), phoneZone);
    expect(convertFromPickerMs(parseTime(pickerText), now, now.timeMs, phoneZone)).toBe(
      parseTime(expectedText),
    );
  });
});
