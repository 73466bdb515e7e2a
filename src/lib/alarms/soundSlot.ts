import type { AlarmPlayer, LoopingSound, SoundSource } from '../../services/AlarmPlayer';

type SlotState =
  { status: 'empty' | 'loading' | 'failed' } | { status: 'ready'; sound: LoopingSound };

type SlotStatus = SlotState['status'];

/** Holds at most one sound, and tracks whether it can be played. */
interface SoundSlot {
  getStatus: () => SlotStatus;
  /** Replaces the sound. A null `source` is a missing file, which fails at once. */
  loadSound: (source: SoundSource | null) => void;
  /** Has no effect unless the status is `ready`. */
  setIsPlaying: (isPlaying: boolean) => void;
  unloadSound: () => void;
}

/** `onSettled` is called whenever the status becomes `ready` or `failed`. */
export function createSoundSlot(alarmPlayer: AlarmPlayer, onSettled: () => void): SoundSlot {
  let state: SlotState = { status: 'empty' };

  function replaceState(nextState: SlotState): void {
    if (state.status === 'ready') state.sound.dispose();
    state = nextState;
    if (state.status === 'ready' || state.status === 'failed') onSettled();
  }

  function markFailed(): void {
    replaceState({ status: 'failed' });
  }

  async function loadSource(source: SoundSource): Promise<void> {
    const loadingState: SlotState = { status: 'loading' };
    replaceState(loadingState);
    const sound = await alarmPlayer.loadSound(source, markFailed).catch(() => null);
    const isSuperseded = state !== loadingState;
    if (isSuperseded) sound?.dispose();
    else if (sound === null) markFailed();
    else replaceState({ status: 'ready', sound });
  }

  return {
    getStatus: () => state.status,
    loadSound(source) {
      if (source === null) markFailed();
      else void loadSource(source);
    },
    setIsPlaying(isPlaying) {
      if (state.status !== 'ready') return;
      if (isPlaying) state.sound.startLoop();
      else state.sound.stopLoop();
    },
    unloadSound: () => replaceState({ status: 'empty' }),
  };
}
