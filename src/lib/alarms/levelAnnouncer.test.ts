import { startAlarmHarness } from '../../../tests/support/startAlarmHarness';

describe('screen reader announcements', () => {
  it('name each change of level once', async () => {
    const app = await startAlarmHarness();
    for (const rollDeg of [21, 22, 30, 31, 22, 5]) app.holdReading({ rollDeg }, 2000);
    expect(app.system.announcements).toEqual([
      'Roll warning',
      'Roll danger',
      'Roll warning',
      'Roll back within limits',
    ]);
  });

  it('name a higher level at once', async () => {
    const app = await startAlarmHarness();
    app.emitReading({ pitchDeg: 40 });
    expect(app.system.announcements).toEqual(['Pitch danger']);
  });

  it('do not repeat while the angle jitters at a limit', async () => {
    const app = await startAlarmHarness();
    for (let cycleIndex = 0; cycleIndex < 10; cycleIndex += 1) {
      app.holdReading({ rollDeg: 20.2 }, 300);
      app.holdReading({ rollDeg: 19.8 }, 300);
    }
    expect(app.system.announcements).toEqual(['Roll warning']);
  });

  it('are not made without monitoring', async () => {
    const app = await startAlarmHarness();
    app.stores.monitoring.setState({ focusedScreen: 'other' });
    app.holdReading({ rollDeg: 40 }, 2000);
    expect(app.system.announcements).toEqual([]);
  });

  it('do not repeat the level from before the background', async () => {
    const app = await startAlarmHarness();
    app.emitReading({ rollDeg: 40 });
    app.lifecycle.setState('background');
    app.stallSensor();
    app.lifecycle.setState('active');
    expect(app.system.announcements).toEqual(['Roll danger']);
  });
});
