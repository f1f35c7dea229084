import { useEffect } from 'react';

import { useCurrentUser } from '../hooks/useCurrentUser';
import { useIsOnline } from '../hooks/useIsOnline';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { sendUpload } from '../store/sendUpload';
import { failedUploadsRequeued, selectNextUpload } from '../store/slices/contributionsSlice';

/** Works through the signed-in user's upload queue while the device is online. */
export function CommunityEffects(): null {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const userId = useCurrentUser()?.id;
  const nextUpload = useAppSelector(state => selectNextUpload(state, userId));

  useEffect(() => {
    if (isOnline && userId !== undefined) {
      dispatch(failedUploadsRequeued());
    }
  }, [dispatch, isOnline, userId]);

  useEffect(() => {
    if (isOnline && nextUpload) {
      void dispatch(sendUpload(nextUpload));
    }
  }, [dispatch, isOnline, nextUpload]);

  return null;
}
