import { z } from 'zod';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_MEDIA_COUNT = 10;
export const MAX_IMAGE_SIDE_PIXELS = 2048;
export const MAX_VIDEO_DURATION_SECONDS = 60;
export const MAX_BYTE_COUNTS = { image: 10 * BYTES_PER_MEGABYTE, video: 100 * BYTES_PER_MEGABYTE };

/** A compressed photo or video in the app's own storage. */
export const localMediaSchema = z.object({
  /** Also the idempotency key of the upload. */
  id: z.string(),
  kind: z.enum(['image', 'video']),
  fileName: z.string(),
  /** The image itself, or a frame of the video if one could be extracted. */
  thumbnailFileName: z.string().nullable(),
  durationSeconds: z.number().nullable(),
});

export type LocalMedia = z.infer<typeof localMediaSchema>;
export type MediaKind = LocalMedia['kind'];

/** Why a picked item was refused. The server uses the same codes. */
export type MediaRejection =
  | 'too_many_media_items'
  | 'video_too_long'
  | 'image_too_large'
  | 'video_too_large'
  | 'unreadable_media';

/** Rounds to whole seconds, because a camera that stops at 60 s records a few frames more. */
export function isVideoTooLong(durationSeconds: number): boolean {
  return Math.round(durationSeconds) > MAX_VIDEO_DURATION_SECONDS;
}

export function getFileNames({ fileName, thumbnailFileName }: LocalMedia): string[] {
  return [...new Set([fileName, thumbnailFileName ?? fileName])];
}

/** Returns, for example, "0:07". */
export function formatVideoDuration(durationSeconds: number): string {
  const seconds = Math.round(durationSeconds);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
