import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useShelterMediaPagesInfiniteQuery } from '../../api/communityApi';
import { useDeleteMediaMutation, type MediaItem } from '../../api/generated/api';
import {
  EmptyState,
  IconButton,
  Screen,
  ScreenHeader,
  SkeletonList,
  Text,
} from '../../components/common';
import { ConfirmedAction } from '../../components/community/ConfirmedAction';
import { LoadFailure } from '../../components/community/LoadFailure';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';
import { usePages } from '../../hooks/usePages';
import type { RootScreenProps } from '../../navigation/types';
import { createThemedStyles, spacing } from '../../theme';
import { MediaGestures } from './MediaGestures';
import { MediaPage } from './MediaPage';

function DeleteButton({
  media,
  onDeleted,
}: {
  media: MediaItem;
  onDeleted: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [deleteMedia] = useDeleteMediaMutation();
  return (
    <ConfirmedAction
      action="deleteMedia"
      send={() => deleteMedia({ id: media.id }).unwrap()}
      onSuccess={onDeleted}
      renderButton={(onPress, isSending) => (
        <IconButton
          icon="trash-can-outline"
          color="onMedia"
          label={t('actions.delete')}
          isDisabled={isSending}
          onPress={onPress}
        />
      )}
    />
  );
}

export function MediaViewerScreen({
  route,
  navigation,
}: RootScreenProps<'MediaViewer'>): ReactNode {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { formatDate } = useFormatters();
  const userId = useCurrentUser()?.id;
  const query = useShelterMediaPagesInfiniteQuery(route.params.shelterId, {
    refetchOnMountOrArgChange: true,
  });
  const { items, error, hasMore, loadMore, refresh } = usePages(query);
  const [mediaId, setMediaId] = useState(route.params.mediaId);
  const index = items.findIndex(item => item.id === mediaId);
  const [previous, media, next] = [items[index - 1], items[index], items[index + 1]];

  // Loads pages until the list holds the shown item and its successor.
  const needsMore = (!media || !next) && !error;
  useEffect(() => {
    if (needsMore) {
      loadMore();
    }
  }, [loadMore, needsMore]);

  if (!media) {
    const isLoading = query.isFetching || (hasMore && !error);
    return (
      <Screen title={t('media.title')} leading="close">
        {isLoading && <SkeletonList rowCount={1} />}
        {!isLoading &&
          (error ? (
            <LoadFailure error={error} onRetry={refresh} />
          ) : (
            <EmptyState icon="image-off" tone="neutral" title={t('media.removed')} />
          ))}
      </Screen>
    );
  }

  const showPrevious = (): void => setMediaId((previous ?? media).id);
  const showNext = (): void => setMediaId((next ?? media).id);
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar barStyle="light-content" />
      <ScreenHeader
        title={t(`media.kinds.${media.kind}`)}
        subtitle={formatDate(media.createdAt)}
        leading="close"
        color="onMedia"
        trailing={
          media.ownerId === userId && <DeleteButton media={media} onDeleted={navigation.goBack} />
        }
      />
      {media.kind === 'image' ? (
        <MediaGestures key={media.id} onSwipeLeft={showNext} onSwipeRight={showPrevious}>
          <MediaPage media={media} />
        </MediaGestures>
      ) : (
        <MediaPage key={media.id} media={media} />
      )}
      <View style={styles.pager}>
        <IconButton
          icon="chevron-left"
          color="onMedia"
          label={t('media.previous')}
          isDisabled={!previous}
          onPress={showPrevious}
        />
        <Text aria-live="polite" variant="label" color="onMedia">
          {t('media.position', {
            position: index + 1,
            total: hasMore ? `${items.length}+` : items.length,
          })}
        </Text>
        <IconButton
          icon="chevron-right"
          color="onMedia"
          label={t('media.next')}
          isDisabled={!next}
          onPress={showNext}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.mediaBackground },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.sm,
  },
}));
