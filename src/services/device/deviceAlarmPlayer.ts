import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import buzzer from '../../../assets/sounds/buzzer.wav';
import pulse from '../../../assets/sounds/pulse.wav';
import siren from '../../../assets/sounds/siren.wav';
import triple from '../../../assets/sounds/triple.wav';
import twoTone from '../../../assets/sounds/twoTone.wav';
import whoop from '../../../assets/sounds/whoop.wav';
import type { AlarmPlayer, BuiltInSoundId, SoundSource } from '../AlarmPlayer';
import { createLoopingSound, releasePlayer } from './deviceLoopingSound';

const SOUND_ASSETS: Record<BuiltInSoundId, number> = {
  pulse,
  twoTone,
  siren,
  whoop,
  triple,
  buzzer,
};

const LOAD_TIMEOUT_MS = 5000;

function loadSource(player: AudioPlayer, source: SoundSource): Promise<void> {
  return new Promise((resolve, reject) => {
    function finishLoading(failureReason: string | null): void {
      clearTimeout(timerId);
      subscription.remove();
      if (failureReason === null) resolve();
      else reject(new Error(`Cannot load source ${JSON.stringify(source)}: ${failureReason}`));
    }

    // After the JavaScript thread was blocked, this timer can run before the queued status event.
    const timerId = setTimeout(
      () => finishLoading(player.isLoaded ? null : `timeout after ${LOAD_TIMEOUT_MS} ms`),
      LOAD_TIMEOUT_MS,
    );
    // Only one event carries a load error, so the listener must exist before `replace`.
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) finishLoading(status.error);
      else if (status.didJustFinish) finishLoading('no audio frames');
      else if (status.isLoaded) finishLoading(null);
    });
    try {
      player.replace('uri' in source ? source : SOUND_ASSETS[source.soundId]);
    } catch (error) {
      finishLoading(String(error));
    }
  });
}

export function createDeviceAlarmPlayer(): AlarmPlayer {
  let isAudioModeRequested = false;

  /** A sound can still be audible without the mode, so a failure is left for the next load to retry. */
  function requestAudioMode(): void {
    if (isAudioModeRequested) return;
    isAudioModeRequested = true;
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' }).catch(() => {
      isAudioModeRequested = false;
    });
  }

  return {
    async loadSound(source, onPlaybackFailure) {
      requestAudioMode();
      const player = createAudioPlayer();
      try {
        await loadSource(player, source);
      } catch (error) {
        releasePlayer(player);
        throw error;
      }
      return createLoopingSound(player, onPlaybackFailure);
    },
  };
}
