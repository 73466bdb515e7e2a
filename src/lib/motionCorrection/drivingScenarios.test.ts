import {
  computeRamp,
  createBodyState,
  createLearningCorrection,
  driveWindingRoad,
  feedSamples,
  measurePeakErrorDeg,
  recordMotion,
  replaceSpeeds,
} from '../../../tests/support/phoneMotion';
import { createMotionCorrection } from './createMotionCorrection';

const ROAD_SAMPLES = recordMotion(driveWindingRoad, 60);

describe('tilt while driving', () => {
  it('reads level through bends on a level road', () => {
    expect(measurePeakErrorDeg(ROAD_SAMPLES, 10)).toBeLessThan(0.5);
  });

  it('reads level through bends without GPS', () => {
    expect(measurePeakErrorDeg(replaceSpeeds(ROAD_SAMPLES, null), 20)).toBeLessThan(1);
  });

  it('reads level through bends with two fixes a second', () => {
    const samples = ROAD_SAMPLES.map((sample) =>
      sample.timeSec % 0.5 === 0
        ? { ...sample, speedMps: Math.hypot(...driveWindingRoad(sample.timeSec).velocityMps) }
        : sample,
    );
    expect(measurePeakErrorDeg(samples, 10)).toBeLessThan(0.5);
  });

  it('reads level through an emergency stop', () => {
    const samples = recordMotion(
      (timeSec) => createBodyState({ speedMps: 20 - 20 * computeRamp(timeSec, 15, 19) }),
      25,
    );
    expect(measurePeakErrorDeg(samples, 10)).toBeLessThan(0.5);
  });

  it('stays accurate when reversing round a bend on a slope', () => {
    const samples = recordMotion(
      (timeSec) =>
        createBodyState({
          pitchDeg: 15,
          speedMps: -3 * computeRamp(timeSec, 10, 13),
          headingDeg: 90 * computeRamp(timeSec, 14, 20),
        }),
      25,
    );
    expect(measurePeakErrorDeg(samples, 10)).toBeLessThan(0.5);
  });

  it('stays accurate when reversing at 30 km/h', () => {
    const samples = recordMotion(
      (timeSec) =>
        createBodyState({
          speedMps: -8.3 * (computeRamp(timeSec, 10, 15) - computeRamp(timeSec, 30, 34)),
          headingDeg: 40 * computeRamp(timeSec, 18, 26),
        }),
      40,
    );
    expect(measurePeakErrorDeg(samples, 10)).toBeLessThan(0.5);
  });
});

describe('faulty GPS speed', () => {
  it('rejects a wrong speed', () => {
    expect(measurePeakErrorDeg(replaceSpeeds(ROAD_SAMPLES, 30, 30, 32), 20)).toBeLessThan(0.5);
  });

  it('takes a sudden, lasting speed of 0 as unknown', () => {
    expect(measurePeakErrorDeg(replaceSpeeds(ROAD_SAMPLES, 0, 25, 50), 20)).toBeLessThan(0.5);
  });

  it('stays accurate through a tunnel in which the vehicle gains speed', () => {
    const samples = recordMotion(
      (timeSec) => createBodyState({ speedMps: 10 + 10 * computeRamp(timeSec, 35, 45) }),
      80,
    );
    expect(measurePeakErrorDeg(replaceSpeeds(samples, null, 30, 70), 20)).toBeLessThan(2);
  });
});

describe('learning the mount yaw', () => {
  it.each([
    ['without GPS', replaceSpeeds(ROAD_SAMPLES, null)],
    [
      'on a straight road at a steady speed',
      recordMotion(() => createBodyState({ speedMps: 20 }), 60),
    ],
  ])('does not converge %s', (_condition, samples) => {
    const correction = createLearningCorrection();
    feedSamples(correction, samples);
    expect(correction.getLearnedMountYawDeg()).toBeNull();
  });

  it('corrects a wrong stored angle', () => {
    const correction = createMotionCorrection({ mountYawDeg: 25, shouldLearnMountYaw: true });
    feedSamples(correction, recordMotion(driveWindingRoad, 120));
    expect(Math.abs(correction.getLearnedMountYawDeg() ?? NaN)).toBeLessThan(2);
  });

  it('learns nothing while learning is off', () => {
    const correction = createMotionCorrection({ mountYawDeg: 0, shouldLearnMountYaw: false });
    feedSamples(correction, ROAD_SAMPLES);
    expect(correction.getLearnedMountYawDeg()).toBeNull();
  });
});
