import path from 'node:path';

import getPort from 'get-port';

import { REPOSITORY_DIRECTORY } from '../../dev/paths';
import { startBuiltPreview } from '../../dev/preview/server';
import type { Region } from '../../dev/region';
import { seedInstallation } from '../../dev/stack/seed';
import { resolveServerBinary } from '../../dev/stack/serverBinary';
import {
  copyInstallation,
  createTemporaryInstallation,
  deleteInstallation,
} from '../../dev/stack/temporaryStack';
import { publishTestRun, type TestRun } from './testRun';

/** Builds the preview and one template installation for each dataset. Returns the teardown. */
export default async function setUpTestRun(): Promise<() => Promise<void>> {
  const regions: Region[] = process.env.REAL_DATA_DIRECTORY ? ['sample', 'real'] : ['sample'];
  const serverBinary = await resolveServerBinary();
  const previewDirectory = path.join(REPOSITORY_DIRECTORY, 'out/preview');
  const preview = await startBuiltPreview({
    outputDirectory: previewDirectory,
    regions,
    port: await getPort(),
  });

  const templates: TestRun['templates'] = {};
  async function tearDownTestRun(): Promise<void> {
    await Promise.all([preview.stop(), ...Object.values(templates).map(deleteInstallation)]);
  }

  try {
    templates.empty = await createTemporaryInstallation(serverBinary, 'empty');
    for (const region of regions) {
      templates[region] = await copyInstallation(templates.empty);
      await seedInstallation(templates[region], region);
    }
  } catch (error) {
    await tearDownTestRun();
    throw error;
  }
  publishTestRun({ previewUrl: preview.url, previewDirectory, templates });
  return tearDownTestRun;
}
