import type { Alert, ShelterSummary } from '../api/generated/api';

/** Returns true if the site itself adds danger: it can flood, or heavy gas can collect in it. */
export function isSiteUnsafe(
  shelter: Pick<ShelterSummary, 'category' | 'floodProne'>,
  alert: Pick<Alert, 'hazard' | 'protectiveAction'>,
): boolean {
  const isUnderground = shelter.category === 'basement' || shelter.category === 'bunker';
  const hasFloodRisk =
    alert.hazard === 'flood' ||
    alert.hazard === 'hurricane' ||
    alert.protectiveAction === 'move_higher';
  return hasFloodRisk
    ? isUnderground || shelter.floodProne === true
    : isUnderground && alert.hazard === 'chemical';
}
