import type { AccountServices } from '../../src/services/groups/account';
import { browserOidc } from './oidc';
import { browserPasskeys } from './passkeys';

const KEY_PREFIX = 'keychain:';

export function createBrowserAccountServices(): AccountServices {
  return {
    secureStorage: {
      getItem: async key => localStorage.getItem(KEY_PREFIX + key),
      setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
      removeItem: async key => localStorage.removeItem(KEY_PREFIX + key),
    },
    passkeys: browserPasskeys,
    oidc: browserOidc,
  };
}
