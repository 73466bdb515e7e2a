import { describeAlarmCoverage } from './describeAlarmCoverage';
import { DEFAULT_SETTINGS } from './settingsSchema';

test.each([
  [{}, 'On for roll and pitch'],
  [{ rollEnabled: false }, 'On for 2 of 4 directions'],
  [{ rollEnabled: false, pitchEnabled: false }, 'All off'],
])('describes the alarm settings %j as "%s"', (changes, expectedText) => {
  expect(describeAlarmCoverage({ ...DEFAULT_SETTINGS.alarms, ...changes })).toBe(expectedText);
});
