import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useShelterRatingPagesInfiniteQuery } from '../../api/communityApi';
import type { Rating } from '../../api/generated/api';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { usePages } from '../../hooks/usePages';
import { useSignedInAction } from '../../hooks/useSignedInAction';
import { createThemedStyles, spacing } from '../../theme';
import { Button, Card, Section, SkeletonList, Text } from '../common';
import { AuthorLine } from './AuthorLine';
import { RatingSheet } from './RatingSheet';
import { SectionError } from './SectionError';
import { Stars } from './Stars';

interface ShelterRatingsSectionProps {
  shelter: {
    id: string;
    name: string;
    ownerId: string | null;
    ratingAvg: number;
    ratingCount: number;
  };
}

export function ShelterRatingsSection({ shelter }: ShelterRatingsSectionProps): ReactNode {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const { formatAge } = useFormatters();
  const now = useNow();
  const runSignedIn = useSignedInAction();
  const user = useCurrentUser();
  const isOwner = user?.id === shelter.ownerId;
  const query = useShelterRatingPagesInfiniteQuery(shelter.id);
  const pages = usePages(query);
  const ownRating = query.currentData?.pages[0]?.ownRating;
  const [editor, setEditor] = useState<{ rating?: Rating | null } | null>(null);

  async function openEditor(): Promise<void> {
    // A visitor's list has no own rating, so it is fetched again after sign-in.
    const data = user ? query.currentData : (await query.refetch()).data;
    setEditor({ rating: data?.pages[0]?.ownRating });
  }

  const rateButton = (
    <Button
      label={t(ownRating ? 'ratings.edit' : 'ratings.rate')}
      icon="star-outline"
      variant="text"
      isCompact
      onPress={() => void runSignedIn(openEditor)}
    />
  );
  return (
    <Section title={t('ratings.title')} trailing={!isOwner && rateButton}>
      {shelter.ratingCount === 0 ? (
        <Text variant="secondary" color="textSecondary">
          {t('ratings.empty')}
        </Text>
      ) : (
        <Card>
          <View style={styles.summary}>
            <Text variant="title">{shelter.ratingAvg.toFixed(1)}</Text>
            <View style={styles.summaryText}>
              <Stars value={shelter.ratingAvg} size={18} />
              <Text variant="secondary" color="textSecondary">
                {t('ratings.summary', {
                  count: shelter.ratingCount,
                  average: shelter.ratingAvg.toFixed(1),
                })}
              </Text>
            </View>
          </View>
          {pages.state === 'loading' && <SkeletonList rowCount={1} />}
          {pages.state === 'failed' && (
            <SectionError message={t('ratings.loadFailed')} onRetry={pages.refresh} />
          )}
          {pages.items.map(rating => (
            <View key={rating.id} style={styles.rating}>
              <AuthorLine
                author={{ id: rating.userId, displayName: rating.displayName }}
                caption={formatAge(rating.createdAt, now)}
              />
              <Stars value={rating.stars} />
              {rating.comment ? <Text>{rating.comment}</Text> : null}
            </View>
          ))}
          {pages.hasMore && (
            <Button
              label={t('ratings.more')}
              variant="outline"
              isCompact
              isLoading={pages.isLoadingMore}
              onPress={pages.loadMore}
            />
          )}
        </Card>
      )}
      {editor && !isOwner && (
        <RatingSheet shelter={shelter} rating={editor.rating} onClose={() => setEditor(null)} />
      )}
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  summaryText: { flex: 1 },
  rating: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
