import { createMountCalibration } from '../../../dev/simulator/createMountCalibration';
import { computeDeviceToVehicle, UPRIGHT_MOUNT } from '../../../dev/simulator/phoneMount';
import { rotateVector } from '../../../dev/simulator/rotations';
import { matchVector } from '../../../tests/support/tiltMatchers';
import { computeMountFrame, toDeviceAxes, toVehicleFrame } from './mountFrame';

it.each([
  ['leans toward the driver', 'accel', { reclineDeg: -20 }],
  ['hangs overhead, screen down', 'accel', { reclineDeg: -90 }],
  ['is turned 30° to the right seat', 'accel', { reclineDeg: 25, yawDeg: 30 }],
  ['stands upright and crooked', 'flat', { twistDeg: 5 }],
] as const)('finds forward for a phone that %s in mode %s', (_mount, mode, changes) => {
  const mount = { ...UPRIGHT_MOUNT, ...changes };
  const calibration = { ...createMountCalibration(mount), mountYawDeg: mount.yawDeg };
  const { forward } = computeMountFrame(calibration, mode);
  expect(rotateVector(computeDeviceToVehicle(mount), forward)).toEqual(matchVector([1, 0, 0]));
});

it('converts a vector to the vehicle frame and back', () => {
  const calibration = createMountCalibration({ ...UPRIGHT_MOUNT, reclineDeg: 35, twistDeg: 8 });
  const frame = computeMountFrame(calibration, 'fusion');
  expect(toDeviceAxes(frame, toVehicleFrame(frame, [1, 2, 3]))).toEqual(matchVector([1, 2, 3]));
});
