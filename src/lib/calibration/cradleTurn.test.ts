import fc from 'fast-check';

import { createMountCalibration } from '../../../dev/simulator/createMountCalibration';
import { computeDeviceToVehicle } from '../../../dev/simulator/phoneMount';
import { composeRotation, invertRotation, rotateVector } from '../../../dev/simulator/rotations';
import { matchVector } from '../../../tests/support/tiltMatchers';
import { SCREEN_ORIENTATIONS } from '../../services/ScreenRotation';
import { classifyCradleTurn, turnCalibration } from './cradleTurn';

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

it('never classifies a lean of up to 65° as a turn, in any mount and direction', () => {
  fc.assert(
    fc.property(mounts, leans, orientations, (mount, { leanDeg, directionDeg }, orientation) => {
      const vehicleUp = rotateVector(
        composeRotation(['z', directionDeg], ['x', leanDeg]),
        [0, 0, 1],
      );
      const up = rotateVector(invertRotation(computeDeviceToVehicle(mount)), vehicleUp);
      return classifyCradleTurn(createMountCalibration(mount), up, orientation) !== 'turned';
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
