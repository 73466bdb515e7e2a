import { STANDARD_GRAVITY_MPS2 } from '../../utils/math';
import { NOMINAL_STATE, STATE_NAMES } from './filterState';
import { linearizeWindow } from './linearizeWindow';
import { addWindowSample, createSensorWindow } from './sensorWindow';

function createConstantWindow(vector: [number, number, number]) {
  const sensorWindow = createSensorWindow({ timestampSec: 0, vector });
  addWindowSample(sensorWindow, { timestampSec: 0.2, vector });
  return sensorWindow;
}

describe('linearizeWindow', () => {
  it('finds no evidence of the mount yaw in rocking on the spot', () => {
    // The nose rises from −0.05 rad to 0.05 rad, so the mean force is that of a level vehicle.
    const endState = { ...NOMINAL_STATE, upX: Math.sin(0.05), upZ: Math.cos(0.05) };
    const gradients = linearizeWindow(endState, {
      accelerometer: createConstantWindow([0, 0, STANDARD_GRAVITY_MPS2]),
      gyroscope: createConstantWindow([0, -0.5, 0]),
    });
    expect(gradients.getRowVector(STATE_NAMES.indexOf('mountYawDeg')).norm()).toBeCloseTo(0, 5);
  });
});
