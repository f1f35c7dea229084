import { createSampleTown, getGridCoordinates } from '../sampleTown';
import {
  createLine,
  createPoint,
  createPolygon,
  getRoadKind,
  type BaseMapFeature,
} from './features';

export function createSampleFeatures(): BaseMapFeature[] {
  const { sea, land, parks, waters, streets } = createSampleTown();
  return [
    createPolygon('sea', sea.outline),
    createPolygon('land', land.outline),
    ...parks.map(park => createPolygon('park', park.outline, park.name)),
    ...waters.map(water => createPolygon('water', water.outline)),
    ...streets.map(street =>
      createLine(getRoadKind(street.roadClass) ?? 'minorRoad', street.nodes, street.name),
    ),
    createPoint('placeLabel', getGridCoordinates({ column: 25, row: 22 }), land.name),
  ];
}
