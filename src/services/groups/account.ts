import type { OidcService, PasskeyService } from '../authentication';
import type { KeyValueStorage } from '../keyValueStorage';

export interface AccountServices {
  /** Encrypted by the operating system and never copied to another device. */
  secureStorage: KeyValueStorage;
  passkeys: PasskeyService;
  oidc: OidcService;
}
