import { type ErrorLogger, WritableState } from '@/domain/state';
import type { KeyValueStore } from '@/platform/storage/diaryStorage';

import { type Changes, JOURNAL_KEY, JournaledStore, parseJournal } from './journaledStore';

const UNREADABLE_PREFIX = 'unreadable/';

export interface WriteOptions {
  /** Notifies no listener. A bulk write calls the repository's `notifyChange` once, at its end. */
  isSilent?: boolean;
}

/** Reads records through a decoder. A record that fails to decode is moved aside, never lost. */
export class RecordStore {
  /** Increases after a record is found to be unreadable. */
  readonly unreadableRevision: WritableState<number>;
  /** Increases when a key is created or removed. */
  keySetRevision = 0;
  private readonly store: JournaledStore;
  /** Unreadable records, by key, that still await their copy under `UNREADABLE_PREFIX`. */
  private readonly pendingIsolations = new Map<string, string>();

  constructor(
    keyValueStore: KeyValueStore,
    readonly logError: ErrorLogger,
  ) {
    this.store = new JournaledStore(keyValueStore, logError);
    this.unreadableRevision = new WritableState(0, logError);
  }

  /** Completes a multi-key write that was interrupted in an earlier launch. */
  recoverJournal(): void {
    const changes = this.read(JOURNAL_KEY, parseJournal);
    if (changes) this.store.resumeJournal(changes);
  }

  contains(key: string): boolean {
    return this.store.contains(key);
  }

  listKeys(prefix: string): string[] {
    return this.store.listKeys(prefix);
  }

  /** Returns undefined when the key is absent or `decode` throws. */
  read<Value>(key: string, decode: (text: string) => Value): Value | undefined {
    const text = this.store.getString(key);
    if (text === undefined || this.pendingIsolations.has(key)) return undefined;
    try {
      return decode(text);
    } catch (error) {
      this.logError(`decode record ${key}`, error);
      this.isolateRecord(key, text);
      return undefined;
    }
  }

  /** Stores all of `changes`, or throws and stores none. */
  write(changes: Changes): void {
    this.flushIsolations();
    this.writeChanges(changes);
  }

  /** The original keys of the records that were moved aside. */
  listUnreadableKeys(): string[] {
    const isolatedKeys = this.listKeys(UNREADABLE_PREFIX).map((key) =>
      key.slice(UNREADABLE_PREFIX.length, key.lastIndexOf('/')),
    );
    return [...new Set([...isolatedKeys, ...this.pendingIsolations.keys()])];
  }

  clearAll(): void {
    this.store.clearAll();
    this.pendingIsolations.clear();
    this.keySetRevision++;
    this.notifyUnreadableChange();
  }

  private writeChanges(changes: Changes): void {
    for (const [key, value] of changes) {
      if (value === null || !this.store.contains(key)) this.keySetRevision++;
    }
    this.store.write(changes);
  }

  private isolateRecord(key: string, text: string): void {
    this.pendingIsolations.set(key, text);
    try {
      this.flushIsolations();
    } catch (error) {
      this.logError(`isolate record ${key}`, error);
    }
    this.notifyUnreadableChange();
  }

  private flushIsolations(): void {
    for (const [key, text] of this.pendingIsolations) {
      const copyPrefix = `${UNREADABLE_PREFIX}${key}/`;
      this.writeChanges(new Map([[copyPrefix + this.listKeys(copyPrefix).length, text]]));
      this.writeChanges(new Map([[key, null]]));
      this.pendingIsolations.delete(key);
    }
  }

  // Deferred, because a read can happen while a screen renders.
  private notifyUnreadableChange(): void {
    const { unreadableRevision } = this;
    void Promise.resolve().then(() =>
      unreadableRevision.setState(unreadableRevision.getState() + 1),
    );
  }
}
