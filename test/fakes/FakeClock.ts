import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import type { CancelTimer, Clock } from '@/platform/clock/clock';

export const DEFAULT_TEST_TIME_MS = Date.parse('2026-06-15T12:00:00Z');

const OFFSET_RESOLUTION_MS = HOUR_MS / 2;

interface Timer {
  dueMs: number;
  callback: () => void;
}

/** A clock that moves only when told to. */
export class FakeClock implements Clock {
  private readonly timers = new Set<Timer>();
  private readonly offsetsBySlot = new Map<number, number>();
  private wallClockFormat!: Intl.DateTimeFormat;

  constructor(
    private timeMs = DEFAULT_TEST_TIME_MS,
    timeZoneName = 'UTC',
  ) {
    this.setTimeZone(timeZoneName);
  }

  getTimeMs(): number {
    return this.timeMs;
  }

  getOffsetMinutes(timeMs: number): number {
    const slotMs = Math.floor(timeMs / OFFSET_RESOLUTION_MS) * OFFSET_RESOLUTION_MS;
    let offsetMinutes = this.offsetsBySlot.get(slotMs);
    if (offsetMinutes === undefined) {
      const wallClockText = this.wallClockFormat.format(slotMs).replace(' ', 'T');
      offsetMinutes = (Date.parse(`${wallClockText}Z`) - slotMs) / MINUTE_MS;
      this.offsetsBySlot.set(slotMs, offsetMinutes);
    }
    return offsetMinutes;
  }

  setTimer(callback: () => void, delayMs: number): CancelTimer {
    const timer = { dueMs: this.timeMs + delayMs, callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  yieldToEventLoop(): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, 0));
  }

  /** `timeZoneName` is an IANA name such as Europe/Berlin. */
  setTimeZone(timeZoneName: string): void {
    // The Swedish locale formats as "2026-06-15 12:00:00".
    this.wallClockFormat = new Intl.DateTimeFormat('sv-SE', {
      timeZone: timeZoneName,
      dateStyle: 'short',
      timeStyle: 'medium',
    });
    this.offsetsBySlot.clear();
  }

  /** Sets the time without running timers, as when the app is suspended or the clock is set. */
  setTime(timeMs: number): void {
    this.timeMs = timeMs;
  }

  /** Moves forward by `durationMs` and runs each timer at its due time. */
  advanceTime(durationMs: number): void {
    const endMs = this.timeMs + durationMs;
    for (let timer = this.findDueTimer(endMs); timer; timer = this.findDueTimer(endMs)) {
      this.timers.delete(timer);
      this.timeMs = Math.max(this.timeMs, timer.dueMs);
      timer.callback();
    }
    this.timeMs = endMs;
  }

  private findDueTimer(endMs: number): Timer | undefined {
    return [...this.timers]
      .filter((timer) => timer.dueMs <= endMs)
      .sort((first, second) => first.dueMs - second.dueMs)[0];
  }
}
