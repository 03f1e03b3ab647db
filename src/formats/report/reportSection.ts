import type { Formatter } from '@/domain/formatter';
import type { Insights } from '@/domain/statistics/insights';

import type { MarkupValue } from './markup';

export interface ReportSection {
  title: string;
  /** Whether the section may continue on the next page; otherwise it moves there whole. */
  isLong?: boolean;
  /** Whether the section belongs to page 1 of a sensor report, which holds nothing else. */
  isFirstPage?: boolean;
  hasContent(insights: Insights): boolean;
  render(insights: Insights, formatter: Formatter): MarkupValue;
}
