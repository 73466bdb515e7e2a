import { computeAlarmLevel } from '../../src/lib/alarms/alarmLevel';
import type { SessionRecords } from '../../src/lib/logging/logTypes';
import { createMeasurement } from '../../src/lib/logging/recording/measurement';
import { createSessionBuffer } from '../../src/lib/logging/recording/sessionBuffer';
import { INITIAL_POSITION_STATE } from '../../src/lib/position/positionState';
import { DEFAULT_SETTINGS } from '../../src/lib/settings/settingsSchema';
import type { TiltAngles } from '../../src/lib/tilt/tiltState';
import type { Vector3 } from '../../src/services/types';
import { toRadians, wrapHeadingDeg } from '../../src/utils/math';
import { advancePosition, createLocationFix, START_POSITION } from '../simulator/environment';

/** The trail's obstacles repeat with this period. */
export const TRAIL_DURATION_SEC = 2890;

type Wave = [amplitude: number, periodSec: number];

const ROLL_WAVES: Wave[] = [
  [6.5, 610],
  [4, 173],
  [2, 47],
  [0.8, 9.3],
];
const PITCH_WAVES: Wave[] = [
  [7, 1130],
  [4, 311],
  [1.8, 61],
  [0.7, 7.1],
];
const HEADING_WAVES: Wave[] = [
  [58, 2150],
  [52, 690],
  [30, 233],
  [9, 59],
];
const SPEED_WAVES: Wave[] = [
  [0.7, 420],
  [0.4, 83],
];

/** At `peakSec` the vehicle has exactly these angles. */
const OBSTACLES = [
  { peakSec: 640, widthSec: 22, rollDeg: -21.8, pitchDeg: -6.2 },
  { peakSec: 1105, widthSec: 30, rollDeg: 4.5, pitchDeg: 27.4 },
  { peakSec: 1831, widthSec: 26, rollDeg: 31.2, pitchDeg: 16.8 },
  { peakSec: 2140, widthSec: 16, rollDeg: 22.6, pitchDeg: 3.1 },
  { peakSec: 2610, widthSec: 24, rollDeg: -7.3, pitchDeg: -26.1 },
];

export interface TrailRunOptions {
  id: string;
  startedAtMs: number;
  /** One reading is taken every second, from 0 up to this time exclusive. */
  durationSec: number;
  intervalSec?: number;
  hasGps?: boolean;
  /** Nothing is recorded in this period, as when the app is in the background. */
  gap?: { startSec: number; endSec: number };
}

function sumWaves(waves: Wave[], timeSec: number): number {
  return waves.reduce(
    (sum, [amplitude, periodSec]) =>
      sum + amplitude * Math.sin((2 * Math.PI * timeSec) / periodSec),
    0,
  );
}

function computeAngles(timeSec: number): TiltAngles {
  let rollDeg = sumWaves(ROLL_WAVES, timeSec);
  let pitchDeg = sumWaves(PITCH_WAVES, timeSec);
  for (const obstacle of OBSTACLES) {
    const offset = ((timeSec % TRAIL_DURATION_SEC) - obstacle.peakSec) / obstacle.widthSec;
    const weight = Math.exp(-(offset ** 2));
    rollDeg += weight * (obstacle.rollDeg - rollDeg);
    pitchDeg += weight * (obstacle.pitchDeg - pitchDeg);
  }
  return { rollDeg, pitchDeg };
}

/** Returns the velocity in m/s (north, west, up). */
function computeVelocity(timeSec: number, headingDeg: number, pitchDeg: number): Vector3 {
  const speedMps = 2.2 + sumWaves(SPEED_WAVES, timeSec);
  return [
    speedMps * Math.cos(toRadians(headingDeg)),
    -speedMps * Math.sin(toRadians(headingDeg)),
    speedMps * Math.tan(toRadians(pitchDeg)),
  ];
}

/** Records a synthetic drive along a winding trail, with the app's recorder and default limits. */
export function createTrailRun(options: TrailRunOptions): SessionRecords {
  const { id, startedAtMs, durationSec, intervalSec = 1, hasGps = true, gap } = options;
  const buffer = createSessionBuffer({
    id,
    startedAtMs,
    intervalSec,
    mode: 'fusion',
    driverSide: 'left',
  });
  let location = START_POSITION;

  for (let timeSec = 0; timeSec < durationSec; timeSec += 1) {
    const angles = computeAngles(timeSec);
    const headingDeg = wrapHeadingDeg(68 + sumWaves(HEADING_WAVES, timeSec));
    const velocity = computeVelocity(timeSec, headingDeg, angles.pitchDeg);
    location = advancePosition(location, velocity, 1);
    if (gap && timeSec >= gap.startSec && timeSec < gap.endSec) continue;

    const timeMs = startedAtMs + timeSec * 1000;
    const fix = createLocationFix(location, velocity, 4);
    const elevation = { elevationM: location.altitudeM, source: 'gps' } as const;
    const heading = { headingDeg, source: 'gps', north: 'true' } as const;
    if (hasGps) buffer.addFix(fix, timeMs);
    const position = hasGps ? { fix, elevation, heading } : INITIAL_POSITION_STATE;
    buffer.addMeasurement(createMeasurement(timeMs, angles, position), {
      roll: computeAlarmLevel(DEFAULT_SETTINGS.alarms, 'roll', angles.rollDeg),
      pitch: computeAlarmLevel(DEFAULT_SETTINGS.alarms, 'pitch', angles.pitchDeg),
    });
  }

  const records = buffer.getBatch();
  return {
    ...records,
    session: { ...records.session, endedAtMs: startedAtMs + durationSec * 1000 },
  };
}
