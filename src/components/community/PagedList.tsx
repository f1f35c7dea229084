import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';

import type { Pages } from '../../hooks/usePages';
import { useRetryToast } from '../../hooks/useRetryToast';
import { spacing, useTheme } from '../../theme';
import { Button, SkeletonList } from '../common';
import { LoadFailure } from './LoadFailure';

interface PagedListProps<Item> {
  pages: Pages<Item>;
  getItemId: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  emptyState: ReactElement;
  /** Shown below the failure state. */
  failureFooter?: ReactElement;
  bottomInset?: number;
}

/** A virtualized list with infinite scroll, pull to refresh, and its loading and failure states. */
export function PagedList<Item>({
  pages,
  getItemId,
  renderItem,
  header,
  emptyState,
  failureFooter,
  bottomInset = 0,
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation('community');
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  useRetryToast(pages.state === 'failed' ? undefined : pages.error, pages.refresh);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await pages.refresh();
    setIsRefreshing(false);
  }

  const placeholders = {
    loading: <SkeletonList />,
    failed: <LoadFailure error={pages.error} onRetry={pages.refresh} />,
    empty: emptyState,
    loaded: null,
  };
  const moreButton = pages.hasMore ? (
    <Button
      label={t('loadMore')}
      variant="text"
      isLoading={pages.isLoadingMore}
      onPress={pages.loadMore}
    />
  ) : null;

  return (
    <FlashList
      data={pages.items}
      keyExtractor={getItemId}
      // The key resets a recycled row, which may hold an open dialog or a request in progress.
      renderItem={({ item }) => (
        <View key={getItemId(item)} style={styles.item}>
          {renderItem(item)}
        </View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={placeholders[pages.state]}
      ListEmptyComponentStyle={styles.placeholder}
      ListFooterComponent={pages.state === 'failed' ? failureFooter : moreButton}
      onEndReached={pages.loadMore}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          tintColor={colors.textSecondary}
          onRefresh={refreshList}
        />
      }
      contentContainerStyle={{
        flexGrow: 1,
        paddingHorizontal: spacing.lg,
        paddingBottom: spacing.md + bottomInset,
      }}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.md },
  placeholder: { flexGrow: 1 },
});
