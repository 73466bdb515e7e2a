import { SCREEN_STATES } from './states/screenStates';
import { findLayoutFaults } from './support/findLayoutFaults';
import { expect, test } from './support/fixtures';
import { scaleSystemText } from './support/scaleSystemText';
import { SCREEN_SIZES } from './support/screenSizes';

test.use({ reducedMotion: 'reduce' });

for (const [name, openState] of Object.entries(SCREEN_STATES)) {
  test(`${name} fits every screen size and text size`, async ({ app, page }) => {
    await openState(app);

    const faults = [];
    for (const textScale of [1, 1.3]) {
      for (const size of SCREEN_SIZES) {
        await app.resizeWindow(size);
        if (textScale > 1) await page.evaluate(scaleSystemText, textScale);
        const sizeFaults = await page.evaluate(findLayoutFaults);
        faults.push(
          ...sizeFaults.map((fault) => `${size.width}×${size.height} at ${textScale}×, ${fault}`),
        );
      }
    }
    expect(faults).toEqual([]);
  });
}

for (const [expectedFault, style] of [
  ['clipped', { width: '20px', overflow: 'hidden' }],
  ['overlapping', { position: 'relative', top: '40px' }],
]) {
  test(`the layout check finds ${expectedFault} text`, async ({ app }) => {
    await app.page
      .getByTestId('roll-value')
      .evaluate((element, changes) => void Object.assign(element.style, changes), style);
    expect(await app.page.evaluate(findLayoutFaults)).toContainEqual(
      expect.stringContaining(expectedFault),
    );
  });
}
