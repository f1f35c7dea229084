import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { getRealDataPath, type Region } from '../region';
import { createSampleTown, type SampleShelter } from '../sampleTown';
import { writeSampleRoads } from '../sampleTown/roadFile';
import { queryDatabase } from './database';
import { runServerCommand, type Installation } from './installation';

const SAMPLE_SOURCE = 'Sample data';
const REAL_SOURCE = 'FEMA National Shelter System';

function createImportRow({ state, sourceId, ...fields }: SampleShelter): object {
  const isVerified = state !== 'pending' && state !== 'hidden';
  return {
    ...fields,
    id: sourceId,
    status: isVerified ? 'verified' : state,
    operatingStatus: isVerified ? state : 'unknown',
  };
}

/** Open and full lapse after 24 hours, so the sample shelters are confirmed again on each start. */
export async function confirmSampleShelters(databaseUrl: string): Promise<void> {
  await queryDatabase(
    databaseUrl,
    `UPDATE shelters SET operating_status_confirmed_at = now() - make_interval(mins => 5 + capacity % 47)
     WHERE source = $1 AND operating_status IN ('open', 'full', 'closed')`,
    [SAMPLE_SOURCE],
  );
}

async function importSampleTown(installation: Installation): Promise<void> {
  const shelterPath = path.join(installation.dataDirectory, 'sample-shelters.json');
  await writeFile(shelterPath, JSON.stringify(createSampleTown().shelters.map(createImportRow)));
  await runServerCommand(installation, ['import-shelters', shelterPath, '--source', SAMPLE_SOURCE]);
  // The importer puts a row without an operating status on standby, which only a registry can claim.
  await queryDatabase(
    installation.databaseUrl,
    `UPDATE shelters SET operating_status = 'unknown', operating_status_source = NULL,
       operating_status_confirmed_at = NULL WHERE source = $1 AND status <> 'verified'`,
    [SAMPLE_SOURCE],
  );
  await confirmSampleShelters(installation.databaseUrl);

  const roadPath = path.join(installation.dataDirectory, 'sample-roads.osm.pbf');
  await writeSampleRoads(roadPath);
  await runServerCommand(installation, ['import-roads', roadPath]);
}

async function importRealData(installation: Installation): Promise<void> {
  await runServerCommand(installation, [
    'import-shelters',
    getRealDataPath('shelters'),
    '--source',
    REAL_SOURCE,
  ]);
  await runServerCommand(installation, ['import-roads', getRealDataPath('roads')]);
}

/** Loads the shelters and roads of `region` into a migrated installation. */
export function seedInstallation(installation: Installation, region: Region): Promise<void> {
  return region === 'real' ? importRealData(installation) : importSampleTown(installation);
}
