import type { Alert, ShelterSummary } from '../api/generated/api';
import { createAreaTest } from './alertArea';
import { getDistanceMeters, type Coordinates } from './coordinates';
import { ACCOMMODATION_NEEDS, type AccommodationNeed, type Need } from './needs';
import { getOperatingStatus } from './operatingStatus';
import { isSiteUnsafe } from './shelterSuitability';
import { findPrimaryAlert, getTravelAdvice, isWarning, type TravelAdvice } from './travelAdvice';

/** The extra driving distance that is worth avoiding each drawback. */
const DETOUR_METERS = {
  insideWarningArea: 15_000,
  unverified: 12_000,
  notConfirmedOpen: 10_000,
  unknownNeed: 4_000,
  unstatedHazard: 3_000,
};
const DETOUR_FACTORS = { drive: 1, walk: 0.15 };
/** Gives a lower bound on a distance without trigonometry. */
const MIN_METERS_PER_DEGREE_LAT = 111_000;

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

interface Candidate {
  match: ShelterMatch;
  cost: number;
}

interface Criteria {
  primaryAlert: Alert | null;
  /** The alerts whose hazards make some sites unsafe. */
  threats: Alert[];
  needs: AccommodationNeed[];
  now: number;
}

function isEligible(
  shelter: ShelterSummary,
  { primaryAlert, threats, needs, now }: Criteria,
): boolean {
  const status = getOperatingStatus(shelter, now);
  const { hazards } = shelter;
  return (
    status !== 'closed' &&
    status !== 'full' &&
    shelter.status !== 'hidden' &&
    !shelter.disputed &&
    (!primaryAlert?.hazard || hazards.length === 0 || hazards.includes(primaryAlert.hazard)) &&
    needs.every(need => shelter.accommodation[need] !== false) &&
    threats.every(threat => !isSiteUnsafe(shelter, threat))
  );
}

function describeMatch(
  shelter: ShelterSummary,
  distanceMeters: number,
  { primaryAlert, needs, now }: Criteria,
): ShelterMatch {
  return {
    shelter,
    distanceMeters,
    isConfirmedOpen: getOperatingStatus(shelter, now) === 'open',
    isHazardStated: !!primaryAlert?.hazard && shelter.hazards.includes(primaryAlert.hazard),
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

function keepCheapestTwo(candidates: Candidate[]): Candidate[] {
  return candidates.sort((a, b) => a.cost - b.cost).slice(0, 2);
}

/** Returns the eligible shelters that can be among the best two, costed as if outside the warnings. */
function listCandidates(
  shelters: readonly ShelterSummary[],
  origin: Coordinates,
  criteria: Criteria,
  travel: TravelAdvice,
): Candidate[] {
  const areaDetourMeters = DETOUR_METERS.insideWarningArea * DETOUR_FACTORS[travel.mode];
  const candidates: Candidate[] = [];
  let cheapest: Candidate[] = [];
  let reachMeters = travel.maxDistanceMeters;

  for (const shelter of shelters) {
    if (Math.abs(shelter.lat - origin.lat) * MIN_METERS_PER_DEGREE_LAT > reachMeters) {
      continue;
    }
    const distanceMeters = getDistanceMeters(origin, shelter);
    if (distanceMeters <= reachMeters && isEligible(shelter, criteria)) {
      const match = describeMatch(shelter, distanceMeters, criteria);
      const candidate = { match, cost: getCost(match, travel) };
      candidates.push(candidate);
      if (candidate.cost < (cheapest[1]?.cost ?? Infinity)) {
        cheapest = keepCheapestTwo([...cheapest, candidate]);
        // A farther shelter loses to these two even if both are inside a warning.
        reachMeters = Math.min(reachMeters, (cheapest[1]?.cost ?? Infinity) + areaDetourMeters);
      }
    }
  }
  return candidates;
}

/** Applies the warning areas, cheapest candidate first, because the polygon test is the slow step. */
function pickBestTwo(
  candidates: Candidate[],
  warnings: Alert[],
  travel: TravelAdvice,
): ShelterMatch[] {
  const isInsideWarning = createAreaTest(warnings);
  const areAreasKnown = warnings.length > 0 && warnings.every(alert => alert.area.length > 0);
  let best: Candidate[] = [];

  for (const candidate of candidates.sort((a, b) => a.cost - b.cost)) {
    if (candidate.cost >= (best[1]?.cost ?? Infinity)) {
      break;
    }
    const isInsideWarningArea =
      isInsideWarning(candidate.match.shelter) || (areAreasKnown ? false : null);
    const match = { ...candidate.match, isInsideWarningArea };
    best = keepCheapestTwo([...best, { match, cost: getCost(match, travel) }]);
  }
  return best.map(candidate => candidate.match);
}

/** Returns the protective action's alert and, where travel is right, a shelter and a backup. */
export function findBestMatch({ origin, alerts, needs, shelters, now }: BestMatchInput): BestMatch {
  const primaryAlert = findPrimaryAlert(alerts);
  const travel = getTravelAdvice(alerts, needs);
  if (travel === null) {
    return { alert: primaryAlert, travel, primary: null, backup: null };
  }

  const warnings = alerts.filter(isWarning);
  const criteria: Criteria = {
    primaryAlert,
    // Under a tornado warning, a flood watch must not rule out basements.
    threats: warnings.length > 0 ? warnings : alerts.filter(alert => alert.urgency !== 'low'),
    needs: ACCOMMODATION_NEEDS.filter(need => needs.includes(need)),
    now,
  };
  const candidates = listCandidates(shelters, origin, criteria, travel);
  const [primary = null, backup = null] = pickBestTwo(candidates, warnings, travel);
  return { alert: primaryAlert, travel, primary, backup };
}
