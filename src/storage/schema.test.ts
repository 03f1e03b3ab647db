import { InMemoryKeyValueStore } from '../../test/fakes/InMemoryKeyValueStore';
import { RecordStore } from './recordStore';
import { migrateSchema } from './schema';

const createStore = (values: object) => new InMemoryKeyValueStore(new Map(Object.entries(values)));
const openRecords = (store) => new RecordStore(store, () => undefined);
const createAppendMigration = (suffix: string) => (records: RecordStore) =>
  new Map([['value', records.read('value', String) + suffix]]);
const MIGRATIONS = [createAppendMigration('2'), createAppendMigration('3')];

describe('migrateSchema', () => {
  it('stamps a new store with the current version', () => {
    const store = createStore({});
    migrateSchema(openRecords(store));
    expect(store.getString('schemaVersion')).toBe('1');
  });

  it('leaves a newer store untouched', () => {
    const store = createStore({ schemaVersion: '2', journal: '[["value","x"]]' });
    expect(migrateSchema(openRecords(store))).toBe('newerSchema');
    expect(store.writeCount).toBe(0);
  });

  it.each([0, 1, 2, 3, 4, 5, 6, 7, Infinity])(
    'applies each migration once when the first launch stops after %d writes',
    (writeCount) => {
      const store = createStore({ schemaVersion: '1', value: '1' });
      store.remainingWriteCount = writeCount;
      try {
        migrateSchema(openRecords(store), MIGRATIONS);
      } catch {
        // The injected failure ends this launch.
      }
      store.remainingWriteCount = Infinity;
      migrateSchema(openRecords(store), MIGRATIONS);
      expect(Object.fromEntries(store.values)).toEqual({ schemaVersion: '3', value: '123' });
    },
  );
});
