import { composeRotation, multiplyRotations, rotateVector } from '../../../dev/simulator/rotations';
import {
  computeRamp,
  createBodyState,
  createLearningCorrection,
  driveWindingRoad,
  feedSamples,
  measurePeakErrorDeg,
  recordMotion,
  replaceSpeeds,
  type Motion,
  type MotionSample,
} from '../../../tests/support/phoneMotion';
import { clampNumber } from '../../utils/math';
import { addVectors } from '../../utils/vectors';
import { createMotionCorrection } from './createMotionCorrection';

const LIFT_START_SEC = 15;
const RETURN_END_SEC = 22;

/** Takes 1 s to bring the phone half a metre toward the driver and turn it, and 1 s to return it. */
function addHandMovement(vehicleMotion: Motion, returnEndSec = RETURN_END_SEC): Motion {
  const getLiftFraction = (timeSec: number) =>
    computeRamp(timeSec, LIFT_START_SEC, LIFT_START_SEC + 1) -
    computeRamp(timeSec, returnEndSec - 1, returnEndSec);
  return (timeSec) => {
    const { bodyToWorld, velocityMps } = vehicleMotion(timeSec);
    const liftFraction = getLiftFraction(timeSec);
    const handMps = (0.3 * (liftFraction - getLiftFraction(timeSec - 0.1))) / 0.1;
    const handTurn = composeRotation(
      ['z', 50 * liftFraction],
      ['y', 45 * liftFraction],
      ['x', 20 * liftFraction],
    );
    return {
      bodyToWorld: multiplyRotations(bodyToWorld, handTurn),
      velocityMps: addVectors(
        velocityMps,
        rotateVector(bodyToWorld, [-handMps, handMps, -handMps]),
      ),
    };
  };
}

describe.each([
  ['with GPS', (samples: MotionSample[]) => samples],
  ['without GPS', (samples: MotionSample[]) => replaceSpeeds(samples, null)],
])('a phone in the hand, %s', (_condition, prepareSamples) => {
  it.each(['pitchDeg', 'rollDeg'])(
    'settles within 0.5° in 1 s after a 40° change of %s',
    (axis) => {
      const samples = recordMotion(
        (timeSec) => createBodyState({ [axis]: 40 * computeRamp(timeSec, 10, 10.5) }),
        20,
      );
      expect(measurePeakErrorDeg(prepareSamples(samples), 11.5)).toBeLessThan(0.5);
    },
  );

  it('follows a sudden lean from a standstill within 0.5°', () => {
    const samples = recordMotion(
      (timeSec) => createBodyState({ rollDeg: clampNumber(120 * (timeSec - 6), 0, 31) }),
      10,
    );
    expect(measurePeakErrorDeg(prepareSamples(samples), 6.5)).toBeLessThan(0.5);
  });

  it.each([0, 3, 15])('recovers in 3 s when lifted out and put back at %d m/s', (speedMps) => {
    const samples = recordMotion(
      addHandMovement(() => createBodyState({ rollDeg: 10, speedMps })),
      35,
    );
    expect(measurePeakErrorDeg(prepareSamples(samples), RETURN_END_SEC + 3)).toBeLessThan(1);
  });
});

describe('a phone lifted out on a winding road', () => {
  it.each([19, 22, 25, 28, 31])('recovers in 3 s when put back at %d s', (returnEndSec) => {
    const samples = recordMotion(addHandMovement(driveWindingRoad, returnEndSec), 45);
    const correction = createMotionCorrection({ mountYawDeg: 0, shouldLearnMountYaw: false });
    expect(measurePeakErrorDeg(samples, returnEndSec + 3, correction)).toBeLessThan(1.5);
  });

  it('recovers in 3 s while the mount yaw is being learned', () => {
    const samples = recordMotion(addHandMovement(driveWindingRoad), 35);
    expect(measurePeakErrorDeg(samples, RETURN_END_SEC + 3)).toBeLessThan(1.5);
  });

  it('recovers in 3 s without GPS', () => {
    const samples = replaceSpeeds(recordMotion(addHandMovement(driveWindingRoad), 35), null);
    expect(measurePeakErrorDeg(samples, RETURN_END_SEC + 3)).toBeLessThan(1.5);
  });

  it.each([60, 63, 66])(
    'recovers to 3° in 3 s after a long hold that ends at %d s',
    (returnEndSec) => {
      const samples = recordMotion(addHandMovement(driveWindingRoad, returnEndSec), 80);
      expect(measurePeakErrorDeg(samples, returnEndSec + 3)).toBeLessThan(3);
    },
  );

  it('learns the angle of the mount and not that of the hand', () => {
    const correction = createLearningCorrection();
    feedSamples(correction, recordMotion(addHandMovement(driveWindingRoad), 90));
    expect(Math.abs(correction.getLearnedMountYawDeg() ?? NaN)).toBeLessThan(2);
  });
});
