import { useEffect, useRef } from 'react';

import { addTagTypes, generatedApi } from '../api/generated/api';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useIsOnline } from '../hooks/useIsOnline';
import { refreshAccount } from '../store/accountThunks';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectIsForeground } from '../store/slices/deviceSlice';

/** Keeps the stored account current, and the cached responses consistent with it. */
export function AccountEffects(): null {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isForeground = useAppSelector(selectIsForeground);
  const user = useCurrentUser();
  const previousUser = useRef(user);

  useEffect(() => {
    if (isOnline && isForeground) {
      void dispatch(refreshAccount());
    }
  }, [dispatch, isOnline, isForeground]);

  // Responses depend on who asks. An expired session keeps them, so that an open form survives.
  useEffect(() => {
    if (user !== null && user !== previousUser.current) {
      dispatch(generatedApi.util.invalidateTags([...addTagTypes]));
    }
    previousUser.current = user;
  }, [dispatch, user]);

  return null;
}
