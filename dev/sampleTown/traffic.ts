/** A stand-in for an operator's segment-speed feed: a traffic jam in the sample town's centre. */
import { writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import type * as CoordinatesModule from '../../src/domain/coordinates';
import { createSampleTown, getGridCoordinates } from './index';

// src/ is CommonJS, and under Playwright on Node 20 an `import` finds none of its named exports.
const { getDistanceMeters } = createRequire(import.meta.url)(
  '../../src/domain/coordinates',
) as typeof CoordinatesModule;

const JAM_CENTER = getGridCoordinates({ column: 30, row: 11 });
/** Innermost first. */
const JAM_RINGS = [
  { radiusMeters: 110, speedKmh: 5 },
  { radiusMeters: 330, speedKmh: 12 },
];
/** Well below the server's default TRAFFIC_MAX_AGE_SECONDS. */
const REFRESH_INTERVAL_MS = 120_000;

export interface SampleTraffic {
  environment: Record<string, string>;
  stop(): Promise<void>;
}

/** Formats both directions of each segment for which `getSpeedKmh` returns a speed. */
export function formatSegmentSpeeds<Node extends { id: number }>(
  streets: { nodes: Node[] }[],
  getSpeedKmh: (segmentStart: Node) => number | undefined,
): string {
  return streets
    .flatMap(({ nodes }) =>
      nodes.slice(1).map((end, index) => {
        const start = nodes[index];
        const speedKmh = getSpeedKmh(start);
        return speedKmh === undefined
          ? ''
          : `${start.id},${end.id},${speedKmh}\n${end.id},${start.id},${speedKmh}\n`;
      }),
    )
    .join('');
}

export async function writeSampleSpeeds(outputPath: string): Promise<void> {
  const content = formatSegmentSpeeds(
    createSampleTown().streets,
    node =>
      JAM_RINGS.find(ring => getDistanceMeters(node, JAM_CENTER) < ring.radiusMeters)?.speedKmh,
  );
  await writeFile(outputPath, content);
}

/** Writes the speed file into `directory` and rewrites it periodically, so that it never expires. */
export async function startSampleTraffic(directory: string): Promise<SampleTraffic> {
  const speedsPath = path.join(directory, 'sample-speeds.csv');
  await writeSampleSpeeds(speedsPath);
  const timer = setInterval(() => void writeSampleSpeeds(speedsPath), REFRESH_INTERVAL_MS);
  return {
    environment: { TRAFFIC_SPEEDS_SOURCE: speedsPath },
    stop: async () => clearInterval(timer),
  };
}
