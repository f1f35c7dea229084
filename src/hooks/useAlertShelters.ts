import { useMemo } from 'react';

import type { Alert } from '../api/generated/api';
import { decodeAlertArea, getAreaRegion } from '../domain/alertArea';
import type { WatchedLocation } from '../domain/alertCheck';
import type { Coordinates } from '../domain/coordinates';
import { EMPTY_FILTER } from '../domain/shelterFilter';
import { isSiteUnsafe } from '../domain/shelterSuitability';
import { DEVICE_LOCATION_ID } from '../store/alertSelectors';
import { useAppSelector } from '../store/hooks';
import { selectDevicePosition } from '../store/slices/locationSlice';
import { useAlertChecks } from './useAlertChecks';
import { useNearestShelters, type NearestList } from './useNearestShelters';

export interface AlertOrigin {
  /** The first watched location that the alert covers. */
  location: WatchedLocation | undefined;
  /** That location, else the middle of the alert's area, else null. */
  coordinates: Coordinates | null;
}

export interface AlertShelters {
  /** The shelters that state the alert's hazard, or all if it has none. Null until known. */
  covering: NearestList['entries'] | null;
  /** The shelters that state no hazard. */
  unstated: NearestList['entries'];
  error: unknown;
  refetch(): void;
}

/** Returns the point from which to look for shelters. */
export function useAlertOrigin(alert: Alert): AlertOrigin {
  const position = useAppSelector(selectDevicePosition);
  const areaCenter = useMemo(() => getAreaRegion(decodeAlertArea(alert.area)), [alert.area]);
  const location = useAlertChecks().find(check =>
    check.alerts.some(({ eventId }) => eventId === alert.eventId),
  )?.location;
  // The exact position gives the same distances as the map's list.
  const coordinates = location?.id === DEVICE_LOCATION_ID ? position : location?.coordinates;
  return { location, coordinates: coordinates ?? areaCenter };
}

/** Returns the shelters near `origin` for an alert, nearest first. Works offline. */
export function useAlertShelters(alert: Alert, origin: Coordinates | null): AlertShelters {
  const { hazard } = alert;
  const filter = useMemo(() => ({ ...EMPTY_FILTER, hazards: hazard ? [hazard] : [] }), [hazard]);
  const widerFilter = useMemo(() => ({ ...filter, includeUnknown: true }), [filter]);
  // Two requests, because imported shelters state no hazard and can fill a whole page.
  const { list, error, refetch } = useNearestShelters(origin, filter);
  const { list: widerList } = useNearestShelters(hazard ? origin : null, widerFilter);

  return {
    covering:
      list?.entries.filter(({ shelter }) => hazard || !isSiteUnsafe(shelter, alert)) ?? null,
    unstated: (widerList?.entries ?? []).filter(
      ({ shelter }) => shelter.hazards.length === 0 && !isSiteUnsafe(shelter, alert),
    ),
    error,
    refetch,
  };
}
