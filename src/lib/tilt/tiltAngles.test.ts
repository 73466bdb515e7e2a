import { matchAngles } from '../../../tests/support/tiltMatchers';
import { computeTiltAngles } from './tiltAngles';

const NO_OFFSETS = { pitchOffset: 0, rollOffset: 0 };

it.each([
  ['nose up', [1, 0, 1], 45, 0],
  ['nose straight down', [-1, 0, 0], -90, 0],
  ['left side down', [0, -1, 1], 0, 45],
  ['past the right side', [0, 1, -1], 0, -135],
] as const)('computes the angles of a vehicle that is %s', (_pose, up, pitchDeg, rollDeg) => {
  expect(computeTiltAngles(up, NO_OFFSETS)).toEqual(matchAngles(pitchDeg, rollDeg));
});

it('subtracts the calibration offsets', () => {
  const offsets = { pitchOffset: 2, rollOffset: -3 };
  expect(computeTiltAngles([0, 0, 1], offsets)).toEqual(matchAngles(-2, 3));
});
