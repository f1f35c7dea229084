import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { HAZARDS, type Hazard } from '../../domain/hazards';

export const notificationsSchema = z.object({
  deviceToken: z.string().nullable(),
  hazards: z.array(z.enum(HAZARDS)),
  isPermissionDenied: z.boolean(),
});

export type RegistrationStatus = 'pending' | 'registered' | 'failed';

interface NotificationsState {
  /** Identifies the push registration. Null while notifications are off. */
  deviceToken: string | null;
  hazards: Hazard[];
  isPermissionDenied: boolean;
  registrationStatus: RegistrationStatus;
}

const initialState: NotificationsState = {
  deviceToken: null,
  hazards: [...HAZARDS],
  isPermissionDenied: false,
  registrationStatus: 'pending',
};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    notificationsEnabled(state, { payload: deviceToken }: PayloadAction<string>) {
      state.deviceToken = deviceToken;
      state.isPermissionDenied = false;
      state.registrationStatus = 'pending';
    },
    notificationsDisabled(state) {
      state.deviceToken = null;
    },
    notificationPermissionChecked(state, { payload: isGranted }: PayloadAction<boolean>) {
      state.isPermissionDenied = !isGranted;
      if (!isGranted) {
        state.deviceToken = null;
      }
    },
    alertHazardsChanged(state, { payload: hazards }: PayloadAction<readonly Hazard[]>) {
      state.hazards = HAZARDS.filter(hazard => hazards.includes(hazard));
    },
    registrationStatusChanged(state, action: PayloadAction<RegistrationStatus>) {
      state.registrationStatus = action.payload;
    },
  },
  selectors: {
    selectDeviceToken: state => state.deviceToken,
    selectAreNotificationsOn: state => state.deviceToken !== null,
    selectAlertHazards: state => state.hazards,
    selectIsNotificationPermissionDenied: state => state.isPermissionDenied,
    selectRegistrationStatus: state => state.registrationStatus,
  },
});

export const {
  notificationsEnabled,
  notificationsDisabled,
  notificationPermissionChecked,
  alertHazardsChanged,
  registrationStatusChanged,
} = notificationsSlice.actions;
export const {
  selectDeviceToken,
  selectAreNotificationsOn,
  selectAlertHazards,
  selectIsNotificationPermissionDenied,
  selectRegistrationStatus,
} = notificationsSlice.selectors;
