import { baseApi } from '../../api/baseApi';
import type { AppThunk } from '../createAppStore';
import {
  selectShelterChangeCount,
  shelterCachePruned,
  type Circle,
} from '../slices/shelterCacheSlice';
import { HOME_AREA_KEY, selectCacheTargets } from './selectCacheTargets';
import { syncArea } from './syncArea';

/** Changes are reported nationwide, so an area is downloaded for them at most this often. */
const MIN_SYNC_INTERVAL_MS = 5 * 60_000;
const MAX_SYNC_INTERVAL_MS = 60 * 60_000;

interface SyncRecord {
  circle: Circle;
  changeCount: number;
  startedAt: number;
}

function isSyncDue(last: SyncRecord | undefined, next: SyncRecord): boolean {
  if (last === undefined || JSON.stringify(last.circle) !== JSON.stringify(next.circle)) {
    return true;
  }
  const intervalMs =
    last.changeCount === next.changeCount ? MAX_SYNC_INTERVAL_MS : MIN_SYNC_INTERVAL_MS;
  return next.startedAt - last.startedAt >= intervalMs;
}

/**
 * Returns a thunk that downloads each area that is due, and may be dispatched as often as convenient.
 * Every area is due once after launch. A failed download stays due.
 */
export function createShelterCacheSync(): AppThunk<Promise<void>> {
  const recordsByKey = new Map<string, SyncRecord>();
  let isRunning = false;

  const syncNextArea: AppThunk<Promise<boolean>> = async (dispatch, getState) => {
    const changeCount = selectShelterChangeCount(getState());
    for (const [key, circle] of Object.entries(selectCacheTargets(getState()))) {
      const record = { circle, changeCount, startedAt: Date.now() };
      if (isSyncDue(recordsByKey.get(key), record)) {
        // On a weak connection, what the screen is waiting for goes first.
        await Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));
        await dispatch(syncArea(key, circle));
        recordsByKey.set(key, record);
        return true;
      }
    }
    return false;
  };

  return async (dispatch, getState) => {
    if (isRunning) {
      return;
    }
    isRunning = true;
    try {
      while (await dispatch(syncNextArea));
      dispatch(shelterCachePruned([HOME_AREA_KEY, ...Object.keys(selectCacheTargets(getState()))]));
    } catch {
      // The screens report their own failed requests, and the cache keeps its content.
    } finally {
      isRunning = false;
    }
  };
}
