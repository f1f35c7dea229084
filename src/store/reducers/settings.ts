import type { PersistSlice } from '../persistence';

export function createSettingsReducers(_persistSlice: PersistSlice) {
  return {};
}
