/** Each method resolves to the URI of a temporary file, and rejects if it cannot decode `uri`. */
export interface MediaCompressor {
  /** Produces a JPEG whose longest side is at most `maxSidePixels`. */
  compressImage(uri: string, maxSidePixels: number): Promise<string>;
  /** Produces an MP4. */
  compressVideo(uri: string): Promise<string>;
  /** Produces a JPEG of one of the video's first frames. */
  createPoster(videoUri: string): Promise<string>;
}
