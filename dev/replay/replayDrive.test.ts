import { DRIVE_PROFILES, MOUNTAIN_PASS, type DriveProfile } from '../drives/driveProfiles';
import { scoreReadings } from '../drives/scoreReadings';
import { simulateDrive } from '../drives/simulateDrive';
import { UPRIGHT_MOUNT } from '../simulator/phoneMount';
import { replayDrive, type ReplayOptions } from './replayDrive';

const DRIVE_SEED = 11;

async function scoreReplay(profile: DriveProfile, options: ReplayOptions = {}, durationSec = 60) {
  const drive = simulateDrive({ ...profile, durationSec }, DRIVE_SEED);
  const { readings, calibration } = await replayDrive(drive.samples, options);
  return { ...scoreReadings(readings, drive), calibration };
}

describe('a simulated drive through the whole app', () => {
  it.each(DRIVE_PROFILES)('reads $name within 0.8° RMS and 2.5° peak', async (profile) => {
    const { rmsDeg, peakDeg } = await scoreReplay(profile);
    expect(rmsDeg).toBeLessThan(0.8);
    expect(peakDeg).toBeLessThan(2.5);
  });

  it('stays within 4° without location permission', async () => {
    expect((await scoreReplay(MOUNTAIN_PASS, { hasGps: false })).peakDeg).toBeLessThan(4);
  });

  it('is over 10° wrong with motion correction switched off', async () => {
    const { peakDeg } = await scoreReplay(MOUNTAIN_PASS, { settings: { motionCorrection: false } });
    expect(peakDeg).toBeGreaterThan(10);
  });
});

describe.each([20, -30])('a reclined landscape mount turned by %d°', (yawDeg) => {
  let result: Awaited<ReturnType<typeof scoreReplay>>;

  beforeAll(async () => {
    result = await scoreReplay(
      MOUNTAIN_PASS,
      {
        mount: { ...UPRIGHT_MOUNT, orientation: 'landscape', reclineDeg: 25, yawDeg },
      },
      150,
    );
  });

  it('has its angle stored with the calibration, within 2°', () => {
    expect(result.calibration.mountYawSource).toBe('learned');
    expect(Math.abs(result.calibration.mountYawDeg - yawDeg)).toBeLessThan(2);
  });

  it('reads within 2° before, while and after the angle is stored', () => {
    expect(result.peakDeg).toBeLessThan(2);
  });
});
