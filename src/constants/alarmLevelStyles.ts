import type { AlarmLevel } from '../lib/alarms/alarmState';
import { colors } from './theme';

/** The word and the colour that together show each level beyond `ok`. */
export const ALARM_LEVEL_STYLES = {
  warning: { label: 'Warning', color: colors.warning },
  danger: { label: 'Danger', color: colors.danger },
} as const satisfies Record<Exclude<AlarmLevel, 'ok'>, unknown>;
