import type { MediaKind } from '../domain/media';

export type MediaSource = 'library' | 'photoCamera' | 'videoCamera';

/** A file in the picker's cache, which the system may clear at any time. */
export interface PickedMedia {
  kind: MediaKind;
  uri: string;
  durationSeconds: number | null;
}

export type MediaPickFailure =
  'media_permission_denied' | 'camera_unavailable' | 'media_picker_failed';

/** `items` is empty if the user cancelled. */
export type MediaPickResult =
  { status: 'picked'; items: PickedMedia[] } | { status: MediaPickFailure };

export interface MediaPicker {
  /** Some system pickers ignore `selectionLimit`. */
  pickMedia(source: MediaSource, selectionLimit: number): Promise<MediaPickResult>;
}
