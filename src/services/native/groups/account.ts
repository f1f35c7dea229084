import type { AccountServices } from '../../groups/account';
import { nativeOidc } from '../oidc';
import { nativePasskeys } from '../passkeys';
import { keychainStorage } from '../secureStorage';

export function createNativeAccountServices(): AccountServices {
  return { secureStorage: keychainStorage, passkeys: nativePasskeys, oidc: nativeOidc };
}
