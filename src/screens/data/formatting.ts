import type { Formatter } from '@/domain/formatter';
import { type RecordCounts, sumCounts } from '@/domain/imports';
import { formatIsoDate } from '@/formats/text/dates';

export function formatPeriod(
  { firstDayIndex, lastDayIndex }: { firstDayIndex: number; lastDayIndex: number },
  formatter: Formatter,
): string {
  const isSameYear = formatIsoDate(firstDayIndex).startsWith(
    formatIsoDate(lastDayIndex).slice(0, 4),
  );
  const firstText = formatter.formatDate(firstDayIndex, isSameYear ? 'dayMonth' : 'dayMonthYear');
  const lastText = formatter.formatDate(lastDayIndex, 'dayMonthYear');
  return firstDayIndex === lastDayIndex ? lastText : `${firstText} to ${lastText}`;
}

/** "Added 4,032 sensor readings and 1 entry." */
export function describeAdditions(counts: RecordCounts, formatter: Formatter): string {
  const readingCount = counts.sensor ?? 0;
  const entryCount = sumCounts(counts) - readingCount;
  const describeCount = (count: number, singular: string, plural: string) =>
    count === 0 ? [] : [`${formatter.formatNumber(count)} ${count === 1 ? singular : plural}`];
  const countsText = [
    ...describeCount(readingCount, 'sensor reading', 'sensor readings'),
    ...describeCount(entryCount, 'entry', 'entries'),
  ].join(' and ');
  return countsText ? `Added ${countsText}.` : 'Your diary is up to date.';
}
