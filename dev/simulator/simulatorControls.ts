import { UPRIGHT_MOUNT, type PhoneMount } from './phoneMount';
import type { VehiclePose } from './vehicleMotion';

/** A drive: the vehicle's pose as a function of the time since the scenario started. */
export type Scenario = (timeSec: number) => VehiclePose;

export interface SimulatorControls {
  /** While null, the vehicle moves to `pose` and holds it. */
  scenario: Scenario | null;
  pose: VehiclePose;
  mount: PhoneMount;
  /** Amplitude of engine vibration on the accelerometer. */
  vibrationMps2: number;
  gpsSignal: 'good' | 'weak' | 'none';
  isMotionStalled: boolean;
  isBarometerSilent: boolean;
  hasMagneticMount: boolean;
}

export const PARKED_CONTROLS: SimulatorControls = {
  scenario: null,
  pose: { pitchDeg: 0, rollDeg: 0, headingDeg: 247, speedMps: 0 },
  mount: UPRIGHT_MOUNT,
  vibrationMps2: 0,
  gpsSignal: 'good',
  isMotionStalled: false,
  isBarometerSilent: false,
  hasMagneticMount: false,
};
