import { writeFile } from 'node:fs/promises';

import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import type { BaseMapMode } from '../../dev/preview/options';
import type { Stack } from '../../dev/stack';
import { startTemporaryStack, type Dataset } from '../../dev/stack/temporaryStack';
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

export const test = base.extend<TestOptions & Fixtures & InternalFixtures>({
  dataset: ['sample', { option: true }],
  baseMap: ['blank', { option: true }],
  serverEnvironment: [{}, { option: true }],

  stack: async ({ dataset, serverEnvironment }, provide, testInfo) => {
    const { templates, previewUrl } = getTestRun();
    testInfo.skip(!templates[dataset], 'requires REAL_DATA_DIRECTORY');
    let serverLog = '';
    const stack = await startTemporaryStack({
      template: templates[dataset],
      previewUrl,
      environment: serverEnvironment,
      onServerOutput: text => (serverLog += text),
    });
    await provide(stack);
    await stack.stop();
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
