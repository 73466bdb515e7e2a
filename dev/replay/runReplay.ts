import Papa from 'papaparse';

import { roundToDecimals } from '../../src/utils/math';
import { readDriveSamples } from '../drives/readDriveFiles';
import { parseReplayArguments } from './parseReplayArguments';
import { replayDrive } from './replayDrive';

const OUTPUT_COLUMNS = ['time_s', 'pitch_deg', 'roll_deg'];
const ANGLE_DECIMAL_COUNT = 3;

/** Returns the CSV that `npm run replay` prints for the command-line arguments `args`. */
export async function runReplay(args: string[]): Promise<string> {
  const { filePath, options } = parseReplayArguments(args);
  const { readings } = await replayDrive(await readDriveSamples(filePath), options);
  const rows = readings.map(({ timeSec, pitchDeg, rollDeg }) => [
    timeSec,
    roundToDecimals(pitchDeg, ANGLE_DECIMAL_COUNT),
    roundToDecimals(rollDeg, ANGLE_DECIMAL_COUNT),
  ]);
  return Papa.unparse([OUTPUT_COLUMNS, ...rows], { newline: '\n' });
}
