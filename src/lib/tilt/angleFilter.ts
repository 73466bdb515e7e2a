import { interpolateAngleDeg, wrapSignedDeg } from '../../utils/math';
import type { Settings } from '../settings/settingsSchema';
import { TILT_STEP_MS } from './tiltState';

/** This many spikes in a row are a real movement, and the last of them is accepted. */
const SPIKE_COUNT_TO_ACCEPT = 3;

type AngleFilterSettings = Pick<Settings, 'sensitivity' | 'spikeReduction' | 'spikeThresholdDeg'>;

/** Spike reduction and smoothing for one axis. */
export interface AngleFilterState {
  /** The newest angle that was not dropped as a spike. */
  acceptedDeg: number;
  consecutiveSpikeCount: number;
  smoothedDeg: number;
}

function computeSmoothingFactor(sensitivity: number): number {
  return 0.05 + 0.09 * (sensitivity - 1);
}

/** Returns how far the smoothed angle trails an angle that changes at a constant rate. */
export function computeSmoothingLagSec(sensitivity: number): number {
  const smoothingFactor = computeSmoothingFactor(sensitivity);
  return ((TILT_STEP_MS / 1000) * (1 - smoothingFactor)) / smoothingFactor;
}

/**
 * Advances the filter by `stepCount` steps of `TILT_STEP_MS`, each with `angleDeg` as its input.
 * A `state` of null starts the filter at `angleDeg`.
 */
export function advanceAngleFilter(
  state: AngleFilterState | null,
  angleDeg: number,
  stepCount: number,
  settings: AngleFilterSettings,
): AngleFilterState {
  if (state === null) {
    return { acceptedDeg: angleDeg, consecutiveSpikeCount: 0, smoothedDeg: angleDeg };
  }
  const thresholdDeg = settings.spikeReduction ? settings.spikeThresholdDeg : Infinity;
  const smoothingFactor = computeSmoothingFactor(settings.sensitivity);
  let { acceptedDeg, consecutiveSpikeCount, smoothedDeg } = state;
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
    const isSpike = Math.abs(wrapSignedDeg(angleDeg - acceptedDeg)) > thresholdDeg;
    // Accepting a spike does not reset the count, so a fast rollover is delayed only once.
    consecutiveSpikeCount = isSpike ? consecutiveSpikeCount + 1 : 0;
    if (!isSpike || consecutiveSpikeCount >= SPIKE_COUNT_TO_ACCEPT) acceptedDeg = angleDeg;
    smoothedDeg = smoothAngle(smoothedDeg, acceptedDeg, smoothingFactor);
  }
  return { acceptedDeg, consecutiveSpikeCount, smoothedDeg };
}

function smoothAngle(smoothedDeg: number, angleDeg: number, smoothingFactor: number): number {
  return wrapSignedDeg(interpolateAngleDeg(smoothedDeg, angleDeg, smoothingFactor));
}
