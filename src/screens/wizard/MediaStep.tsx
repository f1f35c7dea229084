import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Notice, Section, Text, Touchable } from '../../components/common';
import { MediaImportStatus } from '../../components/community/MediaImportStatus';
import { MediaSourceButtons } from '../../components/community/MediaSourceButtons';
import { LocalMediaThumbnail } from '../../components/community/MediaThumbnail';
import { MAX_MEDIA_COUNT, type LocalMedia } from '../../domain/media';
import type { MediaImport } from '../../hooks/useMediaImport';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { addDraftMedia, removeLocalMedia } from '../../store/localMedia';
import { selectDraft } from '../../store/slices/contributionsSlice';
import { createThemedStyles, radius, sizes, spacing } from '../../theme';

interface MediaStepProps {
  media: LocalMedia[];
  mediaImport: MediaImport;
}

export function MediaStep({ media, mediaImport }: MediaStepProps): ReactNode {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const draftId = useAppSelector(selectDraft)?.id;
  const remainingCount = MAX_MEDIA_COUNT - media.length;
  return (
    <>
      <Text color="textSecondary">{t('wizard.media.hint')}</Text>
      <MediaSourceButtons
        isDisabled={remainingCount === 0 || mediaImport.pendingCount > 0}
        onSelect={source =>
          mediaImport.pickMedia(source, remainingCount, item =>
            dispatch(addDraftMedia(draftId, item)),
          )
        }
      />
      <MediaImportStatus {...mediaImport} />
      {media.length > 0 && (
        <Section
          title={t('wizard.media.count', { mediaCount: media.length, maxCount: MAX_MEDIA_COUNT })}
        >
          <View style={styles.grid}>
            {media.map((item, index) => (
              <View key={item.id} style={styles.cell}>
                <LocalMediaThumbnail media={item} style={styles.thumbnail} />
                <Touchable
                  aria-label={t(`media.remove.${item.kind}`, { position: index + 1 })}
                  onPress={() => dispatch(removeLocalMedia(item))}
                  style={styles.remove}
                >
                  <View style={styles.removeIcon}>
                    <Icon name="close" size={16} color="onMedia" />
                  </View>
                </Touchable>
              </View>
            ))}
          </View>
        </Section>
      )}
      <Notice icon="shield-lock-outline" message={t('wizard.media.privacy')} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  thumbnail: { width: '100%', aspectRatio: 1 },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeIcon: { padding: spacing.xs, borderRadius: radius.pill, backgroundColor: colors.scrim },
}));
