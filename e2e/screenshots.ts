/** `npm run screenshots [-- --grep AREA]`. `VARIANTS=light,small-dark` selects variants. */
import path from 'node:path';

import { REPOSITORY_DIRECTORY } from '../dev/paths';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import { defineSceneTests } from './support/scenes';

interface Variant {
  isSmall?: boolean;
  isDark?: boolean;
  language?: string;
  fontScale?: number;
}

const VARIANTS: Record<string, Variant> = {
  light: {},
  dark: { isDark: true },
  'small-light': { isSmall: true },
  'small-dark': { isSmall: true, isDark: true },
  spanish: { language: 'es' },
  'large-text': { fontScale: 2 },
};
const variantNames = process.env.VARIANTS?.split(',') ?? Object.keys(VARIANTS);

/** Layout animations have no event that marks their end. */
const ANIMATION_DURATION_MS = 400;

async function applyVariant(device: Device, variant: Variant): Promise<void> {
  await device.page.setViewportSize(
    variant.isSmall ? { width: 320, height: 568 } : { width: 390, height: 844 },
  );
  await device.page.emulateMedia({ colorScheme: variant.isDark ? 'dark' : 'light' });
  await device.setLanguage(variant.language ?? 'en');
  await device.setFontScale(variant.fontScale ?? 1);
}

test.use({ baseMap: 'vector' });

await defineSceneTests(async (device, area, name) => {
  const { page } = device;
  for (const variantName of variantNames) {
    await applyVariant(device, VARIANTS[variantName]);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await expect(page.locator('[data-map]:visible [data-drawing=true]')).toHaveCount(0, {
      timeout: 60_000,
    });
    await page.screenshot({
      path: path.join(REPOSITORY_DIRECTORY, 'out/screenshots', area, `${name}.${variantName}.png`),
    });
  }
  await applyVariant(device, VARIANTS.light);
});
