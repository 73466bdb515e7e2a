import { BOULDER_CRAWL } from '../../../dev/drives/driveProfiles';
import { scoreReadings } from '../../../dev/drives/scoreReadings';
import { simulateDrive } from '../../../dev/drives/simulateDrive';
import { replayDrive } from '../../../dev/replay/replayDrive';
import { UPRIGHT_MOUNT } from '../../../dev/simulator/phoneMount';

const DRIVE_SEEDS = [0.2, 0.5, 0.8];

async function measureMeanRmsDeg(yawDeg: number) {
  let rmsSumDeg = 0;
  for (const seed of DRIVE_SEEDS) {
    const drive = simulateDrive({ ...BOULDER_CRAWL, durationSec: 60 }, seed);
    const { readings } = await replayDrive(drive.samples, { mount: { ...UPRIGHT_MOUNT, yawDeg } });
    rmsSumDeg += scoreReadings(readings, drive).rmsDeg;
  }
  return rmsSumDeg / DRIVE_SEEDS.length;
}

describe('the first minute of a steep crawl', () => {
  it.each([20, -30])('reads within 3° RMS with the phone turned by %d°', async (yawDeg) => {
    expect(await measureMeanRmsDeg(yawDeg)).toBeLessThan(3);
  });
});
