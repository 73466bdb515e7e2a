import { createFakeKeyValueStorage } from '../../../dev/fakes/fakeKeyValueStorage';
import { createFakeMotionSource } from '../../../dev/fakes/fakeMotionSource';
import { createLocationFix, START_POSITION } from '../../../dev/simulator/environment';
import { startTiltHarness } from '../../../tests/support/startTiltHarness';
import { createMotionCorrection } from '../motionCorrection/createMotionCorrection';
import { loadAppStores } from '../runtime/appStores';
import { subscribeCorrectedUpVector } from './correctedUpVectorSource';

jest.mock('../motionCorrection/createMotionCorrection');

const correction = {
  addAccelerometerSample: jest.fn(),
  addGyroscopeSample: jest.fn(),
  addFusedUp: jest.fn(),
  addSpeed: jest.fn(),
  getUp: () => [0, 0, 1] as const,
  getLearnedMountYawDeg: jest.fn(),
};
const UPRIGHT_MOTION = { gravityUp: [0, 9.8, 0], attitudeUp: [0, 1, 0] } as const;

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(createMotionCorrection).mockReturnValue(correction);
  correction.getLearnedMountYawDeg.mockReturnValue(null);
});

async function subscribeSource() {
  const motion = createFakeMotionSource();
  const stores = await loadAppStores(createFakeKeyValueStorage());
  const listener = jest.fn();
  subscribeCorrectedUpVector(motion, stores, listener);
  return { motion, stores, listener };
}

describe('GPS speed', () => {
  it('reaches the estimator once for each fix', async () => {
    const { stores } = await subscribeSource();
    stores.position.setState({ fix: createLocationFix(START_POSITION, [7, 0, 0], 4) });
    stores.position.setState({ status: 'goodFix' });
    expect(correction.addSpeed.mock.calls).toEqual([[7]]);
  });

  it('is ignored for a weak fix', async () => {
    const { stores } = await subscribeSource();
    stores.position.setState({ fix: createLocationFix(START_POSITION, [7, 0, 0], 25) });
    expect(correction.addSpeed).not.toHaveBeenCalled();
  });
});

describe('a silent sensor', () => {
  it('does not stop the readings if it is the accelerometer', async () => {
    const { motion, listener } = await subscribeSource();
    motion.deviceMotion.emit({ timestampSec: 1, ...UPRIGHT_MOTION });
    motion.deviceMotion.emit({ timestampSec: 1.05, ...UPRIGHT_MOTION });
    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('stops the readings if it is the fused attitude', async () => {
    const { motion, listener } = await subscribeSource();
    motion.deviceMotion.emit({ timestampSec: 1, ...UPRIGHT_MOTION });
    listener.mockClear();
    motion.accelerometer.emit({ timestampSec: 1.5, vector: [0, 9.8, 0] });
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('the estimator', () => {
  it('has its learned mount yaw stored with the calibration', async () => {
    correction.getLearnedMountYawDeg.mockReturnValue(-18);
    const app = await startTiltHarness();
    expect(app.getCalibration()).toMatchObject({ mountYawDeg: -18, mountYawSource: 'learned' });
  });

  it('is not restarted when its learned mount yaw is stored', async () => {
    correction.getLearnedMountYawDeg.mockReturnValue(-18);
    await startTiltHarness();
    expect(createMotionCorrection).toHaveBeenCalledTimes(1);
  });

  it('stops learning when the mount yaw is set by hand', async () => {
    const app = await startTiltHarness();
    app.controllers.tilt.setMountYaw(25);
    expect(createMotionCorrection).toHaveBeenLastCalledWith({
      mountYawDeg: 25,
      shouldLearnMountYaw: false,
    });
  });

  it('learns again from the stored mount yaw after Set level', async () => {
    const app = await startTiltHarness();
    app.controllers.tilt.setMountYaw(25);
    await app.setLevel();
    expect(createMotionCorrection).toHaveBeenLastCalledWith({
      mountYawDeg: 25,
      shouldLearnMountYaw: true,
    });
  });

  it('is not used with motion correction switched off', async () => {
    await startTiltHarness({ settings: { motionCorrection: false } });
    expect(createMotionCorrection).not.toHaveBeenCalled();
  });
});
