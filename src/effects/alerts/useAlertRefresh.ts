import { useEffect } from 'react';

import { ALERT_REFRESH_INTERVAL_MS } from '../../domain/alertCheck';
import { useAlertChecks } from '../../hooks/useAlertChecks';
import { useIsOnline } from '../../hooks/useIsOnline';
import { selectPrimaryLocation, selectWatchedPlaces } from '../../store/alertSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { refreshAlerts, refreshLocationAlerts } from '../../store/refreshAlerts';
import { selectIsForeground } from '../../store/slices/deviceSlice';

const RETRY_INTERVAL_MS = 30_000;

/** Fetches alerts on launch, on resume, on reconnect, when a location changes, and periodically. */
export function useAlertRefresh(): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isActive = useAppSelector(selectIsForeground) && isOnline;
  const primaryLocation = useAppSelector(selectPrimaryLocation);
  const places = useAppSelector(selectWatchedPlaces);
  const hasFailure = useAlertChecks().some(check => check.status === 'unavailable');
  const intervalMs = hasFailure ? RETRY_INTERVAL_MS : ALERT_REFRESH_INTERVAL_MS;

  useEffect(() => {
    if (isActive && primaryLocation) {
      void dispatch(refreshLocationAlerts(primaryLocation));
    }
  }, [dispatch, isActive, primaryLocation]);

  useEffect(() => {
    if (isActive) {
      places.forEach(place => dispatch(refreshLocationAlerts(place)));
    }
  }, [dispatch, isActive, places]);

  useEffect(() => {
    if (isActive) {
      const timer = setInterval(() => dispatch(refreshAlerts()), intervalMs);
      return () => clearInterval(timer);
    }
  }, [dispatch, intervalMs, isActive]);
}
