import {
  allowConsoleError,
  combineSteps,
  pressControl,
  tiltVehicle,
  waitForText,
  type ScreenStates,
} from './stateBuilders';

const crashScreen = combineSteps(
  allowConsoleError(/Render error requested/),
  pressControl('Open simulator'),
  pressControl('Crash the app'),
  waitForText('This screen has stopped'),
);

export const CRASH_STATES: ScreenStates = {
  crash: crashScreen,
  'crash-alarm': combineSteps(
    pressControl('Start recording'),
    crashScreen,
    tiltVehicle(30, 0),
    waitForText('Tilt alarm'),
  ),
  'crash-at-startup': combineSteps(
    allowConsoleError(/startAppRuntime failed/),
    (app) =>
      app.page.evaluate(() => {
        sidehill.services.lifecycle.subscribe = () => {
          throw new Error('Simulated startup failure.');
        };
        sidehill.relaunchApp();
      }),
    waitForText('Sidehill has stopped'),
  ),
  'crash-in-listener': combineSteps(
    allowConsoleError(/Simulated listener failure/),
    pressControl('Trip', 'tab'),
    (app) =>
      app.page.evaluate(() => {
        sidehill.stores.tilt.subscribe(() => {
          throw new Error('Simulated listener failure.');
        });
      }),
    waitForText('Part of Sidehill has failed'),
  ),
};
