import { isApiError, type ApiError } from '../api/apiError';
import { communityApi } from '../api/communityApi';
import type { LocalMedia } from '../domain/media';
import type { MediaFileStore } from '../services/mediaFileStore';
import type { AppThunk } from './createAppStore';
import { removeLocalMedia } from './localMedia';
import { refreshContributions } from './refreshContributions';
import { uploadAttemptChanged, type Upload, type UploadAttempt } from './slices/contributionsSlice';

const MISSING_FILE_ERROR: ApiError = {
  status: 410,
  code: 'media_file_missing',
  problem: null,
  retryAfterSeconds: null,
};

async function createUploadForm(fileStore: MediaFileStore, media: LocalMedia): Promise<FormData> {
  const form = new FormData();
  await fileStore.appendToForm(form, 'file', media.fileName);
  if (media.kind === 'video' && media.thumbnailFileName !== null) {
    await fileStore.appendToForm(form, 'poster', media.thumbnailFileName);
  }
  return form;
}

/** Makes one attempt. The local files are deleted only once the server has the media or the shelter is gone. */
export function sendUpload({ media, shelterId, uploadSessionId }: Upload): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { mediaFileStore }) => {
    const setAttempt = (attempt: UploadAttempt): void => {
      dispatch(uploadAttemptChanged({ mediaId: media.id, attempt }));
    };
    setAttempt({ status: 'uploading', progress: 0 });
    try {
      const request = communityApi.endpoints.sendMediaFile.initiate(
        {
          shelterId,
          uploadSessionId,
          idempotencyKey: media.id,
          form: await createUploadForm(mediaFileStore, media),
          onProgress: progress => setAttempt({ status: 'uploading', progress }),
        },
        { track: false },
      );
      await dispatch(request).unwrap();
      dispatch(refreshContributions());
      await dispatch(removeLocalMedia(media));
    } catch (error) {
      if (isApiError(error) && error.code === 'shelter_not_found') {
        await dispatch(removeLocalMedia(media));
      } else {
        setAttempt({ status: 'failed', error: isApiError(error) ? error : MISSING_FILE_ERROR });
      }
    }
  };
}
