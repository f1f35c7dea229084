import type { Alert } from '../api/generated/api';
import { getDistanceMeters, type Coordinates } from './coordinates';

export const ALERT_REFRESH_INTERVAL_MS = 5 * 60_000;
/** One refresh interval plus the time that its request may take. */
const MAX_CURRENT_AGE_MS = ALERT_REFRESH_INTERVAL_MS + 60_000;
/** A response confirms the absence of alerts only this close to its coordinates. */
export const MAX_CURRENT_DISTANCE_METERS = 1_000;
/** Its alerts stay listed much farther, because hiding a warning is the worse error. */
const MAX_RELEVANT_DISTANCE_METERS = 25_000;

/** The device position, a searched place or a saved place. */
export interface WatchedLocation {
  id: string;
  /** Null for the device position. */
  label: string | null;
  coordinates: Coordinates;
  isCovered: boolean;
}

/** The last response for a location. */
export interface AlertSnapshot {
  coordinates: Coordinates;
  alerts: Alert[];
  /** When the server last reached NWS. */
  checkedAt: string | null;
  /** True if the server could not reach NWS. */
  isStale: boolean;
  /** Epoch milliseconds on the device's clock. */
  receivedAt: number;
}

/** Only `current` may be presented as "no alerts". */
export type AlertCheckStatus = 'current' | 'checking' | 'unavailable' | 'outsideCoverage';

export interface AlertCheck {
  location: WatchedLocation;
  status: AlertCheckStatus;
  /** Unexpired, most urgent first. */
  alerts: Alert[];
  checkedAt: string | null;
}

export function isAlertExpired(alert: Pick<Alert, 'expires'>, now: number): boolean {
  return Date.parse(alert.expires) <= now;
}

/** Combines the last response with the connection state into what the app may claim at `now`. */
export function resolveAlertCheck(
  location: WatchedLocation,
  snapshot: AlertSnapshot | undefined,
  { isReachable, now }: { isReachable: boolean; now: number },
): AlertCheck {
  if (!location.isCovered) {
    return { location, status: 'outsideCoverage', alerts: [], checkedAt: null };
  }
  const distance = snapshot
    ? getDistanceMeters(snapshot.coordinates, location.coordinates)
    : Infinity;
  if (!snapshot || distance > MAX_RELEVANT_DISTANCE_METERS) {
    const status = isReachable ? 'checking' : 'unavailable';
    return { location, status, alerts: [], checkedAt: null };
  }
  const isCurrent =
    distance <= MAX_CURRENT_DISTANCE_METERS && now - snapshot.receivedAt <= MAX_CURRENT_AGE_MS;
  const statusIfReachable = isCurrent ? 'current' : 'checking';
  return {
    location,
    status: isReachable && !snapshot.isStale ? statusIfReachable : 'unavailable',
    alerts: snapshot.alerts.filter(alert => !isAlertExpired(alert, now)),
    checkedAt: snapshot.checkedAt,
  };
}

/** Returns each event once, most urgent first. */
export function mergeAlerts(checks: AlertCheck[]): Alert[] {
  const alerts = checks.flatMap(check => check.alerts).sort((a, b) => b.rank - a.rank);
  return alerts.filter(
    (alert, index) => alerts.findIndex(other => other.eventId === alert.eventId) === index,
  );
}

/** Returns the first location that has an alert, else the first location, if there is one. */
export function getInitialLocationId(checks: AlertCheck[]): string | undefined {
  return (checks.find(check => check.alerts.length > 0) ?? checks[0])?.location.id;
}
