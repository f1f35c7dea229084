import type { Installation } from '../../dev/stack/installation';
import type { Dataset } from '../../dev/stack/temporaryStack';

/** What the global set-up prepares once for all workers. */
export interface TestRun {
  previewUrl: string;
  previewDirectory: string;
  templates: Partial<Record<Dataset, Installation>>;
}

export function publishTestRun(testRun: TestRun): void {
  process.env.NEARHAVEN_TEST_RUN = JSON.stringify(testRun);
}

export function getTestRun(): TestRun {
  return JSON.parse(process.env.NEARHAVEN_TEST_RUN!) as TestRun;
}
