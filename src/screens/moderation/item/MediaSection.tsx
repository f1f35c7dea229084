import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { useShelterMediaPagesInfiniteQuery } from '../../../api/communityApi';
import { Button, Section, Touchable } from '../../../components/common';
import { appendDuration, MediaThumbnail } from '../../../components/community/MediaThumbnail';
import { SectionError } from '../../../components/community/SectionError';
import { usePages } from '../../../hooks/usePages';
import { spacing } from '../../../theme';
import type { ReviewSectionProps } from './reviewSection';

export function MediaSection({ item: { shelter }, onRequest }: ReviewSectionProps): ReactNode {
  const { t } = useTranslation(['moderation', 'community']);
  const navigation = useNavigation();
  const pages = usePages(
    useShelterMediaPagesInfiniteQuery(shelter.id, { refetchOnMountOrArgChange: true }),
  );
  if (pages.state === 'failed') {
    return <SectionError message={t('community:media.loadFailed')} onRetry={pages.refresh} />;
  }
  if (pages.state !== 'loaded') {
    return null;
  }

  return (
    <Section title={t('community:media.title')}>
      <FlatList
        horizontal
        data={pages.items}
        showsHorizontalScrollIndicator={false}
        onEndReached={pages.loadMore}
        style={styles.strip}
        contentContainerStyle={styles.stripContent}
        renderItem={({ item: media, index }) => (
          <View>
            <Touchable
              aria-label={appendDuration(
                t(`community:media.open.${media.kind}`, { position: index + 1 }),
                media,
              )}
              onPress={() =>
                navigation.navigate('MediaViewer', { shelterId: shelter.id, mediaId: media.id })
              }
            >
              <MediaThumbnail media={media} style={styles.thumbnail} />
            </Touchable>
            <Button
              label={t('actions.remove_media.label')}
              accessibilityLabel={t(`item.removeMedia.${media.kind}`, { position: index + 1 })}
              variant="text"
              isCompact
              onPress={() =>
                onRequest({ kind: 'remove_media', id: media.id, subjectName: shelter.name })
              }
            />
          </View>
        )}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg },
  stripContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  thumbnail: { minWidth: 148, height: 112 },
});
