import { startHeadlessApp } from '../../../dev/simulator/startHeadlessApp';
import type { Settings } from '../settings/settingsSchema';
import type { LevelingReading } from './levelingReading';
import { subscribeLevelingReading } from './subscribeLevelingReading';

/** Parks the vehicle 2° nose up and 3° left side down. */
async function startLeveling(settings: Partial<Settings> = {}) {
  const pose = { pitchDeg: 2, rollDeg: 3, headingDeg: 0, speedMps: 0 };
  const app = await startHeadlessApp({ settings, controls: { pose } });
  await app.advanceTime(1000);
  const readings: (LevelingReading | null)[] = [];
  subscribeLevelingReading(app.services, app.stores, (reading) => readings.push(reading));
  return { ...app, readings };
}

describe('subscribeLevelingReading', () => {
  it.each([
    ['left', false],
    ['left', true],
    ['right', false],
    ['right', true],
  ] as const)(
    'gives the physical slope for driverSide %s and invertRoll %s',
    async (driverSide, invertRoll) => {
      const { readings } = await startLeveling({ driverSide, invertRoll });
      expect(readings).toEqual([{ noseUpDeg: 2, leftDownDeg: 3, totalDeg: 3.6, isLevel: false }]);
    },
  );

  it('holds one reading with the engine idling, at the highest sensitivity', async () => {
    const app = await startLeveling({ mode: 'accel', sensitivity: 10 });
    app.simulator.controls.setState({ vibrationMps2: 0.2 });
    await app.advanceTime(20_000);
    expect(app.readings).toHaveLength(1);
  });

  it('gives no haptic tick while the vehicle is off level', async () => {
    const app = await startLeveling();
    app.simulator.setPose({ pitchDeg: 0, rollDeg: 0.7 });
    await app.advanceTime(5000);
    expect(app.services.haptics.playedFeedback).toEqual([]);
  });

  it('gives one haptic tick when the vehicle becomes level', async () => {
    const app = await startLeveling();
    app.simulator.setPose({ pitchDeg: 0, rollDeg: 0 });
    await app.advanceTime(5000);
    expect(app.services.haptics.playedFeedback).toEqual(['success']);
  });

  it('gives null when the tilt sensor stalls', async () => {
    const app = await startLeveling();
    app.simulator.controls.setState({ isMotionStalled: true });
    await app.advanceTime(2000);
    expect(app.readings.at(-1)).toBeNull();
  });
});
