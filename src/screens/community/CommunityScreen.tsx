import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFeedPagesInfiniteQuery } from '../../api/communityApi';
import { Button, EmptyState, Screen, Text } from '../../components/common';
import { PagedList } from '../../components/community/PagedList';
import { UploadList } from '../../components/community/UploadList';
import { useNow } from '../../hooks/useNow';
import { useOpenShelterWizard } from '../../hooks/useOpenShelterWizard';
import { usePages } from '../../hooks/usePages';
import { radius, shadows, sizes, spacing } from '../../theme';
import { CommunityShortcuts } from './CommunityShortcuts';
import { FeedCard } from './FeedCard';

export function CommunityScreen(): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  const now = useNow();
  const openWizard = useOpenShelterWizard();
  const query = useFeedPagesInfiniteQuery();
  const pages = usePages(query);

  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  const addAction = { label: t('addShelter'), icon: 'plus', onPress: openWizard } as const;
  // The empty and failure states hold the button themselves, so that it covers none of their text.
  const isButtonFloating = pages.state === 'loading' || pages.state === 'loaded';

  const header = (
    <View style={styles.header}>
      <CommunityShortcuts />
      <UploadList />
      <Text role="heading" variant="label" color="textSecondary" style={styles.feedTitle}>
        {t('feed.title')}
      </Text>
    </View>
  );
  return (
    <Screen
      title={t('common:tabs.Community')}
      subtitle={t('feed.subtitle')}
      leading="none"
      isScrollable={false}
    >
      <PagedList
        pages={pages}
        getItemId={item => item.id}
        renderItem={item => <FeedCard item={item} now={now} />}
        header={header}
        emptyState={
          <EmptyState
            icon="account-group"
            title={t('feed.emptyTitle')}
            message={t('feed.emptyMessage')}
            action={addAction}
          />
        }
        failureFooter={<Button {...addAction} variant="secondary" />}
        bottomInset={isButtonFloating ? sizes.control + spacing.xl : 0}
      />
      {isButtonFloating && <Button {...addAction} style={styles.add} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.sm },
  feedTitle: { marginTop: spacing.xs },
  add: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    borderRadius: radius.pill,
    boxShadow: shadows.floating,
  },
});
