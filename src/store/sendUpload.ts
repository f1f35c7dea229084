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

/**
 * Makes one attempt and returns its error, if it failed. Aborting `signal` returns the upload to
 * the queue. The local files are deleted only once the server has the media or the shelter is gone.
 */
export function sendUpload(
  { media, shelterId, uploadSessionId }: Upload,
  signal: AbortSignal,
): AppThunk<Promise<ApiError | null>> {
  return async (dispatch, _getState, { mediaFileStore }) => {
    const setAttempt = (attempt?: UploadAttempt): void => {
      dispatch(uploadAttemptChanged({ mediaId: media.id, attempt }));
    };

    async function postFile(): Promise<void> {
      const form = await createUploadForm(mediaFileStore, media);
      const onProgress = (progress: number): void => {
        // axios reports progress with a delay, possibly after the request has ended.
        if (!signal.aborted) {
          setAttempt({ status: 'uploading', progress });
        }
      };
      const request = dispatch(
        communityApi.endpoints.sendMediaFile.initiate(
          { shelterId, uploadSessionId, idempotencyKey: media.id, form, onProgress },
          { track: false },
        ),
      );
      signal.addEventListener('abort', () => request.abort());
      if (signal.aborted) {
        request.abort();
      }
      await request.unwrap();
    }

    setAttempt({ status: 'uploading', progress: 0 });
    try {
      await postFile();
      dispatch(refreshContributions());
    } catch (cause) {
      if (signal.aborted) {
        setAttempt(undefined);
        return null;
      }
      const error = isApiError(cause) ? cause : MISSING_FILE_ERROR;
      if (error.code !== 'shelter_not_found') {
        setAttempt({ status: 'failed', error });
        return error;
      }
    }
    await dispatch(removeLocalMedia(media));
    return null;
  };
}
