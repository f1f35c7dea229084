import type { PersistSlice } from '../persistence';
import { routePreferencesSchema, routePreferencesSlice } from '../slices/routePreferencesSlice';

export function createRouteReducers(persistSlice: PersistSlice) {
  return {
    routePreferences: persistSlice(routePreferencesSlice, {
      version: 1,
      schema: routePreferencesSchema,
    }),
  };
}
