import { parseDecimal } from './decimal';

describe('parseDecimal', () => {
  it.each(['7.5', '7,5', ' 7.5 ', '7٫5', '٧٫٥', '۷٫۵'])('parses "%s" as 7.5', (text) => {
    expect(parseDecimal(text)).toBe(7.5);
  });

  it.each(['', '.', '-5', '1e2', '6..2', '7 5'])('returns null for "%s"', (text) => {
    expect(parseDecimal(text)).toBeNull();
  });
});
