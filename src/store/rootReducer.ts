import { combineReducers } from '@reduxjs/toolkit';

import { baseApi } from '../api/baseApi';
import type { PersistSlice } from './persistence';
import { alertCacheSchema, alertCacheSlice } from './slices/alertCacheSlice';
import { contributionsSlice, storedContributionsSchema } from './slices/contributionsSlice';
import { deviceSlice } from './slices/deviceSlice';
import { goBagSchema, goBagSlice } from './slices/goBagSlice';
import { locationSlice, storedLocationSchema } from './slices/locationSlice';
import { mapSlice, storedMapSchema } from './slices/mapSlice';
import { needsSchema, needsSlice } from './slices/needsSlice';
import { notificationsSchema, notificationsSlice } from './slices/notificationsSlice';
import { plansSchema, plansSlice } from './slices/plansSlice';
import { preferencesSchema, preferencesSlice } from './slices/preferencesSlice';
import { routePreferencesSchema, routePreferencesSlice } from './slices/routePreferencesSlice';
import { savedPlacesSchema, savedPlacesSlice } from './slices/savedPlacesSlice';
import { sessionSlice, storedSessionSchema } from './slices/sessionSlice';
import { shelterCacheSlice } from './slices/shelterCacheSlice';
import { tipUpdatesSchema, tipUpdatesSlice } from './slices/tipUpdatesSlice';
import { tripSchema, tripSlice } from './slices/tripSlice';

export function createRootReducer(persistSlice: PersistSlice) {
  return combineReducers({
    api: baseApi.reducer,
    device: deviceSlice.reducer,
    // Too large for one storage entry; ShelterCacheStorage stores it.
    shelterCache: shelterCacheSlice.reducer,

    alertCache: persistSlice(alertCacheSlice, { version: 1, schema: alertCacheSchema }),
    contributions: persistSlice(contributionsSlice, {
      version: 1,
      schema: storedContributionsSchema,
    }),
    goBag: persistSlice(goBagSlice, { version: 1, schema: goBagSchema }),
    location: persistSlice(locationSlice, { version: 1, schema: storedLocationSchema }),
    map: persistSlice(mapSlice, { version: 1, schema: storedMapSchema }),
    needs: persistSlice(needsSlice, { version: 1, schema: needsSchema }),
    notifications: persistSlice(notificationsSlice, { version: 1, schema: notificationsSchema }),
    plans: persistSlice(plansSlice, { version: 1, schema: plansSchema }),
    preferences: persistSlice(preferencesSlice, { version: 1, schema: preferencesSchema }),
    routePreferences: persistSlice(routePreferencesSlice, {
      version: 1,
      schema: routePreferencesSchema,
    }),
    savedPlaces: persistSlice(savedPlacesSlice, { version: 1, schema: savedPlacesSchema }),
    session: persistSlice(sessionSlice, {
      version: 1,
      schema: storedSessionSchema,
      isSecret: true,
    }),
    tipUpdates: persistSlice(tipUpdatesSlice, { version: 1, schema: tipUpdatesSchema }),
    trip: persistSlice(tripSlice, { version: 1, schema: tripSchema }),
  });
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
