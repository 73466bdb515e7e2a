import { createMountCalibration } from '../../dev/simulator/createMountCalibration';
import { UPRIGHT_MOUNT, type PhoneMount } from '../../dev/simulator/phoneMount';
import { startHeadlessApp, type LaunchOptions } from '../../dev/simulator/startHeadlessApp';
import type { VehiclePose } from '../../dev/simulator/vehicleMotion';

/** Long enough for the simulator to reach any pose, and for the reading to settle there. */
const SETTLING_TIME_MS = 3000;
/** A level measurement, and the first reading after it. */
export const MEASUREMENT_TIME_MS = 2500;

interface TiltHarnessOptions extends LaunchOptions {
  mount?: Partial<PhoneMount>;
}

/** Starts the app on the gauge, parked and level. It is calibrated unless `settings` says otherwise. */
export async function startTiltHarness({ mount, ...options }: TiltHarnessOptions = {}) {
  const phoneMount = { ...UPRIGHT_MOUNT, ...mount };
  const app = await startHeadlessApp({
    ...options,
    settings: { calibration: createMountCalibration(phoneMount), ...options.settings },
    controls: { mount: phoneMount, ...options.controls },
  });
  app.stores.monitoring.setState({ focusedScreen: 'gauge' });
  await app.advanceTime(100);

  async function completeMeasurement<Result>(result: Promise<Result>) {
    await app.advanceTime(MEASUREMENT_TIME_MS);
    return result;
  }

  return {
    ...app,
    completeMeasurement,
    setLevel: () => completeMeasurement(app.controllers.tilt.setLevel()),
    getReading: () => app.stores.tilt.getState().reading,
    getCalibration: () => app.stores.settings.getState().calibration,
    getNoticeIds: () => app.stores.notices.getState().notices.map(({ id }) => id),
    async moveVehicle(pose: Partial<VehiclePose>) {
      app.simulator.setPose(pose);
      await app.advanceTime(SETTLING_TIME_MS);
    },
    async movePhone(changes: Partial<PhoneMount>) {
      app.simulator.setMount(changes);
      await app.advanceTime(SETTLING_TIME_MS);
    },
  };
}
