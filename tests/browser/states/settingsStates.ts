import {
  combineSteps,
  openScreen,
  tiltVehicle,
  pickTextFile,
  pressControl,
  relaunchApp,
  setFaults,
  setSettings,
  typeValue,
  waitForText,
  type ScreenStates,
} from './stateBuilders';

const GUIDE_PAGE_IDS = ['mounting', 'calibration', 'modes', 'alarms', 'trip', 'logging', 'safety'];

const rockVehicle = (app) =>
  app.page.evaluate(() =>
    sidehill.simulator.playScenario((timeSec) => ({
      rollDeg: 8 * Math.sin(3 * timeSec),
      pitchDeg: 0,
      headingDeg: 247,
      speedMps: 0,
    })),
  );
const openSettings = pressControl('Settings', 'tab');
const openSettingsRow = (label: string) => combineSteps(openSettings, pressControl(label));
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

export const SETTINGS_STATES: ScreenStates = {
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
  'calibrate-slope-second': measureFirstPosition,
  'calibrate-slope-done': combineSteps(
    measureFirstPosition,
    (app) => app.setPose({ headingDeg: 67 }),
    (app) => app.page.waitForTimeout(2000),
    tiltVehicle(-4, -3),
    pressControl('Measure again'),
    waitForText('Back to gauge'),
  ),
  settings: openSettings,
  'settings-font-license': openSettingsRow('Font licence'),
  sensors: openSettingsRow('Sensors'),
  'sensors-missing': combineSteps(
    setFaults('gyroscopeMissing', 'barometerMissing', 'magnetometerMissing'),
    relaunchApp,
    openSettingsRow('Sensors'),
  ),
  alarms: openSettingsRow('Alarms'),
  'alarms-invalid-limit': combineSteps(
    openSettingsRow('Alarms'),
    typeValue('Driver side down warning', '42,5'),
    waitForText('must be higher'),
  ),
  'alarms-corrupt-sound': combineSteps(
    openSettingsRow('Alarms'),
    pickTextFile('Pick mp3', 'Air horn.mp3', 'not audio'),
    waitForText('could not be played'),
  ),
  logging: openSettingsRow('Logging'),
  display: combineSteps(tiltVehicle(8.6, 14.2), openSettingsRow('Display')),
  'display-color-sheet': combineSteps(
    openSettingsRow('Display'),
    pressControl('Text colour: Custom', 'radio'),
    waitForText('Use colour'),
  ),
  'display-photo-denied': combineSteps(
    setFaults('photoAccessDenied'),
    openSettingsRow('Display'),
    pressControl(/^Background photo/),
    waitForText('Open settings'),
  ),
  vehicle: combineSteps(tiltVehicle(8.6, 14.2), openSettingsRow('Vehicle')),
  guide: openSettingsRow('User guide'),
  ...Object.fromEntries(
    GUIDE_PAGE_IDS.map((pageId) => [`guide-${pageId}`, openScreen(`/guide/${pageId}`)]),
  ),
  'unknown-link': openScreen('/unknown'),
};
