import fc from 'fast-check';

import { startTiltHarness } from '../../../tests/support/startTiltHarness';
import { SCREEN_ORIENTATIONS } from '../../services/ScreenRotation';

const MAX_ERROR_DEG = 0.1;

const orientation = fc.constantFrom(...SCREEN_ORIENTATIONS);
const cradleMount = fc.record({
  orientation,
  reclineDeg: fc.integer({ min: 0, max: 60 }),
  twistDeg: fc.integer({ min: -10, max: 10 }),
});
const flatMount = fc.record({ orientation, reclineDeg: fc.integer({ min: 70, max: 90 }) });
const anyMount = fc.oneof({ arbitrary: cradleMount, weight: 3 }, flatMount);
const vehicleAngles = fc.record({
  pitchDeg: fc.integer({ min: -60, max: 60 }),
  rollDeg: fc.integer({ min: -60, max: 60 }),
});

it.each([
  [{ mode: 'accel' }, anyMount],
  [{ mode: 'noGravity' }, anyMount],
  [{ mode: 'fusion', motionCorrection: false }, anyMount],
  [{ mode: 'fusion', motionCorrection: true }, anyMount],
  [{ mode: 'flat' }, flatMount],
] as const)('reads within 0.1° in any mount after Set level, with %j', (settings, mounts) =>
  fc.assert(
    fc.asyncProperty(mounts, vehicleAngles, async (mount, expected) => {
      const app = await startTiltHarness({ mount, settings: { ...settings, calibration: null } });
      await app.setLevel();
      await app.moveVehicle(expected);
      const { pitchDeg, rollDeg } = app.getReading();
      app.dispose();

      expect(Math.abs(pitchDeg - expected.pitchDeg)).toBeLessThan(MAX_ERROR_DEG);
      expect(Math.abs(rollDeg - expected.rollDeg)).toBeLessThan(MAX_ERROR_DEG);
    }),
    { numRuns: 30 },
  ),
);
