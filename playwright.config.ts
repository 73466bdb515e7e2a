import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/browser/chromium';

export default defineConfig({
  testDir: 'tests/browser',
  globalSetup: './tests/browser/support/setUpPreviewServer.ts',
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'captureScreenshots.ts', use: { deviceScaleFactor: 1.5 } },
  ],
});
