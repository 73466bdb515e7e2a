import type { TiltAngles } from '../tilt/tiltState';

const REST_TOLERANCE_DEG = 3;
const REST_DURATION_MS = 500;
/** Beyond this roll, the phone is nearer to the next screen orientation than to its own. */
const MAX_REST_ROLL_DEG = 45;

/** Takes every reading, and returns whether the phone is at rest and not turned in its cradle. */
type DetectRest = (reading: TiltAngles, nowMs: number) => boolean;

export function createRestDetector(): DetectRest {
  let restStart: { reading: TiltAngles; timeMs: number } | null = null;
  return (reading, nowMs) => {
    if (restStart === null || computeChangeDeg(restStart.reading, reading) > REST_TOLERANCE_DEG) {
      restStart = { reading, timeMs: nowMs };
    }
    const isSteady = nowMs - restStart.timeMs >= REST_DURATION_MS;
    return isSteady && Math.abs(reading.rollDeg) <= MAX_REST_ROLL_DEG;
  };
}

function computeChangeDeg(start: TiltAngles, end: TiltAngles): number {
  return Math.hypot(end.pitchDeg - start.pitchDeg, end.rollDeg - start.rollDeg);
}
