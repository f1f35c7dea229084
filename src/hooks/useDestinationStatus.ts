import { skipToken } from '@reduxjs/toolkit/query';

import { useListAlertsQuery, type DestinationProblem, type Shelter } from '../api/generated/api';
import { ALERT_REFRESH_INTERVAL_MS } from '../domain/alertCheck';
import { isInsideAlertCoverage } from '../domain/alertCoverage';
import { findDestinationProblem, type Destination } from '../domain/destination';
import { useNow } from './useNow';
import { useRefetchWithAlerts } from './useRefetchWithAlerts';
import { useShelter } from './useShelter';

export interface DestinationStatus {
  shelter: Shelter | undefined;
  problem: DestinationProblem | null;
}

/** Follows the destination's record and the alerts over it, with or without notifications. */
export function useDestinationStatus(destination: Destination): DestinationStatus {
  const now = useNow();
  const { lat, lon } = destination;
  const isCovered = isInsideAlertCoverage(destination);
  const { shelter, isNotFound } = useShelter(destination.shelterId);
  const { currentData, refetch } = useListAlertsQuery(isCovered ? { lat, lon } : skipToken, {
    pollingInterval: ALERT_REFRESH_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });
  useRefetchWithAlerts(() => isCovered && refetch());

  const report = { shelter, isNotFound, alerts: currentData?.items ?? [] };
  return { shelter, problem: findDestinationProblem(destination, report, now) };
}
