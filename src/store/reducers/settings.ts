import type { PersistSlice } from '../persistence';
import { notificationsSchema, notificationsSlice } from '../slices/notificationsSlice';
import { savedPlacesSchema, savedPlacesSlice } from '../slices/savedPlacesSlice';

export function createSettingsReducers(persistSlice: PersistSlice) {
  return {
    notifications: persistSlice(notificationsSlice, { version: 1, schema: notificationsSchema }),
    savedPlaces: persistSlice(savedPlacesSlice, { version: 1, schema: savedPlacesSchema }),
  };
}
