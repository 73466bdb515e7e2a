import fc from 'fast-check';

import { createMountCalibration } from '../../../dev/simulator/createMountCalibration';
import { UPRIGHT_MOUNT, type PhoneMount } from '../../../dev/simulator/phoneMount';
import { startHeadlessApp } from '../../../dev/simulator/startHeadlessApp';
import type { VehiclePose } from '../../../dev/simulator/vehicleMotion';
import { SCREEN_ORIENTATIONS } from '../../services/ScreenRotation';
import { wrapSignedDeg } from '../../utils/math';

const mounts = fc.record({
  orientation: fc.constantFrom(...SCREEN_ORIENTATIONS),
  reclineDeg: fc.constantFrom(-15, 0, 30, 60, 90),
  twistDeg: fc.constantFrom(-10, 0, 15),
  yawDeg: fc.constantFrom(-30, 0, 20),
});

const tiltedPoses = fc.record({
  pitchDeg: fc.constantFrom(-30, 0, 30),
  rollDeg: fc.constantFrom(-30, 0, 30),
  headingDeg: fc.integer({ min: 0, max: 359 }),
  speedMps: fc.constant(0),
});

async function startCompassApp(mount: PhoneMount, pose: VehiclePose) {
  // Twisting a phone that lies flat turns it about the vertical, as yaw does.
  const mountYawDeg = mount.yawDeg + (mount.reclineDeg === 90 ? mount.twistDeg : 0);
  const calibration = { ...createMountCalibration(mount), mountYawDeg };
  const app = await startHeadlessApp({
    settings: { compassSource: 'magnetic', calibration },
    controls: { mount, pose },
  });
  await app.advanceTime(1000);
  return { ...app, getHeadingDeg: () => app.stores.position.getState().heading?.headingDeg ?? NaN };
}

describe('the magnetic compass', () => {
  it('gives the vehicle’s heading within 1° in every mount at 30° of tilt', async () => {
    await fc.assert(
      fc.asyncProperty(mounts, tiltedPoses, async (mount, pose) => {
        const { getHeadingDeg } = await startCompassApp(mount, pose);
        expect(Math.abs(wrapSignedDeg(getHeadingDeg() - pose.headingDeg))).toBeLessThan(1);
      }),
    );
  });

  it('passes from 359° to 0° by the shorter arc', async () => {
    const pose = { pitchDeg: 0, rollDeg: 0, headingDeg: 345, speedMps: 0 };
    const app = await startCompassApp(UPRIGHT_MOUNT, pose);
    const offsetsFromNorthDeg: number[] = [];
    app.stores.position.subscribe(() =>
      offsetsFromNorthDeg.push(Math.abs(wrapSignedDeg(app.getHeadingDeg()))),
    );

    app.simulator.setPose({ headingDeg: 15 });
    await app.advanceTime(3000);
    expect(app.getHeadingDeg()).toBeCloseTo(15, 0);
    expect(Math.max(...offsetsFromNorthDeg)).toBeLessThan(16);
  });
});
