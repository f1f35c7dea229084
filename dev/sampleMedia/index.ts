import { fileURLToPath } from 'node:url';

/** Illustrations drawn for this project, a 4 s video of one, and a blank video over the limit. */
export type SampleMediaName =
  'entrance.jpg' | 'cots.jpg' | 'supplies.jpg' | 'walkway.mp4' | 'ninetySeconds.mp4';

export function getSampleMediaPath(name: SampleMediaName): string {
  return fileURLToPath(new URL(name, import.meta.url));
}
