import { createMountCalibration } from '../../../dev/simulator/createMountCalibration';
import { UPRIGHT_MOUNT } from '../../../dev/simulator/phoneMount';
import { startHeadlessApp } from '../../../dev/simulator/startHeadlessApp';
import { clampNumber } from '../../utils/math';

const ROLL_START_SEC = 5;
const DANGER_LIMIT_DEG = 25;

describe('a true roll from 0° to 35° in 1 s', () => {
  it.each([0, 10])(
    'shows danger within 150 ms of crossing the limit at %d m/s',
    async (speedMps) => {
      const scenario = (timeSec: number) => ({
        pitchDeg: 0,
        rollDeg: 35 * clampNumber(timeSec - ROLL_START_SEC, 0, 1),
        headingDeg: 0,
        speedMps,
      });
      const app = await startHeadlessApp({
        settings: { calibration: createMountCalibration(UPRIGHT_MOUNT) },
        controls: { scenario },
      });
      await app.advanceTime((ROLL_START_SEC + DANGER_LIMIT_DEG / 35) * 1000);
      expect(app.stores.alarms.getState().levels.roll).toBe('warning');
      await app.advanceTime(150);
      expect(app.stores.alarms.getState().levels.roll).toBe('danger');
      app.dispose();
    },
  );
});
