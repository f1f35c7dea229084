import { getRealDataPath, type Region } from '../region';
import { createSampleTown, type SampleShelter } from '../sampleTown';
import { queryDatabase } from './database';
import { runServerCommand, type Installation } from './installation';

const SAMPLE_SOURCE = 'Sample data';

function createShelterRow({ state, sourceId, accommodation, ...fields }: SampleShelter): object {
  const row = { ...fields, ...accommodation };
  if (state === 'pending' || state === 'hidden') {
    return { ...row, status: state, operating_status: 'unknown' };
  }
  return {
    ...row,
    status: 'verified',
    operating_status: state,
    operating_status_source: state === 'standby' ? 'registry' : 'moderator',
    source: SAMPLE_SOURCE,
    source_id: sourceId,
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

/** Uses SQL because `import-shelters` creates neither pending nor hidden shelters. */
async function insertSampleShelters(databaseUrl: string): Promise<void> {
  const columns = `name, description, lat, lon, address, phone, category, tags, hazards, capacity, occupancy,
    water, food, beds, accessible, pets, medical, power,
    status, operating_status, operating_status_source, source, source_id`;
  await queryDatabase(
    databaseUrl,
    `INSERT INTO shelters (${columns}) SELECT ${columns} FROM json_populate_recordset(NULL::shelters, $1)`,
    [JSON.stringify(createSampleTown().shelters.map(createShelterRow))],
  );
  await confirmSampleShelters(databaseUrl);
}

/** Loads the shelters and roads of `region` into a migrated, empty installation. */
export async function seedInstallation(installation: Installation, region: Region): Promise<void> {
  if (region === 'real') {
    await runServerCommand(installation, ['import-roads', getRealDataPath('roads')]);
    await runServerCommand(installation, ['import-shelters', getRealDataPath('shelters')]);
    return;
  }
  await insertSampleShelters(installation.databaseUrl);
}
