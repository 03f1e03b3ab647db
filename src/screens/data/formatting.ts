import type { Formatter } from '@/domain/formatter';
import { type RecordCounts, sumCounts } from '@/domain/imports';

export function formatPeriod(
  { firstDayIndex, lastDayIndex }: { firstDayIndex: number; lastDayIndex: number },
  formatter: Formatter,
): string {
  const firstText = formatter.formatDate(firstDayIndex, 'dayMonthYear');
  const lastText = formatter.formatDate(lastDayIndex, 'dayMonthYear');
  return firstDayIndex === lastDayIndex ? firstText : `${firstText} to ${lastText}`;
}

/** "4,032 sensor readings and 1 entry"; empty when `counts` is. */
export function describeCounts(counts: RecordCounts, formatter: Formatter): string {
  const readingCount = counts.sensor ?? 0;
  const entryCount = sumCounts(counts) - readingCount;
  const describeCount = (count: number, singular: string, plural: string) =>
    count === 0 ? [] : [`${formatter.formatNumber(count)} ${count === 1 ? singular : plural}`];
  return [
    ...describeCount(readingCount, 'sensor reading', 'sensor readings'),
    ...describeCount(entryCount, 'entry', 'entries'),
  ].join(' and ');
}
