import { useState } from 'react';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useSignedInAction } from '../../hooks/useSignedInAction';
import type { AppThunk } from '../../store/createAppStore';
import { useAppDispatch, useAppStore } from '../../store/hooks';
import { selectCurrentUser } from '../../store/slices/sessionSlice';
import { showErrorToast, showSuccessToast } from '../common';

interface AccountChange {
  isSaving: boolean;
  saveChange: (change: AppThunk<Promise<void>>, successMessage: string) => Promise<void>;
}

/** Saves a change to the signed-in account, then calls `onFinished`. A failure offers a retry. */
export function useAccountChange(onFinished: () => void): AccountChange {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const runSignedIn = useSignedInAction();
  const getErrorMessage = useErrorMessage();
  const [isSaving, setIsSaving] = useState(false);
  const getUserId = (): string | undefined => selectCurrentUser(store.getState())?.id;

  async function saveChange(
    change: AppThunk<Promise<void>>,
    successMessage: string,
  ): Promise<void> {
    const userId = getUserId();
    setIsSaving(true);
    try {
      const result = await runSignedIn(async () => {
        // After an expired session, the user can sign in to another account than the one confirmed.
        const isSameUser = getUserId() === userId;
        if (isSameUser) {
          await dispatch(change);
        }
        return isSameUser;
      });
      onFinished();
      if (result.status === 'completed' && result.value) {
        showSuccessToast(successMessage);
      }
    } catch (error) {
      showErrorToast(getErrorMessage(error), () => void saveChange(change, successMessage));
    } finally {
      setIsSaving(false);
    }
  }

  return { isSaving, saveChange };
}
