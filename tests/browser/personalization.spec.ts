import { expect, test } from './support/fixtures';

const PHOTO_PATH = 'assets/images/icon.png';
const LANDSCAPE_SIZE = { width: 844, height: 390 };

test.describe('acceptance check 12: custom background', () => {
  test.beforeEach(async ({ app }) => {
    await app.openScreen('/settings/display');
    await app.pickFile(/^Background photo/, PHOTO_PATH);
    await expect(app.getText('Replace from gallery')).toBeVisible();
    await app.pressControl('Back');
  });

  test('the photo fills the screen beside the tabs in reverse landscape', async ({ app, page }) => {
    await app.setPhoneState({
      mount: { orientation: 'reverseLandscape', reclineDeg: 15, twistDeg: 0, yawDeg: 0 },
    });
    await app.resizeWindow(LANDSCAPE_SIZE);
    const { width: railWidth } = await page.getByRole('tablist').boundingBox();
    const photo = page.getByTestId('gauge-screen').getByTestId('background-photo');
    await expect
      .poll(() => photo.boundingBox())
      .toEqual({
        x: railWidth,
        y: 0,
        width: LANDSCAPE_SIZE.width - railWidth,
        height: LANDSCAPE_SIZE.height,
      });
  });

  test('the photo is still there after a restart', async ({ page }) => {
    await page.reload();
    await expect(page.getByTestId('background-photo').locator('img')).toHaveJSProperty(
      'naturalWidth',
      1024,
    );
  });
});

test('a chosen vehicle appears on the gauge', async ({ app, page }) => {
  await app.openScreen('/settings/vehicle');
  await app.pressControl('Toyota', 'radio');
  await app.pressControl('Troop carrier', 'radio');
  await app.pressControl('Back');
  await expect(
    page.getByTestId('gauge-screen').getByTestId('vehicle-side-troopCarrier'),
  ).toBeVisible();
});

test('a custom name is on the gauge after a restart', async ({ app, page }) => {
  await app.openScreen('/settings/display');
  await app.getControl('Name on the gauge', 'textbox').fill('Mud Lark 🇦🇺');
  await app.pressControl('Back');
  await expect(page).toHaveURL(/\/$/);
  await page.reload();
  await expect(app.getControl('Mud Lark 🇦🇺', 'heading')).toBeVisible();
});
