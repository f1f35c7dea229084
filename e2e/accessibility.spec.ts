import { findAccessibilityViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { defineSceneTests } from './support/scenes';

// A scene checks up to a dozen screens.
test.describe.configure({ timeout: 300_000 });

await defineSceneTests(async ({ page }, area, name) => {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    // The two modes differ only in colour.
    const ruleIds = colorScheme === 'dark' ? ['color-contrast'] : undefined;
    // Polls because a colour transition fails the contrast rule until it ends.
    await expect.soft
      .poll(() => findAccessibilityViolations(page, ruleIds), {
        message: `${area}/${name} in ${colorScheme} mode`,
      })
      .toEqual([]);
  }
});
