import { feedMotionCorrection } from '../../../dev/drives/feedMotionCorrection';
import {
  createBodyState,
  createLearningCorrection,
  driveWindingRoad,
  feedSamples,
  measurePeakErrorDeg,
  recordMotion,
  type MotionSample,
} from '../../../tests/support/phoneMotion';
import type { Vector3 } from '../../services/types';
import { computeAngleBetweenDeg } from '../../utils/vectors';
import { createMotionCorrection } from './createMotionCorrection';

const LEVEL_UP: Vector3 = [0, 0, 1];
const NOSE_UP: Vector3 = [0.6, 0, 0.8];
const LEVEL_SAMPLES = recordMotion(() => createBodyState({}), 10);
/** Ends in a bend, where the fused attitude is several degrees off. */
const ROAD_SAMPLES = recordMotion(driveWindingRoad, 29);

/** The tilt jumps at 10 s, and the gyroscope does not show it. */
function recordUnseenTilt(pose: { pitchDeg?: number; rollDeg?: number }) {
  const tiltedSamples = recordMotion(() => createBodyState(pose), 20);
  return [...LEVEL_SAMPLES, ...tiltedSamples.slice(LEVEL_SAMPLES.length)];
}

function corruptSample(samples: MotionSample[], timeSec: number, changes: object) {
  return samples.map((sample) => (sample.timeSec === timeSec ? { ...sample, ...changes } : sample));
}

describe('starting', () => {
  it('has no up vector before the first fused attitude', () => {
    expect(createLearningCorrection().getUp(0)).toBeNull();
  });

  it('starts from the fused attitude, turned by the mount yaw', () => {
    const correction = createMotionCorrection({ mountYawDeg: 90, shouldLearnMountYaw: false });
    feedMotionCorrection(correction, LEVEL_SAMPLES[0], NOSE_UP);
    expect(computeAngleBetweenDeg(correction.getUp(0), [0, 0.6, 0.8])).toBeCloseTo(0);
  });
});

describe('restarting from the fused attitude', () => {
  it('restarts after a sensor gap', () => {
    const samples = recordUnseenTilt({ rollDeg: 20 }).filter(
      ({ timeSec }) => timeSec < 10 || timeSec > 10.4,
    );
    expect(measurePeakErrorDeg(samples, 10)).toBeLessThan(1);
  });

  it('restarts when the sensor clock jumps back', () => {
    const correction = createLearningCorrection();
    feedSamples(correction, LEVEL_SAMPLES);
    const samples = recordMotion(() => createBodyState({ rollDeg: 20 }), 2);
    expect(measurePeakErrorDeg(samples, 0, correction)).toBeLessThan(1);
  });

  it('restarts when the state overflows', () => {
    const samples = corruptSample(LEVEL_SAMPLES, 5, { specificForce: [1e308, 0, 0] });
    expect(measurePeakErrorDeg(samples, 4)).toBeLessThan(1);
  });

  it('restarts after lasting disagreement with the axle measurements', () => {
    expect(measurePeakErrorDeg(recordUnseenTilt({ rollDeg: 20 }), 13)).toBeLessThan(0.5);
  });

  it('restarts after lasting disagreement with GPS speed', () => {
    expect(measurePeakErrorDeg(recordUnseenTilt({ pitchDeg: 10 }), 17)).toBeLessThan(0.5);
  });

  it('follows the fused attitude while the accelerometer and gyroscope are silent', () => {
    const correction = createLearningCorrection();
    feedSamples(correction, LEVEL_SAMPLES);
    correction.addFusedUp({ timestampSec: 10.3, vector: NOSE_UP });
    expect(correction.getUp(0)).toEqual(NOSE_UP);
  });
});

describe('irregular sensor streams', () => {
  it.each([
    { specificForce: [NaN, 0, 0] },
    { angularVelocity: [0, Infinity, 0] },
    { fusedUp: [NaN, NaN, NaN] },
    { speedMps: NaN },
    { timeSec: NaN },
  ])('skips a sample with %p and keeps its estimate', (changes) => {
    expect(measurePeakErrorDeg(corruptSample(ROAD_SAMPLES, 23, changes), 20)).toBeLessThan(0.5);
  });

  it('ignores repeated samples', () => {
    const samples = ROAD_SAMPLES.flatMap((sample) => [sample, { ...sample, speedMps: null }]);
    expect(measurePeakErrorDeg(samples, 20)).toBe(measurePeakErrorDeg(ROAD_SAMPLES, 20));
  });

  it('stays accurate when each sensor drops different samples', () => {
    const correction = createLearningCorrection();
    ROAD_SAMPLES.forEach(({ timeSec: timestampSec, ...sample }, index) => {
      correction.addFusedUp({ timestampSec, vector: sample.fusedUp });
      if (index % 3 !== 0)
        correction.addAccelerometerSample({ timestampSec, vector: sample.specificForce });
      if (index % 4 !== 0)
        correction.addGyroscopeSample({ timestampSec, vector: sample.angularVelocity });
      if (sample.speedMps !== null) correction.addSpeed(sample.speedMps);
    });
    expect(computeAngleBetweenDeg(correction.getUp(0), LEVEL_UP)).toBeLessThan(0.5);
  });

  it('keeps its estimate when half a second arrives in a burst, sensor by sensor', () => {
    const correction = createLearningCorrection();
    feedSamples(correction, ROAD_SAMPLES.slice(0, -25));
    const getBurst = (field: 'fusedUp' | 'specificForce' | 'angularVelocity') =>
      ROAD_SAMPLES.slice(-25).map((sample) => ({
        timestampSec: sample.timeSec,
        vector: sample[field],
      }));
    getBurst('fusedUp').forEach(correction.addFusedUp);
    getBurst('specificForce').forEach(correction.addAccelerometerSample);
    getBurst('angularVelocity').forEach(correction.addGyroscopeSample);
    expect(computeAngleBetweenDeg(correction.getUp(0), LEVEL_UP)).toBeLessThan(1);
  });
});
