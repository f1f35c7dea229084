import type { Alert } from '../api/generated/api';
import type { TravelMode } from './navigationApps';
import type { Need } from './needs';

/** About five minutes on foot: for someone caught outdoors or in a mobile home. */
const MAX_COVER_DISTANCE_METERS = 400;
const MAX_WALK_DISTANCE_METERS = 5_000;
/** The radius of the offline cache. */
const MAX_DRIVE_DISTANCE_METERS = 100_000;

export interface TravelAdvice {
  mode: TravelMode;
  maxDistanceMeters: number;
}

export function isWarning(alert: Pick<Alert, 'urgency'>): boolean {
  return alert.urgency === 'critical' || alert.urgency === 'high';
}

/** Returns the most urgent warning or watch. An advisory is no reason to seek shelter. */
export function findPrimaryAlert(alerts: Alert[]): Alert | null {
  return alerts.filter(alert => alert.urgency !== 'low').sort((a, b) => b.rank - a.rank)[0] ?? null;
}

/** Returns how and how far to travel, or null if official advice is not to travel. */
export function getTravelAdvice(alerts: Alert[], needs: readonly Need[]): TravelAdvice | null {
  const primaryAlert = findPrimaryAlert(alerts);
  if (primaryAlert?.protectiveAction === 'take_cover') {
    return primaryAlert.hazard === 'earthquake'
      ? null
      : { mode: 'walk', maxDistanceMeters: MAX_COVER_DISTANCE_METERS };
  }
  // Only the text of a civil emergency says whether to leave, so the app does not guess.
  const isUnspecifiedWarning =
    primaryAlert?.protectiveAction === 'follow_instructions' && isWarning(primaryAlert);
  if (primaryAlert?.protectiveAction === 'stay_inside' || isUnspecifiedWarning) {
    return null;
  }
  const isDrivingUnsafe = alerts.some(alert => alert.protectiveAction === 'take_cover');
  return isDrivingUnsafe || needs.includes('noCar')
    ? { mode: 'walk', maxDistanceMeters: MAX_WALK_DISTANCE_METERS }
    : { mode: 'drive', maxDistanceMeters: MAX_DRIVE_DISTANCE_METERS };
}
