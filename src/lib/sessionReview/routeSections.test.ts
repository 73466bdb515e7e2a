import { DEFAULT_SETTINGS } from '../settings/settingsSchema';
import { listSegmentGaps, splitSegmentByLevel } from './routeSections';

function splitRollAngles(anglesDeg: number[], alarmSettings = DEFAULT_SETTINGS.alarms) {
  const segment = anglesDeg.map((rollDeg) => ({ rollDeg, pitchDeg: 0 }));
  return splitSegmentByLevel(segment, alarmSettings).map(({ level, points }) => [
    level,
    points.map(({ rollDeg }) => rollDeg),
  ]);
}

describe('splitSegmentByLevel', () => {
  it('gives each line the higher level of its two ends', () => {
    expect(splitRollAngles([1, 2, 3, 21, -30, 4, 5])).toEqual([
      ['ok', [1, 2, 3]],
      ['warning', [3, 21]],
      ['danger', [21, -30, 4]],
      ['ok', [4, 5]],
    ]);
  });

  it('keeps a segment of one point', () => {
    expect(splitRollAngles([21])).toEqual([['warning', [21]]]);
  });

  it('applies the limits of an alarm that is off', () => {
    expect(splitRollAngles([30], { ...DEFAULT_SETTINGS.alarms, rollEnabled: false })).toEqual([
      ['danger', [30]],
    ]);
  });

  it('applies the pitch limits too', () => {
    expect(
      splitSegmentByLevel([{ rollDeg: 0, pitchDeg: -35 }], DEFAULT_SETTINGS.alarms),
    ).toMatchObject([{ level: 'danger' }]);
  });
});

describe('listSegmentGaps', () => {
  it('pairs the end of each segment with the start of the next', () => {
    expect(listSegmentGaps([[1, 2], [3], [4, 5]])).toEqual([
      [2, 3],
      [3, 4],
    ]);
  });
});
