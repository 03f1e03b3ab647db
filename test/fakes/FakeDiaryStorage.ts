import type { DiaryStorage, OpenStorageResult } from '@/platform/storage/diaryStorage';

import { InMemoryKeyValueStore } from './InMemoryKeyValueStore';

export class FakeDiaryStorage implements DiaryStorage {
  isKeyAvailable = true;

  constructor(readonly store = new InMemoryKeyValueStore()) {}

  async openStore(): Promise<OpenStorageResult> {
    return this.isKeyAvailable
      ? { status: 'opened', store: this.store }
      : { status: 'keyUnavailable' };
  }

  async startNewStore() {
    this.store.clearAll();
    this.isKeyAvailable = true;
  }
}
