import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { formatVideoDuration, type LocalMedia, type MediaKind } from '../../domain/media';
import { useLocalMediaUri } from '../../hooks/useLocalMediaUri';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Icon, Text } from '../common';

interface MediaThumbnailProps {
  media: { kind: MediaKind; thumbnailUrl: string | null; durationSec: number | null };
  /** Must give the thumbnail its size. */
  style: StyleProp<ViewStyle>;
}

/** Adds a video's duration to `label`, since a control's name must contain its visible text. */
export function appendDuration(
  label: string,
  { durationSec }: MediaThumbnailProps['media'],
): string {
  return durationSec === null ? label : `${label}, ${formatVideoDuration(durationSec)}`;
}

/** A decorative preview. The surrounding control carries the accessible name. */
export function MediaThumbnail({ media, style }: MediaThumbnailProps): ReactNode {
  const styles = useStyles();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const { kind, thumbnailUrl, durationSec } = media;
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Icon name={kind === 'video' ? 'video-outline' : 'image-outline'} color="textSecondary" />
      {thumbnailUrl !== null && thumbnailUrl !== failedUrl && (
        <Image
          source={{ uri: thumbnailUrl }}
          style={StyleSheet.absoluteFill}
          onError={() => setFailedUrl(thumbnailUrl)}
        />
      )}
      {kind === 'video' && (
        <View style={styles.badge}>
          <Icon name="play" size={14} color="onMedia" />
          {durationSec !== null && (
            <Text variant="captionStrong" color="onMedia" allowFontScaling={false}>
              {formatVideoDuration(durationSec)}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

export function LocalMediaThumbnail({
  media,
  style,
}: {
  media: LocalMedia;
  style: StyleProp<ViewStyle>;
}): ReactNode {
  const thumbnailUrl = useLocalMediaUri(media.thumbnailFileName);
  return (
    <MediaThumbnail
      media={{ kind: media.kind, thumbnailUrl, durationSec: media.durationSeconds }}
      style={style}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: colors.surfaceMuted,
  },
  badge: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 2,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.mediaBackground,
  },
}));
