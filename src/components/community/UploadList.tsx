import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isTransientError } from '../../api/isTransientError';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { removeLocalMedia } from '../../store/localMedia';
import {
  selectUploadAttempts,
  selectUploads,
  uploadAttemptChanged,
  type Upload,
} from '../../store/slices/contributionsSlice';
import { spacing } from '../../theme';
import { Card, FieldError, IconButton, ProgressBar, Text } from '../common';
import { LocalMediaThumbnail } from './MediaThumbnail';

function UploadRow({ upload: { media } }: { upload: Upload }): ReactNode {
  const { t } = useTranslation('community');
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const attempt = useAppSelector(state => selectUploadAttempts(state)[media.id]);
  const title = t(`media.kinds.${media.kind}`);

  return (
    <View style={styles.upload}>
      <View style={styles.row}>
        <LocalMediaThumbnail media={media} style={styles.thumbnail} />
        <View style={styles.details}>
          <Text variant="label">{title}</Text>
          {attempt?.status === 'uploading' && (
            <ProgressBar progress={attempt.progress} label={t('uploads.uploading')} />
          )}
          {attempt === undefined && (
            <Text variant="caption" color="textSecondary">
              {t(isOnline ? 'uploads.waiting' : 'uploads.waitingForConnection')}
            </Text>
          )}
        </View>
        <View style={styles.actions}>
          {attempt?.status === 'failed' && isTransientError(attempt.error) && (
            <IconButton
              icon="refresh"
              color="info"
              label={t('uploads.retry')}
              onPress={() => dispatch(uploadAttemptChanged({ mediaId: media.id }))}
            />
          )}
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('uploads.cancel')}
            onPress={() => dispatch(removeLocalMedia(media))}
          />
        </View>
      </View>
      {attempt?.status === 'failed' && <FieldError message={getErrorMessage(attempt.error)} />}
    </View>
  );
}

/** The signed-in user's unfinished uploads, for one shelter or for all. */
export function UploadList({ shelterId }: { shelterId?: string }): ReactNode {
  const userId = useCurrentUser()?.id;
  const uploads = useAppSelector(selectUploads).filter(
    upload =>
      upload.ownerId === userId && (shelterId === undefined || upload.shelterId === shelterId),
  );
  if (uploads.length === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      {uploads.map(upload => (
        <UploadRow key={upload.media.id} upload={upload} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  upload: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: 60, height: 60 },
  details: { flex: 1, gap: spacing.xs },
  actions: { flexDirection: 'row', marginHorizontal: -spacing.sm },
});
