import { BUILT_IN_SOUND_IDS, type BuiltInSoundId } from '../../src/services/AlarmPlayer';
import { printTable } from '../bench/printTable';
import {
  measureAlarmBandShare,
  measurePeakDbfs,
  measureRmsDbfs,
  measureSeamDbfs,
} from './sounds/soundMeasurements';
import { SOUND_PATTERNS } from './sounds/soundPatterns';
import { SAMPLE_RATE_HZ, synthesizeSound } from './sounds/synthesizeSound';
import { readSoundAsset, writeSoundAsset } from './sounds/wavFile';

function formatMeasurementRow(soundId: BuiltInSoundId): string[] {
  const samples = readSoundAsset(soundId);
  return [
    soundId,
    (samples.length / SAMPLE_RATE_HZ).toFixed(2),
    measurePeakDbfs(samples).toFixed(1),
    measureRmsDbfs(samples).toFixed(1),
    (100 * measureAlarmBandShare(samples)).toFixed(1),
    measureSeamDbfs(samples).toFixed(1),
  ];
}

for (const soundId of BUILT_IN_SOUND_IDS) {
  writeSoundAsset(soundId, synthesizeSound(SOUND_PATTERNS[soundId]));
}

printTable('Alarm sounds', [
  ['Sound', 'Loop (s)', 'Peak (dBFS)', 'RMS (dBFS)', 'At 1–4 kHz (%)', 'Loop point (dBFS)'],
  ...BUILT_IN_SOUND_IDS.map(formatMeasurementRow),
]);
