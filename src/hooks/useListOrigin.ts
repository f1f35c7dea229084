import { useMemo } from 'react';

import type { Coordinates } from '../domain/coordinates';
import { useAppSelector } from '../store/hooks';
import { selectDevicePosition } from '../store/slices/locationSlice';
import { selectLastSearchedPlace, selectSearchOrigin } from '../store/slices/mapSlice';

export interface ListOrigin extends Coordinates {
  kind: 'device' | 'place' | 'area';
  /** The name of a searched place. */
  label?: string;
}

/** Returns where the nearest list is measured from: a search, else the device, else the last search. */
export function useListOrigin(): ListOrigin | null {
  const searchOrigin = useAppSelector(selectSearchOrigin);
  const lastSearchedPlace = useAppSelector(selectLastSearchedPlace);
  const position = useAppSelector(selectDevicePosition);
  const point = searchOrigin ?? position ?? lastSearchedPlace;
  const isDevice = point === position;

  return useMemo(() => {
    if (point === null) {
      return null;
    }
    const searchKind = 'label' in point ? 'place' : 'area';
    return { ...point, kind: isDevice ? 'device' : searchKind };
  }, [isDevice, point]);
}
