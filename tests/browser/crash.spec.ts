import { CRASH_STATES } from './states/crashStates';
import { expect, test } from './support/fixtures';

test('reloading a crashed screen returns to the gauge, which is still recording', async ({
  app,
}) => {
  await app.pressControl('Start recording');
  await CRASH_STATES.crash(app);
  await app.pressControl('Reload screen');
  await app.pressControl('Close');
  await expect(app.getControl('Stop recording')).toBeVisible();
});
