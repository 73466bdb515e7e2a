import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runReplay } from './runReplay';

/** Parked 30° nose up and 45° left side down. */
const PARKED_CSV = [
  'time_s,accel_x,accel_y,accel_z,gyro_x,gyro_y,gyro_z,speed_mps',
  ...[7, 7.02, 7.04, 7.06, 7.08, 7.1].map((timeSec) => `${timeSec},4.905,-6.00737,6.00737,0,0,0,`),
].join('\n');

let directory: string;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'sidehill-replay-'));
  await writeFile(path.join(directory, 'parked.csv'), PARKED_CSV);
  await writeFile(path.join(directory, 'empty.csv'), '');
  jest.replaceProperty(process, 'env', { ...process.env, INIT_CWD: directory });
});

afterAll(async () => {
  jest.restoreAllMocks();
  await rm(directory, { recursive: true });
});

describe('runReplay', () => {
  it("prints a header and a row per displayed reading, at the drive's times", async () => {
    expect(await runReplay(['parked.csv', '--mode', 'accel'])).toBe(
      'time_s,pitch_deg,roll_deg\n7,30,45\n7.06,30,45\n7.1,30,45',
    );
  });

  it.each([
    '--mount portrait',
    '--mount landscape --recline 40',
    '--mount reverse-landscape --mode noGravity',
    '--mount flat --mode flat',
    '--mount flat --no-gps',
  ])("reads the vehicle's angles with %s", async (options) => {
    const output = await runReplay(['parked.csv', ...options.split(' ')]);
    const lastRow = output.split('\n').at(-1).split(',').map(Number);
    expect(lastRow).toEqual([7.1, expect.closeTo(30, 0), expect.closeTo(45, 0)]);
  });

  it('names a missing file', async () => {
    await expect(runReplay(['missing.csv'])).rejects.toThrow(/^missing.csv: .*no such file/);
  });

  it('names a bad file and the cause', async () => {
    await expect(runReplay(['empty.csv'])).rejects.toThrow('empty.csv: the file is empty');
  });
});
