import { isApiError } from '../api/apiError';
import { useGetAlertQuery, type Alert } from '../api/generated/api';
import { isAlertExpired } from '../domain/alertCheck';
import { useAppSelector } from '../store/hooks';
import { selectCachedAlert } from '../store/slices/alertCacheSlice';
import { useIsOnline } from './useIsOnline';
import { useNow } from './useNow';
import { useRefetchWithAlerts } from './useRefetchWithAlerts';

export interface AlertDetailState {
  /** The latest version of the alert, whose id may differ from the requested one. */
  alert: Alert | undefined;
  hasEnded: boolean;
  isNotFound: boolean;
  /** True if the server cannot be asked, so that `alert` may be outdated or missing. */
  isUnreachable: boolean;
  isFetching: boolean;
  refetch(): void;
}

/** Shows the cached alert at once, then follows its updates and its end. */
export function useAlertDetail(alertId: string): AlertDetailState {
  const now = useNow();
  const isOnline = useIsOnline();
  const cachedAlert = useAppSelector(state => selectCachedAlert(state, alertId));
  const { currentData, error, isFetching, refetch } = useGetAlertQuery(
    { id: alertId },
    { refetchOnMountOrArgChange: true },
  );
  useRefetchWithAlerts(refetch);

  const alert = currentData?.alert ?? cachedAlert;
  const isNotFound = isApiError(error) && error.status === 404;
  return {
    alert,
    hasEnded: currentData?.isActive === false || (!!alert && isAlertExpired(alert, now)),
    isNotFound,
    isUnreachable: !isOnline || (error !== undefined && !isNotFound),
    isFetching,
    refetch,
  };
}
