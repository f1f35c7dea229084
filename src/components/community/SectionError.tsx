import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Notice } from '../common';

/** Replaces the content of a section that failed to load. */
export function SectionError({
  message,
  onRetry,
}: {
  message: string;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  return useIsOnline() ? (
    <Notice message={message} action={{ label: t('common:actions.retry'), onPress: onRetry }} />
  ) : (
    <Notice icon="cloud-off-outline" message={t('availableOnline')} />
  );
}
