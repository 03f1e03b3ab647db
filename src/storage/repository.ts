import type { ErrorLogger } from '@/domain/state';
import type { KeyValueStore } from '@/platform/storage/diaryStorage';

import { EntryRepository } from './entryRepository';
import { ReadingRepository } from './readingRepository';
import { RecordStore } from './recordStore';
import { migrateSchema, writeSchemaVersion } from './schema';
import { type DocumentDefinition, StoredDocument } from './storedDocument';

/** Everything that the app stores, except the encryption key and the app-lock flag. */
export class Repository {
  readonly entries: EntryRepository;
  readonly readings: ReadingRepository;
  private readonly documentsByName = new Map<string, { reload(): void }>();

  constructor(readonly records: RecordStore) {
    this.entries = new EntryRepository(records);
    this.readings = new ReadingRepository(records);
  }

  /** Returns one shared instance per `definition.name`. */
  openDocument<Value>(definition: DocumentDefinition<Value>): StoredDocument<Value> {
    if (!this.documentsByName.has(definition.name)) {
      this.documentsByName.set(definition.name, new StoredDocument(this.records, definition));
    }
    return this.documentsByName.get(definition.name) as StoredDocument<Value>;
  }

  eraseAll(): void {
    this.records.clearAll();
    for (const document of this.documentsByName.values()) document.reload();
    this.entries.notifyChange();
    this.readings.notifyChange();
    writeSchemaVersion(this.records);
  }
}

export type OpenRepositoryResult =
  { status: 'opened'; repository: Repository } | { status: 'newerSchema' };

export function openRepository(store: KeyValueStore, logError: ErrorLogger): OpenRepositoryResult {
  const records = new RecordStore(store, logError);
  if (migrateSchema(records) === 'newerSchema') return { status: 'newerSchema' };
  return { status: 'opened', repository: new Repository(records) };
}
