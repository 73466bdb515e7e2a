import type { AudioPlayer } from 'expo-audio';

import type { LoopingSound } from '../AlarmPlayer';

/** iOS sends no event for an audio interruption, so playback is polled. */
const PLAYBACK_CHECK_INTERVAL_MS = 250;
/** 1.5 s of failed restarts. */
const MAX_RESTART_COUNT = 6;

/** `remove` alone leaves the sound playing and the native player allocated. */
export function releasePlayer(player: AudioPlayer): void {
  player.pause();
  player.remove();
  player.release();
}

function attemptPlayback(player: AudioPlayer): void {
  try {
    player.play();
  } catch {
    // iOS throws while it cannot activate the audio session. The next playback check retries.
  }
}

/** Takes ownership of a loaded `player`, and holds it in the requested state whatever the OS does. */
export function createLoopingSound(player: AudioPlayer, onFailure?: () => void): LoopingSound {
  let checkTimerId: ReturnType<typeof setInterval> | null = null;
  let restartCount = 0;

  function checkPlayback(): void {
    // An interruption halves the volume, and does not always restore it.
    player.volume = 1;
    if (player.playing) {
      restartCount = 0;
      return;
    }
    restartCount += 1;
    if (restartCount === MAX_RESTART_COUNT) onFailure?.();
    else attemptPlayback(player);
  }

  function stopPlaybackChecks(): void {
    if (checkTimerId !== null) clearInterval(checkTimerId);
    checkTimerId = null;
  }

  player.loop = true;
  player.muted = true;
  const subscription = player.addListener('playbackStatusUpdate', ({ error, playing }) => {
    if (error) onFailure?.();
    // expo-audio resumes a player on return to the foreground, even one that was stopped meanwhile.
    // A stopped player is muted, so nothing is heard before this event arrives.
    else if (playing && checkTimerId === null) player.pause();
  });

  return {
    startLoop() {
      if (checkTimerId !== null) return;
      checkTimerId = setInterval(checkPlayback, PLAYBACK_CHECK_INTERVAL_MS);
      restartCount = 0;
      player.muted = false;
      player.volume = 1;
      attemptPlayback(player);
    },
    stopLoop() {
      if (checkTimerId === null) return;
      stopPlaybackChecks();
      player.pause();
      player.muted = true;
      // After a failed seek the next loop starts part-way, which is still an alarm.
      player.seekTo(0).catch(() => undefined);
    },
    dispose() {
      stopPlaybackChecks();
      subscription.remove();
      releasePlayer(player);
    },
  };
}
