import { writeFile } from 'node:fs/promises';

import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import type { BaseMapMode } from '../../dev/preview/options';
import { startStack, type Stack } from '../../dev/stack';
import { copyInstallation, deleteInstallation, type Dataset } from '../../dev/stack/temporaryStack';
import { Device } from './device';
import { getTestRun } from './testRun';

export interface TestOptions {
  /** A test of the `real` dataset is skipped unless `REAL_DATA_DIRECTORY` is set. */
  dataset: Dataset;
  baseMap: BaseMapMode;
  serverEnvironment: Record<string, string>;
}

export interface Fixtures {
  /** A server, database and stand-ins that belong to this test alone. */
  stack: Stack;
  /** The phone that shows `page`. Call `device.launch()` to start the app. */
  device: Device;
  /** Creates another phone that uses the same server. */
  createDevice: () => Promise<Device>;
}

interface InternalFixtures {
  /** Wraps a page in a device, and fails the test if the page throws an uncaught error. */
  attachDevice: (page: Page) => Device;
}

interface WorkerFixtures {
  /** DROP DATABASE waits seconds for a checkpoint, so it runs while the next test does. */
  pendingDeletions: Promise<void>[];
}

export const test = base.extend<TestOptions & Fixtures & InternalFixtures, WorkerFixtures>({
  dataset: ['sample', { option: true }],
  baseMap: ['blank', { option: true }],
  serverEnvironment: [{}, { option: true }],

  pendingDeletions: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const deletions: Promise<void>[] = [];
      await provide(deletions);
      await Promise.all(deletions);
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  stack: async ({ dataset, serverEnvironment, pendingDeletions }, provide, testInfo) => {
    const { templates, previewUrl } = getTestRun();
    testInfo.skip(!templates[dataset], 'requires REAL_DATA_DIRECTORY');
    let serverLog = '';
    const installation = await copyInstallation(templates[dataset]!);
    try {
      const stack = await startStack(installation, {
        previewUrl,
        environment: serverEnvironment,
        onServerOutput: text => (serverLog += text),
      });
      await provide(stack);
      await stack.stop();
    } finally {
      pendingDeletions.push(deleteInstallation(installation));
    }
    if (testInfo.status !== testInfo.expectedStatus) {
      await writeFile(testInfo.outputPath('server.log'), serverLog);
    }
  },

  attachDevice: async ({ stack, dataset, baseMap }, provide) => {
    const pageErrors: string[] = [];
    await provide(page => {
      page.on('pageerror', error => pageErrors.push(error.stack ?? error.message));
      return new Device(page, {
        apiUrl: stack.apiUrl,
        region: dataset === 'real' ? 'real' : 'sample',
        baseMap,
      });
    });
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },

  device: async ({ attachDevice, page }, provide) => provide(attachDevice(page)),

  createDevice: async ({ attachDevice, browser }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return attachDevice(await context.newPage());
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

export { expect };
