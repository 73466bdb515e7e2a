import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { PARKED_CONTROLS } from '../../../dev/simulator/simulatorControls';
import { startTiltHarness } from '../../../tests/support/startTiltHarness';
import { matchAngles } from '../../../tests/support/tiltMatchers';

describe('an uncalibrated launch on a slope, with the lock applied after the first query', () => {
  it.each([
    ['landscape', 'fusion', 0],
    ['reverseLandscape', 'fusion', 0],
    ['landscape', 'flat', 90],
  ] as const)('reads true at once in %s and mode %s', async (orientation, mode, reclineDeg) => {
    const services = createFakeServices();
    const { setOrientation } = services.screenRotation;
    services.screenRotation.setOrientation = (nextOrientation) =>
      void services.clock.startTimeout(() => setOrientation(nextOrientation), 300);
    const app = await startTiltHarness({
      services,
      mount: { orientation, reclineDeg },
      settings: { calibration: null, mode, orientationLock: orientation },
      controls: { pose: { ...PARKED_CONTROLS.pose, rollDeg: 22 } },
    });
    await app.advanceTime(300);
    expect(app.getReading()).toEqual(matchAngles(0, 22));
  });
});

it('reads tilt although the query for the available sensors fails', async () => {
  const services = createFakeServices();
  services.motion.getAvailability = () => Promise.reject(new Error('React context is lost'));
  const app = await startTiltHarness({ services });
  expect(app.getReading()).toEqual(matchAngles(0, 0));
});
