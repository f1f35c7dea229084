import { createVideoThumbnail, Image, Video } from 'react-native-compressor';

import type { MediaCompressor } from '../mediaCompressor';

const JPEG_QUALITY = 0.8;
const MAX_VIDEO_SIDE_PIXELS = 1280;

export const nativeMediaCompressor: MediaCompressor = {
  compressImage: (uri, maxSidePixels) =>
    Image.compress(uri, {
      compressionMethod: 'manual',
      maxWidth: maxSidePixels,
      maxHeight: maxSidePixels,
      quality: JPEG_QUALITY,
      output: 'jpg',
    }),
  compressVideo: uri =>
    Video.compress(uri, { compressionMethod: 'auto', maxSize: MAX_VIDEO_SIDE_PIXELS }),
  createPoster: async videoUri => (await createVideoThumbnail(videoUri)).path,
};
