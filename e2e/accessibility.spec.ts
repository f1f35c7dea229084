import { findAccessibilityViolations } from './support/accessibility';
import { expect } from './support/fixtures';
import { defineSceneTests } from './support/scenes';

await defineSceneTests(async ({ page }, area, name) => {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    // Polls because a colour transition fails the contrast rule until it ends.
    await expect.soft
      .poll(() => findAccessibilityViolations(page), {
        message: `${area}/${name} in ${colorScheme} mode`,
      })
      .toEqual([]);
  }
});
