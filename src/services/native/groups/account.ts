import type { AccountServices } from '../../groups/account';

export function createNativeAccountServices(): AccountServices {
  return {};
}
