import type { PersistSlice } from '../persistence';
import { mapSlice, storedMapSchema } from '../slices/mapSlice';
import { shelterCacheSlice } from '../slices/shelterCacheSlice';

export function createSheltersReducers(persistSlice: PersistSlice) {
  return {
    map: persistSlice(mapSlice, { version: 1, schema: storedMapSchema }),
    // Too large for one storage entry; ShelterCacheStorage stores it.
    shelterCache: shelterCacheSlice.reducer,
  };
}
