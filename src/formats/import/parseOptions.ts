import type { TimeZone } from '@/domain/time';

import type { DateOrder } from '../text/dates';
import type { ReportProgress } from '../text/textChunks';
import type { ParsedFile } from './parsedFile';

export interface ParseOptions {
  /** The zone of times that have no offset. */
  timeZone: TimeZone;
  /** Later rows are skipped. */
  latestTimeMs: number;
  /** The user's answer to a `DateOrderQuestion`. */
  dateOrder?: DateOrder;
  reportProgress: ReportProgress;
}

/** A date of the file, and what it means under each order. */
export interface DateOrderQuestion {
  dateText: string;
  dayIndexes: Record<DateOrder, number>;
}

export type ParseResult =
  | { status: 'parsed'; file: ParsedFile }
  | { status: 'needsDateOrder'; question: DateOrderQuestion };
