import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import type { MediaItem } from '../../api/generated/api';
import { Button, Icon, Text, Touchable } from '../../components/common';
import { useServices } from '../../services/ServicesContext';
import { createThemedStyles, radius, spacing, useTheme } from '../../theme';

/** Shows one photo or video. A video is not requested until the user plays it. */
export function MediaPage({ media }: { media: MediaItem }): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  const styles = useStyles();
  const { colors } = useTheme();
  const { VideoPlayer } = useServices();
  const [status, setStatus] = useState<'initial' | 'shown' | 'failed'>('initial');
  const label = t(`media.kinds.${media.kind}`);

  if (status === 'failed') {
    return (
      <View style={[styles.page, styles.failure]}>
        <Icon name="image-broken-variant" size={48} color="onMedia" />
        <Text role="alert" color="onMedia" align="center">
          {t('media.viewFailed')}
        </Text>
        <Button
          label={t('common:actions.retry')}
          icon="refresh"
          variant="secondary"
          onPress={() => setStatus('initial')}
        />
      </View>
    );
  }
  if (media.kind === 'video' && status === 'shown') {
    return (
      <VideoPlayer
        uri={media.url}
        accessibilityLabel={label}
        style={styles.page}
        onError={() => setStatus('failed')}
      />
    );
  }
  return (
    <View style={styles.page}>
      {media.thumbnailUrl !== null && (
        <Image
          aria-hidden
          source={{ uri: media.thumbnailUrl }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
      {media.kind === 'video' ? (
        <Touchable
          aria-label={t('media.play')}
          onPress={() => setStatus('shown')}
          style={styles.play}
        >
          <Icon name="play" size={44} color="onMedia" />
        </Touchable>
      ) : (
        <>
          <Image
            accessible
            aria-label={label}
            source={{ uri: media.url }}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
            onLoad={() => setStatus('shown')}
            onError={() => setStatus('failed')}
          />
          {status === 'initial' && (
            <ActivityIndicator aria-label={t('common:loading')} color={colors.onMedia} />
          )}
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  failure: { gap: spacing.lg, padding: spacing.xl },
  play: { padding: spacing.lg, borderRadius: radius.pill, backgroundColor: colors.scrim },
}));
