import type { PersistSlice } from '../persistence';

export function createCommunityReducers(_persistSlice: PersistSlice) {
  return {};
}
