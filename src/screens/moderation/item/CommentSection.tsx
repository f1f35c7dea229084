import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useShelterRatingPagesInfiniteQuery } from '../../../api/communityApi';
import { Button, Card, Section, Text } from '../../../components/common';
import { SectionError } from '../../../components/community/SectionError';
import { Stars } from '../../../components/community/Stars';
import { usePages } from '../../../hooks/usePages';
import { spacing } from '../../../theme';
import type { ReviewSectionProps } from './reviewSection';

export function CommentSection({ item, onRequest }: ReviewSectionProps): ReactNode {
  const { t } = useTranslation(['moderation', 'community']);
  const pages = usePages(
    useShelterRatingPagesInfiniteQuery(item.shelter.id, { refetchOnMountOrArgChange: true }),
  );
  const ratings = pages.items.filter(rating => rating.comment !== null);
  if (pages.state === 'failed') {
    return <SectionError message={t('item.commentsFailed')} onRetry={pages.refresh} />;
  }
  if (ratings.length === 0 && !pages.hasMore) {
    return null;
  }

  return (
    <Section title={t('item.comments')}>
      {ratings.map(({ id, userId, displayName: name, stars, comment }) => (
        <Card key={id}>
          <View style={styles.author}>
            <Text variant="label">{name}</Text>
            <Stars value={stars} />
          </View>
          <Text selectable>{comment}</Text>
          <View style={styles.buttons}>
            <Button
              label={t('actions.remove_comment.label')}
              accessibilityLabel={t('item.removeComment', { name })}
              variant="text"
              isCompact
              onPress={() => onRequest({ kind: 'remove_comment', id, subjectName: name })}
            />
            <Button
              label={t('actions.suspend.label')}
              accessibilityLabel={t('item.suspendUser', { name })}
              variant="text"
              isCompact
              onPress={() => onRequest({ kind: 'suspend', id: userId, subjectName: name })}
            />
          </View>
        </Card>
      ))}
      {pages.hasMore && (
        <Button
          label={t('community:loadMore')}
          variant="text"
          isLoading={pages.isLoadingMore}
          onPress={pages.loadMore}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  author: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md },
});
