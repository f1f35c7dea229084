import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { KeyValueStorage } from '../keyValueStorage';

/** The first screen waits for this read, and some Android keystores stall. */
const READ_TIMEOUT_MS = 3000;

function getServiceName(key: string): string {
  return `org.nearhaven.app.${key}`;
}

/** One keychain entry per key. An entry that cannot be read counts as absent. */
export const keychainStorage: KeyValueStorage = {
  getItem: key =>
    new Promise(resolve => {
      const timer = setTimeout(() => resolve(null), READ_TIMEOUT_MS);
      getGenericPassword({ service: getServiceName(key) })
        .then(entry => resolve(entry ? entry.password : null))
        .catch(() => resolve(null))
        .finally(() => clearTimeout(timer));
    }),

  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: getServiceName(key),
      // Background alert checks start the app while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store the key ${key}`);
    }
  },

  async removeItem(key) {
    await resetGenericPassword({ service: getServiceName(key) });
  },
};
