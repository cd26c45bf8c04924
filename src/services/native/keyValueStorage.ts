import { Paths } from 'expo-file-system';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { Platform } from 'react-native';

import { createSerialExecutor } from '../../utils/createSerialExecutor';
import type { KeyValueStorage, StorageChange } from '../storage';

// Without secure_delete, a signed-out user's rows would stay readable in the file's free pages.
const CREATE_SCHEMA = `
  PRAGMA journal_mode = WAL;
  PRAGMA secure_delete = ON;
  CREATE TABLE IF NOT EXISTS entries (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);`;

// expo-sqlite/kv-store runs one statement per key, so reading 10,000 cached items at start would
// take tens of thousands of native calls. These statements handle any number of keys at once.
const HAS_PREFIX = 'key >= ?1 AND key < ?1 || char(1114111)';
const UPSERT_ENTRIES =
  'INSERT OR REPLACE INTO entries SELECT value ->> 0, value ->> 1 FROM json_each(?)';
const DELETE_KEYS = 'DELETE FROM entries WHERE key IN (SELECT value FROM json_each(?))';

interface EntryRow {
  key: string;
  value: string;
}

interface StorageOptions {
  directoryUri?: string;
  /** Deletes a corrupt file, so that the next call creates an empty one. */
  isDisposable?: boolean;
}

/** Matches the messages of SQLITE_CORRUPT and SQLITE_NOTADB. expo-sqlite exposes no result code. */
function isCorruptionError(error: unknown): boolean {
  return /database disk image is malformed|file is not a database/.test(String(error));
}

function createSqliteStorage(
  databaseName: string,
  { directoryUri, isDisposable }: StorageOptions = {},
): KeyValueStorage {
  let database: SQLiteDatabase | undefined;
  let hasSchema = false;
  const runSerially = createSerialExecutor();

  async function deleteDatabase(connection: SQLiteDatabase): Promise<void> {
    database = undefined;
    hasSchema = false;
    await connection.closeAsync();
    await deleteDatabaseAsync(databaseName, directoryUri);
  }

  function withDatabase<Result>(run: (connection: SQLiteDatabase) => Promise<Result>) {
    return runSerially(async () => {
      database ??= await openDatabaseAsync(databaseName, undefined, directoryUri);
      try {
        if (!hasSchema) await database.execAsync(CREATE_SCHEMA);
        hasSchema = true;
        return await run(database);
      } catch (error) {
        if (isDisposable && isCorruptionError(error)) await deleteDatabase(database);
        throw error;
      }
    });
  }

  function writeBatch(changes: StorageChange[]): Promise<void> {
    const entries = changes.filter(([, value]) => value !== null);
    const removedKeys = changes.filter(([, value]) => value === null).map(([key]) => key);
    return withDatabase((connection) =>
      connection.withTransactionAsync(async () => {
        await connection.runAsync(DELETE_KEYS, JSON.stringify(removedKeys));
        await connection.runAsync(UPSERT_ENTRIES, JSON.stringify(entries));
      }),
    );
  }

  return {
    writeBatch,
    setItem: (key, value) => writeBatch([[key, value]]),
    removeItem: (key) => writeBatch([[key, null]]),

    async getItem(key) {
      const row = await withDatabase((connection) =>
        connection.getFirstAsync<EntryRow>('SELECT key, value FROM entries WHERE key = ?', key),
      );
      return row?.value ?? null;
    },

    async getEntries(keyPrefix) {
      const rows = await withDatabase((connection) =>
        connection.getAllAsync<EntryRow>(
          `SELECT key, value FROM entries WHERE ${HAS_PREFIX}`,
          keyPrefix,
        ),
      );
      return rows.map(({ key, value }) => [key, value]);
    },

    async removeEntries(keyPrefix) {
      await withDatabase((connection) =>
        connection.runAsync(`DELETE FROM entries WHERE ${HAS_PREFIX}`, keyPrefix),
      );
    },
  };
}

export const keyValueStorage = createSqliteStorage('tercet.db');

// iOS backs up everything outside its cache directory. Android's backup is off for the whole app.
export const cacheStorage = createSqliteStorage('tercet-cache.db', {
  directoryUri: Platform.OS === 'ios' ? Paths.cache.uri : undefined,
  isDisposable: true,
});
