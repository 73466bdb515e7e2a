import type { SimulatorControls } from '../../../dev/simulator/simulatorControls';
import { startHeadlessApp } from '../../../dev/simulator/startHeadlessApp';
import { startPositionHarness } from '../../../tests/support/startPositionHarness';

const MAGNETIC_SETTINGS = { compassSource: 'magnetic' } as const;

async function startMagneticDrive() {
  const pose = { pitchDeg: 0, rollDeg: 0, headingDeg: 247, speedMps: 3 };
  const app = await startHeadlessApp({ settings: MAGNETIC_SETTINGS, controls: { pose } });
  await app.advanceTime(2000);
  return {
    getPosition: app.stores.position.getState,
    getNoticeTitles: () => app.stores.notices.getState().notices.map(({ title }) => title),
    async applyControls(controls: Partial<SimulatorControls>, durationMs: number) {
      app.simulator.controls.setState(controls);
      await app.advanceTime(durationMs);
    },
  };
}

describe('startHeadingController', () => {
  it('uses GPS bearing in a magnetic mount', async () => {
    const drive = await startMagneticDrive();
    await drive.applyControls({ hasMagneticMount: true }, 1000);
    expect(drive.getPosition().heading).toEqual({ headingDeg: 247, source: 'gps', north: 'true' });
  });

  it('shows a notice about a magnetic mount', async () => {
    const drive = await startMagneticDrive();
    await drive.applyControls({ hasMagneticMount: true }, 1000);
    expect(drive.getNoticeTitles()).toEqual(['Magnet near the compass']);
  });

  it('returns to the magnetometer after 3 s without the magnet', async () => {
    const drive = await startMagneticDrive();
    await drive.applyControls({ hasMagneticMount: true }, 1000);
    await drive.applyControls({ hasMagneticMount: false }, 3000);
    expect(drive.getPosition().heading?.source).toBe('magnetic');
    expect(drive.getNoticeTitles()).toEqual([]);
  });

  it('ignores a disturbance shorter than 1 s', async () => {
    const drive = await startMagneticDrive();
    const { heading } = drive.getPosition();
    await drive.applyControls({ hasMagneticMount: true }, 900);
    expect(drive.getPosition()).toMatchObject({ heading, hasMagneticInterference: false });
  });

  it('keeps true north after the fix is lost', async () => {
    const drive = await startMagneticDrive();
    await drive.applyControls({ gpsSignal: 'none' }, 6000);
    expect(drive.getPosition()).toMatchObject({ fix: null, heading: { north: 'true' } });
  });

  it('uses GPS bearing while there is no tilt to compensate with', async () => {
    const drive = await startMagneticDrive();
    await drive.applyControls({ isMotionStalled: true }, 2000);
    expect(drive.getPosition().heading?.source).toBe('gps');
  });

  it('uses GPS bearing on a phone without a magnetometer', async () => {
    const harness = await startPositionHarness({
      settings: MAGNETIC_SETTINGS,
      hasAmbientSensors: false,
    });
    harness.emitFix();
    expect(harness.getPosition().heading?.source).toBe('gps');
    expect(harness.magnetometer.getListenerCount()).toBe(0);
  });

  it('applies a change of north without waiting for a fix', async () => {
    const { emitFix, getPosition, stores } = await startPositionHarness();
    emitFix({ bearingDeg: 90 });
    stores.settings.setState({ trueNorth: false });
    expect(getPosition().heading?.headingDeg).toBeCloseTo(80.6, 0);
  });

  it.each(['gps', 'off'] as const)(
    'releases the magnetometer for the source %s',
    async (source) => {
      const { magnetometer, stores } = await startPositionHarness({ settings: MAGNETIC_SETTINGS });
      expect(magnetometer.getListenerCount()).toBe(1);
      stores.settings.setState({ compassSource: source });
      expect(magnetometer.getListenerCount()).toBe(0);
    },
  );
});
