/** Resolves once the first frame is decoded. */
export function loadVideo(uri: string): Promise<HTMLVideoElement> {
  const video = document.createElement('video');
  return new Promise((resolve, reject) => {
    video.addEventListener('loadeddata', () => {
      // A seek makes the frame available for drawing.
      video.currentTime = 0;
    });
    video.addEventListener('seeked', () => resolve(video));
    video.addEventListener('error', () => reject(new Error(`Cannot decode the video at ${uri}`)));
    Object.assign(video, { muted: true, preload: 'auto', src: uri });
  });
}
