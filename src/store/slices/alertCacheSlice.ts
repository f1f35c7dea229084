import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { ApiError } from '../../api/apiError';
import type { Alert } from '../../api/generated/api';
import type { AlertSnapshot } from '../../domain/alertCheck';
import { coordinatesSchema } from '../../domain/coordinates';
import { storedAlertSchema } from '../storedAlertSchema';
import { placeRemoved } from './savedPlacesSlice';

type StoredSnapshot = Omit<AlertSnapshot, 'alerts'> & { alertIds: string[] };

interface AlertCacheState {
  /** Shared between locations, because one alert's area can take tens of kilobytes. */
  alertsById: Record<string, Alert>;
  snapshotsByLocationId: Record<string, StoredSnapshot>;
  /** The first failure since the location's last success, so that retries repeat no toast. */
  errorsByLocationId: Record<string, ApiError>;
}

export const alertCacheSchema = z.object({
  alertsById: z.record(z.string(), storedAlertSchema),
  snapshotsByLocationId: z.record(
    z.string(),
    z.object({
      coordinates: coordinatesSchema,
      alertIds: z.array(z.string()),
      checkedAt: z.string().nullable(),
      isStale: z.boolean(),
      receivedAt: z.number(),
    }),
  ),
});

const initialState: AlertCacheState = {
  alertsById: {},
  snapshotsByLocationId: {},
  errorsByLocationId: {},
};

function deleteUnreferencedAlerts(state: AlertCacheState): void {
  const snapshots = Object.values(state.snapshotsByLocationId);
  const referencedIds = new Set(snapshots.flatMap(snapshot => snapshot.alertIds));
  for (const alertId of Object.keys(state.alertsById)) {
    if (!referencedIds.has(alertId)) {
      delete state.alertsById[alertId];
    }
  }
}

/** Returns undefined if an alert of the snapshot was lost, because the rest could read as "no alerts". */
export function readSnapshot(
  state: AlertCacheState,
  locationId: string,
): AlertSnapshot | undefined {
  const stored = state.snapshotsByLocationId[locationId];
  if (stored === undefined) {
    return undefined;
  }
  const alerts = stored.alertIds.flatMap(alertId => state.alertsById[alertId] ?? []);
  return alerts.length === stored.alertIds.length ? { ...stored, alerts } : undefined;
}

export const alertCacheSlice = createSlice({
  name: 'alertCache',
  initialState,
  reducers: {
    alertsReceived(state, action: PayloadAction<AlertSnapshot & { locationId: string }>) {
      const { locationId, alerts, ...snapshot } = action.payload;
      for (const alert of alerts) {
        state.alertsById[alert.id] = alert;
      }
      const alertIds = alerts.map(alert => alert.id);
      state.snapshotsByLocationId[locationId] = { ...snapshot, alertIds };
      delete state.errorsByLocationId[locationId];
      deleteUnreferencedAlerts(state);
    },
    alertsRequestFailed(state, action: PayloadAction<{ locationId: string; error: ApiError }>) {
      state.errorsByLocationId[action.payload.locationId] ??= action.payload.error;
    },
  },
  extraReducers: builder => {
    builder.addCase(placeRemoved, (state, { payload: placeId }) => {
      delete state.snapshotsByLocationId[placeId];
      delete state.errorsByLocationId[placeId];
      deleteUnreferencedAlerts(state);
    });
  },
  selectors: {
    selectAlertCache: state => state,
    selectCachedAlert: (state, alertId: string): Alert | undefined => state.alertsById[alertId],
    selectAlertsError: (state, locationId: string): ApiError | undefined =>
      state.errorsByLocationId[locationId],
  },
});

export const { alertsReceived, alertsRequestFailed } = alertCacheSlice.actions;
export const { selectAlertCache, selectCachedAlert, selectAlertsError } = alertCacheSlice.selectors;
