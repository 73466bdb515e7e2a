import { test as baseTest, expect } from '@playwright/test';

import { createAppDriver, type AppDriver } from './appDriver';

/** Opens the app, parked on level ground. A console error or an outside request fails the test. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, runTest) => {
    const previewUrl = process.env.PREVIEW_URL;
    const app = createAppDriver(page);
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(`Uncaught: ${error.message}`));
    page.on('console', (message) => {
      const isExpected = app.expectedErrorPatterns.some((pattern) => pattern.test(message.text()));
      if (message.type() === 'error' && !isExpected) errors.push(`Console: ${message.text()}`);
    });
    await page.route(
      (url) => url.origin !== new URL(previewUrl).origin,
      (route) => {
        errors.push(`Outside request: ${route.request().url()}`);
        return route.abort();
      },
    );

    await page.addInitScript(() => {
      localStorage['sidehill.dev.phone'] ??= JSON.stringify({
        state: { startsParked: true },
        version: 1,
      });
    });
    await page.goto(previewUrl);
    await expect(page.getByTestId('roll-max')).toHaveText('0.0°');
    await runTest(app);

    expect(errors).toEqual([]);
  },
});

export { expect };
