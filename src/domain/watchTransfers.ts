import { isLowRange } from './glucose';
import type { LiveSnapshot, SnapshotGlucose } from './snapshot';

/** Routine readings leave this many of the 50 daily priority transfers for range changes. */
export const RANGE_CHANGE_RESERVE = 15;
/** Only a change to a low range uses the last transfers of the day. */
export const LOW_RESERVE = 5;

export interface TransferInput {
  /** The snapshot that was sent last, with or without priority; null if it is unknown. */
  previous: LiveSnapshot | null;
  next: LiveSnapshot;
  remainingCount: number;
  sinceLastPriorityMs: number;
  untilMidnightMs: number;
}

/** The data was removed, the shown reading was deleted, or the unit changed. */
function isCorrection(previous: SnapshotGlucose, next: SnapshotGlucose | null): boolean {
  return (
    next === null ||
    next.readingTimeMs < previous.readingTimeMs ||
    next.unitText !== previous.unitText
  );
}

/** Decides whether `next` wakes the Apple Watch at once, which uses one of the daily transfers. */
export function shouldUsePriorityTransfer(input: TransferInput): boolean {
  const { remainingCount, sinceLastPriorityMs, untilMidnightMs } = input;
  const previous = input.previous?.glucose ?? null;
  const next = input.next.glucose;

  const isFresh = next !== null && !next.isStale;
  const isRangeChange = isFresh && (!previous || previous.isStale || previous.range !== next.range);
  if (isRangeChange && isLowRange(next.range)) return remainingCount > 0;
  if (isRangeChange || (previous && isCorrection(previous, next))) {
    return remainingCount > LOW_RESERVE;
  }
  // The watch's own timeline turns a reading stale.
  if (!isFresh) return false;

  const routineCount = remainingCount - RANGE_CHANGE_RESERVE;
  return routineCount > 0 && sinceLastPriorityMs >= untilMidnightMs / routineCount;
}
