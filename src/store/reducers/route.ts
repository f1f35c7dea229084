import type { PersistSlice } from '../persistence';

export function createRouteReducers(_persistSlice: PersistSlice) {
  return {};
}
