/** Sample Bay: an invented coastal town, about 7 km by 5 km, that is the same on every run. */
import { getGridCoordinates, type Coordinates } from './grid';
import { createRandom } from './random';
import { createShelters, type SampleShelter } from './shelters';
import { createStreets, type Street } from './streets';
import { createTerrain, type Terrain } from './terrain';

export { getGridCoordinates, type Coordinates } from './grid';
export type { SampleShelter } from './shelters';
export type { RoadClass } from './streetPlan';
export type { Street, StreetNode } from './streets';
export type { Area } from './terrain';

export interface SampleTown extends Terrain {
  streets: Street[];
  shelters: SampleShelter[];
}

const SEED = 20_270_110;

/** The default device position: Main Street, downtown. */
export const SAMPLE_POSITION: Coordinates = getGridCoordinates({ column: 27, row: 8 });

export function createSampleTown(): SampleTown {
  return {
    ...createTerrain(),
    streets: createStreets(createRandom(SEED)),
    shelters: createShelters(createRandom(SEED)),
  };
}
