import type { Alert, DestinationProblem, ShelterSummary } from '../api/generated/api';
import type { Coordinates } from './coordinates';
import { getOperatingStatus } from './operatingStatus';
import { isWarning } from './travelAdvice';

/** A trip that the user never ended expires after this long. */
const DESTINATION_LIFETIME_MS = 12 * 60 * 60_000;

/** The shelter that the user is going to. */
export interface Destination extends Coordinates {
  shelterId: string;
  name: string;
  /** Epoch milliseconds. */
  chosenAt: number;
  /** The events that the user knew of when choosing, which therefore raise no warning. */
  knownEventIds: string[];
}

export interface DestinationReport {
  /** Undefined while unknown. */
  shelter: ShelterSummary | undefined;
  isNotFound: boolean;
  /** The alerts at the shelter. */
  alerts: Alert[];
}

export function isDestinationExpired(destination: Destination, now: number): boolean {
  return now - destination.chosenAt >= DESTINATION_LIFETIME_MS;
}

/** Returns why the user should no longer go to `destination`, or null. */
export function findDestinationProblem(
  destination: Destination,
  { shelter, isNotFound, alerts }: DestinationReport,
  now: number,
): DestinationProblem | null {
  if (isNotFound || shelter?.status === 'hidden') {
    return 'unavailable';
  }
  const status = shelter && getOperatingStatus(shelter, now);
  if (status === 'full' || status === 'closed') {
    return status;
  }
  const hasNewWarning = alerts.some(
    alert =>
      isWarning(alert) &&
      Date.parse(alert.expires) > now &&
      !destination.knownEventIds.includes(alert.eventId),
  );
  return hasNewWarning ? 'in_warning_area' : null;
}
