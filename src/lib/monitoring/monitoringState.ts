export type FocusedScreen = 'gauge' | 'trip' | 'leveling' | 'other';

export interface MonitoringState {
  focusedScreen: FocusedScreen;
  /** Whether readings may sound the alarm, vibrate and move the extremes. */
  isMonitoring: boolean;
}

export const INITIAL_MONITORING_STATE: MonitoringState = {
  focusedScreen: 'other',
  isMonitoring: false,
};
