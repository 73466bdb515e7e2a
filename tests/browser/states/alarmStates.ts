import {
  combineSteps,
  openSettingsRow,
  pickTextFile,
  pressControl,
  suspendOperation,
  typeValue,
  waitForText,
  type ScreenStates,
} from './stateBuilders';

const openAlarms = openSettingsRow('Alarms');

export const ALARM_STATES: ScreenStates = {
  alarms: openAlarms,
  'alarms-invalid-limit': combineSteps(
    openAlarms,
    typeValue('Driver side down warning', '42,5'),
    waitForText('must be higher'),
  ),
  'alarms-corrupt-sound': combineSteps(
    openAlarms,
    pickTextFile('Pick mp3', 'Air horn.mp3', 'not audio'),
    waitForText('could not be played'),
  ),
  'alarms-typing': combineSteps(openAlarms, (app) =>
    app.getControl('Nose up warning', 'textbox').fill('12,'),
  ),
  'alarms-preset-sheet': combineSteps(
    openAlarms,
    typeValue('Nose up warning', '12'),
    pressControl('Roof load', 'radio'),
    waitForText('Replace your limits?'),
  ),
  'alarms-sound-busy': combineSteps(
    openAlarms,
    suspendOperation('documentPicker'),
    pressControl('Pick mp3'),
  ),
  'alarms-remove-sound-sheet': combineSteps(
    openAlarms,
    (app) => app.pickFile('Pick mp3', 'assets/sounds/siren.wav'),
    pressControl('Remove mp3'),
    waitForText('Remove your mp3?'),
  ),
};
