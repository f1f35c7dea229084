import type { PersistSlice } from '../persistence';

export function createAlertsReducers(_persistSlice: PersistSlice) {
  return {};
}
