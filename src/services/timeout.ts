import type { Clock } from '@/platform/clock/clock';

/** Rejects when `promise` has not settled after `timeoutMs`. The operation itself continues. */
export function applyTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
  clock: Clock,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.setTimer(
      () => reject(new Error(`Operation exceeded timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(cancelTimer);
  });
}
