import { writeFile } from 'node:fs/promises';

import { createSampleTown } from './index';
import { encodeOsmPbf } from './osmPbf';

/** Writes the sample town's streets as an .osm.pbf file for `import-roads`. */
export async function writeSampleRoads(outputPath: string): Promise<void> {
  await writeFile(outputPath, encodeOsmPbf(createSampleTown().streets));
}
