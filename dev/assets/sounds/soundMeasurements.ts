import { SAMPLE_RATE_HZ } from './synthesizeSound';

const ALARM_BAND_HZ = { low: 1000, high: 4000 };
/** Gives the band-pass filter edges that are about 300 Hz wide. */
const FILTER_HALF_LENGTH = 120;
/** Half a millisecond. */
const SEAM_SAMPLE_COUNT = SAMPLE_RATE_HZ / 2000;

function computeEnergy(samples: readonly number[]): number {
  return samples.reduce((sum, sample) => sum + sample * sample, 0);
}

function toDecibels(amplitude: number): number {
  return 20 * Math.log10(amplitude);
}

export function measureRmsDbfs(samples: readonly number[]): number {
  return toDecibels(Math.sqrt(computeEnergy(samples) / samples.length));
}

export function measurePeakDbfs(samples: readonly number[]): number {
  return toDecibels(samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0));
}

/** Returns the peak level around the loop point. A player that leaves a gap there clicks this loud. */
export function measureSeamDbfs(samples: readonly number[]): number {
  return measurePeakDbfs([
    ...samples.slice(-SEAM_SAMPLE_COUNT),
    ...samples.slice(0, SEAM_SAMPLE_COUNT),
  ]);
}

function computeLowPassTap(cutoffHz: number, offset: number): number {
  const cutoffRad = (2 * Math.PI * cutoffHz) / SAMPLE_RATE_HZ;
  return offset === 0 ? cutoffRad / Math.PI : Math.sin(cutoffRad * offset) / (Math.PI * offset);
}

/** A Hann-windowed sinc filter that passes `ALARM_BAND_HZ`. */
function createBandPassTaps(): number[] {
  return Array.from({ length: 2 * FILTER_HALF_LENGTH + 1 }, (_, index) => {
    const offset = index - FILTER_HALF_LENGTH;
    const windowGain = (1 + Math.cos((Math.PI * offset) / FILTER_HALF_LENGTH)) / 2;
    const { low, high } = ALARM_BAND_HZ;
    return windowGain * (computeLowPassTap(high, offset) - computeLowPassTap(low, offset));
  });
}

/** Returns the fraction of the energy of `samples` that lies at 1–4 kHz. */
export function measureAlarmBandShare(samples: readonly number[]): number {
  const taps = createBandPassTaps();
  const filteredSamples = samples.map((_, index) =>
    taps.reduce((sum, tap, tapIndex) => sum + tap * (samples.at(index - tapIndex) ?? 0), 0),
  );
  return computeEnergy(filteredSamples) / computeEnergy(samples);
}
