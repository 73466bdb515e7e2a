import type { FakeSensors } from '../fakes/createFakeSensors';
import type { Simulator } from '../simulator/startSimulator';
import type { PhoneState } from './phoneState';

export function applyPhoneState(
  { faults, locationPermission, mount }: PhoneState,
  sensors: FakeSensors,
  simulator: Simulator,
): void {
  const hasAccelerometer = !faults.includes('motionMissing');
  const hasGyroscope = hasAccelerometer && !faults.includes('gyroscopeMissing');
  sensors.motion.availability = {
    accelerometer: hasAccelerometer,
    gyroscope: hasGyroscope,
    deviceMotion: hasGyroscope,
  };
  sensors.barometer.isAvailable = !faults.includes('barometerMissing');
  sensors.magnetometer.isAvailable = !faults.includes('magnetometerMissing');
  sensors.location.areServicesEnabled = !faults.includes('locationServicesOff');
  sensors.location.permission = locationPermission;

  simulator.setMount(mount);
  simulator.controls.setState({
    isMotionStalled: faults.includes('motionStalled'),
    isBarometerSilent: faults.includes('barometerSilent'),
    hasMagneticMount: faults.includes('magneticMount'),
  });
}
