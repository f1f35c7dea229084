import type { ShelterSummary } from '../api/generated/api';
import type { AppThunk } from './createAppStore';
import { selectAlertCache } from './slices/alertCacheSlice';
import { selectDestination, tripStarted } from './slices/tripSlice';

/** Makes `shelter` the destination, whose changes the app then reports. */
export function startTrip({
  id,
  name,
  lat,
  lon,
}: Pick<ShelterSummary, 'id' | 'name' | 'lat' | 'lon'>): AppThunk {
  return (dispatch, getState) => {
    if (selectDestination(getState())?.shelterId !== id) {
      const alerts = Object.values(selectAlertCache(getState()).alertsById);
      const knownEventIds = alerts.map(alert => alert.eventId);
      dispatch(tripStarted({ shelterId: id, name, lat, lon, chosenAt: Date.now(), knownEventIds }));
    }
  };
}
