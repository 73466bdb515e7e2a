import type { TiltAxis } from '../tilt/tiltState';
import { ALARM_AXES, DEFAULT_LIMITS, type AlarmLimits, type AlarmSettings } from './alarmSettings';

export interface LimitPreset extends Record<TiltAxis, AlarmLimits> {
  label: string;
}

type AlarmConfigs = AlarmSettings['axes'];

export const LIMIT_PRESETS: readonly LimitPreset[] = [
  { label: 'Stock 4×4', ...DEFAULT_LIMITS },
  {
    label: 'Roof load',
    roll: { warningDeg: 15, dangerDeg: 20 },
    pitch: { warningDeg: 20, dangerDeg: 25 },
  },
  {
    label: 'Utility side-by-side',
    roll: { warningDeg: 10, dangerDeg: 15 },
    pitch: { warningDeg: 10, dangerDeg: 15 },
  },
];

/** Returns `configs` with the limits of `preset`. The switches are left as they are. */
export function applyLimitPreset(configs: AlarmConfigs, preset: LimitPreset): AlarmConfigs {
  return {
    rollDriver: { ...configs.rollDriver, ...preset.roll },
    rollPassenger: { ...configs.rollPassenger, ...preset.roll },
    pitchMax: { ...configs.pitchMax, ...preset.pitch },
    pitchMin: { ...configs.pitchMin, ...preset.pitch },
  };
}

/** Returns the preset whose limits all equal those of `configs`, or undefined for custom limits. */
export function findMatchingPreset(configs: AlarmConfigs): LimitPreset | undefined {
  return LIMIT_PRESETS.find((preset) => {
    const presetConfigs = applyLimitPreset(configs, preset);
    return ALARM_AXES.every(
      (axis) =>
        configs[axis].warningDeg === presetConfigs[axis].warningDeg &&
        configs[axis].dangerDeg === presetConfigs[axis].dangerDeg,
    );
  });
}
