import {
  computeRamp,
  createBodyState,
  driveWindingRoad,
  measurePeakErrorDeg,
  recordMotion,
  replaceSpeeds,
  type MotionSample,
} from '../../../tests/support/phoneMotion';

/** A level 0.25 g bend, in which the fused attitude is over 10° wrong. */
const BEND_SAMPLES = recordMotion(
  (timeSec) => createBodyState({ speedMps: 14, headingDeg: 10 * timeSec }),
  30,
);
const ROAD_SAMPLES = recordMotion(driveWindingRoad, 45);

function dropSamples(samples: MotionSample[], startSec: number, endSec: number) {
  return samples.filter(({ timeSec }) => timeSec < startSec || timeSec >= endSec);
}

describe('a start in a bend', () => {
  it('reads within 3° from the first GPS speed on', () => {
    expect(measurePeakErrorDeg(dropSamples(BEND_SAMPLES, 0, 0.1), 1)).toBeLessThan(3);
  });

  it.each([20.5, 23.5, 26.5, 29.5])(
    'reads within 3° after 2.5 s when it starts %d s into a winding road',
    (startSec) => {
      const samples = dropSamples(ROAD_SAMPLES, 0, startSec);
      expect(measurePeakErrorDeg(samples, startSec + 2.5)).toBeLessThan(3);
    },
  );
});

describe('a restart on a winding road', () => {
  it.each([20.1, 23.1, 26.1, 29.1])('stays within 3° after a sensor gap at %d s', (gapStartSec) => {
    const samples = dropSamples(ROAD_SAMPLES, gapStartSec, gapStartSec + 0.4);
    expect(measurePeakErrorDeg(samples, gapStartSec)).toBeLessThan(3);
  });
});

describe('a 15° roll error from one corrupt gyroscope sample while driving', () => {
  it.each([
    ['is corrected in 4 s', 0],
    ['does not return when a turn aligns its false velocity with the road', 90],
  ])('%s', (_behavior, turnDeg) => {
    const samples = recordMotion(
      (timeSec) =>
        createBodyState({ speedMps: 12, headingDeg: turnDeg * computeRamp(timeSec, 22, 30) }),
      50,
    ).map((sample) =>
      sample.timeSec === 15 ? { ...sample, angularVelocity: [13, 0, 0] as const } : sample,
    );
    expect(measurePeakErrorDeg(samples, 19)).toBeLessThan(2);
  });
});

describe('a start at a crawl', () => {
  it('rejects a wrong speed while the direction of travel is unknown', () => {
    const samples = recordMotion(
      (timeSec) =>
        createBodyState({ pitchDeg: 20, speedMps: 1.5 - 1.5 * computeRamp(timeSec, 8, 12) }),
      30,
    );
    const expectedDeg = measurePeakErrorDeg(replaceSpeeds(samples, null, 6, 7), 6);
    expect(measurePeakErrorDeg(replaceSpeeds(samples, 9.5, 6, 7), 6)).toBeCloseTo(expectedDeg);
  });
});
