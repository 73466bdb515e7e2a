import { startAlarmHarness } from '../../../tests/support/startAlarmHarness';
import { BUILT_IN_SOUND_IDS } from '../../services/AlarmPlayer';
import { updateAlarmSettings } from './alarmSettingsUpdates';

const DANGER_ROLL = { rollDeg: 35 };
const SIREN = { soundId: 'siren' };
const PULSE = { soundId: 'pulse' };

function startSirenHarness() {
  return startAlarmHarness({ delaySec: 0, soundId: 'siren' });
}

describe('an alarm', () => {
  it('plays the selected sound without waiting for a load', async () => {
    const app = await startSirenHarness();
    app.emitReading(DANGER_ROLL);
    expect(app.alarmPlayer.getPlayingSources()).toEqual([SIREN]);
  });

  it('vibrates until it is muted', async () => {
    const app = await startSirenHarness();
    app.emitReading(DANGER_ROLL);
    expect(app.haptics.isVibrating).toBe(true);
    app.alarms.muteAlarm();
    expect(app.haptics.isVibrating).toBe(false);
  });

  it('plays the fallback until its own sound has loaded', async () => {
    const app = await startSirenHarness();
    const resumeLoading = app.alarmPlayer.suspendLoading();
    updateAlarmSettings(app.stores.settings, { soundId: 'whoop' });
    app.emitReading(DANGER_ROLL);
    expect(app.alarmPlayer.getPlayingSources()).toEqual([PULSE]);
    resumeLoading();
    await app.flushPromises();
    expect(app.alarmPlayer.getPlayingSources()).toEqual([{ soundId: 'whoop' }]);
  });

  it('plays only the last of several sounds selected during it', async () => {
    const app = await startSirenHarness();
    app.emitReading(DANGER_ROLL);
    for (const soundId of BUILT_IN_SOUND_IDS) updateAlarmSettings(app.stores.settings, { soundId });
    await app.flushPromises();
    expect(app.alarmPlayer.getPlayingSources()).toEqual([{ soundId: 'buzzer' }]);
  });
});

describe('a sound that fails', () => {
  it.each([
    ['siren', 'pulse', '“Siren” could not be played, so the alarm uses Pulse instead.'],
    ['pulse', 'twoTone', '“Pulse” could not be played, so the alarm uses Two-tone instead.'],
  ] as const)('falls back from %s to %s with a notice', async (soundId, fallbackId, message) => {
    const app = await startAlarmHarness({ delaySec: 0, soundId });
    app.emitReading(DANGER_ROLL);
    app.alarmPlayer.failPlayback();
    expect(app.alarmPlayer.getPlayingSources()).toEqual([{ soundId: fallbackId }]);
    expect(app.getNotices()).toMatchObject([{ message }]);
  });

  it('is loaded again for the next alarm', async () => {
    const app = await startSirenHarness();
    app.emitReading(DANGER_ROLL);
    app.alarmPlayer.failPlayback();
    app.emitReading({ rollDeg: 0 });
    app.emitReading(DANGER_ROLL);
    await app.flushPromises();
    expect(app.alarmPlayer.getPlayingSources()).toEqual([SIREN]);
  });
});

describe('when the fallback fails too', () => {
  async function startAlarmWithoutAudio() {
    const app = await startSirenHarness();
    app.alarmPlayer.failingSoundIds = BUILT_IN_SOUND_IDS;
    app.emitReading(DANGER_ROLL);
    app.alarmPlayer.failPlayback();
    app.alarmPlayer.failPlayback();
    return app;
  }

  it('an error notice says so', async () => {
    const app = await startAlarmWithoutAudio();
    expect(app.getNotices()).toMatchObject([{ tone: 'error', title: 'Alarm could not sound' }]);
  });

  it('the phone still vibrates', async () => {
    const app = await startAlarmWithoutAudio();
    expect(app.haptics.isVibrating).toBe(true);
  });

  it('loading is retried every second until the sound plays', async () => {
    const app = await startAlarmWithoutAudio();
    app.clock.advanceTime(1000);
    await app.flushPromises();
    app.alarmPlayer.failingSoundIds = [];
    app.clock.advanceTime(1000);
    await app.flushPromises();
    expect(app.alarmPlayer.getPlayingSources()).toEqual([SIREN]);
  });

  it('retries end with the alarm', async () => {
    const app = await startAlarmWithoutAudio();
    app.holdReading({ rollDeg: 0 }, 5000);
    await app.flushPromises();
    expect(app.clock.getTimerCount()).toBe(0);
  });
});

describe('a preview', () => {
  it('does not vibrate', async () => {
    const app = await startSirenHarness();
    app.alarms.startPreview();
    expect(app.haptics.isVibrating).toBe(false);
  });

  it('does not play the fallback while a newly selected sound loads', async () => {
    const app = await startSirenHarness();
    app.alarms.startPreview();
    updateAlarmSettings(app.stores.settings, { soundId: 'whoop' });
    expect(app.alarmPlayer.getPlayingSources()).toEqual([]);
  });

  it('is ended by an alarm, so that Mute silences everything', async () => {
    const app = await startSirenHarness();
    app.alarms.startPreview();
    app.emitReading(DANGER_ROLL);
    app.alarms.muteAlarm();
    expect(app.alarmPlayer.getPlayingSources()).toEqual([]);
  });

  it('is refused during an alarm', async () => {
    const app = await startSirenHarness();
    app.emitReading(DANGER_ROLL);
    app.alarms.startPreview();
    expect(app.stores.alarms.getState().isPreviewing).toBe(false);
  });

  it('does not stop an alarm when it is stopped', async () => {
    const app = await startSirenHarness();
    app.alarms.startPreview();
    app.emitReading(DANGER_ROLL);
    app.alarms.stopPreview();
    expect(app.alarmPlayer.getPlayingSources()).toEqual([SIREN]);
  });

  it('ends in the background', async () => {
    const app = await startSirenHarness();
    app.alarms.startPreview();
    app.lifecycle.setState('background');
    expect(app.alarmPlayer.getPlayingSources()).toEqual([]);
  });
});

describe('dispose', () => {
  it('leaves no player, vibration, timer or listener', async () => {
    const app = await startAlarmHarness();
    app.holdReading(DANGER_ROLL, 1000);
    app.emitReading({ rollDeg: 22, pitchDeg: 40 });
    updateAlarmSettings(app.stores.settings, { soundId: 'whoop' });
    app.dispose();
    await app.flushPromises();
    expect({
      sources: app.alarmPlayer.getLoadedSources(),
      isVibrating: app.haptics.isVibrating,
      timerCount: app.clock.getTimerCount(),
      listenerCount: app.lifecycle.getListenerCount(),
    }).toEqual({ sources: [], isVibrating: false, timerCount: 0, listenerCount: 0 });
  });
});
