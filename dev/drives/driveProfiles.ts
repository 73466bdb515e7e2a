/** A smooth random signal that stays within `mean` ± `amplitude`. */
export interface WaveShape {
  mean?: number;
  amplitude: number;
  periodSec: number;
}

export interface DriveProfile {
  name: string;
  durationSec: number;
  /** Negative is reversing. */
  speedMps: WaveShape;
  /** The inverse of the turn radius. */
  curvaturePerM: WaveShape;
  pitchDeg: WaveShape;
  rollDeg: WaveShape;
  /** Amplitude of the body's rocking on its springs. */
  rockingDeg: number;
  /** Angle between the rear axle's travel and its heading, per g of sideways specific force. */
  slipDegPerG: number;
  /** Standard deviation of the vibration that the accelerometer reads while moving. */
  vibrationMps2: number;
  gpsOutage?: { startSec: number; endSec: number };
}

export const MOUNTAIN_PASS: DriveProfile = {
  name: 'mountain_pass',
  durationSec: 240,
  speedMps: { mean: 13, amplitude: 9, periodSec: 30 },
  curvaturePerM: { amplitude: 0.02, periodSec: 18 },
  pitchDeg: { amplitude: 9, periodSec: 50 },
  rollDeg: { amplitude: 5, periodSec: 20 },
  rockingDeg: 0.4,
  slipDegPerG: 4,
  vibrationMps2: 0.2,
};

export const WASHBOARD_TRACK: DriveProfile = {
  name: 'washboard_track',
  durationSec: 240,
  speedMps: { mean: 9, amplitude: 7, periodSec: 24 },
  curvaturePerM: { amplitude: 0.03, periodSec: 15 },
  pitchDeg: { amplitude: 15, periodSec: 35 },
  rollDeg: { amplitude: 12, periodSec: 16 },
  rockingDeg: 1.2,
  slipDegPerG: 8,
  vibrationMps2: 1.2,
  gpsOutage: { startSec: 130, endSec: 170 },
};

export const BOULDER_CRAWL: DriveProfile = {
  name: 'boulder_crawl',
  durationSec: 240,
  speedMps: { mean: 0.6, amplitude: 2, periodSec: 22 },
  curvaturePerM: { amplitude: 0.15, periodSec: 25 },
  pitchDeg: { amplitude: 35, periodSec: 28 },
  rollDeg: { amplitude: 35, periodSec: 19 },
  rockingDeg: 2.5,
  slipDegPerG: 5,
  vibrationMps2: 0.4,
  gpsOutage: { startSec: 90, endSec: 130 },
};

const SAND_TRAVERSE: DriveProfile = {
  name: 'sand_traverse',
  durationSec: 240,
  speedMps: { mean: 6, amplitude: 4, periodSec: 26 },
  curvaturePerM: { amplitude: 0.05, periodSec: 21 },
  pitchDeg: { amplitude: 25, periodSec: 24 },
  rollDeg: { mean: 8, amplitude: 22, periodSec: 33 },
  rockingDeg: 0.8,
  slipDegPerG: 18,
  vibrationMps2: 0.5,
};

const TRAILHEAD_SHUNTING: DriveProfile = {
  name: 'trailhead_shunting',
  durationSec: 240,
  speedMps: { mean: 0.5, amplitude: 4.5, periodSec: 18 },
  curvaturePerM: { amplitude: 0.17, periodSec: 14 },
  pitchDeg: { amplitude: 10, periodSec: 30 },
  rollDeg: { amplitude: 10, periodSec: 26 },
  rockingDeg: 0.8,
  slipDegPerG: 5,
  vibrationMps2: 0.3,
};

export const DRIVE_PROFILES: readonly DriveProfile[] = [
  MOUNTAIN_PASS,
  WASHBOARD_TRACK,
  BOULDER_CRAWL,
  SAND_TRAVERSE,
  TRAILHEAD_SHUNTING,
];
