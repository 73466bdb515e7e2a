import fc from 'fast-check';

import { createMountCalibration } from '../../../dev/simulator/createMountCalibration';
import { computeDeviceToVehicle } from '../../../dev/simulator/phoneMount';
import { composeRotation, invertRotation, rotateVector } from '../../../dev/simulator/rotations';
import { matchVector } from '../../../tests/support/tiltMatchers';
import { SCREEN_ORIENTATIONS } from '../../services/ScreenRotation';
import { classifyCradleTurn, classifyUncalibratedTurn, turnCalibration } from './cradleTurn';
import { createDefaultCalibration } from './mountFrame';

const orientations = fc.constantFrom(...SCREEN_ORIENTATIONS);
const mounts = fc.record({
  orientation: orientations,
  reclineDeg: fc.integer({ min: 0, max: 90 }),
  twistDeg: fc.integer({ min: -10, max: 10 }),
  yawDeg: fc.integer({ min: -30, max: 30 }),
});
const leans = fc.record({
  leanDeg: fc.integer({ min: 0, max: 65 }),
  directionDeg: fc.integer({ min: 0, max: 359 }),
});

function computeLeaningUp(mount, { leanDeg, directionDeg }) {
  const vehicleUp = rotateVector(composeRotation(['z', directionDeg], ['x', leanDeg]), [0, 0, 1]);
  return rotateVector(invertRotation(computeDeviceToVehicle(mount)), vehicleUp);
}

it('never classifies a lean of up to 65° as a turn, in any mount and direction', () => {
  fc.assert(
    fc.property(mounts, leans, orientations, (mount, lean, orientation) => {
      const up = computeLeaningUp(mount, lean);
      return classifyCradleTurn(createMountCalibration(mount), up, orientation) !== 'turned';
    }),
    { numRuns: 2000 },
  );
});

it('never classifies a lean of up to 65° as a turn of an uncalibrated phone', () => {
  fc.assert(
    fc.property(mounts, leans, orientations, (mount, lean, orientation) => {
      const zero = createDefaultCalibration(mount.orientation, 'fusion');
      const up = computeLeaningUp({ ...mount, twistDeg: 0 }, lean);
      return classifyUncalibratedTurn(zero, up, orientation, mount.reclineDeg) !== 'turned';
    }),
    { numRuns: 2000 },
  );
});

it('turns a calibration into the one that Set level would store', () => {
  fc.assert(
    fc.property(mounts, orientations, (mount, orientation) => {
      const expected = createMountCalibration({ ...mount, orientation });
      expect(turnCalibration(createMountCalibration(mount), orientation)).toEqual({
        ...expected,
        refGravity: matchVector(expected.refGravity),
      });
    }),
  );
});
