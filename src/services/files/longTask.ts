import type { ReportProgress } from '@/formats/text/textChunks';
import type { Clock } from '@/platform/clock/clock';

/** With one more step after it, a slice stays under 50 ms. */
const SLICE_MS = 16;
/** Ends a slice even when the clock stands still or is set back. */
const MAX_SLICE_STEP_COUNT = 32;

export interface TaskOptions {
  /** Aborting makes the task reject with a `TaskCancellation` before its next step. */
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?(fraction: number): void;
}

export class TaskCancellation extends Error {
  override name = 'TaskCancellation';
}

/** Returns the function that a long task awaits between its steps. */
export function startLongTask(clock: Clock, { signal, onProgress }: TaskOptions): ReportProgress {
  let sliceStartMs = clock.getTimeMs();
  let stepCount = 0;
  return async (fraction) => {
    if (++stepCount >= MAX_SLICE_STEP_COUNT || clock.getTimeMs() - sliceStartMs >= SLICE_MS) {
      onProgress?.(fraction);
      await clock.yieldToEventLoop();
      sliceStartMs = clock.getTimeMs();
      stepCount = 0;
    }
    if (signal?.aborted) throw new TaskCancellation('The task was aborted through its signal');
  };
}

/** Maps the progress of one phase, 0 to 1, to the part of the task from `start` to `end`. */
export function scaleProgress(report: ReportProgress, start: number, end: number): ReportProgress {
  return (fraction) => report(start + fraction * (end - start));
}

/** Runs `handleItem` as one step per element of `items`. */
export async function runSteps<Item>(
  items: readonly Item[],
  reportProgress: ReportProgress,
  handleItem: (item: Item) => void,
): Promise<void> {
  for (const [index, item] of items.entries()) {
    await reportProgress(index / items.length);
    handleItem(item);
  }
}
