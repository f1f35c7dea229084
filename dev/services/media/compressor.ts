import type { MediaCompressor } from '../../../src/services/mediaCompressor';
import { loadVideo } from './loadVideo';

const JPEG_QUALITY = 0.8;
const MAX_POSTER_SIDE_PIXELS = 512;

async function encodeJpeg(source: ImageBitmapSource, maxSidePixels: number): Promise<string> {
  const bitmap = await createImageBitmap(source);
  const scale = Math.min(1, maxSidePixels / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return URL.createObjectURL(
    await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }),
  );
}

export const browserMediaCompressor: MediaCompressor = {
  compressImage: async (uri, maxSidePixels) =>
    encodeJpeg(await (await fetch(uri)).blob(), maxSidePixels),
  // The preview does not transcode; it only checks that the video can be decoded.
  compressVideo: uri => loadVideo(uri).then(() => uri),
  createPoster: async videoUri => encodeJpeg(await loadVideo(videoUri), MAX_POSTER_SIDE_PIXELS),
};
