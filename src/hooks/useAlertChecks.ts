import { useMemo } from 'react';

import type { Alert } from '../api/generated/api';
import { mergeAlerts, type AlertCheck } from '../domain/alertCheck';
import { DEVICE_LOCATION_ID, selectAlertChecks } from '../store/alertSelectors';
import { useAppSelector } from '../store/hooks';
import { useNow } from './useNow';

/** Returns the state of the device position, if known, then of each saved place. Works offline. */
export function useAlertChecks(): AlertCheck[] {
  const now = useNow();
  return useAppSelector(state => selectAlertChecks(state, now));
}

/** Returns undefined while the device position is unknown. */
export function useDeviceAlertCheck(): AlertCheck | undefined {
  return useAlertChecks().find(check => check.location.id === DEVICE_LOCATION_ID);
}

/** Returns the alerts of all watched locations, each event once, most urgent first. */
export function useActiveAlerts(): Alert[] {
  const checks = useAlertChecks();
  return useMemo(() => mergeAlerts(checks), [checks]);
}
