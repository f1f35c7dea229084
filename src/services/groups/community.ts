import type { MediaCompressor } from '../mediaCompressor';
import type { MediaFileStore } from '../mediaFileStore';
import type { MediaPicker } from '../mediaPicker';
import type { VideoPlayerComponent } from '../videoPlayer';

export interface CommunityServices {
  mediaPicker: MediaPicker;
  mediaCompressor: MediaCompressor;
  mediaFileStore: MediaFileStore;
  VideoPlayer: VideoPlayerComponent;
}
