import { expect, test } from './support/fixtures';

/** Records the media elements that the page plays, which are never attached to the document. */
async function trackAudio(page) {
  await page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    globalThis.playedMedia = new Set();
    HTMLMediaElement.prototype.play = function () {
      playedMedia.add(this);
      return play.call(this);
    };
  });
  return () => page.evaluate(() => [...playedMedia].some((media) => !media.paused));
}

/** Returns the difference between the drawn vehicle's angle and the roll number in each frame. */
async function measureDrawingErrorsDeg() {
  const errorsDeg = [];
  while (errorsDeg.length < 120) {
    await new Promise(requestAnimationFrame);
    const { a: cosine, b: sine } = new DOMMatrix(
      getComputedStyle(document.querySelector('[data-testid="roll-vehicle"]')).transform,
    );
    const drawnRollDeg = (-Math.atan2(sine, cosine) * 180) / Math.PI;
    const { reading } = sidehill.stores.tilt.getState();
    if (reading) errorsDeg.push(Math.abs(drawnRollDeg - reading.rollDeg));
  }
  return errorsDeg;
}

test('the preview opens on a moving gauge', async ({ app, page }) => {
  await app.setPhoneState({ startsParked: false });
  await page.reload();
  const rollValue = page.getByTestId('roll-value');
  await expect(rollValue).toHaveText(/\d/);
  await expect(rollValue).not.toHaveText(await rollValue.innerText());
});

test('the drawn vehicle follows the number on a slow processor', async ({ app, page }) => {
  await app.setPhoneState({ startsParked: false });
  await page.reload();
  await expect(page.getByTestId('roll-max')).toHaveText(/\d/);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: 6 });
  const errorsDeg = (await page.evaluate(measureDrawingErrorsDeg)).sort(
    (first, second) => first - second,
  );
  expect(errorsDeg[Math.floor(0.9 * errorsDeg.length)]).toBeLessThan(3);
});

test('Set level zeroes a phone that was reclined in its mount', async ({ app, page }) => {
  await app.setPhoneState({
    mount: { orientation: 'portrait', reclineDeg: 35, twistDeg: 0, yawDeg: 0 },
  });
  await expect(page.getByTestId('pitch-value')).toHaveText(/^−(19\.[6-9]|20\.[0-4])°$/);
  await app.pressControl('Calibrate');
  await app.pressControl('Set level');
  await expect(page.getByTestId('pitch-value').filter({ visible: true })).toHaveText(
    /^−?0\.[0-4]°$/,
  );
});

test('a lean past the danger limit plays the alarm', async ({ app, page }) => {
  const isAudioPlaying = await trackAudio(page);
  await app.tiltVehicle({ rollDeg: 35, pitchDeg: 0 });
  await expect.poll(isAudioPlaying).toBe(true);
});

test('Mute stops the sound', async ({ app, page }) => {
  const isAudioPlaying = await trackAudio(page);
  await app.tiltVehicle({ rollDeg: 35, pitchDeg: 0 });
  await expect.poll(isAudioPlaying).toBe(true);
  await app.pressControl('Mute alarm');
  await expect.poll(isAudioPlaying).toBe(false);
});

test('a limit typed with a decimal comma takes effect on the gauge', async ({ app, page }) => {
  await app.openScreen('/settings/alarms');
  await app.getControl('Driver side down warning', 'textbox').fill('7,5');
  await app.pressControl('Back');
  await app.tiltVehicle({ rollDeg: 9, pitchDeg: 0 });
  await expect(page.getByTestId('roll-level')).toHaveText('Warning');
});
