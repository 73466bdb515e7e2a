import type { Vector3 } from '../../src/services/types';
import { STANDARD_GRAVITY_MPS2 } from '../../src/utils/math';
import type { FakeSensors } from '../fakes/createFakeSensors';
import {
  computePressureHpa,
  createLocationFix,
  EARTH_FIELD_UT,
  type GeoPosition,
} from './environment';
import { invertRotation, rotateVector } from './rotations';
import type { SimulatorControls } from './simulatorControls';
import type { BodyState, InertialSample } from './vehicleMotion';

const MAGNETOMETER_INTERVAL_MS = 100;
const FIX_INTERVAL_MS = 1000;
const FIX_ACCURACY_M = { good: 4, weak: 45 };
const MOUNT_MAGNET_UT = 900;

interface PhoneFrame {
  timeMs: number;
  body: BodyState;
  inertial: InertialSample;
  position: GeoPosition;
}

/** Emits what each sensor of the phone reads in `frame`, at that sensor's own rate. */
export function emitSensorSamples(
  sensors: FakeSensors,
  frame: PhoneFrame,
  controls: SimulatorControls,
): void {
  if (!controls.isMotionStalled) emitMotionSamples(sensors, frame, controls.vibrationMps2);

  if (frame.timeMs % MAGNETOMETER_INTERVAL_MS === 0) {
    const [x, y, z] = toDeviceAxes(frame, EARTH_FIELD_UT);
    sensors.magnetometer.emit([x, y, controls.hasMagneticMount ? z + MOUNT_MAGNET_UT : z]);
  }

  if (frame.timeMs % FIX_INTERVAL_MS !== 0) return;
  if (!controls.isBarometerSilent)
    sensors.barometer.emit(computePressureHpa(frame.position.altitudeM));
  if (controls.gpsSignal !== 'none' && sensors.location.areServicesEnabled) {
    sensors.location.fixes.emit(
      createLocationFix(frame.position, frame.body.velocityMps, FIX_ACCURACY_M[controls.gpsSignal]),
    );
  }
}

function emitMotionSamples(
  { motion }: FakeSensors,
  frame: PhoneFrame,
  vibrationMps2: number,
): void {
  const timestampSec = frame.timeMs / 1000;
  const getVibration = (frequencyHz: number): number =>
    vibrationMps2 * Math.sin(2 * Math.PI * frequencyHz * timestampSec);
  const [x, y, z] = frame.inertial.specificForce;
  motion.deviceMotion.emit({
    timestampSec,
    gravityUp: toDeviceAxes(frame, [0, 0, STANDARD_GRAVITY_MPS2]),
    attitudeUp: toDeviceAxes(frame, [0, 0, 1]),
  });
  motion.gyroscope.emit({ timestampSec, vector: frame.inertial.angularVelocity });
  motion.accelerometer.emit({
    timestampSec,
    vector: [x + getVibration(13), y + getVibration(17), z + getVibration(23)],
  });
}

function toDeviceAxes(frame: PhoneFrame, worldVector: Vector3): Vector3 {
  return rotateVector(invertRotation(frame.body.bodyToWorld), worldVector);
}
