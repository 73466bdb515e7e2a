/** In the order that the Alarms screen lists them. The first is the default and the fallback. */
export const BUILT_IN_SOUND_IDS = [
  'pulse',
  'twoTone',
  'siren',
  'whoop',
  'triple',
  'buzzer',
] as const;

export type BuiltInSoundId = (typeof BUILT_IN_SOUND_IDS)[number];

export type SoundSource = { soundId: BuiltInSoundId } | { uri: string };

/** A loaded sound. Repeating `startLoop` or `stopLoop` has no effect. */
export interface LoopingSound {
  /** Plays from the beginning until `stopLoop`, and restarts after an audio interruption. */
  startLoop: () => void;
  stopLoop: () => void;
  /** Stops the sound and frees its player. No method may be called afterwards. */
  dispose: () => void;
}

/** Plays through the silent switch, at the media volume, with other apps' audio ducked. */
export interface AlarmPlayer {
  /**
   * Rejects if `source` is corrupt, is missing or does not load in time. `onPlaybackFailure` is
   * called if the loaded sound later reports an error or cannot be started.
   */
  loadSound: (source: SoundSource, onPlaybackFailure?: () => void) => Promise<LoopingSound>;
}
