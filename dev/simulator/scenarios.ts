import type { Scenario } from './simulatorControls';

function computeWave(timeSec: number, periodSec: number, phaseRad = 0): number {
  return Math.sin((2 * Math.PI * timeSec) / periodSec + phaseRad);
}

/** Rises smoothly from 0 to 1 and returns, once in each period. */
function computePulse(timeSec: number, periodSec: number): number {
  return computeWave(timeSec, 2 * periodSec) ** 2;
}

/** Reaches the default warning limits now and then, but never a danger limit. */
export const computeTrailPose: Scenario = (timeSec) => ({
  rollDeg:
    14 * computeWave(timeSec, 31, 0.5) +
    7 * computeWave(timeSec, 8.3) +
    1.2 * computeWave(timeSec, 2.1),
  pitchDeg:
    17 * computeWave(timeSec, 43, 0.9) +
    8 * computeWave(timeSec, 11.7) +
    1.2 * computeWave(timeSec, 2.7),
  headingDeg: 247 + 75 * computeWave(timeSec, 140) + 30 * computeWave(timeSec, 37),
  speedMps: 3 + 1.2 * computeWave(timeSec, 23),
});

export const SCENARIOS: { label: string; hint: string; scenario: Scenario }[] = [
  { label: 'Trail', hint: 'Rolling ground, now and then a warning', scenario: computeTrailPose },
  {
    label: 'Side slope',
    hint: 'Leans past the danger limit and back',
    scenario: (timeSec) => ({
      rollDeg: 34 * computePulse(timeSec, 16),
      pitchDeg: 4 * computeWave(timeSec, 7),
      headingDeg: 247,
      speedMps: 1.5,
    }),
  },
  {
    label: 'Steep ledge',
    hint: 'Climbs, then drops, past the danger limits',
    scenario: (timeSec) => ({
      rollDeg: 5 * computeWave(timeSec, 5),
      pitchDeg: 37 * computeWave(timeSec, 28),
      headingDeg: 247,
      speedMps: 0.8,
    }),
  },
  {
    label: 'Flat bends',
    hint: 'Brakes and corners on level ground: compare the modes',
    scenario: (timeSec) => ({
      rollDeg: 0,
      pitchDeg: 0,
      headingDeg: 247 + 45 * computeWave(timeSec, 18),
      speedMps: 3 + 12 * computePulse(timeSec, 14),
    }),
  },
];
