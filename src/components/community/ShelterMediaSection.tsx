import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { useShelterMediaPagesInfiniteQuery } from '../../api/communityApi';
import { MAX_MEDIA_COUNT } from '../../domain/media';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMediaImport } from '../../hooks/useMediaImport';
import { usePages } from '../../hooks/usePages';
import { useSignedInAction } from '../../hooks/useSignedInAction';
import type { MediaSource } from '../../services/mediaPicker';
import { useAppDispatch } from '../../store/hooks';
import { uploadQueued } from '../../store/slices/contributionsSlice';
import { radius, spacing } from '../../theme';
import { Button, Section, showErrorToast, Skeleton, Text, Touchable } from '../common';
import { MediaImportStatus } from './MediaImportStatus';
import { MediaSourceButtons } from './MediaSourceButtons';
import { appendDuration, MediaThumbnail } from './MediaThumbnail';
import { SectionError } from './SectionError';
import { UploadList } from './UploadList';

const THUMBNAIL_HEIGHT = 112;

/** The gallery of Shelter Detail. It loads thumbnails only; the viewer loads the full files. */
export function ShelterMediaSection({ shelterId }: { shelterId: string }): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const runSignedIn = useSignedInAction();
  const { pickMedia, ...importStatus } = useMediaImport();
  const pages = usePages(useShelterMediaPagesInfiniteQuery(shelterId));
  const [isChoosingSource, setIsChoosingSource] = useState(false);

  function toggleSources(): void {
    if (!isOnline && !isChoosingSource) {
      showErrorToast(t('offlineBlocked'));
      return;
    }
    void runSignedIn(() => setIsChoosingSource(!isChoosingSource));
  }

  function addMedia(source: MediaSource, ownerId: string): void {
    const uploadSessionId = createUuid();
    setIsChoosingSource(false);
    void pickMedia(source, MAX_MEDIA_COUNT, media =>
      dispatch(uploadQueued({ media, shelterId, ownerId, uploadSessionId })),
    );
  }

  return (
    <Section
      title={t('media.title')}
      trailing={
        <Button
          label={t(isChoosingSource ? 'common:actions.cancel' : 'media.add')}
          icon={isChoosingSource ? undefined : 'camera-plus-outline'}
          variant="text"
          isCompact
          isDisabled={importStatus.pendingCount > 0}
          onPress={toggleSources}
        />
      }
    >
      {isChoosingSource && user && (
        <MediaSourceButtons isDisabled={false} onSelect={source => addMedia(source, user.id)} />
      )}
      <MediaImportStatus {...importStatus} />
      <UploadList shelterId={shelterId} />
      {pages.state === 'loading' && (
        <Skeleton height={THUMBNAIL_HEIGHT} borderRadius={radius.tile} />
      )}
      {pages.state === 'failed' && (
        <SectionError message={t('media.loadFailed')} onRetry={pages.refresh} />
      )}
      {pages.state === 'empty' && (
        <Text variant="secondary" color="textSecondary">
          {t('media.empty')}
        </Text>
      )}
      {pages.state === 'loaded' && (
        <FlatList
          horizontal
          data={pages.items}
          initialNumToRender={3}
          windowSize={2}
          showsHorizontalScrollIndicator={false}
          onEndReached={pages.loadMore}
          style={styles.strip}
          contentContainerStyle={styles.stripContent}
          renderItem={({ item, index }) => (
            <Touchable
              aria-label={appendDuration(
                t(`media.open.${item.kind}`, { position: index + 1 }),
                item,
              )}
              onPress={() => navigation.navigate('MediaViewer', { shelterId, mediaId: item.id })}
            >
              <MediaThumbnail media={item} style={styles.thumbnail} />
            </Touchable>
          )}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg },
  stripContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  thumbnail: { width: 148, height: THUMBNAIL_HEIGHT },
});
