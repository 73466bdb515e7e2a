import { computeAlarmLevel } from './alarmLevel';
import { alarmSettingsSchema } from './alarmSettings';

const SETTINGS = alarmSettingsSchema.parse({
  axes: {
    rollDriver: { warningDeg: 20, dangerDeg: 30 },
    rollPassenger: { warningDeg: 10, dangerDeg: 15 },
    pitchMax: { warningDeg: 35, dangerDeg: 45 },
    pitchMin: { warningDeg: 22.5, dangerDeg: 25 },
  },
});

describe('computeAlarmLevel', () => {
  it.each([
    ['roll', 19.9, 'ok'],
    ['roll', 20, 'warning'],
    ['roll', 29.9, 'warning'],
    ['roll', 30, 'danger'],
    ['roll', -9.9, 'ok'],
    ['roll', -10, 'warning'],
    ['roll', -15, 'danger'],
    ['roll', -180, 'danger'],
    ['pitch', 34.9, 'ok'],
    ['pitch', 35, 'warning'],
    ['pitch', 45, 'danger'],
    ['pitch', -22.4, 'ok'],
    ['pitch', -22.5, 'warning'],
    ['pitch', -25, 'danger'],
  ] as const)('rates a %s of %d° as %s', (axis, angleDeg, expectedLevel) => {
    expect(computeAlarmLevel(SETTINGS, axis, angleDeg)).toBe(expectedLevel);
  });

  it('counts an angle that the gauge displays as the limit', () => {
    expect(computeAlarmLevel(SETTINGS, 'roll', 29.96)).toBe('danger');
  });

  it('still rates pitch when the roll alarm is off', () => {
    expect(computeAlarmLevel({ ...SETTINGS, rollEnabled: false }, 'pitch', 50)).toBe('danger');
  });
});
