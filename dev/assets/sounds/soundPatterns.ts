import type { BuiltInSoundId } from '../../../src/services/AlarmPlayer';

export interface Tone {
  /** The pitch moves linearly through two or more evenly spaced values. */
  frequenciesHz: readonly number[];
  durationMs: number;
  /** Silence after the tone. */
  gapMs: number;
}

function repeatItems<Item>(count: number, items: readonly Item[]): Item[] {
  return Array.from({ length: count }, () => items).flat();
}

/** One loop of each sound. Pitches lie in 1–4 kHz, above most engine and tyre noise. */
export const SOUND_PATTERNS: Record<BuiltInSoundId, readonly Tone[]> = {
  pulse: repeatItems(6, [{ frequenciesHz: [2500, 2500], durationMs: 170, gapMs: 80 }]),
  twoTone: repeatItems(2, [
    { frequenciesHz: [1560, 1560], durationMs: 400, gapMs: 0 },
    { frequenciesHz: [1170, 1170], durationMs: 400, gapMs: 0 },
  ]),
  siren: [{ frequenciesHz: [1100, 2300, 2800, 2300, 1100], durationMs: 1600, gapMs: 0 }],
  whoop: repeatItems(3, [{ frequenciesHz: [1100, 1800, 3600], durationMs: 420, gapMs: 100 }]),
  triple: repeatItems(2, [
    ...repeatItems(2, [{ frequenciesHz: [3300, 3300], durationMs: 120, gapMs: 40 }]),
    { frequenciesHz: [3300, 3300], durationMs: 120, gapMs: 260 },
  ]),
  buzzer: repeatItems(2, [
    { frequenciesHz: repeatItems(30, [1400, 2100]), durationMs: 700, gapMs: 180 },
  ]),
};
