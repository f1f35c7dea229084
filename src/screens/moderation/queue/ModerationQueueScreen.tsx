import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useGetQueuePagesInfiniteQuery, type QueueFilter } from '../../../api/moderationApi';
import { Button, Chip, EmptyState, IconButton, Screen } from '../../../components/common';
import { PagedList } from '../../../components/community/PagedList';
import { useNow } from '../../../hooks/useNow';
import { usePages } from '../../../hooks/usePages';
import type { RootScreenProps } from '../../../navigation/types';
import { spacing } from '../../../theme';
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

  const filterChips = (
    <View role="radiogroup" aria-label={t('queue.filterLabel')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.filters}
      >
        {FILTERS.map(value => (
          <Chip
            key={value}
            role="radio"
            label={[t(`queue.filters.${value}`), counts?.[value]].filter(Boolean).join(' · ')}
            isSelected={value === filter}
            onPress={() => setFilter(value)}
          />
        ))}
      </ScrollView>
    </View>
  );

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
      {filterChips}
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
  filters: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  footerButton: { flex: 1 },
});
