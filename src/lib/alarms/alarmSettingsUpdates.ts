import type { AppStores } from '../runtime/appStores';
import type { AlarmAxis, AlarmConfig, AlarmSettings } from './alarmSettings';

export function updateAlarmSettings(
  store: AppStores['settings'],
  changes: Partial<AlarmSettings>,
): void {
  store.setState(({ alarms }) => ({ alarms: { ...alarms, ...changes } }));
}

export function updateAlarmConfig(
  store: AppStores['settings'],
  alarmAxis: AlarmAxis,
  changes: Partial<AlarmConfig>,
): void {
  const { axes } = store.getState().alarms;
  updateAlarmSettings(store, {
    axes: { ...axes, [alarmAxis]: { ...axes[alarmAxis], ...changes } },
  });
}
