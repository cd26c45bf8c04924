import * as SecureStore from 'expo-secure-store';

import type { StringStorage } from '../storage';
import { keyValueStorage } from './keyValueStorage';

// A notification action can start the app on a locked phone, and a backup must not carry the token.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const INSTALLATION_KEY = 'installed';

/**
 * The iOS keychain outlives an uninstall, and the database does not. An installation that is older
 * than `INSTALLATION_KEY` is recognized by its other rows.
 */
async function isNewInstallation(): Promise<boolean> {
  if (await keyValueStorage.getItem(INSTALLATION_KEY)) return false;
  return (await keyValueStorage.getEntries('')).length === 0;
}

export const secureStorage: StringStorage = {
  async getItem(key) {
    if (await isNewInstallation()) await SecureStore.deleteItemAsync(key, options);
    // A full disk must not keep the user from their session. The next start writes it again.
    await keyValueStorage.setItem(INSTALLATION_KEY, 'true').catch(() => undefined);
    return SecureStore.getItemAsync(key, options);
  },
  setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
  removeItem: (key) => SecureStore.deleteItemAsync(key, options),
};
