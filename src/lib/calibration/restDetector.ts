import type { TiltAngles } from '../tilt/tiltState';

const REST_TOLERANCE_DEG = 3;
const REST_DURATION_MS = 500;

/** Takes every reading, and returns whether the phone is at rest. */
type DetectRest = (reading: TiltAngles, nowMs: number) => boolean;

export function createRestDetector(): DetectRest {
  let restStart: { reading: TiltAngles; timeMs: number } | null = null;
  return (reading, nowMs) => {
    if (restStart === null || computeChangeDeg(restStart.reading, reading) > REST_TOLERANCE_DEG) {
      restStart = { reading, timeMs: nowMs };
    }
    return nowMs - restStart.timeMs >= REST_DURATION_MS;
  };
}

function computeChangeDeg(start: TiltAngles, end: TiltAngles): number {
  return Math.hypot(end.pitchDeg - start.pitchDeg, end.rollDeg - start.rollDeg);
}
