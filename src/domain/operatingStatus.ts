import type { ShelterSummary } from '../api/generated/api';
import type { OperatingStatus } from './shelter';

const LAPSE_AFTER_MS = 24 * 60 * 60 * 1000;

export type OperatingStatusReport = Pick<
  ShelterSummary,
  'operatingStatus' | 'operatingStatusConfirmedAt'
>;

/**
 * Returns the status at `now`. The server applies the 24-hour lapse when it answers, but a cached
 * record can outlive it.
 */
export function getOperatingStatus(report: OperatingStatusReport, now: number): OperatingStatus {
  const { operatingStatus, operatingStatusConfirmedAt } = report;
  if (operatingStatus !== 'open' && operatingStatus !== 'full') {
    return operatingStatus;
  }
  const isCurrent =
    operatingStatusConfirmedAt !== null &&
    now - Date.parse(operatingStatusConfirmedAt) < LAPSE_AFTER_MS;
  return isCurrent ? operatingStatus : 'unknown';
}
