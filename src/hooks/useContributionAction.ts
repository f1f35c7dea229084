import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isTransientError } from '../api/isTransientError';
import { showErrorToast, showSuccessToast } from '../components/common';
import { useAppDispatch } from '../store/hooks';
import { refreshContributions } from '../store/refreshContributions';
import { useErrorMessage } from './useErrorMessage';
import { useIsOnline } from './useIsOnline';
import { useSignedInAction } from './useSignedInAction';

interface Contribution<Result> {
  send: () => Promise<Result>;
  successMessage: string;
  /** Not called if the component has unmounted, since it typically navigates or closes a sheet. */
  onSuccess?: (result: Result) => void;
  /** Returns true if it handled `error`, which suppresses the toast. */
  onError?: (error: unknown) => boolean;
  /** Defaults to sending the same request. A form passes its submit handler, to include later edits. */
  retry?: () => void;
}

interface ContributionAction {
  isSending: boolean;
  sendContribution<Result>(contribution: Contribution<Result>): Promise<void>;
}

/** Runs a write: refuses it offline, signs in if needed, reports the outcome and refreshes the lists. */
export function useContributionAction(): ContributionAction {
  const { t } = useTranslation('community');
  const dispatch = useAppDispatch();
  const runSignedIn = useSignedInAction();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const [isSending, setIsSending] = useState(false);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function sendContribution<Result>(contribution: Contribution<Result>): Promise<void> {
    if (!isOnline) {
      showErrorToast(t('offlineBlocked'));
      return;
    }
    setIsSending(true);
    try {
      const outcome = await runSignedIn(contribution.send);
      if (outcome.status === 'completed') {
        if (isMountedRef.current) {
          contribution.onSuccess?.(outcome.value);
        }
        dispatch(refreshContributions());
        showSuccessToast(contribution.successMessage);
      }
    } catch (error) {
      if (!contribution.onError?.(error)) {
        const retry = contribution.retry ?? ((): void => void sendContribution(contribution));
        showErrorToast(getErrorMessage(error), isTransientError(error) ? retry : undefined);
      }
    } finally {
      setIsSending(false);
    }
  }

  return { isSending, sendContribution };
}
