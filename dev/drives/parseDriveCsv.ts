import type { DriveSample, TimedAngles } from './Drive';
import { parseCsvTable } from './parseCsvTable';

const SAMPLE_COLUMNS = [
  'time_s',
  'accel_x',
  'accel_y',
  'accel_z',
  'gyro_x',
  'gyro_y',
  'gyro_z',
  'speed_mps',
] as const;
const REFERENCE_COLUMNS = ['time_s', 'ref_pitch_deg', 'ref_roll_deg'] as const;

/** With a longer mean interval the gauge shows a stalled sensor. The usual cause is time in ms. */
const MAX_MEAN_INTERVAL_SEC = 1;

/** Reads the sensor columns of a drive, and never its reference columns. */
export function parseDriveSamples(text: string): DriveSample[] {
  let previousTimeSec = -Infinity;
  const samples = parseCsvTable(text, SAMPLE_COLUMNS).map((row): DriveSample => {
    const { lineNumber, getNumber } = row;
    const timeSec = getNumber('time_s');
    if (timeSec <= previousTimeSec) {
      throw new Error(
        `line ${lineNumber}: time_s must increase, but ${timeSec} follows ${previousTimeSec}`,
      );
    }
    previousTimeSec = timeSec;
    const speedMps = row.getOptionalNumber('speed_mps');
    if (speedMps !== null && speedMps < 0) {
      throw new Error(
        `line ${lineNumber}: speed_mps must be unsigned or empty, but is ${speedMps}`,
      );
    }
    return {
      timeSec,
      specificForce: [getNumber('accel_x'), getNumber('accel_y'), getNumber('accel_z')],
      angularVelocity: [getNumber('gyro_x'), getNumber('gyro_y'), getNumber('gyro_z')],
      speedMps,
    };
  });
  assertSampleRate(samples);
  return samples;
}

/** Reads the rows that have both reference angles. */
export function parseDriveReference(text: string): TimedAngles[] {
  return parseCsvTable(text, REFERENCE_COLUMNS).flatMap((row) => {
    const pitchDeg = row.getOptionalNumber('ref_pitch_deg');
    const rollDeg = row.getOptionalNumber('ref_roll_deg');
    if (pitchDeg === null || rollDeg === null) return [];
    return [{ timeSec: row.getNumber('time_s'), pitchDeg, rollDeg }];
  });
}

function assertSampleRate([firstSample, ...laterSamples]: readonly DriveSample[]): void {
  const lastSample = laterSamples.at(-1);
  if (!firstSample || !lastSample) return;
  const meanIntervalSec = (lastSample.timeSec - firstSample.timeSec) / laterSamples.length;
  if (meanIntervalSec > MAX_MEAN_INTERVAL_SEC) {
    throw new Error(
      `time_s must be in seconds and advance by at most ${MAX_MEAN_INTERVAL_SEC} per row on average, but advances by ${meanIntervalSec.toFixed(1)}`,
    );
  }
}
