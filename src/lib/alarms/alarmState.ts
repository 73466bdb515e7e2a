import type { TiltAxis } from '../tilt/tiltState';

export type AlarmLevel = 'ok' | 'warning' | 'danger';

export interface AlarmState {
  /** The indicator for the latest reading. It keeps its last value while the sensor is stalled. */
  levels: Record<TiltAxis, AlarmLevel>;
  /** `muted`: the sound would be playing, but the user has silenced this episode. */
  sound: 'silent' | 'playing' | 'muted';
  /** Whether the user is listening to the selected sound. Never true while `sound` is `playing`. */
  isPreviewing: boolean;
}

export const INITIAL_ALARM_STATE: AlarmState = {
  levels: { roll: 'ok', pitch: 'ok' },
  sound: 'silent',
  isPreviewing: false,
};
