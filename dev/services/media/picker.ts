import type { MediaPicker, MediaSource, PickedMedia } from '../../../src/services/mediaPicker';
import { loadVideo } from './loadVideo';

const ACCEPTED_TYPES: Record<MediaSource, string> = {
  library: 'image/*,video/*',
  photoCamera: 'image/*',
  videoCamera: 'video/*',
};

function chooseFiles(source: MediaSource): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, {
    type: 'file',
    accept: ACCEPTED_TYPES[source],
    multiple: source === 'library',
  });
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function toPickedMedia(file: File): Promise<PickedMedia> {
  // An object URL does not outlive the page, like a file in a picker's cache.
  const uri = URL.createObjectURL(file);
  if (!file.type.startsWith('video/')) return { kind: 'image', uri, durationSeconds: null };
  const durationSeconds = await loadVideo(uri).then(
    video => video.duration,
    () => null,
  );
  return { kind: 'video', uri, durationSeconds };
}

export const browserMediaPicker: MediaPicker = {
  async pickMedia(source) {
    const files = await chooseFiles(source);
    return { status: 'picked', items: await Promise.all(files.map(toPickedMedia)) };
  },
};
