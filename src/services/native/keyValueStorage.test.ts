import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

/** Loads the module anew, since it keeps its connection. `calls` records the database's use. */
function loadStorage() {
  jest.resetModules();
  const calls = [];
  const { openDatabaseAsync, deleteDatabaseAsync } = require('expo-sqlite');
  deleteDatabaseAsync.mockImplementation(async (name) => calls.push(`UNLINK ${name}`));
  const connection = {
    execAsync: async () => undefined,
    closeAsync: async () => calls.push('CLOSE'),
    runAsync: async (sql, parameter) => calls.push(`${sql.split(' ')[0]} ${parameter}`),
    getFirstAsync: async () => void calls.push('SELECT'),
    async withTransactionAsync(runStatements) {
      calls.push('BEGIN');
      await runStatements();
      calls.push('COMMIT');
    },
  };
  openDatabaseAsync.mockResolvedValue(connection);
  const { keyValueStorage: storage, cacheStorage } = require('./keyValueStorage');
  return { storage, cacheStorage, openDatabaseAsync, connection, calls };
}

test('a batch removes and writes its keys in one transaction', async () => {
  const { storage, calls } = loadStorage();

  await storage.writeBatch([
    ['kept', '1'],
    ['removed', null],
  ]);

  expect(calls).toEqual(['BEGIN', 'DELETE ["removed"]', 'INSERT [["kept","1"]]', 'COMMIT']);
});

test('a read waits for the write that was called before it', async () => {
  const { storage, calls } = loadStorage();

  await Promise.all([storage.setItem('key', '1'), storage.getItem('key')]);

  expect(calls.slice(-2)).toEqual(['COMMIT', 'SELECT']);
});

test('a database that failed to open is opened again by the next call', async () => {
  const { storage, openDatabaseAsync } = loadStorage();
  openDatabaseAsync.mockRejectedValueOnce(new Error('disk is full'));
  await expect(storage.getItem('key')).rejects.toThrow('disk is full');

  expect(await storage.getItem('key')).toBeNull();
});

test('the durable database is in the default directory, which the system never purges', async () => {
  const { storage, openDatabaseAsync } = loadStorage();

  await storage.getItem('key');

  expect(openDatabaseAsync).toHaveBeenCalledWith('tercet.db', undefined, undefined);
});

test('on iOS only, the cache database is in the cache directory, which backups skip', async () => {
  const { cacheStorage, openDatabaseAsync } = loadStorage();

  await cacheStorage.getItem('key');

  const expectedDirectory = Platform.select({ ios: Paths.cache.uri });
  expect(openDatabaseAsync).toHaveBeenCalledWith('tercet-cache.db', undefined, expectedDirectory);
});

test.each([
  ['execAsync', 'Error code 26: file is not a database'],
  ['getFirstAsync', 'Error code 11: database disk image is malformed'],
])('the cache database is recreated after %s fails with "%s"', async (method, message) => {
  const { cacheStorage, openDatabaseAsync, connection, calls } = loadStorage();
  jest.spyOn(connection, method).mockRejectedValueOnce(new Error(message));
  await expect(cacheStorage.getItem('key')).rejects.toThrow(message);

  await cacheStorage.getItem('key');

  expect(calls).toEqual(['CLOSE', 'UNLINK tercet-cache.db', 'SELECT']);
  expect(openDatabaseAsync).toHaveBeenCalledTimes(2);
});

test('the cache database survives a full disk', async () => {
  const { cacheStorage, connection, calls } = loadStorage();
  jest.spyOn(connection, 'runAsync').mockRejectedValue(new Error('database or disk is full'));

  await expect(cacheStorage.removeEntries('')).rejects.toThrow('full');

  expect(calls).toEqual([]);
});

test('a corrupt durable database is not deleted, since it holds unsent changes', async () => {
  const { storage, connection, calls } = loadStorage();
  jest.spyOn(connection, 'execAsync').mockRejectedValue(new Error('file is not a database'));

  await expect(storage.getItem('key')).rejects.toThrow('not a database');

  expect(calls).toEqual([]);
});
