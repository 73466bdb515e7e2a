import { STANDARD_GRAVITY_MPS2 } from '../../src/utils/math';
import { scaleVector } from '../../src/utils/vectors';
import type { DriveSample } from '../drives/Drive';
import type { FakeServices } from '../fakes/createFakeServices';
import { createLocationFix, START_POSITION } from '../simulator/environment';
import { computeDeviceToVehicle, type PhoneMount } from '../simulator/phoneMount';
import { invertRotation, rotateVector } from '../simulator/rotations';
import { createMadgwickFusion } from './madgwickFusion';

const FIX_ACCURACY_M = 5;

/** The result advances the clock to a sample's time and emits what a phone in `mount` would read. */
export function createSamplePlayer(
  { clock, location, motion }: Pick<FakeServices, 'clock' | 'location' | 'motion'>,
  mount: PhoneMount,
): (sample: DriveSample) => void {
  const vehicleToDevice = invertRotation(computeDeviceToVehicle(mount));
  const fuseSample = createMadgwickFusion();
  let previousTimeSec: number | null = null;

  return (sample) => {
    const { timeSec: timestampSec, speedMps } = sample;
    clock.advanceTime((timestampSec - (previousTimeSec ?? timestampSec)) * 1000);
    previousTimeSec = timestampSec;

    const specificForce = rotateVector(vehicleToDevice, sample.specificForce);
    const angularVelocity = rotateVector(vehicleToDevice, sample.angularVelocity);
    const attitudeUp = fuseSample({ ...sample, specificForce, angularVelocity });
    const gravityUp = scaleVector(attitudeUp, STANDARD_GRAVITY_MPS2);
    motion.deviceMotion.emit({ timestampSec, attitudeUp, gravityUp });
    motion.gyroscope.emit({ timestampSec, vector: angularVelocity });
    motion.accelerometer.emit({ timestampSec, vector: specificForce });
    if (speedMps !== null) {
      location.fixes.emit(createLocationFix(START_POSITION, [speedMps, 0, 0], FIX_ACCURACY_M));
    }
  };
}
