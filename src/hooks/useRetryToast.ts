import { useEffect, useEffectEvent } from 'react';

import { showErrorToast } from '../components/common/toasts';
import { useErrorMessage } from './useErrorMessage';
import { useIsOnline } from './useIsOnline';

/** Shows a retry toast for each new `error`, except while the offline banner explains it. */
export function useRetryToast(error: unknown, retry: () => void): void {
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();

  const reportError = useEffectEvent(() => {
    if (isOnline) {
      showErrorToast(getErrorMessage(error), retry);
    }
  });

  useEffect(() => {
    if (error) {
      reportError();
    }
  }, [error]);
}
