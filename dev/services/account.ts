import type { AccountServices } from '../../src/services/groups/account';

export function createBrowserAccountServices(): AccountServices {
  return {};
}
