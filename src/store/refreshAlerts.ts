import { isApiError, toApiError } from '../api/apiError';
import { generatedApi } from '../api/generated/api';
import { MAX_CURRENT_DISTANCE_METERS, type WatchedLocation } from '../domain/alertCheck';
import { getDistanceMeters } from '../domain/coordinates';
import { selectWatchedLocations } from './alertSelectors';
import type { AppThunk } from './createAppStore';
import type { RootState } from './rootReducer';
import { alertsReceived, alertsRequestFailed } from './slices/alertCacheSlice';
import { selectIsOnline } from './slices/deviceSlice';

/** Returns false if the location was removed or has moved away while its request ran. */
function isStillWatched(state: RootState, { id, coordinates }: WatchedLocation): boolean {
  return selectWatchedLocations(state).some(
    current =>
      current.id === id &&
      getDistanceMeters(current.coordinates, coordinates) <= MAX_CURRENT_DISTANCE_METERS,
  );
}

/** Fetches the alerts of one location, unless it is outside the USA. Never rejects. */
export function refreshLocationAlerts(location: WatchedLocation): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!location.isCovered || !selectIsOnline(getState())) {
      return;
    }
    const { id: locationId, coordinates } = location;
    // RTK Query would reuse a running request, whose response can predate the latest change.
    await dispatch(generatedApi.util.getRunningQueryThunk('listAlerts', coordinates));
    const { data, error } = await dispatch(
      generatedApi.endpoints.listAlerts.initiate(coordinates, {
        subscribe: false,
        forceRefetch: true,
      }),
    );
    if (!isStillWatched(getState(), location)) {
      return;
    }
    if (error) {
      const apiError = isApiError(error) ? error : toApiError(error);
      dispatch(alertsRequestFailed({ locationId, error: apiError }));
    } else if (data) {
      const { items: alerts, checkedAt, stale: isStale } = data;
      const receivedAt = Date.now();
      dispatch(alertsReceived({ locationId, coordinates, alerts, checkedAt, isStale, receivedAt }));
    }
  };
}

/** Fetches the alerts of every watched location. Never rejects. */
export function refreshAlerts(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const locations = selectWatchedLocations(getState());
    await Promise.all(locations.map(location => dispatch(refreshLocationAlerts(location))));
  };
}
