import { useEffect, useEffectEvent } from 'react';

import { useAppSelector } from '../store/hooks';
import { selectAlertCache } from '../store/slices/alertCacheSlice';

/** Calls `refetch` whenever the alerts of the watched locations have been fetched. */
export function useRefetchWithAlerts(refetch: () => unknown): void {
  const snapshots = useAppSelector(state => selectAlertCache(state).snapshotsByLocationId);
  const handleRefresh = useEffectEvent(() => void refetch());
  useEffect(() => handleRefresh(), [snapshots]);
}
