import type { PersistSlice } from '../persistence';

export function createTipsReducers(_persistSlice: PersistSlice) {
  return {};
}
