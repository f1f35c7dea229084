import type { Page } from '@playwright/test';

import type { Device } from './support/device';
import { expect, test } from './support/fixtures';

test.use({ dataset: 'empty' });

async function launchLoadingFeed(device: Device): Promise<void> {
  await device.page.route('**/feed*', () => undefined);
  await device.launch({ initialUrl: 'nearhaven://community' });
}

function countSkeletonAnimations(page: Page): Promise<number> {
  return page
    .getByRole('progressbar', { name: 'Loading' })
    .evaluate(skeleton => skeleton.getAnimations({ subtree: true }).length);
}

test('with reduced motion, a skeleton is still', async ({ page, device }) => {
  await launchLoadingFeed(device);

  expect(await countSkeletonAnimations(page)).toBe(0);
});

test.describe('with full motion', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('a skeleton pulses', async ({ page, device }) => {
    await launchLoadingFeed(device);

    await expect.poll(() => countSkeletonAnimations(page)).toBeGreaterThan(0);
  });

  test('a sheet slides fully into view', async ({ page, device }) => {
    await device.launch();

    await page.getByRole('button', { name: 'Filters' }).click();

    await expect(page.getByRole('button', { name: 'Show shelters' })).toBeInViewport({ ratio: 1 });
  });
});

test('a control dims while it is pressed', async ({ page, device }) => {
  await device.launch();
  const button = page.getByRole('button', { name: 'Map style' });
  await button.hover();

  await page.mouse.down();

  await expect(button).toHaveCSS('opacity', '0.65');
});
