import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  HelplineButtons,
  Screen,
  Skeleton,
  SkeletonList,
} from '../../components/common';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ShelterResult } from '../../hooks/useShelter';
import { radius } from '../../theme';

interface ShelterUnavailableProps {
  result: ShelterResult;
  onShowMap: () => void;
}

function UnavailableContent({ result, onShowMap }: ShelterUnavailableProps): ReactNode {
  const { t } = useTranslation(['shelters', 'common']);
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();

  if (result.isNotFound) {
    return (
      <EmptyState
        icon="home-remove-outline"
        tone="neutral"
        title={t('detail.notFound')}
        message={t('detail.notFoundHint')}
        action={{ label: t('detail.showNearby'), onPress: onShowMap }}
      >
        <HelplineButtons />
      </EmptyState>
    );
  }
  if (result.error) {
    return (
      <EmptyState
        icon={isOnline ? 'alert-circle-outline' : 'cloud-off-outline'}
        tone="warning"
        title={t('detail.failed')}
        message={isOnline ? getErrorMessage(result.error) : t('detail.notSaved')}
        action={{
          label: t('common:actions.retry'),
          isLoading: result.isFetching,
          onPress: result.refetch,
        }}
      >
        <HelplineButtons />
      </EmptyState>
    );
  }
  return (
    <>
      <Skeleton height={140} borderRadius={radius.card} />
      <Skeleton width="75%" height={28} />
      <Skeleton width="45%" />
      <SkeletonList rowCount={3} />
    </>
  );
}

/** The detail screen while the shelter is loading, failed to load or does not exist. */
export function ShelterUnavailable(props: ShelterUnavailableProps): ReactNode {
  const { t } = useTranslation('shelters');
  return (
    <Screen title={t('detail.title')}>
      <UnavailableContent {...props} />
    </Screen>
  );
}
