import { createFakeMotionSource } from '../../../dev/fakes/fakeMotionSource';
import type { TiltMode } from './tiltState';
import { subscribeUpVector } from './upVectorSource';

function subscribeMode(mode: TiltMode) {
  const motion = createFakeMotionSource();
  const listener = jest.fn();
  subscribeUpVector(motion, mode, listener);
  return { motion, listener };
}

it.each([
  ['accel', [1, 0, 0]],
  ['flat', [1, 0, 0]],
  ['noGravity', [0, 1, 0]],
  ['fusion', [0, 0, 1]],
] as const)('reads only the sensor of mode %s', (mode, expectedUp) => {
  const { motion, listener } = subscribeMode(mode);
  motion.accelerometer.emit({ timestampSec: 1, vector: [8, 0, 0] });
  motion.deviceMotion.emit({ timestampSec: 1, gravityUp: [0, 8, 0], attitudeUp: [0, 0, 1] });
  expect(listener.mock.calls).toEqual([[expectedUp, 1]]);
});

it('averages the samples of one step', () => {
  const { motion, listener } = subscribeMode('accel');
  motion.accelerometer.emit({ timestampSec: 0, vector: [8, 0, 0] });
  motion.accelerometer.emit({ timestampSec: 0.025, vector: [3, 0, 8] });
  motion.accelerometer.emit({ timestampSec: 0.05, vector: [-3, 0, 8] });
  expect(listener).toHaveBeenLastCalledWith([0, 0, 1], 1);
});

it('excludes a sample from before a gap from the next average', () => {
  const { motion, listener } = subscribeMode('accel');
  motion.accelerometer.emit({ timestampSec: 0, vector: [8, 0, 0] });
  motion.accelerometer.emit({ timestampSec: 0.02, vector: [8, 0, 0] });
  motion.accelerometer.emit({ timestampSec: 5, vector: [0, 0, 8] });
  expect(listener).toHaveBeenLastCalledWith([0, 0, 1], 1);
});

it.each([
  { timestampSec: 1, vector: [NaN, 0, 9.8] },
  { timestampSec: 1, vector: [0, Infinity, 9.8] },
  { timestampSec: 1, vector: [0, 0, 0] },
  { timestampSec: NaN, vector: [0, 0, 9.8] },
] as const)('drops the vector $vector at time $timestampSec', (sample) => {
  const { motion, listener } = subscribeMode('accel');
  motion.accelerometer.emit(sample);
  expect(listener).not.toHaveBeenCalled();
});
