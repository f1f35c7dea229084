import type { CommunityServices } from '../../src/services/groups/community';
import { BrowserVideoPlayer } from './media/BrowserVideoPlayer';
import { browserMediaCompressor } from './media/compressor';
import { browserMediaFileStore } from './media/fileStore';
import { browserMediaPicker } from './media/picker';

export function createBrowserCommunityServices(): CommunityServices {
  return {
    mediaPicker: browserMediaPicker,
    mediaCompressor: browserMediaCompressor,
    mediaFileStore: browserMediaFileStore,
    VideoPlayer: BrowserVideoPlayer,
  };
}
