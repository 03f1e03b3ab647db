import type { TimeZone } from '@/domain/time';

export type CancelTimer = () => void;

/** The app's only source of the time, the time zone and timers. */
export interface Clock extends TimeZone {
  getTimeMs(): number;
  setTimer(callback: () => void, delayMs: number): CancelTimer;
  /** Resolves in a later task, which lets the UI respond during long work. */
  yieldToEventLoop(): Promise<void>;
}
