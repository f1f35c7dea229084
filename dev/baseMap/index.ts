import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Region } from '../region';
import { createBackdropFeatures } from './backdropFeatures';
import type { BaseMapFeature } from './features';
import { readOahuFeatures } from './oahuFeatures';
import { createSampleFeatures } from './sampleFeatures';

/** Writes the GeoJSON that the preview's map draws: `backdrop.json` and one file for each region. */
export async function writeBaseMap(outputDirectory: string, regions: Region[]): Promise<void> {
  const writeFeatures = (name: string, features: BaseMapFeature[]): Promise<void> =>
    writeFile(
      path.join(outputDirectory, `${name}.json`),
      JSON.stringify({ type: 'FeatureCollection', features }),
    );

  await mkdir(outputDirectory, { recursive: true });
  await writeFeatures('backdrop', createBackdropFeatures());
  for (const region of regions) {
    await writeFeatures(
      region,
      region === 'real' ? await readOahuFeatures() : createSampleFeatures(),
    );
  }
}
