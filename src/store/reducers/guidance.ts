import type { PersistSlice } from '../persistence';

export function createGuidanceReducers(_persistSlice: PersistSlice) {
  return {};
}
