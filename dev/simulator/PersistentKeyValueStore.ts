import { InMemoryKeyValueStore } from '../../test/fakes/InMemoryKeyValueStore';
import type { Persistence } from './persistence';

/** The in-memory store of the tests, which also copies each successful write to `persistence`. */
export class PersistentKeyValueStore extends InMemoryKeyValueStore {
  constructor(
    values: Map<string, string>,
    private readonly persistence: Persistence,
  ) {
    super(values);
  }

  override set(key: string, value: string) {
    super.set(key, value);
    this.persistence.writeValue(key, value);
  }

  override remove(key: string) {
    super.remove(key);
    this.persistence.writeValue(key, null);
  }

  override clearAll() {
    for (const key of this.getAllKeys()) this.persistence.writeValue(key, null);
    super.clearAll();
  }
}
