import { useMemo } from 'react';

import type { Alert } from '../api/generated/api';
import { mergeAlerts, type AlertCheck } from '../domain/alertCheck';
import { selectAlertChecks, selectPrimaryLocation } from '../store/alertSelectors';
import { useAppSelector } from '../store/hooks';
import { useNow } from './useNow';

/** Returns the state of the primary location, if any, then of each saved place. Works offline. */
export function useAlertChecks(): AlertCheck[] {
  const now = useNow();
  return useAppSelector(state => selectAlertChecks(state, now));
}

/** Returns the state of the device position or, while it is unknown, of the last searched place. */
export function usePrimaryAlertCheck(): AlertCheck | undefined {
  const location = useAppSelector(selectPrimaryLocation);
  return useAlertChecks().find(check => check.location === location);
}

/** Returns the alerts of all watched locations, each event once, most urgent first. */
export function useActiveAlerts(): Alert[] {
  const checks = useAlertChecks();
  return useMemo(() => mergeAlerts(checks), [checks]);
}
