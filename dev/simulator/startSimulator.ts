import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppServices } from '../../src/services/AppServices';
import type { FakeSensors } from '../fakes/createFakeSensors';
import { emitSensorSamples } from './emitSensorSamples';
import { advancePosition, START_POSITION } from './environment';
import { computeDeviceToVehicle, type PhoneMount } from './phoneMount';
import { movePoseToward, moveRotationToward } from './rateLimits';
import { multiplyRotations } from './rotations';
import { PARKED_CONTROLS, type Scenario, type SimulatorControls } from './simulatorControls';
import {
  computeInertialSample,
  computeVehicleBodyState,
  type BodyState,
  type VehiclePose,
} from './vehicleMotion';

const STEP_MS = 20;
const STEP_SEC = STEP_MS / 1000;
/** A timer later than this, as in a hidden browser tab, skips the missed steps. */
const MAX_BACKLOG_MS = 1000;

export interface Simulator {
  controls: StoreApi<SimulatorControls>;
  /** Stops the scenario and moves the vehicle to `pose`, at up to 120°/s. */
  setPose: (pose: Partial<VehiclePose>) => void;
  /** Turns the phone in its cradle, at up to 120°/s, and rotates the screen to match. */
  setMount: (mount: Partial<PhoneMount>) => void;
  playScenario: (scenario: Scenario) => void;
  dispose: () => void;
}

/** Moves a vehicle with a phone in it, and feeds the fake sensors with what that phone would read. */
export function startSimulator(
  services: FakeSensors & Pick<AppServices, 'clock' | 'lifecycle'>,
  initialControls: Partial<SimulatorControls> = {},
): Simulator {
  const { clock, lifecycle, screenRotation } = services;
  const controls = createStore(() => ({ ...PARKED_CONTROLS, ...initialControls }));
  const startMs = clock.getMonotonicMs();
  let timeMs = 0;
  let scenarioStartMs = 0;
  let position = START_POSITION;
  let pose = getTargetPose();
  let deviceToVehicle = computeDeviceToVehicle(controls.getState().mount);

  function getTargetPose(): VehiclePose {
    const state = controls.getState();
    return state.scenario?.((timeMs - scenarioStartMs) / 1000) ?? state.pose;
  }

  function computePhoneBodyState(): BodyState {
    const { bodyToWorld, velocityMps } = computeVehicleBodyState(pose);
    return { bodyToWorld: multiplyRotations(bodyToWorld, deviceToVehicle), velocityMps };
  }

  function runStep(): void {
    const previousBody = computePhoneBodyState();
    timeMs += STEP_MS;
    pose = movePoseToward(pose, getTargetPose(), STEP_SEC);
    deviceToVehicle = moveRotationToward(
      deviceToVehicle,
      computeDeviceToVehicle(controls.getState().mount),
      STEP_SEC,
    );
    const body = computePhoneBodyState();
    position = advancePosition(position, body.velocityMps, STEP_SEC);

    if (lifecycle.getState() === 'background') return;
    const inertial = computeInertialSample(previousBody, body, STEP_SEC);
    emitSensorSamples(services, { timeMs, body, inertial, position }, controls.getState());
  }

  function runDueSteps(): void {
    const dueTimeMs = Math.round((clock.getMonotonicMs() - startMs) / STEP_MS) * STEP_MS;
    if (dueTimeMs - timeMs > MAX_BACKLOG_MS) timeMs = dueTimeMs - STEP_MS;
    while (timeMs < dueTimeMs) runStep();
  }

  screenRotation.setOrientation(controls.getState().mount.orientation);
  return {
    controls,
    setPose(changes) {
      controls.setState((state) => ({ scenario: null, pose: { ...state.pose, ...changes } }));
    },
    setMount(changes) {
      const mount = { ...controls.getState().mount, ...changes };
      controls.setState({ mount });
      screenRotation.setOrientation(mount.orientation);
    },
    playScenario(scenario) {
      scenarioStartMs = timeMs;
      controls.setState({ scenario });
    },
    dispose: clock.startInterval(runDueSteps, STEP_MS),
  };
}
