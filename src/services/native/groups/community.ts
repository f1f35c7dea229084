import type { CommunityServices } from '../../groups/community';
import { nativeMediaCompressor } from '../mediaCompressor';
import { nativeMediaFileStore } from '../mediaFileStore';
import { nativeMediaPicker } from '../mediaPicker';
import { NativeVideoPlayer } from '../NativeVideoPlayer';

export function createNativeCommunityServices(): CommunityServices {
  return {
    mediaPicker: nativeMediaPicker,
    mediaCompressor: nativeMediaCompressor,
    mediaFileStore: nativeMediaFileStore,
    VideoPlayer: NativeVideoPlayer,
  };
}
