import {
  combineSteps,
  openScreen,
  tiltVehicle,
  pressControl,
  relaunchApp,
  setFaults,
  setPhoneState,
  setSettings,
  suspendOperation,
  waitForProgress,
  waitForText,
  type ScreenStates,
} from './stateBuilders';

const openTrip = pressControl('Trip', 'tab');
const openLeveling = openScreen('/leveling');
const setGpsSignal = (signal: string) => (app) => app.setGpsSignal(signal);

const startTrip = combineSteps(
  (app) => app.setTrip({ state: 'paused', elapsedMs: 4_360_000, distanceM: 6400 }),
  (app) => app.setPose({ speedMps: 4 }),
  waitForText('WSW'),
  openTrip,
  pressControl('Resume'),
);

function openTripWithPermission(locationPermission: string, expectedTitle: string) {
  return combineSteps(setPhoneState({ locationPermission }), openTrip, waitForText(expectedTitle));
}

export const TRIP_STATES: ScreenStates = {
  'trip-loading': combineSteps(
    suspendOperation('locationPermission'),
    relaunchApp,
    openTrip,
    waitForProgress('Checking location'),
  ),
  'trip-idle': combineSteps(openTrip, waitForText('Start trip')),
  'trip-running': startTrip,
  'trip-reset-sheet': combineSteps(
    startTrip,
    pressControl('Reset'),
    waitForText('Reset this trip?'),
  ),
  'trip-not-asked': openTripWithPermission('notAsked', 'Track your trip'),
  'trip-permission-busy': combineSteps(
    openTripWithPermission('notAsked', 'Track your trip'),
    suspendOperation('locationPermission'),
    pressControl('Use my location'),
  ),
  'trip-denied': openTripWithPermission('denied', 'can’t use your location'),
  'trip-approximate': openTripWithPermission('approximate', 'Precise location is off'),
  'trip-services-off': combineSteps(
    setFaults('locationServicesOff'),
    openTrip,
    waitForText('Location is off'),
  ),
  'trip-searching': combineSteps(
    setGpsSignal('none'),
    relaunchApp,
    openTrip,
    waitForText('Searching for GPS'),
  ),
  'trip-weak-fix': combineSteps(setGpsSignal('weak'), openTrip, waitForText('GPS signal is weak')),
  'trip-fix-lost': combineSteps(startTrip, setGpsSignal('none'), waitForText('GPS signal lost')),
  'trip-magnetic-mount': combineSteps(
    setSettings({ compassSource: 'magnetic' }),
    setFaults('magneticMount'),
    openTrip,
    waitForText('Magnet near the compass'),
  ),
  'trip-alarm': combineSteps(
    pressControl('Start recording'),
    openTrip,
    tiltVehicle(30, 0),
    waitForText('Tilt alarm'),
  ),
  leveling: combineSteps(tiltVehicle(2.6, -1.9), openLeveling, waitForText('Front left')),
  'leveling-loading': combineSteps(
    suspendOperation('sensorDetection'),
    relaunchApp,
    openLeveling,
    waitForProgress('Reading the tilt'),
  ),
  'leveling-typing': combineSteps(openLeveling, (app) =>
    app.getControl('Wheelbase', 'textbox').fill('29'),
  ),
  'leveling-stalled': combineSteps(
    openLeveling,
    setFaults('motionStalled'),
    waitForText('If it doesn’t come back'),
  ),
  'leveling-level': combineSteps(openLeveling, waitForText('Front left')),
  'leveling-too-steep': combineSteps(tiltVehicle(16, 12), openLeveling, waitForText('Too steep')),
  'leveling-uncalibrated': combineSteps(
    setSettings({ calibration: null }),
    openLeveling,
    waitForText('Set level first'),
  ),
};
