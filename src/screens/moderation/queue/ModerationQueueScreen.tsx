import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGetQueuePagesInfiniteQuery, type QueueFilter } from '../../../api/moderationApi';
import { Button, ChipTabs, EmptyState, IconButton, Screen } from '../../../components/common';
import { PagedList } from '../../../components/community/PagedList';
import { useNow } from '../../../hooks/useNow';
import { usePages } from '../../../hooks/usePages';
import type { RootScreenProps } from '../../../navigation/types';
import { QueueCard } from './QueueCard';

const FILTERS: QueueFilter[] = ['all', 'reported', 'pending', 'hidden'];

export function ModerationQueueScreen({
  navigation,
}: RootScreenProps<'ModerationQueue'>): ReactNode {
  const { t } = useTranslation('moderation');
  const now = useNow();
  const [filter, setFilter] = useState<QueueFilter>('all');
  const query = useGetQueuePagesInfiniteQuery(filter, { refetchOnMountOrArgChange: true });
  const pages = usePages(query);
  const counts = query.data?.pages[0]?.counts;

  const tabs = FILTERS.map(value => ({
    value,
    label: [t(`queue.filters.${value}`), counts?.[value]].filter(Boolean).join(' · '),
  }));

  return (
    <Screen
      title={t('queue.title')}
      isScrollable={false}
      trailing={
        <IconButton
          icon="history"
          label={t('log.title')}
          onPress={() => navigation.navigate('ModerationLog')}
        />
      }
      footer={
        <Button
          label={t('bulkClose.open')}
          icon="door-closed-lock"
          variant="outline"
          onPress={() => navigation.navigate('BulkClose')}
          style={styles.footerButton}
        />
      }
    >
      <ChipTabs label={t('queue.filterLabel')} tabs={tabs} value={filter} onChange={setFilter} />
      <PagedList
        key={filter}
        pages={pages}
        getItemId={item => item.id}
        renderItem={item => (
          <QueueCard
            item={item}
            now={now}
            onPress={() => navigation.navigate('ModerationItem', { shelterId: item.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon={filter === 'hidden' ? 'eye-outline' : 'check-all'}
            tone="success"
            title={t(`queue.empty.${filter}`)}
            message={t(filter === 'hidden' ? 'queue.emptyHiddenMessage' : 'queue.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footerButton: { flex: 1 },
});
