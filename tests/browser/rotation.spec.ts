import { SCREEN_STATES } from './states/screenStates';
import { expect, test } from './support/fixtures';
import { SCREEN_SIZES } from './support/screenSizes';

/** These states live in React components, which lose them if a new layout remounts them. */
const TRANSIENT_STATE_PATTERN = /-(sheet|typing|busy|question|step)$/;

/** Runs in the page. Lists the titles, running operations and typed text that are on screen. */
function describeTransientState() {
  const findVisible = (selector) =>
    [...document.querySelectorAll(selector)].filter((element) => element.checkVisibility());
  return {
    headings: findVisible('[role="heading"]')
      .map((heading) => heading.textContent)
      .sort(),
    alerts: findVisible('[role="alert"]').map((alert) => alert.textContent),
    operations: findVisible('[role="progressbar"], [aria-busy="true"]').map(
      (operation) => operation.ariaLabel,
    ),
    typedText: document.activeElement.value || null,
  };
}

test.use({ reducedMotion: 'reduce' });

for (const [name, openState] of Object.entries(SCREEN_STATES)) {
  if (!TRANSIENT_STATE_PATTERN.test(name)) continue;

  test(`${name} survives rotation and resizing`, async ({ app, page }) => {
    await openState(app);
    // A sheet that has just been closed stays in the page while it fades out.
    await page.waitForFunction(() =>
      document.getAnimations().every(({ effect }) => effect.getTiming().iterations === Infinity),
    );
    await app.resizeWindow(page.viewportSize());
    const expectedState = await page.evaluate(describeTransientState);

    for (const size of SCREEN_SIZES) {
      await app.resizeWindow(size);
      expect(await page.evaluate(describeTransientState)).toEqual(expectedState);
    }
  });
}
