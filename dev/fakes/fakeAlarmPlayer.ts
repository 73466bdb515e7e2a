import type { AlarmPlayer, BuiltInSoundId, SoundSource } from '../../src/services/AlarmPlayer';
import type { FakeFileStorage } from './fakeFileStorage';

const MP3_SIGNATURE = 'ID3';

interface FakeSound {
  source: SoundSource;
  isPlaying: boolean;
  onPlaybackFailure?: () => void;
}

export interface FakeAlarmPlayer extends AlarmPlayer {
  /** Built-in sounds that fail to load. A file fails unless it came from `createMp3Bytes`. */
  failingSoundIds: readonly BuiltInSoundId[];
  /** Keeps new loads pending until the returned function is called. */
  suspendLoading: () => () => void;
  /** Reports a playback failure for every sound that is playing. */
  failPlayback: () => void;
  getLoadedSources: () => SoundSource[];
  getPlayingSources: () => SoundSource[];
}

/** Returns the contents of a file that the fake player can load. */
export function createMp3Bytes(content: string): Uint8Array<ArrayBuffer> {
  return new TextEncoder().encode(MP3_SIGNATURE + content);
}

export function createFakeAlarmPlayer(fileStorage: FakeFileStorage): FakeAlarmPlayer {
  const sounds = new Set<FakeSound>();
  let loadSuspension = Promise.resolve();

  function canLoadSource(source: SoundSource): boolean {
    if ('soundId' in source) return !fake.failingSoundIds.includes(source.soundId);
    const signatureBytes = fileStorage.files.get(source.uri)?.subarray(0, MP3_SIGNATURE.length);
    return new TextDecoder().decode(signatureBytes) === MP3_SIGNATURE;
  }

  function getPlayingSounds(): FakeSound[] {
    return [...sounds].filter(({ isPlaying }) => isPlaying);
  }

  const fake: FakeAlarmPlayer = {
    failingSoundIds: [],
    async loadSound(source, onPlaybackFailure) {
      await loadSuspension;
      if (!canLoadSource(source)) throw new Error(`Cannot load source ${JSON.stringify(source)}.`);
      const sound: FakeSound = { source, isPlaying: false, onPlaybackFailure };
      sounds.add(sound);
      return {
        startLoop() {
          sound.isPlaying = true;
        },
        stopLoop() {
          sound.isPlaying = false;
        },
        dispose: () => void sounds.delete(sound),
      };
    },
    suspendLoading() {
      let resumeLoading: () => void;
      loadSuspension = new Promise((resolve) => {
        resumeLoading = resolve;
      });
      return () => resumeLoading();
    },
    failPlayback() {
      for (const sound of getPlayingSounds()) sound.onPlaybackFailure?.();
    },
    getLoadedSources: () => [...sounds].map(({ source }) => source),
    getPlayingSources: () => getPlayingSounds().map(({ source }) => source),
  };
  return fake;
}
