import { v4 as createUuid } from 'uuid';

import type { AppThunk } from './createAppStore';
import {
  notificationPermissionChecked,
  notificationsEnabled,
  selectAreNotificationsOn,
  selectIsNotificationPermissionDenied,
} from './slices/notificationsSlice';

/** Prompts for the permission and turns notifications on only if it is granted. */
export function enableNotifications(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifications }) => {
    const isGranted = await notifications.requestPermission();
    dispatch(isGranted ? notificationsEnabled(createUuid()) : notificationPermissionChecked(false));
  };
}

/** Picks up a change that the user made in the system settings. */
export function checkNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { notifications }) => {
    // Before the first prompt the permission is absent, which is not a denial.
    if (selectAreNotificationsOn(getState()) || selectIsNotificationPermissionDenied(getState())) {
      dispatch(notificationPermissionChecked(await notifications.checkPermission()));
    }
  };
}
