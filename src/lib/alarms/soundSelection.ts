import { BUILT_IN_SOUNDS } from '../../constants/alarmSounds';
import {
  BUILT_IN_SOUND_IDS,
  type BuiltInSoundId,
  type SoundSource,
} from '../../services/AlarmPlayer';
import type { FileStorage } from '../../services/FileStorage';
import { DEFAULT_SOUND_ID, type AlarmSettings } from './alarmSettings';

/** Returns null if the selected sound is a file that no longer exists. */
export function findSelectedSource(
  { soundId, customSoundUri }: AlarmSettings,
  fileStorage: FileStorage,
): SoundSource | null {
  if (soundId !== 'custom') return { soundId };
  const uri = customSoundUri === null ? null : fileStorage.getStoredFileUri(customSoundUri);
  return uri === null ? null : { uri };
}

/** The first built-in sound backs up every other sound, and the second backs up the first. */
export function getFallbackSoundId({ soundId }: AlarmSettings): BuiltInSoundId {
  return soundId === DEFAULT_SOUND_ID ? BUILT_IN_SOUND_IDS[1] : DEFAULT_SOUND_ID;
}

export function getCustomSoundLabel({ customSoundName }: AlarmSettings): string {
  return customSoundName ?? 'Your mp3';
}

export function getSelectedSoundLabel(settings: AlarmSettings): string {
  const { soundId } = settings;
  return soundId === 'custom' ? getCustomSoundLabel(settings) : BUILT_IN_SOUNDS[soundId].label;
}

export function hasSameSound(first: AlarmSettings, second: AlarmSettings): boolean {
  return first.soundId === second.soundId && first.customSoundUri === second.customSoundUri;
}
