import type { Changes } from './journaledStore';
import type { RecordStore } from './recordStore';

export const SCHEMA_VERSION_KEY = 'schemaVersion';

/** Returns the changes that raise the stored data by one version. It must not write. */
export type Migration = (records: RecordStore) => Changes;

/** `MIGRATIONS[n]` converts version n + 1 to version n + 2. */
export const MIGRATIONS: readonly Migration[] = [];

function parseSchemaVersion(text: string): number {
  if (!/^[1-9]\d*$/.test(text)) throw new Error('Invalid schemaVersion; expected an integer');
  return Number(text);
}

export function writeSchemaVersion(records: RecordStore, migrations = MIGRATIONS): void {
  records.write(new Map([[SCHEMA_VERSION_KEY, String(migrations.length + 1)]]));
}

/** Brings the stored data to the current version. Data of a newer version is left untouched. */
export function migrateSchema(
  records: RecordStore,
  migrations = MIGRATIONS,
): 'current' | 'newerSchema' {
  const readVersion = () => records.read(SCHEMA_VERSION_KEY, parseSchemaVersion);
  const currentVersion = migrations.length + 1;
  if ((readVersion() ?? 0) > currentVersion) return 'newerSchema';

  // The journal can hold an interrupted migration, so the version is read again after it.
  records.recoverJournal();
  const storedVersion = readVersion();
  if (storedVersion === undefined) {
    writeSchemaVersion(records, migrations);
    return 'current';
  }
  if (storedVersion > currentVersion) return 'newerSchema';
  migrations.slice(storedVersion - 1).forEach((migrate, index) => {
    records.write(migrate(records).set(SCHEMA_VERSION_KEY, String(storedVersion + index + 1)));
  });
  return 'current';
}
