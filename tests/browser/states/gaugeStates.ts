import {
  combineSteps,
  tiltVehicle,
  pressControl,
  relaunchApp,
  setFaults,
  setPhoneState,
  setSettings,
  suspendOperation,
  waitForText,
  type ScreenStates,
} from './stateBuilders';

const driveWithExtremes = combineSteps(
  tiltVehicle(17.9, 23.1),
  tiltVehicle(-14.2, -21.6),
  (app) => app.setPose({ speedMps: 2 }),
  (app) => app.setTrip({ state: 'paused', elapsedMs: 4_360_000, distanceM: 6400 }),
  waitForText('WSW'),
);

const turnPhone = combineSteps(
  setPhoneState({ mount: { orientation: 'landscape', reclineDeg: 15, twistDeg: 0, yawDeg: 0 } }),
  waitForText(/turned/i),
);

export const GAUGE_STATES: ScreenStates = {
  gauge: combineSteps(driveWithExtremes, tiltVehicle(8.6, 14.2)),
  'gauge-warning': combineSteps(
    setSettings({ backgroundId: 'duskRidges' }),
    pressControl('Start recording'),
    driveWithExtremes,
    tiltVehicle(23.4, 12.7),
  ),
  'gauge-danger': combineSteps(
    pressControl('Start recording'),
    driveWithExtremes,
    tiltVehicle(32.5, -9.3),
    waitForText('Mute'),
  ),
  'gauge-light': combineSteps(
    setSettings({
      backgroundId: 'fullSun',
      textColor: '#0B0D0D',
      vehicleIconId: 'troopCarrier',
      vehicleColor: '#3470B8',
    }),
    driveWithExtremes,
    tiltVehicle(-21.5, 6),
  ),
  'gauge-longest-text': combineSteps(
    setSettings({
      customName: 'W'.repeat(24),
      compassSource: 'magnetic',
      trueNorth: false,
      units: { angle: 'deg', distance: 'mi', elevation: 'ft' },
    }),
    (app) => app.setTrip({ state: 'paused', elapsedMs: 460_000_000, distanceM: 2_000_000 }),
    pressControl('Start recording'),
    tiltVehicle(-179, -83),
    pressControl('Mute alarm'),
  ),
  'gauge-percent': combineSteps(
    setSettings({ units: { angle: 'percent', distance: 'km', elevation: 'm' } }),
    tiltVehicle(-86, -20),
  ),
  'gauge-fresh-install': combineSteps(
    pressControl('Open simulator'),
    pressControl('Reset to a fresh install'),
    waitForText('Turn on location'),
    waitForText('Set level'),
  ),
  'gauge-uncalibrated-long-name': combineSteps(
    setSettings({ calibration: null, customName: 'Grand Canyon Mud Machine' }),
    pressControl('Start recording'),
  ),
  'gauge-loading': combineSteps(
    suspendOperation('sensorDetection'),
    suspendOperation('locationPermission'),
    relaunchApp,
    waitForText('Dust Devil'),
  ),
  'gauge-stalled': combineSteps(
    pressControl('Start recording'),
    setFaults('motionStalled'),
    waitForText('Sensor stalled'),
  ),
  'gauge-unavailable': combineSteps(
    setFaults('motionMissing'),
    relaunchApp,
    waitForText('Tilt sensor unavailable'),
  ),
  'gauge-phone-turned': turnPhone,
  'gauge-notice-sheet': combineSteps(turnPhone, pressControl(/turned/i), waitForText('Got it')),
  'gauge-reset-sheet': combineSteps(
    (app) => app.page.getByTestId('roll-value').click(),
    waitForText('Reset min and max?'),
  ),
};
