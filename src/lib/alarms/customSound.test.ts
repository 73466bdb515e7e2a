import { createMp3Bytes } from '../../../dev/fakes/fakeAlarmPlayer';
import { startAlarmHarness } from '../../../tests/support/startAlarmHarness';
import { updateAlarmSettings } from './alarmSettingsUpdates';

const CORRUPT_BYTES = new TextEncoder().encode('<html>Not found</html>');

async function startHarnessWithHorn() {
  const app = await startAlarmHarness({ delaySec: 0 });
  await app.importSound('Horn.mp3');
  await app.flushPromises();
  return app;
}

describe('importCustomSound', () => {
  it('keeps only a copy of the latest file', async () => {
    const app = await startHarnessWithHorn();
    await app.importSound('Bell.mp3');
    expect([...app.fileStorage.files]).toEqual([
      [`file:///documents/${app.getSettings().customSoundUri}`, createMp3Bytes('Bell.mp3')],
    ]);
  });

  it.each([
    ['HORN.MP3', '.mp3'],
    ['Voice memo.m4a', '.m4a'],
    ['Horn v1.2', '.mp3'],
    ['50% louder? #2 🚨.mp3', '.mp3'],
  ])('stores "%s" under a URI-safe name that ends in %s', async (name, extension) => {
    const app = await startAlarmHarness();
    await app.importSound(name);
    expect(app.getSettings().customSoundUri).toMatch(new RegExp(`^[a-z0-9-]+\\${extension}$`));
  });

  it('changes nothing when the pick is cancelled', async () => {
    const app = await startHarnessWithHorn();
    const previousSettings = app.getSettings();
    expect(await app.alarms.importCustomSound()).toBe('canceled');
    expect(app.getSettings()).toBe(previousSettings);
  });

  it.each([
    [50_000_000, 'imported', 1],
    [50_000_001, 'tooLarge', 0],
  ])(
    'gives a file of %d bytes the result %s',
    async (sizeBytes, expectedResult, expectedFileCount) => {
      const app = await startAlarmHarness();
      const uri = app.fileStorage.addTemporaryFile('Mix.mp3', createMp3Bytes('mix'));
      app.fileExchange.nextDocument = { uri, name: 'Mix.mp3', sizeBytes };
      expect(await app.alarms.importCustomSound()).toBe(expectedResult);
      expect(app.fileStorage.files.size).toBe(expectedFileCount);
    },
  );

  it('keeps the earlier file when storage is full', async () => {
    const app = await startHarnessWithHorn();
    app.fileStorage.isFull = true;
    expect(await app.importSound('Bell.mp3')).toBe('copyFailed');
    expect([...app.fileStorage.files.values()]).toEqual([createMp3Bytes('Horn.mp3')]);
  });

  it('keeps the earlier file when the new one is corrupt', async () => {
    const app = await startHarnessWithHorn();
    expect(await app.importSound('Bell.mp3', CORRUPT_BYTES)).toBe('unplayable');
    expect([...app.fileStorage.files.values()]).toEqual([createMp3Bytes('Horn.mp3')]);
  });

  it('clears the notice about a corrupt file when a playable one is picked', async () => {
    const app = await startAlarmHarness();
    await app.importSound('Bell.mp3', CORRUPT_BYTES);
    await app.importSound('Horn.mp3');
    expect(app.getNotices()).toEqual([]);
  });

  it('reports a picker that rejects', async () => {
    const app = await startAlarmHarness();
    jest.spyOn(app.fileExchange, 'pickDocument').mockRejectedValue(new Error('Failed to copy.'));
    expect(await app.alarms.importCustomSound()).toBe('pickFailed');
  });
});

describe('removeCustomSound', () => {
  it('deletes the file', async () => {
    const app = await startHarnessWithHorn();
    app.alarms.removeCustomSound();
    expect(app.fileStorage.files.size).toBe(0);
  });

  it.each([
    ['custom', 'pulse'],
    ['siren', 'siren'],
  ] as const)('turns the selection %s into %s', async (soundId, expectedSoundId) => {
    const app = await startHarnessWithHorn();
    updateAlarmSettings(app.stores.settings, { soundId });
    app.alarms.removeCustomSound();
    expect(app.getSettings().soundId).toBe(expectedSoundId);
  });
});

describe('a selected file that is missing', () => {
  const MISSING_FILE_SETTINGS = {
    delaySec: 0,
    soundId: 'custom',
    customSoundUri: 'alarm-sound-1.mp3',
    customSoundName: 'Horn.mp3',
  } as const;
  const EXPECTED_NOTICE = {
    message: '“Horn.mp3” could not be played, so the alarm uses Pulse instead.',
  };

  it('is reported at launch', async () => {
    const app = await startAlarmHarness(MISSING_FILE_SETTINGS);
    expect(app.getNotices()).toMatchObject([EXPECTED_NOTICE]);
  });

  it('is reported again at alarm time', async () => {
    const app = await startAlarmHarness(MISSING_FILE_SETTINGS);
    app.stores.notices.setState({ notices: [] });
    app.emitReading({ rollDeg: 35 });
    expect(app.getNotices()).toMatchObject([EXPECTED_NOTICE]);
  });

  it('is replaced by the first built-in sound', async () => {
    const app = await startAlarmHarness(MISSING_FILE_SETTINGS);
    app.emitReading({ rollDeg: 35 });
    expect(app.alarmPlayer.getPlayingSources()).toEqual([{ soundId: 'pulse' }]);
  });
});
