import { startTiltHarness } from '../../../tests/support/startTiltHarness';

const MOUNT = { orientation: 'landscape', reclineDeg: 35, twistDeg: 4 } as const;

/** Measures at the given angles, turns the vehicle round on the same ground, and measures again. */
async function calibrateOnSlope(pitchDeg: number, rollDeg: number) {
  const app = await startTiltHarness({
    mount: MOUNT,
    settings: { calibration: null },
    controls: { vibrationMps2: 0.5 },
  });
  const { measureGravity, setLevelOnSlope } = app.controllers.tilt;
  await app.moveVehicle({ pitchDeg, rollDeg, headingDeg: 0 });
  const { meanGravity } = await app.completeMeasurement(measureGravity());
  await app.moveVehicle({ pitchDeg: -pitchDeg, rollDeg: -rollDeg, headingDeg: 180 });
  return { app, result: await app.completeMeasurement(setLevelOnSlope(meanGravity)) };
}

it.each([
  [6, 0],
  [0, 6],
  [-3.6, 4.8],
])('is within 0.2° after a 6° slope with pitch %d° and roll %d°', async (pitchDeg, rollDeg) => {
  const { app } = await calibrateOnSlope(pitchDeg, rollDeg);
  await app.moveVehicle({ pitchDeg: 20, rollDeg: 30 });
  const reading = app.getReading();
  expect(Math.hypot(reading.pitchDeg - 20, reading.rollDeg - 30)).toBeLessThan(0.2);
});

it('reports the slope of the ground', async () => {
  const { result } = await calibrateOnSlope(6, 0);
  expect(result).toEqual({ outcome: 'saved', slopeDeg: expect.closeTo(6, 1) });
});

it('refuses a slope of more than 15°', async () => {
  const { app, result } = await calibrateOnSlope(16, 0);
  expect(result).toEqual({ outcome: 'tooSteep' });
  expect(app.getCalibration()).toBeNull();
});

it('refuses two equal measurements, as from a vehicle that was not turned', async () => {
  const { app, result } = await calibrateOnSlope(0, 0);
  expect(result).toEqual({ outcome: 'unchanged' });
  expect(app.getCalibration()).toBeNull();
});
