import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FeedItem } from '../../api/generated/api';
import { Card, Icon, IconTile, Text, Touchable } from '../../components/common';
import { AuthorLine } from '../../components/community/AuthorLine';
import { appendDuration, MediaThumbnail } from '../../components/community/MediaThumbnail';
import { Stars } from '../../components/community/Stars';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles, radius, spacing } from '../../theme';
import { CATEGORY_ICONS } from '../../theme/icons';

export function FeedCard({ item, now }: { item: FeedItem; now: number }): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatAge } = useFormatters();
  const { shelter, media, rating } = item;
  const activity = t(`feed.activities.${media?.kind ?? (rating ? 'rating' : 'shelter')}`);
  const isPending = shelter.status === 'pending';
  const caption = isPending ? t('unverified') : t(`common:categories.${shelter.category}`);

  return (
    <Card>
      <AuthorLine
        author={item.author}
        caption={`${activity} · ${formatAge(item.createdAt, now)}`}
      />
      {rating && <Stars value={rating.stars} size={20} />}
      {rating?.comment ? <Text>{rating.comment}</Text> : null}
      {media && (
        <Touchable
          aria-label={appendDuration(t(`feed.open.${media.kind}`, { name: shelter.name }), media)}
          onPress={() =>
            navigation.navigate('MediaViewer', { shelterId: shelter.id, mediaId: media.id })
          }
        >
          <MediaThumbnail media={media} style={styles.media} />
        </Touchable>
      )}
      <Touchable
        aria-label={`${shelter.name}, ${caption}`}
        onPress={() => navigation.navigate('ShelterDetail', { shelterId: shelter.id })}
        style={styles.shelter}
      >
        <IconTile
          icon={CATEGORY_ICONS[shelter.category]}
          tone={isPending ? 'warning' : 'info'}
          size={36}
        />
        <View style={styles.shelterText}>
          <Text variant="label">{shelter.name}</Text>
          <Text variant="caption" color={isPending ? 'warning' : 'textSecondary'}>
            {caption}
          </Text>
        </View>
        <Icon name="chevron-right" size={20} color="textSecondary" />
      </Touchable>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  media: { width: '100%', aspectRatio: 16 / 9 },
  shelter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radius.tile,
    backgroundColor: colors.background,
  },
  shelterText: { flex: 1 },
}));
