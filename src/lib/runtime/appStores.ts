import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '../../services/KeyValueStorage';
import { INITIAL_ALARM_STATE, type AlarmState } from '../alarms/alarmState';
import { EXTREMES_STORE, type Extremes } from '../extremes/extremesState';
import { INITIAL_LOGGING_STATE, type LoggingState } from '../logging/loggingState';
import { INITIAL_MONITORING_STATE, type MonitoringState } from '../monitoring/monitoringState';
import { INITIAL_NOTICE_STATE, type NoticeState } from '../notices/notices';
import { INITIAL_POSITION_STATE, type PositionState } from '../position/positionState';
import { SETTINGS_STORE, type Settings } from '../settings/settingsSchema';
import { loadPersistedStore } from '../storage/loadPersistedStore';
import { INITIAL_TILT_STATE, type TiltState } from '../tilt/tiltState';
import { TRIP_STORE, type Trip } from '../trip/tripState';

export interface StoreStates {
  alarms: AlarmState;
  extremes: Extremes;
  logging: LoggingState;
  monitoring: MonitoringState;
  notices: NoticeState;
  position: PositionState;
  settings: Settings;
  tilt: TiltState;
  trip: Trip;
}

export type AppStores = { [Name in keyof StoreStates]: StoreApi<StoreStates[Name]> };

export async function loadAppStores(storage: KeyValueStorage): Promise<AppStores> {
  const notices = createStore(() => INITIAL_NOTICE_STATE);
  const [settings, extremes, trip] = await Promise.all([
    loadPersistedStore(SETTINGS_STORE, storage, notices),
    loadPersistedStore(EXTREMES_STORE, storage, notices),
    loadPersistedStore(TRIP_STORE, storage, notices),
  ]);
  return {
    alarms: createStore(() => INITIAL_ALARM_STATE),
    extremes,
    logging: createStore(() => INITIAL_LOGGING_STATE),
    monitoring: createStore(() => INITIAL_MONITORING_STATE),
    notices,
    position: createStore(() => INITIAL_POSITION_STATE),
    settings,
    tilt: createStore(() => INITIAL_TILT_STATE),
    trip,
  };
}
