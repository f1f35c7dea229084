import { useEffect, useState } from 'react';

import { generatedApi } from '../api/generated/api';
import { useIsOnline } from '../hooks/useIsOnline';
import { useNow } from '../hooks/useNow';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { storageWriteFailed } from '../store/persistence';
import { createShelterCacheSync } from '../store/shelterCache/createShelterCacheSync';
import { selectCacheTargets } from '../store/shelterCache/selectCacheTargets';
import { ShelterCacheStorage } from '../store/shelterCache/ShelterCacheStorage';
import { selectIsForeground } from '../store/slices/deviceSlice';
import {
  selectCachedAreas,
  selectCachedSheltersById,
  selectIsShelterCacheRestored,
  selectShelterChangeCount,
  shelterCacheRestored,
} from '../store/slices/shelterCacheSlice';

const SYNC_CHECK_INTERVAL_MS = 30_000;

function useCachePersistence(): void {
  const dispatch = useAppDispatch();
  const { storage } = useServices();
  const [cacheStorage] = useState(() => new ShelterCacheStorage(storage));
  const isRestored = useAppSelector(selectIsShelterCacheRestored);
  const areasByKey = useAppSelector(selectCachedAreas);
  const sheltersById = useAppSelector(selectCachedSheltersById);

  useEffect(() => {
    if (isRestored) {
      cacheStorage.write({ areasByKey, sheltersById }).catch(() => dispatch(storageWriteFailed()));
    }
  }, [areasByKey, cacheStorage, dispatch, isRestored, sheltersById]);

  useEffect(() => {
    if (!isRestored) {
      void cacheStorage.read().then(content => dispatch(shelterCacheRestored(content)));
    }
  }, [cacheStorage, dispatch, isRestored]);
}

function useCacheSync(): void {
  const dispatch = useAppDispatch();
  const [syncCache] = useState(createShelterCacheSync);
  const targets = useAppSelector(selectCacheTargets);
  const isRestored = useAppSelector(selectIsShelterCacheRestored);
  const isForeground = useAppSelector(selectIsForeground);
  const canSync = useIsOnline() && isRestored && isForeground;
  const now = useNow(SYNC_CHECK_INTERVAL_MS);

  useEffect(() => {
    if (canSync) {
      void dispatch(syncCache);
    }
  }, [canSync, dispatch, now, syncCache, targets]);
}

function useLiveUpdates(): void {
  const dispatch = useAppDispatch();
  const changeCount = useAppSelector(selectShelterChangeCount);

  useEffect(() => {
    if (changeCount > 0) {
      dispatch(generatedApi.util.invalidateTags(['shelters', 'moderation', 'arrivals']));
    }
  }, [changeCount, dispatch]);
}

/** Maintains the offline shelter cache and refreshes open screens when shelters change. */
export function SheltersEffects(): null {
  useCachePersistence();
  useCacheSync();
  useLiveUpdates();
  return null;
}
