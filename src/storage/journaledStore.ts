import { z } from 'zod';

import type { ErrorLogger } from '@/domain/state';
import type { KeyValueStore } from '@/platform/storage/diaryStorage';

export const JOURNAL_KEY = 'journal';

/** New values by key; null removes the key. */
export type Changes = Map<string, string | null>;

const journalSchema = z.array(z.tuple([z.string(), z.string().nullable()]));

export function parseJournal(text: string): Changes {
  return new Map(journalSchema.parse(JSON.parse(text)));
}

/**
 * Adds atomic multi-key writes to a KeyValueStore. Such a write commits by storing all its changes
 * under one journal key. Until they are applied, reads see them and the next write retries them.
 */
export class JournaledStore {
  private pendingChanges: Changes = new Map();

  constructor(
    private readonly store: KeyValueStore,
    private readonly logError: ErrorLogger,
  ) {}

  getString(key: string): string | undefined {
    const pendingValue = this.pendingChanges.get(key);
    return pendingValue === undefined ? this.store.getString(key) : (pendingValue ?? undefined);
  }

  contains(key: string): boolean {
    const pendingValue = this.pendingChanges.get(key);
    return pendingValue === undefined ? this.store.contains(key) : pendingValue !== null;
  }

  listKeys(prefix: string): string[] {
    const keys = new Set(this.store.getAllKeys().filter((key) => key.startsWith(prefix)));
    for (const [key, value] of this.pendingChanges) {
      if (value === null) keys.delete(key);
      else if (key.startsWith(prefix)) keys.add(key);
    }
    return [...keys];
  }

  /** Stores all of `changes`, or throws and stores none. */
  write(changes: Changes): void {
    this.flushJournal();
    if (changes.size <= 1) {
      this.applyChanges(changes);
      return;
    }
    this.store.set(JOURNAL_KEY, JSON.stringify([...changes]));
    this.resumeJournal(changes);
  }

  /** Adopts `changes`, which the journal key already holds, and tries to apply them. */
  resumeJournal(changes: Changes): void {
    this.pendingChanges = changes;
    try {
      this.flushJournal();
    } catch (error) {
      this.logError('apply journal', error);
    }
  }

  clearAll(): void {
    this.store.clearAll();
    this.pendingChanges = new Map();
  }

  private flushJournal(): void {
    if (this.pendingChanges.size === 0) return;
    this.applyChanges(this.pendingChanges);
    this.store.remove(JOURNAL_KEY);
    this.pendingChanges = new Map();
  }

  private applyChanges(changes: Changes): void {
    for (const [key, value] of changes) {
      if (value === null) this.store.remove(key);
      else this.store.set(key, value);
    }
  }
}
