import type { KeyValueStore } from '@/platform/storage/diaryStorage';

export class InMemoryKeyValueStore implements KeyValueStore {
  /** Writes that still succeed; every later `set` or `remove` throws. 0 models a full disk. */
  remainingWriteCount = Infinity;
  writeCount = 0;

  constructor(readonly values = new Map<string, string>()) {}

  getString(key: string) {
    return this.values.get(key);
  }

  contains(key: string) {
    return this.values.has(key);
  }

  getAllKeys() {
    return [...this.values.keys()];
  }

  set(key: string, value: string) {
    this.countWrite(key);
    this.values.set(key, value);
  }

  remove(key: string) {
    this.countWrite(key);
    this.values.delete(key);
  }

  clearAll() {
    this.values.clear();
  }

  private countWrite(key: string) {
    if (this.remainingWriteCount <= 0) throw new Error(`Injected write failure for key ${key}`);
    this.remainingWriteCount--;
    this.writeCount++;
  }
}
