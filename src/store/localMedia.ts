import { v4 as createUuid } from 'uuid';

import {
  getFileNames,
  isVideoTooLong,
  MAX_BYTE_COUNTS,
  MAX_IMAGE_SIDE_PIXELS,
  type LocalMedia,
  type MediaRejection,
} from '../domain/media';
import type { Services } from '../services';
import type { PickedMedia } from '../services/mediaPicker';
import type { AppThunk } from './createAppStore';
import {
  draftDiscarded,
  draftMediaAdded,
  localMediaRemoved,
  selectDraft,
  selectUploads,
} from './slices/contributionsSlice';

export type ImportRejection = MediaRejection | 'media_not_saved';
type ImportResult = { media: LocalMedia } | { rejection: ImportRejection };

/** A video without a poster is still usable, so a failure gives null. */
async function savePoster(
  services: Services,
  videoUri: string,
  fileName: string,
): Promise<string | null> {
  try {
    await services.mediaFileStore.saveFile(
      await services.mediaCompressor.createPoster(videoUri),
      fileName,
    );
    return fileName;
  } catch {
    return null;
  }
}

/** Checks the limits, compresses the item and copies it out of the picker's cache. */
export function importMedia({
  kind,
  uri,
  durationSeconds,
}: PickedMedia): AppThunk<Promise<ImportResult>> {
  return async (_dispatch, _getState, services) => {
    const { mediaCompressor, mediaFileStore } = services;
    if (durationSeconds !== null && isVideoTooLong(durationSeconds)) {
      return { rejection: 'video_too_long' };
    }

    const compression =
      kind === 'image'
        ? mediaCompressor.compressImage(uri, MAX_IMAGE_SIDE_PIXELS)
        : mediaCompressor.compressVideo(uri);
    const compressedUri = await compression.catch(() => null);
    if (compressedUri === null) {
      return { rejection: 'unreadable_media' };
    }

    const id = createUuid();
    const fileName = kind === 'image' ? `${id}.jpg` : `${id}.mp4`;
    const byteCount = await mediaFileStore.saveFile(compressedUri, fileName).catch(() => null);
    if (byteCount === null || byteCount > MAX_BYTE_COUNTS[kind]) {
      await Promise.allSettled([mediaFileStore.deleteFile(fileName)]);
      return { rejection: byteCount === null ? 'media_not_saved' : `${kind}_too_large` };
    }

    const thumbnailFileName =
      kind === 'image' ? fileName : await savePoster(services, compressedUri, `${id}.jpg`);
    return { media: { id, kind, fileName, thumbnailFileName, durationSeconds } };
  };
}

/** Removes the media from the draft or the upload queue, and deletes its files. */
export function removeLocalMedia(media: LocalMedia): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { mediaFileStore }) => {
    dispatch(localMediaRemoved(media.id));
    await Promise.allSettled(
      getFileNames(media).map(fileName => mediaFileStore.deleteFile(fileName)),
    );
  };
}

export function discardDraft(): AppThunk {
  return (dispatch, getState) => {
    selectDraft(getState())?.media.forEach(media => void dispatch(removeLocalMedia(media)));
    dispatch(draftDiscarded());
  };
}

/** Compression can finish after the draft is discarded, in which case the files are deleted. */
export function addDraftMedia(draftId: string | undefined, media: LocalMedia): AppThunk {
  return (dispatch, getState) => {
    if (selectDraft(getState())?.id === draftId) {
      dispatch(draftMediaAdded(media));
    } else {
      void dispatch(removeLocalMedia(media));
    }
  };
}

/** Deletes the draft and the unfinished uploads of a deleted account. */
export function discardLocalContributions(userId: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(discardDraft());
    selectUploads(getState())
      .filter(upload => upload.ownerId === userId)
      .forEach(upload => void dispatch(removeLocalMedia(upload.media)));
  };
}
