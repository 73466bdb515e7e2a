import {
  combineSteps,
  pressControl,
  relaunchApp,
  setFaults,
  setSettings,
  suspendOperation,
  tiltVehicle,
  waitForText,
  type ScreenStates,
} from './stateBuilders';

const rockVehicle = (app) =>
  app.page.evaluate(() =>
    sidehill.simulator.playScenario((timeSec) => ({
      rollDeg: 8 * Math.sin(3 * timeSec),
      pitchDeg: 0,
      headingDeg: 247,
      speedMps: 0,
    })),
  );
const openSlopeCalibration = combineSteps(
  tiltVehicle(4, 3),
  pressControl('Calibrate'),
  pressControl('No level ground?'),
);
const measureFirstPosition = combineSteps(
  openSlopeCalibration,
  pressControl('Measure'),
  waitForText('Now turn round'),
);

export const CALIBRATION_STATES: ScreenStates = {
  calibrate: pressControl('Calibrate'),
  'calibrate-first-time': combineSteps(
    setSettings({ calibration: null }),
    pressControl('Set level'),
  ),
  'calibrate-moved': combineSteps(
    pressControl('Calibrate'),
    rockVehicle,
    pressControl('Set level'),
    waitForText('The phone moved'),
  ),
  'calibrate-no-sensor': combineSteps(
    setFaults('motionMissing'),
    relaunchApp,
    pressControl('Calibrate'),
    waitForText('nothing to calibrate'),
  ),
  'calibrate-slope-first': openSlopeCalibration,
  'calibrate-slope-second-step': measureFirstPosition,
  'calibrate-slope-done': combineSteps(
    measureFirstPosition,
    (app) => app.setPose({ headingDeg: 67 }),
    (app) => app.page.waitForTimeout(2000),
    tiltVehicle(-4, -3),
    pressControl('Measure again'),
    waitForText('Back to gauge'),
  ),
  'calibrate-busy': combineSteps(
    pressControl('Calibrate'),
    suspendOperation('calibration'),
    pressControl('Set level'),
    waitForText('Hold still'),
  ),
  'calibrate-slope-busy': combineSteps(
    measureFirstPosition,
    suspendOperation('calibration'),
    pressControl('Measure again'),
    waitForText('Hold still'),
  ),
  'calibrate-slope-unchanged': combineSteps(
    measureFirstPosition,
    pressControl('Measure again'),
    waitForText('Both measurements are the same'),
  ),
  'calibrate-reset-sheet': combineSteps(
    pressControl('Calibrate'),
    pressControl('Reset calibration'),
    waitForText('Reset calibration?'),
  ),
};
