import { ALARM_STATES } from './alarmStates';
import { CALIBRATION_STATES } from './calibrationStates';
import { CRASH_STATES } from './crashStates';
import { GAUGE_STATES } from './gaugeStates';
import { LOG_STATES } from './logStates';
import { SETTINGS_STATES } from './settingsStates';
import { TRIP_STATES } from './tripStates';

/** Every screen and state. The layout test checks each one, and `npm run screenshots` captures it. */
export const SCREEN_STATES = {
  ...GAUGE_STATES,
  ...TRIP_STATES,
  ...LOG_STATES,
  ...CALIBRATION_STATES,
  ...ALARM_STATES,
  ...SETTINGS_STATES,
  ...CRASH_STATES,
};
