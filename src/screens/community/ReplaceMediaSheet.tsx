import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MediaItem } from '../../api/generated/api';
import { ModalSheet, Notice, Text } from '../../components/common';
import { BusyLine } from '../../components/community/BusyLine';
import { MediaImportStatus } from '../../components/community/MediaImportStatus';
import { MediaSourceButtons } from '../../components/community/MediaSourceButtons';
import { MediaThumbnail } from '../../components/community/MediaThumbnail';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMediaImport } from '../../hooks/useMediaImport';
import { spacing } from '../../theme';
import { useMediaReplacement } from './useMediaReplacement';

interface ReplaceMediaSheetProps {
  media: MediaItem;
  onClose: () => void;
}

/** Media has no editable field, so editing it replaces the file. */
export function ReplaceMediaSheet({ media, onClose }: ReplaceMediaSheetProps): ReactNode {
  const { t } = useTranslation('community');
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const { pickMedia, ...importStatus } = useMediaImport();
  const { isReplacing, uploadError, replaceMedia } = useMediaReplacement(media, onClose);

  return (
    <ModalSheet isVisible title={t(`replacement.titles.${media.kind}`)} onClose={onClose}>
      <View style={styles.original}>
        <MediaThumbnail media={media} style={styles.thumbnail} />
        <Text color="textSecondary" style={styles.hint}>
          {t('replacement.hint')}
        </Text>
      </View>
      {!isOnline && (
        <Notice tone="warning" icon="cloud-off-outline" message={t('offlineBlocked')} />
      )}
      {uploadError && <Notice tone="danger" message={getErrorMessage(uploadError)} />}
      <MediaImportStatus {...importStatus} />
      {isReplacing && <BusyLine message={t('uploads.uploading')} />}
      <MediaSourceButtons
        isDisabled={!isOnline || isReplacing || importStatus.pendingCount > 0}
        onSelect={source => pickMedia(source, 1, replaceMedia)}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  original: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  thumbnail: { width: 72, height: 72 },
  hint: { flex: 1 },
});
