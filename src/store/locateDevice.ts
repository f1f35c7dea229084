import type { AppThunk } from './createAppStore';
import {
  locatingStarted,
  locationPermissionRefused,
  positionFailed,
  positionReceived,
  selectLocationStatus,
  type LocationStatus,
} from './slices/locationSlice';

/** Updates the permission and the position, and resolves to the resulting status. */
export function locateDevice(options: { canPrompt: boolean }): AppThunk<Promise<LocationStatus>> {
  return async (dispatch, getState, { location }) => {
    try {
      const permission = await (options.canPrompt
        ? location.requestPermission()
        : location.checkPermission());
      if (permission === 'granted') {
        dispatch(locatingStarted());
        dispatch(positionReceived(await location.getCurrentPosition()));
      } else {
        dispatch(locationPermissionRefused(permission));
      }
    } catch {
      dispatch(positionFailed());
    }
    return selectLocationStatus(getState());
  };
}
