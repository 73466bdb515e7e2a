import { calibrationSchema, type Calibration } from '../../src/lib/calibration/calibrationSchema';
import { STANDARD_GRAVITY_MPS2 } from '../../src/utils/math';
import { computeDeviceToVehicle, type PhoneMount } from './phoneMount';
import { invertRotation, rotateVector } from './rotations';

/** Returns the calibration that Set level stores for a phone in `mount` on level ground. */
export function createMountCalibration(mount: PhoneMount): Calibration {
  const vehicleToDevice = invertRotation(computeDeviceToVehicle(mount));
  return calibrationSchema.parse({
    pitchOffset: 0,
    rollOffset: 0,
    refGravity: rotateVector(vehicleToDevice, [0, 0, STANDARD_GRAVITY_MPS2]),
    screenOrientation: mount.orientation,
  });
}
