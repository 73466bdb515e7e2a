import {
  combineSteps,
  openScreen,
  openSettingsRow,
  pressControl,
  relaunchApp,
  setFaults,
  suspendOperation,
  tiltVehicle,
  waitForText,
  type ScreenStates,
} from './stateBuilders';

const GUIDE_PAGE_IDS = ['mounting', 'calibration', 'modes', 'alarms', 'trip', 'logging', 'safety'];

const pickPhoto = (controlName: RegExp) => (app) =>
  app.pickFile(controlName, 'assets/images/icon.png');

export const SETTINGS_STATES: ScreenStates = {
  settings: pressControl('Settings', 'tab'),
  'settings-font-license-sheet': combineSteps(openSettingsRow('Font licence'), (app) =>
    app.getControl('Close').waitFor(),
  ),
  sensors: openSettingsRow('Sensors'),
  'sensors-missing': combineSteps(
    setFaults('gyroscopeMissing', 'barometerMissing', 'magnetometerMissing'),
    relaunchApp,
    openSettingsRow('Sensors'),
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
  'display-photo-busy': combineSteps(
    openSettingsRow('Display'),
    suspendOperation('photoPicker'),
    pressControl(/^Background photo/),
    waitForText('Adding your picture'),
  ),
  'display-remove-photo-sheet': combineSteps(
    openSettingsRow('Display'),
    pickPhoto(/^Background photo/),
    pressControl('Remove background photo'),
    waitForText('Remove background photo?'),
  ),
  'display-typing': combineSteps(
    openSettingsRow('Display'),
    (app) => app.getControl('Name on the gauge', 'textbox').fill('The Grand Canyon Mud Machine'),
    waitForText('up to 24 characters'),
  ),
  vehicle: combineSteps(tiltVehicle(8.6, 14.2), openSettingsRow('Vehicle')),
  'vehicle-replace-sheet': combineSteps(
    openSettingsRow('Vehicle'),
    pickPhoto(/^Rear picture/),
    waitForText('Replace from gallery'),
    pressControl('Toyota', 'radio'),
    pressControl('Troop carrier', 'radio'),
    waitForText('Replace your own pictures?'),
  ),
  guide: openSettingsRow('User guide'),
  ...Object.fromEntries(
    GUIDE_PAGE_IDS.map((pageId) => [`guide-${pageId}`, openScreen(`/guide/${pageId}`)]),
  ),
  'unknown-link': openScreen('/unknown'),
};
