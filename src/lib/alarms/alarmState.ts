import type { TiltAxis } from '../tilt/tiltState';

export type AlarmLevel = 'ok' | 'warning' | 'danger';

export interface AlarmState {
  /** The indicator for the latest reading. It keeps its last value while there is no reading. */
  levels: Record<TiltAxis, AlarmLevel>;
  /** `muted`: the sound would be playing, but the user has silenced this episode. */
  sound: 'silent' | 'playing' | 'muted';
}

export const INITIAL_ALARM_STATE: AlarmState = {
  levels: { roll: 'ok', pitch: 'ok' },
  sound: 'silent',
};
