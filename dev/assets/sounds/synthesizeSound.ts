import { scaleLinear } from 'd3-scale';

import type { Tone } from './soundPatterns';

export const SAMPLE_RATE_HZ = 24_000;

/** −1 dBFS leaves headroom for the phone's resampler. */
const PEAK_AMPLITUDE = 10 ** (-1 / 20);
/** Every tone starts and ends at zero, so neither a gap nor the loop point clicks. */
const FADE_DURATION_MS = 5;

function toSampleCount(durationMs: number): number {
  return Math.round((durationMs * SAMPLE_RATE_HZ) / 1000);
}

/** A sixth of the third harmonic flattens the crest: 1.4 dB louder than a sine of the same peak. */
function computeWaveform(phaseRad: number): number {
  return (Math.sin(phaseRad) + Math.sin(3 * phaseRad) / 6) / (Math.sqrt(3) / 2);
}

function computeFadeGain(sampleIndex: number, sampleCount: number): number {
  const edgeDistance = Math.min(sampleIndex, sampleCount - 1 - sampleIndex);
  const fadeFraction = Math.min(1, edgeDistance / toSampleCount(FADE_DURATION_MS));
  return (1 - Math.cos(Math.PI * fadeFraction)) / 2;
}

function synthesizeTone({ frequenciesHz, durationMs, gapMs }: Tone): number[] {
  const sampleCount = toSampleCount(durationMs);
  const interpolateFrequencyHz = scaleLinear([...frequenciesHz.keys()], frequenciesHz);
  const samples = new Array<number>(sampleCount + toSampleCount(gapMs)).fill(0);
  let phaseRad = 0;
  for (let index = 0; index < sampleCount; index += 1) {
    samples[index] =
      PEAK_AMPLITUDE * computeFadeGain(index, sampleCount) * computeWaveform(phaseRad);
    const frequencyHz = interpolateFrequencyHz((index / sampleCount) * (frequenciesHz.length - 1));
    phaseRad += (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
  }
  return samples;
}

/** Returns mono samples in [-1, 1] at `SAMPLE_RATE_HZ`. */
export function synthesizeSound(tones: readonly Tone[]): number[] {
  return tones.flatMap(synthesizeTone);
}
