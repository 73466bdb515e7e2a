import { computeGradePct } from '../../../utils/grade';
import { clampNumber, roundToDecimals } from '../../../utils/math';
import type { PositionState } from '../../position/positionState';
import type { TiltAngles } from '../../tilt/tiltState';
import type { LogSample } from '../logTypes';
import { MAX_ELEVATION_M, MAX_PITCH_DEG, MAX_ROLL_DEG } from '../valueLimits';

/** About 0.1 m on the ground. */
const COORDINATE_DECIMAL_COUNT = 6;

/** One reading with the position at that time, at the precision of the log. */
export type Measurement = Omit<LogSample, 'id'>;

function roundAndClamp(value: number, maxMagnitude: number): number {
  return roundToDecimals(clampNumber(value, -maxMagnitude, maxMagnitude), 1);
}

export function createMeasurement(
  timeMs: number,
  { pitchDeg, rollDeg }: TiltAngles,
  { fix, elevation, heading }: Pick<PositionState, 'fix' | 'elevation' | 'heading'>,
): Measurement {
  return {
    timeMs,
    pitchDeg: roundAndClamp(pitchDeg, MAX_PITCH_DEG),
    rollDeg: roundAndClamp(rollDeg, MAX_ROLL_DEG),
    gradePct: roundToDecimals(computeGradePct(pitchDeg), 1),
    lat: fix && roundToDecimals(fix.lat, COORDINATE_DECIMAL_COUNT),
    lon: fix && roundToDecimals(fix.lon, COORDINATE_DECIMAL_COUNT),
    elevationM: elevation && roundAndClamp(elevation.elevationM, MAX_ELEVATION_M),
    headingDeg: heading && roundToDecimals(heading.headingDeg, 1) % 360,
  };
}
