import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isApiError } from '../../api/apiError';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSignedInAction } from '../../hooks/useSignedInAction';
import { EmptyState, type ButtonProps } from '../common';

/** Replaces the content of a screen that failed to load. */
export function LoadFailure({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  const getErrorMessage = useErrorMessage();
  const runSignedIn = useSignedInAction();
  const action: ButtonProps =
    isApiError(error) && error.status === 401
      ? { label: t('signIn'), icon: 'login', onPress: () => void runSignedIn(onRetry) }
      : { label: t('common:actions.retry'), icon: 'refresh', onPress: onRetry };
  return useIsOnline() ? (
    <EmptyState
      icon="alert-circle-outline"
      tone="warning"
      title={t('loadFailed')}
      message={getErrorMessage(error)}
      action={action}
    />
  ) : (
    <EmptyState
      icon="cloud-off-outline"
      tone="neutral"
      title={t('offlineTitle')}
      message={t('availableOnline')}
    />
  );
}
