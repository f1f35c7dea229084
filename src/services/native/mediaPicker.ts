import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ErrorCode,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import { MAX_VIDEO_DURATION_SECONDS } from '../../domain/media';
import type { MediaPicker, MediaPickFailure, MediaSource, PickedMedia } from '../mediaPicker';

const FAILURES: Record<ErrorCode, MediaPickFailure> = {
  permission: 'media_permission_denied',
  camera_unavailable: 'camera_unavailable',
  others: 'media_picker_failed',
};

/** iOS shows a black viewfinder without the permission. Android's camera app needs none from us. */
async function isCameraBlocked(): Promise<boolean> {
  return Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED;
}

async function launchPicker(
  source: MediaSource,
  selectionLimit: number,
): Promise<ImagePickerResponse> {
  if (source === 'library') {
    // `compatible` makes iOS convert HEIC and HEVC, which not every viewer can decode.
    return launchImageLibrary({
      mediaType: 'mixed',
      selectionLimit,
      assetRepresentationMode: 'compatible',
    });
  }
  if (await isCameraBlocked()) {
    return { errorCode: 'permission' };
  }
  return launchCamera({
    mediaType: source === 'videoCamera' ? 'video' : 'photo',
    durationLimit: MAX_VIDEO_DURATION_SECONDS,
    videoQuality: 'high',
  });
}

function toPickedMedia({ uri = '', type, duration }: Asset): PickedMedia {
  return type?.startsWith('video') || duration !== undefined
    ? { kind: 'video', uri, durationSeconds: duration ?? null }
    : { kind: 'image', uri, durationSeconds: null };
}

export const nativeMediaPicker: MediaPicker = {
  async pickMedia(source, selectionLimit) {
    const { errorCode, assets = [] } = await launchPicker(source, selectionLimit);
    return errorCode
      ? { status: FAILURES[errorCode] }
      : { status: 'picked', items: assets.map(toPickedMedia) };
  },
};
