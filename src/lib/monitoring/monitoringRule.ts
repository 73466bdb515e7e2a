import { computeAlarmLevels } from '../alarms/alarmLevel';
import type { AlarmSettings } from '../alarms/alarmSettings';
import type { TiltAngles } from '../tilt/tiltState';
import type { FocusedScreen } from './monitoringState';

interface MonitoringConditions {
  focusedScreen: FocusedScreen;
  isInBackground: boolean;
  isRecording: boolean;
  isTripRunning: boolean;
  /** Whether any reading since launch was under the danger limits. Often false for a phone in the hand. */
  isArmed: boolean;
}

export function shouldMonitorTilt(conditions: MonitoringConditions): boolean {
  const { focusedScreen, isInBackground, isRecording, isTripRunning, isArmed } = conditions;
  if (isInBackground) return false;
  if (isRecording || isTripRunning) return true;
  return isArmed && (focusedScreen === 'gauge' || focusedScreen === 'trip');
}

export function isUnderDangerLimits(settings: AlarmSettings, reading: TiltAngles): boolean {
  const levels = computeAlarmLevels(settings, reading);
  return levels.roll !== 'danger' && levels.pitch !== 'danger';
}
