import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

export default defineConfig(baseConfig, {
  testMatch: 'screenshots.ts',
  timeout: 240_000,
  use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) },
});
