import type { Clock } from './clock';

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  // Subtraction, unlike negation, gives 0 rather than -0 in UTC.
  getOffsetMinutes: (timeMs) => 0 - Math.round(new Date(timeMs).getTimezoneOffset()),
  setTimer(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
  yieldToEventLoop: () => new Promise((resolve) => setTimeout(resolve, 0)),
};
