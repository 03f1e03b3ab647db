/** Synchronous string storage without transactions. `set` throws when the write fails. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  contains(key: string): boolean;
  getAllKeys(): string[];
  set(key: string, value: string): void;
  remove(key: string): void;
  clearAll(): void;
}

export type OpenStorageResult =
  | { status: 'opened'; store: KeyValueStore }
  /** The encrypted file exists and its key cannot be read. The file is untouched. */
  | { status: 'keyUnavailable' };

export interface DiaryStorage {
  openStore(): Promise<OpenStorageResult>;
  /** Makes the next `openStore` create an empty diary. The unreadable file stays on the phone. */
  startNewStore(): Promise<void>;
}
