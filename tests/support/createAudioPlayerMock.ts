import type { AudioStatus } from 'expo-audio';

import { createEmitter } from '../../dev/fakes/createEmitter';

/** The parts of an expo-audio player that the adapter uses. */
export function createAudioPlayerMock() {
  const statusEvents = createEmitter<Partial<AudioStatus>>();
  const teardownCalls: string[] = [];
  const player = {
    teardownCalls,
    isLoaded: false,
    playing: false,
    loop: false,
    muted: false,
    volume: 1,
    replace: jest.fn(),
    seekTo: jest.fn(() => Promise.resolve()),
    play: jest.fn(() => {
      player.playing = true;
    }),
    pause() {
      teardownCalls.push('pause');
      player.playing = false;
    },
    remove: () => teardownCalls.push('remove'),
    release: () => teardownCalls.push('release'),
    addListener: (_eventName: string, listener: (status: Partial<AudioStatus>) => void) => ({
      remove: statusEvents.subscribe(listener),
    }),
    emitStatus: (status: Partial<AudioStatus>) =>
      statusEvents.emit({
        isLoaded: false,
        playing: false,
        didJustFinish: false,
        error: null,
        ...status,
      }),
    getListenerCount: statusEvents.getListenerCount,
  };
  return player;
}
