import { WASHBOARD_TRACK } from '../../../dev/drives/driveProfiles';
import { scoreReadings } from '../../../dev/drives/scoreReadings';
import { simulateDrive } from '../../../dev/drives/simulateDrive';
import { replayDrive } from '../../../dev/replay/replayDrive';
import {
  computeRamp,
  createBodyState,
  driveWindingRoad,
  measurePeakErrorDeg,
  recordMotion,
  replaceSpeeds,
  type MotionSample,
} from '../../../tests/support/phoneMotion';
import { clampNumber, toRadians } from '../../utils/math';
import { addVectors, scaleVector } from '../../utils/vectors';

const PARKED_SAMPLES = recordMotion(() => createBodyState({ pitchDeg: 8, rollDeg: -12 }), 40);

function addGyroscopeBias(samples: MotionSample[], biasDegPerSec: number, endSec = Infinity) {
  const bias = scaleVector([1, -1, 1], toRadians(biasDegPerSec));
  return samples.map((sample) =>
    sample.timeSec < endSec
      ? { ...sample, angularVelocity: addVectors(sample.angularVelocity, bias) }
      : sample,
  );
}

describe.each([
  ['with GPS', PARKED_SAMPLES],
  ['without GPS', replaceSpeeds(PARKED_SAMPLES, null)],
])('a parked phone %s', (_condition, samples) => {
  it.each([0.2, 0.5, 1])('reads within 0.5° after 5 s with a bias of %d°/s', (biasDegPerSec) => {
    expect(measurePeakErrorDeg(addGyroscopeBias(samples, biasDegPerSec), 5)).toBeLessThan(0.5);
  });

  it('reads within 0.5° from 4 s after the operating system removes the bias', () => {
    expect(measurePeakErrorDeg(addGyroscopeBias(samples, 0.5, 20), 24)).toBeLessThan(0.5);
  });
});

describe('driving with a bias of 0.5°/s', () => {
  it('reads within 1.5° from 15 s after a start on a winding road', () => {
    const samples = addGyroscopeBias(recordMotion(driveWindingRoad, 40), 0.5);
    expect(measurePeakErrorDeg(samples, 15)).toBeLessThan(1.5);
  });

  it('reads within 1° when driving off after 5 s', () => {
    const samples = recordMotion(
      (timeSec) => createBodyState({ speedMps: 8 * computeRamp(timeSec, 5, 10) }),
      30,
    );
    expect(measurePeakErrorDeg(addGyroscopeBias(samples, 0.5), 3)).toBeLessThan(1);
  });
});

describe('steady readings that are not a bias', () => {
  it.each([0.1, 0.5, 1.5])('follows jacks that tilt the vehicle at %d°/s', (rateDegPerSec) => {
    const samples = recordMotion(
      (timeSec) => createBodyState({ rollDeg: rateDegPerSec * clampNumber(timeSec - 10, 0, 10) }),
      30,
    );
    expect(measurePeakErrorDeg(samples, 5)).toBeLessThan(0.5);
  });

  it('does not take constant acceleration without GPS for a standstill', () => {
    const samples = recordMotion(
      (timeSec) => createBodyState({ speedMps: 2 * Math.max(0, timeSec - 10) }),
      16,
    );
    expect(measurePeakErrorDeg(replaceSpeeds(samples, null), 5)).toBeLessThan(0.5);
  });
});

it('does not take the vibration of a rough track for a large bias', async () => {
  // With this seed, vibration alone moves the estimated bias past 0.1°/s.
  const drive = simulateDrive({ ...WASHBOARD_TRACK, durationSec: 45 }, 7701);
  const { readings } = await replayDrive(drive.samples);
  expect(scoreReadings(readings, drive).peakDeg).toBeLessThan(2);
});
