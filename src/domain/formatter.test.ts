import { BRITISH_LOCALE } from '../../test/fakes/createFakeAdapters';
import { formatAge, formatDuration, Formatter } from './formatter';
import { createGlucoseValue } from './glucose';
import { DEFAULT_PROFILE_SETTINGS } from './profile';
import { MINUTE_MS } from './time';

function createFormatter(units = {}, locale = {}) {
  return new Formatter({ ...BRITISH_LOCALE, ...locale }, { ...DEFAULT_PROFILE_SETTINGS, ...units });
}

describe('Formatter', () => {
  it.each([
    ['mmol', 5.5, 'normal', '5.5'],
    ['mgdl', 5.5, 'normal', '99'],
    ['mmol', 2.2, 'belowRange', 'LOW 2.2'],
    ['mgdl', 2.2, 'belowRange', 'LOW 40'],
    ['mgdl', 22.2, 'aboveRange', 'HIGH 400'],
  ] as const)('formats %s %d (%s) as %s', (unit, valueMmol, flag, expectedText) => {
    const glucose = createGlucoseValue(valueMmol, flag);
    expect(createFormatter({ unit }).formatGlucoseValue(glucose)).toBe(expectedText);
  });

  it("uses the locale's separators", () => {
    const formatter = createFormatter({}, { decimalSeparator: ',', groupingSeparator: '.' });
    expect(formatter.formatNumber(1600.5, 2)).toBe('1.600,5');
  });

  it('writes no direction for a change that rounds to zero', () => {
    expect(createFormatter().formatGlucoseChange(-0.04)).toBe('±0.0');
  });

  it('converts HbA1c to mmol/mol', () => {
    expect(createFormatter({ a1cUnit: 'mmolMol' }).formatA1c(7)).toBe('53');
  });

  it.each([
    [5, '12:05 AM'],
    [720, '12:00 PM'],
    [1439, '11:59 PM'],
  ])('formats minute %i on a 12-hour clock as %s', (minuteOfDay, expectedText) => {
    const formatter = createFormatter({}, { uses24HourClock: false });
    expect(formatter.formatMinuteOfDay(minuteOfDay)).toBe(expectedText);
  });
});

describe('formatDuration', () => {
  it.each([
    [59, '59 min'],
    [60, '1 h'],
    [96, '1 h 36 min'],
    [2880, '2 days'],
  ])('formats %i minutes as %s', (minutes, expectedText) => {
    expect(formatDuration(minutes * MINUTE_MS)).toBe(expectedText);
  });
});

describe('formatAge', () => {
  it('formats a slightly future time as just now', () => {
    expect(formatAge(2 * MINUTE_MS, 0)).toBe('just now');
  });
});
