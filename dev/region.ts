import path from 'node:path';

import { SAMPLE_POSITION, type Coordinates } from './sampleTown';

/** `sample` is the generated town. `real` is the national registry and Oahu's roads. */
export type Region = 'sample' | 'real';

export const DEFAULT_POSITIONS: Record<Region, Coordinates> = {
  sample: SAMPLE_POSITION,
  real: { lat: 21.2989, lon: -157.8476 },
};

const REAL_DATA_FILES = {
  shelters: 'shelters/fema_nss_national.csv.gz',
  roads: 'osm/honolulu.osm.pbf',
  land: 'osm/honolulu_land.geojson',
};

export function getRealDataPath(file: keyof typeof REAL_DATA_FILES): string {
  const directory = process.env.REAL_DATA_DIRECTORY;
  if (!directory)
    throw new Error(`REAL_DATA_DIRECTORY must be set to read ${REAL_DATA_FILES[file]}`);
  return path.resolve(directory, REAL_DATA_FILES[file]);
}
