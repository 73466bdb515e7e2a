import { ALARM_AXES, getEnabledAlarmConfig, type AlarmSettings } from '../alarms/alarmSettings';

export function describeAlarmCoverage(settings: AlarmSettings): string {
  const enabledCount = [
    getEnabledAlarmConfig(settings, 'roll', 'positive'),
    getEnabledAlarmConfig(settings, 'roll', 'negative'),
    getEnabledAlarmConfig(settings, 'pitch', 'positive'),
    getEnabledAlarmConfig(settings, 'pitch', 'negative'),
  ].filter((config) => config !== null).length;
  if (enabledCount === ALARM_AXES.length) return 'On for roll and pitch';
  return enabledCount === 0
    ? 'All off'
    : `On for ${enabledCount} of ${ALARM_AXES.length} directions`;
}
