import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { showDismissibleErrorToast } from '../components/common/toasts';
import { useErrorMessage } from './useErrorMessage';
import { useIsOnline } from './useIsOnline';

/**
 * Shows a retry toast for each new `error`, except while the offline banner explains it. The toast
 * leaves with the error or the screen, because the query of a closed screen cannot be refetched.
 */
export function useRetryToast(error: unknown, retry: () => void): void {
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();

  const showRetryToast = useEffectEvent(() =>
    showDismissibleErrorToast(getErrorMessage(error), retry),
  );

  useEffect(() => {
    if (error && isOnline && isFocused) {
      return showRetryToast();
    }
  }, [error, isFocused, isOnline]);
}
