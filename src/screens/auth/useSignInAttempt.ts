import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../components/common';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { AuthenticationError } from '../../services/authentication';
import type { AppThunk } from '../../store/createAppStore';
import { useAppDispatch } from '../../store/hooks';

interface SignInAttempt {
  /** The `methodId` of the attempt in progress. */
  pendingMethodId: string | null;
  attemptSignIn: (methodId: string, signIn: AppThunk<Promise<void>>) => Promise<void>;
}

/** Runs one sign-in. A failure shows a toast; a cancellation shows nothing. */
export function useSignInAttempt(): SignInAttempt {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const [pendingMethodId, setPendingMethodId] = useState<string | null>(null);

  async function attemptSignIn(methodId: string, signIn: AppThunk<Promise<void>>): Promise<void> {
    const retry = (): void => void attemptSignIn(methodId, signIn);
    setPendingMethodId(methodId);
    try {
      await dispatch(signIn);
    } catch (error) {
      if (!(error instanceof AuthenticationError)) {
        showErrorToast(getErrorMessage(error), retry);
      } else if (error.reason !== 'cancelled') {
        showErrorToast(
          t(`failures.${error.reason}`),
          error.reason === 'failed' ? retry : undefined,
        );
      }
    } finally {
      setPendingMethodId(null);
    }
  }

  return { pendingMethodId, attemptSignIn };
}
