import fc from 'fast-check';

import { rotateVector } from '../../../dev/simulator/rotations';
import { computeVehicleBodyState } from '../../../dev/simulator/vehicleMotion';
import { computeWheelLiftsM, exceedsStableLift, WHEELS } from './wheelLifts';

const DIMENSIONS = { wheelbaseM: 3, trackWidthM: 1.6 };

/** In the vehicle frame: x forward, y left. */
const WHEEL_OFFSETS_M = {
  frontLeft: [1.5, 0.8, 0],
  frontRight: [1.5, -0.8, 0],
  rearLeft: [-1.5, 0.8, 0],
  rearRight: [-1.5, -0.8, 0],
} as const;

describe('computeWheelLiftsM', () => {
  // 3 m × sin 2° = 104.7 mm; 1.6 m × sin 3° = 83.7 mm. The order is that of WHEELS.
  it.each([
    [0, 0, [0, 0, 0, 0]],
    [2, 0, [0, 0, 105, 105]],
    [-2, 0, [105, 105, 0, 0]],
    [0, 3, [84, 0, 84, 0]],
    [0, -3, [0, 84, 0, 84]],
    [2, 3, [84, 0, 188, 105]],
    [-2, -3, [105, 188, 0, 84]],
  ])(
    'maps %s° nose up and %s° left down to lifts of %j mm',
    (noseUpDeg, leftDownDeg, expectedMm) => {
      const liftsM = computeWheelLiftsM({ noseUpDeg, leftDownDeg }, DIMENSIONS);
      expect(WHEELS.map((wheel) => Math.round(liftsM[wheel] * 1000))).toEqual(expectedMm);
    },
  );

  it('brings every wheel of a rotated vehicle to the height of the highest', () => {
    const anglesDeg = fc.integer({ min: -30, max: 30 });
    fc.assert(
      fc.property(anglesDeg, anglesDeg, (pitchDeg, rollDeg) => {
        const { bodyToWorld } = computeVehicleBodyState({
          pitchDeg,
          rollDeg,
          headingDeg: 0,
          speedMps: 0,
        });
        const heightsM = WHEELS.map(
          (wheel) => rotateVector(bodyToWorld, WHEEL_OFFSETS_M[wheel])[2],
        );
        const liftsM = computeWheelLiftsM(
          { noseUpDeg: pitchDeg, leftDownDeg: rollDeg },
          DIMENSIONS,
        );
        WHEELS.forEach((wheel, index) => {
          expect(heightsM[index] + liftsM[wheel]).toBeCloseTo(Math.max(...heightsM), 6);
        });
      }),
    );
  });
});

describe('exceedsStableLift', () => {
  it.each([
    [0.3, false],
    [0.31, true],
  ])('maps a greatest lift of %s m to %s', (rearLeft, expectedResult) => {
    const liftsM = { frontLeft: 0.1, frontRight: 0, rearLeft, rearRight: 0.2 };
    expect(exceedsStableLift(liftsM)).toBe(expectedResult);
  });
});
