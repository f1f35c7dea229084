import type { PersistSlice } from '../persistence';

export function createSheltersReducers(_persistSlice: PersistSlice) {
  return {};
}
