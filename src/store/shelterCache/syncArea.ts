import { generatedApi, type Shelter } from '../../api/generated/api';
import { getDistanceMeters } from '../../domain/coordinates';
import type { AppThunk } from '../createAppStore';
import { areaSynced, sheltersDownloaded, type Circle } from '../slices/shelterCacheSlice';

/** A page of this size arrives within the request timeout at 50 kbit/s. */
const PAGE_SIZE = 400;

const MAX_SHELTERS_PER_AREA = 10_000;

/**
 * Downloads the shelters in `circle`, nearest first, and rejects if a request fails. Each page is
 * cached on arrival, so an interrupted download keeps the shelters that matter most.
 */
export function syncArea(key: string, circle: Circle): AppThunk<Promise<void>> {
  return async dispatch => {
    const { center } = circle;
    let shelters: Shelter[] = [];
    let cursor: string | undefined;
    do {
      const args = { ...center, radius: circle.radiusMeters / 1000, limit: PAGE_SIZE, cursor };
      const page = await dispatch(
        generatedApi.endpoints.listAreaShelters.initiate(args, {
          subscribe: false,
          forceRefetch: true,
        }),
      ).unwrap();
      shelters = shelters.concat(page.items);
      cursor = page.nextCursor ?? undefined;

      const radiusMeters = cursor
        ? getDistanceMeters(center, shelters.at(-1) ?? center)
        : circle.radiusMeters;
      dispatch(sheltersDownloaded({ circle: { center, radiusMeters }, shelters }));
      dispatch(areaSynced({ key, area: { ...circle, syncedAt: Date.now() } }));
    } while (cursor && shelters.length < MAX_SHELTERS_PER_AREA);
  };
}
