import { baseApi } from '../../api/baseApi';
import type { PersistSlice } from '../persistence';
import { deviceSlice } from '../slices/deviceSlice';
import { locationSlice, storedLocationSchema } from '../slices/locationSlice';
import { preferencesSchema, preferencesSlice } from '../slices/preferencesSlice';

export function createCoreReducers(persistSlice: PersistSlice) {
  return {
    api: baseApi.reducer,
    device: deviceSlice.reducer,
    location: persistSlice(locationSlice, { version: 1, schema: storedLocationSchema }),
    preferences: persistSlice(preferencesSlice, { version: 1, schema: preferencesSchema }),
  };
}
