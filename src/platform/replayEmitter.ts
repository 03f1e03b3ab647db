import type { Unsubscribe } from '@/domain/state';
import { SECOND_MS } from '@/domain/time';

import type { CoreAdapters } from './adapters';

export const REPLAY_TIMEOUT_MS = 15 * SECOND_MS;

type Listener<Event> = (event: Event) => void | Promise<void>;

interface RecentEvent<Event> {
  event: Event;
  timeMs: number;
  onHandled(): void;
}

/**
 * Emits the events that can launch the app. They arrive before the diary is open and the screens
 * are mounted, so a listener also receives those from shortly before it subscribed.
 */
export class ReplayEmitter<Event> {
  private readonly listeners = new Set<Listener<Event>>();
  private recentEvents: RecentEvent<Event>[] = [];

  constructor(private readonly core: Pick<CoreAdapters, 'clock' | 'logError'>) {}

  /** Resolves when the listeners have handled `event`. Without any, waits for one or a timeout. */
  emitEvent(event: Event): Promise<void> {
    const { clock } = this.core;
    return new Promise((resolve) => {
      const recentEvent = { event, timeMs: clock.getTimeMs(), onHandled: () => resolve() };
      this.recentEvents = [...this.listRecentEvents(), recentEvent];
      if (this.listeners.size === 0) clock.setTimer(resolve, REPLAY_TIMEOUT_MS);
      else void this.callListeners([...this.listeners], recentEvent);
    });
  }

  subscribe(listener: Listener<Event>): Unsubscribe {
    this.listeners.add(listener);
    for (const recentEvent of this.listRecentEvents()) {
      void this.callListeners([listener], recentEvent);
    }
    return () => void this.listeners.delete(listener);
  }

  hasRecentEvent(predicate: (event: Event) => boolean): boolean {
    return this.listRecentEvents().some(({ event }) => predicate(event));
  }

  private listRecentEvents(): RecentEvent<Event>[] {
    const nowMs = this.core.clock.getTimeMs();
    return this.recentEvents.filter(({ timeMs }) => Math.abs(nowMs - timeMs) < REPLAY_TIMEOUT_MS);
  }

  private async callListeners(listeners: Listener<Event>[], recentEvent: RecentEvent<Event>) {
    const results = await Promise.allSettled(
      listeners.map(async (listener) => listener(recentEvent.event)),
    );
    for (const result of results) {
      if (result.status === 'rejected') this.core.logError('event listener', result.reason);
    }
    recentEvent.onHandled();
  }
}
