/** Keeps the simulator's data across reloads, apart from the real diary. */
export interface Persistence {
  readAll(): Promise<Map<string, string>>;
  /** A `value` of null removes `key`. */
  writeValue(key: string, value: string | null): void;
  /** Resolves when every earlier `writeValue` is stored. */
  flushWrites(): Promise<void>;
}
