import * as SecureStore from 'expo-secure-store';

import { keyValueStorage } from './keyValueStorage';
import { secureStorage } from './secureStorage';

jest.mock('./keyValueStorage', () => ({
  keyValueStorage: require('../../../test/memoryStorage').createMemoryStorage(),
}));
jest.mock('expo-secure-store', () => {
  const keychain = require('../../../test/memoryStorage').createMemoryStorage();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: keychain.getItem,
    setItemAsync: jest.fn(keychain.setItem),
    deleteItemAsync: keychain.removeItem,
  };
});

beforeEach(() => keyValueStorage.entries.clear());

test('a secret is readable on a locked phone, and is not restored to another one', async () => {
  await secureStorage.setItem('session', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('a secret that is stored after the first start is kept', async () => {
  await secureStorage.getItem('session');

  await secureStorage.setItem('session', 'token');

  expect(await secureStorage.getItem('session')).toBe('token');
});

test('a secret of an uninstalled app is deleted', async () => {
  await SecureStore.setItemAsync('session', 'token');

  expect(await secureStorage.getItem('session')).toBeNull();
  expect(await SecureStore.getItemAsync('session')).toBeNull();
});

test('a secret of an installation without the marker is kept', async () => {
  await SecureStore.setItemAsync('session', 'token');
  await keyValueStorage.setItem('account/ana/cache/format', '1');

  expect(await secureStorage.getItem('session')).toBe('token');
});
