import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import type { ApiError } from '../../api/apiError';
import { useDeleteMediaMutation, type MediaItem } from '../../api/generated/api';
import type { LocalMedia } from '../../domain/media';
import { useContributionAction } from '../../hooks/useContributionAction';
import { useAppDispatch } from '../../store/hooks';
import { removeLocalMedia } from '../../store/localMedia';
import { sendUpload } from '../../store/sendUpload';

interface MediaReplacement {
  isReplacing: boolean;
  uploadError: ApiError | null;
  replaceMedia(replacement: LocalMedia): Promise<void>;
}

/** Deletes `original` only after the server has its replacement. Unmounting cancels the upload. */
export function useMediaReplacement(original: MediaItem, onReplaced: () => void): MediaReplacement {
  const { t } = useTranslation('community');
  const dispatch = useAppDispatch();
  const [deleteMedia] = useDeleteMediaMutation();
  const { isSending, sendContribution } = useContributionAction();
  const [isUploading, setIsUploading] = useState(false);
  const [uploadError, setUploadError] = useState<ApiError | null>(null);
  const signalRef = useRef<AbortSignal>(null);

  useEffect(() => {
    const controller = new AbortController();
    signalRef.current = controller.signal;
    return () => controller.abort();
  }, []);

  async function replaceMedia(media: LocalMedia): Promise<void> {
    const { id, shelterId, ownerId } = original;
    const signal = signalRef.current!;
    setUploadError(null);
    setIsUploading(true);
    const error = await dispatch(
      sendUpload({ media, shelterId, ownerId, uploadSessionId: createUuid() }, signal),
    );
    setIsUploading(false);
    if (error || signal.aborted) {
      setUploadError(error);
      await dispatch(removeLocalMedia(media));
      return;
    }
    await sendContribution({
      send: () => deleteMedia({ id }).unwrap(),
      successMessage: t('replacement.done'),
      onSuccess: onReplaced,
    });
  }

  return { isReplacing: isUploading || isSending, uploadError, replaceMedia };
}
