import { scoreReadings } from './scoreReadings';

const LEVEL_DRIVE = {
  name: 'level',
  samples: [],
  reference: [10, 20, 30].map((timeSec) => ({ timeSec, pitchDeg: 0, rollDeg: 0 })),
};
const SETTLED_READINGS = [
  { timeSec: 20, pitchDeg: 3, rollDeg: -4 },
  { timeSec: 30, pitchDeg: 0, rollDeg: 0 },
];

describe('scoreReadings', () => {
  it('combines the pitch and roll errors as RMS and peak', () => {
    expect(scoreReadings(SETTLED_READINGS, LEVEL_DRIVE)).toEqual({
      rmsDeg: Math.sqrt(12.5),
      peakDeg: 5,
    });
  });

  it('ignores the first 20 s', () => {
    const readings = [{ timeSec: 10, pitchDeg: 40, rollDeg: 0 }, ...SETTLED_READINGS];
    expect(scoreReadings(readings, LEVEL_DRIVE).peakDeg).toBe(5);
  });

  it('refuses a drive without reference angles', () => {
    expect(() => scoreReadings(SETTLED_READINGS, { ...LEVEL_DRIVE, reference: [] })).toThrow(
      'level: no reference angles after the first 20 s',
    );
  });
});
