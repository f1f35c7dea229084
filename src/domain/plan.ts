import type { RouteResponse, ShelterSummary } from '../api/generated/api';
import type { TravelMode } from './navigationApps';

export const PLAN_SLOTS = ['primary', 'backup'] as const;

export type PlanSlot = (typeof PLAN_SLOTS)[number];

/** What a plan keeps of a shelter, so that it is complete without the cache or a connection. */
export type PlanShelter = Pick<ShelterSummary, 'id' | 'name' | 'lat' | 'lon' | 'address' | 'phone'>;

export interface PlanRoute extends Pick<
  RouteResponse,
  'polyline' | 'distanceMeters' | 'durationSeconds'
> {
  mode: TravelMode;
  /** Identifies the endpoints and options that the route was computed for. */
  requestKey: string;
}

export interface Plan extends Record<PlanSlot, PlanShelter | null> {
  /** From the saved place to the primary shelter. */
  route: PlanRoute | null;
}

export const EMPTY_PLAN: Plan = { primary: null, backup: null, route: null };

export function toPlanShelter({ id, name, lat, lon, address, phone }: PlanShelter): PlanShelter {
  return { id, name, lat, lon, address, phone };
}

/** Puts `shelter` in `slot`. If it held the other slot, the two swap. */
export function assignShelter(plan: Plan, slot: PlanSlot, shelter: PlanShelter): Plan {
  const otherSlot = slot === 'primary' ? 'backup' : 'primary';
  const other = plan[otherSlot]?.id === shelter.id ? plan[slot] : plan[otherSlot];
  return { ...plan, [slot]: toPlanShelter(shelter), [otherSlot]: other };
}

export function countPlanShelters(plan: Plan): number {
  return PLAN_SLOTS.filter(slot => plan[slot] !== null).length;
}
