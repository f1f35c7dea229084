import type { PersistSlice } from '../persistence';
import { alertCacheSchema, alertCacheSlice } from '../slices/alertCacheSlice';

export function createAlertsReducers(persistSlice: PersistSlice) {
  return { alertCache: persistSlice(alertCacheSlice, { version: 1, schema: alertCacheSchema }) };
}
