import { SCREEN_STATES } from './states/screenStates';
import { test } from './support/fixtures';
import { SCREEN_SIZES } from './support/screenSizes';

const HIDE_SIMULATOR_CSS = '[data-testid="simulator-handle"] { display: none !important; }';

test.use({ reducedMotion: 'reduce' });

for (const [name, openState] of Object.entries(SCREEN_STATES)) {
  test(`capture ${name}`, async ({ app, page }) => {
    await openState(app);
    for (const size of SCREEN_SIZES) {
      await app.resizeWindow(size);
      await page.screenshot({
        path: `screenshots/${name}-${size.width}x${size.height}.png`,
        style: HIDE_SIMULATOR_CSS,
      });
    }
  });
}
