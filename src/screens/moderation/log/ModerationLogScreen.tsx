import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { LoggedAction } from '../../../api/generated/api';
import { useGetLogPagesInfiniteQuery } from '../../../api/moderationApi';
import { Card, EmptyState, IconButton, Screen } from '../../../components/common';
import { PagedList } from '../../../components/community/PagedList';
import { useNow } from '../../../hooks/useNow';
import { usePages } from '../../../hooks/usePages';
import type { RootScreenProps } from '../../../navigation/types';
import type { ActionRequest } from '../actionRequest';
import { ActionSheet } from '../ActionSheet';
import { LogRow } from './LogRow';

export function ModerationLogScreen({ navigation }: RootScreenProps<'ModerationLog'>): ReactNode {
  const { t } = useTranslation('moderation');
  const now = useNow();
  const pages = usePages(
    useGetLogPagesInfiniteQuery(undefined, { refetchOnMountOrArgChange: true }),
  );
  const insets = useSafeAreaInsets();
  const [request, setRequest] = useState<ActionRequest | null>(null);

  function renderControl(entry: LoggedAction): ReactNode {
    const { affectedUser, shelterId } = entry;
    if (entry.action === 'suspend' && affectedUser && entry.isAffectedUserSuspended) {
      const { id, displayName } = affectedUser;
      return (
        <IconButton
          icon="undo-variant"
          color="info"
          label={t('item.reinstateUser', { name: displayName })}
          onPress={() => setRequest({ kind: 'reinstate', id, subjectName: displayName })}
        />
      );
    }
    return shelterId === null ? null : (
      <IconButton
        icon="chevron-right"
        color="textSecondary"
        label={t('log.openShelter', { name: entry.shelterName })}
        onPress={() => navigation.navigate('ModerationItem', { shelterId })}
      />
    );
  }

  return (
    <Screen title={t('log.title')} isScrollable={false}>
      <PagedList
        pages={pages}
        getItemId={item => item.id}
        bottomInset={insets.bottom}
        renderItem={entry => (
          <Card isList>
            <LogRow entry={entry} now={now} trailing={renderControl(entry)} />
          </Card>
        )}
        emptyState={
          <EmptyState icon="history" title={t('log.emptyTitle')} message={t('log.emptyMessage')} />
        }
      />
      {request && <ActionSheet request={request} onClose={() => setRequest(null)} />}
    </Screen>
  );
}
