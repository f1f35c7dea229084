import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiError } from '../api/apiError';
import { isTransientError } from '../api/isTransientError';
import { showErrorToast } from '../components/common';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useIsOnline } from '../hooks/useIsOnline';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { sendUpload } from '../store/sendUpload';
import { failedUploadsRequeued, selectActiveUpload } from '../store/slices/contributionsSlice';

/** Works through the signed-in user's upload queue while the device is online. */
export function CommunityEffects(): null {
  const { t } = useTranslation('community');
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const userId = useCurrentUser()?.id;
  const activeUpload = useAppSelector(state => selectActiveUpload(state, userId));

  const reportFailure = useEffectEvent((error: ApiError) => {
    const retry = (): void => void dispatch(failedUploadsRequeued());
    showErrorToast(t('uploads.failed'), isTransientError(error) ? retry : undefined);
  });

  useEffect(() => {
    if (isOnline && userId !== undefined) {
      dispatch(failedUploadsRequeued());
    }
  }, [dispatch, isOnline, userId]);

  // Cancelling the upload, signing out or going offline aborts the request.
  useEffect(() => {
    if (!isOnline || activeUpload === undefined) {
      return undefined;
    }
    const controller = new AbortController();
    void dispatch(sendUpload(activeUpload, controller.signal)).then(
      error => error && reportFailure(error),
    );
    return () => controller.abort();
  }, [activeUpload, dispatch, isOnline]);

  return null;
}
