import { BUILT_IN_SOUND_IDS } from '../../../src/services/AlarmPlayer';
import {
  measureAlarmBandShare,
  measurePeakDbfs,
  measureRmsDbfs,
  measureSeamDbfs,
} from './soundMeasurements';
import { SOUND_PATTERNS } from './soundPatterns';
import { SAMPLE_RATE_HZ, synthesizeSound } from './synthesizeSound';
import { readSoundAsset } from './wavFile';

function createSine(frequencyHz: number) {
  return Array.from({ length: SAMPLE_RATE_HZ / 10 }, (_, index) =>
    Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ),
  );
}

describe('sound measurements', () => {
  it('measures a full-scale sine at −3 dBFS', () => {
    expect(measureRmsDbfs(createSine(2000))).toBeCloseTo(-3.01, 2);
  });

  it.each([
    [500, 0],
    [2000, 1],
    [6000, 0],
  ])('gives a %d Hz sine a band share of %d', (frequencyHz, expectedShare) => {
    expect(measureAlarmBandShare(createSine(frequencyHz))).toBeCloseTo(expectedShare, 2);
  });

  it('measures the loop point of a sine without fades at full scale', () => {
    expect(measureSeamDbfs(createSine(2000))).toBeCloseTo(0, 1);
  });
});

describe.each(BUILT_IN_SOUND_IDS)('the %s sound asset', (soundId) => {
  const samples = readSoundAsset(soundId);

  it('matches its pattern to within 16-bit rounding', () => {
    const differences = synthesizeSound(SOUND_PATTERNS[soundId]).map(
      (sample, index) => sample - (samples[index] ?? NaN),
    );
    expect(measurePeakDbfs(differences)).toBeLessThan(-90);
  });

  it('is louder than −6.5 dBFS, gaps included', () => {
    expect(measureRmsDbfs(samples)).toBeGreaterThan(-6.5);
  });

  it('does not clip', () => {
    expect(measurePeakDbfs(samples)).toBeLessThan(-0.9);
  });

  it('has over 95% of its energy at 1–4 kHz', () => {
    expect(measureAlarmBandShare(samples)).toBeGreaterThan(0.95);
  });

  it('fades through the loop point', () => {
    expect(measureSeamDbfs(samples)).toBeLessThan(-30);
  });
});
