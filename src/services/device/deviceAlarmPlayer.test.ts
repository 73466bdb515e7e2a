import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

import { createAudioPlayerMock } from '../../../tests/support/createAudioPlayerMock';
import { createDeviceAlarmPlayer } from './deviceAlarmPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const FILE_SOURCE = { uri: 'file:///documents/alarm-sound-1.mp3' };

const STATUS_EVENTS =
  Platform.OS === 'ios'
    ? {
        loading: { playbackState: 'unknown' },
        ready: { playbackState: 'readyToPlay', isLoaded: true },
        failed: { playbackState: 'readyToPlay', error: 'Cannot Open' },
      }
    : {
        loading: { playbackState: 'buffering', isBuffering: true },
        ready: { playbackState: 'ready', isLoaded: true },
        failed: { playbackState: 'idle', error: 'Source error' },
      };

let player = createAudioPlayerMock();

beforeEach(() => {
  jest.useFakeTimers();
  player = createAudioPlayerMock();
  jest.mocked(createAudioPlayer).mockReturnValue(player as unknown as AudioPlayer);
  jest.mocked(setAudioModeAsync).mockReset().mockResolvedValue();
});

function loadReadySound(onPlaybackFailure = jest.fn(), alarmPlayer = createDeviceAlarmPlayer()) {
  const loading = alarmPlayer.loadSound(FILE_SOURCE, onPlaybackFailure);
  player.emitStatus(STATUS_EVENTS.loading);
  player.emitStatus(STATUS_EVENTS.ready);
  return loading;
}

function throwSessionError() {
  throw new Error('Session activation failed');
}

describe('loadSound', () => {
  it('requests playback in silent mode together with ducking', async () => {
    await loadReadySound();
    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      interruptionMode: 'duckOthers',
    });
  });

  it('repeats the audio mode request only until it succeeds', async () => {
    jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error('setCategory failed'));
    const alarmPlayer = createDeviceAlarmPlayer();
    for (let loadIndex = 0; loadIndex < 3; loadIndex += 1)
      await loadReadySound(jest.fn(), alarmPlayer);
    expect(setAudioModeAsync).toHaveBeenCalledTimes(2);
  });

  it('rejects a corrupt file whose only error event arrives during replace', async () => {
    player.replace.mockImplementation(() => player.emitStatus(STATUS_EVENTS.failed));
    await expect(createDeviceAlarmPlayer().loadSound(FILE_SOURCE)).rejects.toThrow(
      STATUS_EVENTS.failed.error,
    );
  });

  it('rejects a file that ends before it is played', async () => {
    const loading = createDeviceAlarmPlayer().loadSound(FILE_SOURCE);
    player.emitStatus({ playbackState: 'ended', isLoaded: true, didJustFinish: true });
    await expect(loading).rejects.toThrow('no audio frames');
  });

  it('rejects a file that has not loaded after five seconds', async () => {
    const loading = createDeviceAlarmPlayer().loadSound(FILE_SOURCE);
    player.emitStatus(STATUS_EVENTS.loading);
    jest.advanceTimersByTime(5000);
    await expect(loading).rejects.toThrow('timeout after 5000 ms');
  });

  it('accepts a loaded file whose status event is later than the timeout', async () => {
    const loading = createDeviceAlarmPlayer().loadSound(FILE_SOURCE);
    player.isLoaded = true;
    jest.advanceTimersByTime(5000);
    await expect(loading).resolves.toHaveProperty('startLoop');
  });

  it('releases the player when replace throws', async () => {
    player.replace.mockImplementation(() => {
      throw new Error('Invalid URL');
    });
    await expect(createDeviceAlarmPlayer().loadSound(FILE_SOURCE)).rejects.toThrow('Invalid URL');
    expect(player.teardownCalls).toContain('release');
  });
});

describe('a started sound', () => {
  it('loops unmuted at full volume', async () => {
    (await loadReadySound()).startLoop();
    expect(player).toMatchObject({ playing: true, loop: true, muted: false, volume: 1 });
  });

  it('restarts after each loss of audio focus or output', async () => {
    const onPlaybackFailure = jest.fn();
    (await loadReadySound(onPlaybackFailure)).startLoop();
    for (let lossIndex = 0; lossIndex < 10; lossIndex += 1) {
      player.playing = false;
      jest.advanceTimersByTime(500);
      expect(player.playing).toBe(true);
    }
    expect(onPlaybackFailure).not.toHaveBeenCalled();
  });

  it('restores the volume that an interruption halved', async () => {
    (await loadReadySound()).startLoop();
    player.volume = 0.5;
    jest.advanceTimersByTime(250);
    expect(player.volume).toBe(1);
  });

  it('retries when session activation throws', async () => {
    player.play.mockImplementationOnce(throwSessionError);
    (await loadReadySound()).startLoop();
    jest.advanceTimersByTime(250);
    expect(player.playing).toBe(true);
  });

  it('reports a failure after 1.5 s without playback', async () => {
    const onPlaybackFailure = jest.fn();
    player.play.mockImplementation(throwSessionError);
    (await loadReadySound(onPlaybackFailure)).startLoop();
    jest.advanceTimersByTime(1500);
    expect(onPlaybackFailure).toHaveBeenCalledTimes(1);
  });

  it('reports the error event of a partly corrupt file', async () => {
    const onPlaybackFailure = jest.fn();
    (await loadReadySound(onPlaybackFailure)).startLoop();
    player.emitStatus(STATUS_EVENTS.failed);
    expect(onPlaybackFailure).toHaveBeenCalledTimes(1);
  });
});

describe('a stopped sound', () => {
  beforeEach(async () => {
    const sound = await loadReadySound();
    sound.startLoop();
    sound.stopLoop();
  });

  it('is not restarted', () => {
    jest.advanceTimersByTime(5000);
    expect(player.playing).toBe(false);
  });

  it('is rewound for the next alarm', () => {
    expect(player.seekTo).toHaveBeenCalledWith(0);
  });

  it('stays silent when expo-audio resumes it on return to the foreground', () => {
    player.playing = true;
    player.emitStatus({ ...STATUS_EVENTS.ready, playing: true });
    expect(player).toMatchObject({ playing: false, muted: true });
  });
});

describe('a disposed sound', () => {
  beforeEach(async () => {
    const sound = await loadReadySound();
    sound.startLoop();
    sound.dispose();
  });

  it('has its player paused, removed and released, in that order', () => {
    expect(player.teardownCalls).toEqual(['pause', 'remove', 'release']);
  });

  it('leaves no timer or listener', () => {
    expect([jest.getTimerCount(), player.getListenerCount()]).toEqual([0, 0]);
  });
});
