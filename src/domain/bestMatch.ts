import type { Alert, ShelterSummary } from '../api/generated/api';
import { createAreaTest } from './alertArea';
import { getDistanceMeters, type Coordinates } from './coordinates';
import { ACCOMMODATION_NEEDS, type AccommodationNeed, type Need } from './needs';
import { getOperatingStatus } from './operatingStatus';
import { isSiteUnsafe } from './shelterSuitability';
import { findLeadAlert, getTravelAdvice, isWarning, type TravelAdvice } from './travelAdvice';

/** The extra driving distance that is worth avoiding each drawback. */
const DETOUR_METERS = {
  insideWarningArea: 15_000,
  unverified: 12_000,
  notConfirmedOpen: 10_000,
  unknownNeed: 4_000,
  unstatedHazard: 3_000,
};
const DETOUR_FACTORS = { drive: 1, walk: 0.15 };

export interface BestMatchInput {
  origin: Coordinates;
  /** The active alerts at `origin`. */
  alerts: Alert[];
  needs: readonly Need[];
  shelters: readonly ShelterSummary[];
  /** Epoch milliseconds. */
  now: number;
}

export interface ShelterMatch {
  shelter: ShelterSummary;
  distanceMeters: number;
  isConfirmedOpen: boolean;
  /** False also when no alert names a hazard. */
  isHazardStated: boolean;
  /** Null when there is no warning, or the area of one is unknown. */
  isInsideWarningArea: boolean | null;
  confirmedNeeds: AccommodationNeed[];
  unknownNeeds: AccommodationNeed[];
}

export interface BestMatch {
  /** The alert whose protective action applies, if any. */
  alert: Alert | null;
  /** Null when the protective action is to stay; there is then no shelter. */
  travel: TravelAdvice | null;
  primary: ShelterMatch | null;
  backup: ShelterMatch | null;
}

interface Criteria {
  lead: Alert | null;
  /** The alerts whose hazards make some sites unsafe. */
  threats: Alert[];
  needs: AccommodationNeed[];
  now: number;
}

function isEligible(shelter: ShelterSummary, { lead, threats, needs, now }: Criteria): boolean {
  const status = getOperatingStatus(shelter, now);
  const { hazards } = shelter;
  return (
    status !== 'closed' &&
    status !== 'full' &&
    shelter.status !== 'hidden' &&
    !shelter.disputed &&
    (!lead?.hazard || hazards.length === 0 || hazards.includes(lead.hazard)) &&
    needs.every(need => shelter.accommodation[need] !== false) &&
    threats.every(threat => !isSiteUnsafe(shelter, threat))
  );
}

function describeMatch(
  shelter: ShelterSummary,
  distanceMeters: number,
  { lead, needs, now }: Criteria,
): ShelterMatch {
  return {
    shelter,
    distanceMeters,
    isConfirmedOpen: getOperatingStatus(shelter, now) === 'open',
    isHazardStated: !!lead?.hazard && shelter.hazards.includes(lead.hazard),
    isInsideWarningArea: null,
    confirmedNeeds: needs.filter(need => shelter.accommodation[need] === true),
    unknownNeeds: needs.filter(need => shelter.accommodation[need] === null),
  };
}

/** Returns the distance plus a detour for each drawback. Lower is better. */
function getCost(match: ShelterMatch, travel: TravelAdvice): number {
  const detourMeters =
    (match.isInsideWarningArea ? DETOUR_METERS.insideWarningArea : 0) +
    (match.shelter.status === 'verified' ? 0 : DETOUR_METERS.unverified) +
    (match.isConfirmedOpen ? 0 : DETOUR_METERS.notConfirmedOpen) +
    (match.isHazardStated ? 0 : DETOUR_METERS.unstatedHazard) +
    match.unknownNeeds.length * DETOUR_METERS.unknownNeed;
  return match.distanceMeters + detourMeters * DETOUR_FACTORS[travel.mode];
}

/** Returns the protective action's alert and, where travel is right, a shelter and a backup. */
export function findBestMatch({ origin, alerts, needs, shelters, now }: BestMatchInput): BestMatch {
  const lead = findLeadAlert(alerts);
  const travel = getTravelAdvice(alerts, needs);
  if (travel === null) {
    return { alert: lead, travel, primary: null, backup: null };
  }

  const warnings = alerts.filter(isWarning);
  const criteria: Criteria = {
    lead,
    // Under a tornado warning, a flood watch must not rule out basements.
    threats: warnings.length > 0 ? warnings : alerts.filter(alert => alert.urgency !== 'low'),
    needs: ACCOMMODATION_NEEDS.filter(need => needs.includes(need)),
    now,
  };
  const isInsideWarning = createAreaTest(warnings);
  const areAreasKnown = warnings.length > 0 && warnings.every(alert => alert.area.length > 0);

  // The two best so far. Each step is skipped once a shelter cannot beat the second.
  let best: { match: ShelterMatch; cost: number }[] = [];
  for (const shelter of shelters) {
    const costLimit = best[1]?.cost ?? Infinity;
    const distanceMeters = getDistanceMeters(origin, shelter);
    const isInReach = distanceMeters <= travel.maxDistanceMeters && distanceMeters < costLimit;
    if (!isInReach || !isEligible(shelter, criteria)) {
      continue;
    }
    const match = describeMatch(shelter, distanceMeters, criteria);
    if (getCost(match, travel) < costLimit) {
      match.isInsideWarningArea = isInsideWarning(shelter) || (areAreasKnown ? false : null);
      const candidates = [...best, { match, cost: getCost(match, travel) }];
      best = candidates.sort((a, b) => a.cost - b.cost).slice(0, 2);
    }
  }
  return { alert: lead, travel, primary: best[0]?.match ?? null, backup: best[1]?.match ?? null };
}
