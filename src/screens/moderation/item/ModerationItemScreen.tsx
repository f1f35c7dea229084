import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isApiError } from '../../../api/apiError';
import { useGetReviewItemQuery } from '../../../api/generated/api';
import { EmptyState, Screen, SkeletonList } from '../../../components/common';
import { LoadFailure } from '../../../components/community/LoadFailure';
import { useRetryToast } from '../../../hooks/useRetryToast';
import type { RootScreenProps } from '../../../navigation/types';
import type { ActionKind, ActionRequest } from '../actionRequest';
import { ActionSheet } from '../ActionSheet';
import { DecisionButtons } from './DecisionButtons';
import { ReviewContent } from './ReviewContent';

/** The actions after which nothing is left to review. */
const FINAL_ACTIONS: ActionKind[] = ['approve', 'hide', 'dismiss', 'restore', 'merge'];

export function ModerationItemScreen({
  navigation,
  route,
}: RootScreenProps<'ModerationItem'>): ReactNode {
  const { t } = useTranslation('moderation');
  const [request, setRequest] = useState<ActionRequest | null>(null);
  const { currentData, error, isFetching, refetch } = useGetReviewItemQuery(
    { id: route.params.shelterId },
    { refetchOnMountOrArgChange: true },
  );
  const isDeleted = isApiError(error) && error.status === 404;
  const item = isDeleted ? undefined : currentData;
  useRetryToast(item && error, refetch);

  function leaveAfterDecision(kind: ActionKind): void {
    if (FINAL_ACTIONS.includes(kind)) {
      navigation.goBack();
    }
  }

  function renderContent(): ReactNode {
    if (item) {
      return <ReviewContent item={item} onRequest={setRequest} />;
    }
    if (isDeleted) {
      return (
        <EmptyState
          icon="map-marker-remove-outline"
          tone="neutral"
          title={t('item.deletedTitle')}
          message={t('item.deletedMessage')}
          action={{ label: t('item.goBack'), onPress: navigation.goBack }}
        />
      );
    }
    return error && !isFetching ? (
      <LoadFailure error={error} onRetry={refetch} />
    ) : (
      <SkeletonList />
    );
  }

  return (
    <Screen
      title={t('item.title')}
      footer={item && <DecisionButtons item={item} onRequest={setRequest} />}
    >
      {renderContent()}
      {request && (
        <ActionSheet
          request={request}
          onClose={() => setRequest(null)}
          onCompleted={leaveAfterDecision}
        />
      )}
    </Screen>
  );
}
