import { WASHBOARD_TRACK } from './driveProfiles';
import { simulateDrive } from './simulateDrive';

const PROFILE = { ...WASHBOARD_TRACK, durationSec: 6, gpsOutage: { startSec: 2, endSec: 4 } };

describe('simulateDrive', () => {
  it('returns the same drive for the same seed', () => {
    expect(simulateDrive(PROFILE, 1)).toEqual(simulateDrive(PROFILE, 1));
  });

  it('returns another route for another seed', () => {
    expect(simulateDrive(PROFILE, 1).reference).not.toEqual(simulateDrive(PROFILE, 2).reference);
  });

  it('reports a speed every second outside the outage', () => {
    const fixes = simulateDrive(PROFILE, 1).samples.filter(({ speedMps }) => speedMps !== null);
    expect(fixes.map(({ timeSec }) => timeSec)).toEqual([1, 4, 5]);
  });
});
