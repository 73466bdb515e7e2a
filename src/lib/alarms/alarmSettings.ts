import { z } from 'zod';

import { BUILT_IN_SOUND_IDS } from '../../services/AlarmPlayer';
import { createLenientObjectSchema } from '../storage/createLenientObjectSchema';
import type { TiltAxis } from '../tilt/tiltState';

export const ALARM_AXES = ['rollDriver', 'rollPassenger', 'pitchMax', 'pitchMin'] as const;
export type AlarmAxis = (typeof ALARM_AXES)[number];

export type TiltDirection = 'positive' | 'negative';

/** The alarm axis that guards each direction of roll and pitch, and their master toggle. */
export const ALARM_GROUPS = {
  roll: { positive: 'rollDriver', negative: 'rollPassenger', masterToggle: 'rollEnabled' },
  pitch: { positive: 'pitchMax', negative: 'pitchMin', masterToggle: 'pitchEnabled' },
} as const satisfies Record<TiltAxis, unknown>;

export const MIN_LIMIT_DEG = 1;
export const MAX_LIMIT_DEG = 60;
export const MAX_DELAY_SEC = 5;
export const DEFAULT_SOUND_ID = BUILT_IN_SOUND_IDS[0];

const limitDegSchema = z.number().min(MIN_LIMIT_DEG).max(MAX_LIMIT_DEG);

/** Both limits are magnitudes. */
export const alarmConfigSchema = z
  .object({
    warningDeg: limitDegSchema,
    dangerDeg: limitDegSchema,
    enabled: z.boolean().catch(true),
  })
  .refine(({ warningDeg, dangerDeg }) => dangerDeg > warningDeg);

export type AlarmConfig = z.infer<typeof alarmConfigSchema>;
export type AlarmLimits = Omit<AlarmConfig, 'enabled'>;

export const DEFAULT_LIMITS: Record<TiltAxis, AlarmLimits> = {
  roll: { warningDeg: 20, dangerDeg: 25 },
  pitch: { warningDeg: 25, dangerDeg: 30 },
};

const rollConfigSchema = alarmConfigSchema.catch({ ...DEFAULT_LIMITS.roll, enabled: true });
const pitchConfigSchema = alarmConfigSchema.catch({ ...DEFAULT_LIMITS.pitch, enabled: true });

export const alarmSettingsSchema = createLenientObjectSchema({
  pitchEnabled: z.boolean().catch(true),
  rollEnabled: z.boolean().catch(true),
  delaySec: z.number().min(0).max(MAX_DELAY_SEC).catch(0.5),
  /** `custom` selects the file in `customSoundUri`, which is kept while a built-in is selected. */
  soundId: z.enum([...BUILT_IN_SOUND_IDS, 'custom']).catch(DEFAULT_SOUND_ID),
  /** The name of a stored file; see FileStorage. */
  customSoundUri: z.string().nullable().catch(null),
  /** The name that the file had when the user picked it. */
  customSoundName: z.string().nullable().catch(null),
  axes: createLenientObjectSchema({
    rollDriver: rollConfigSchema,
    rollPassenger: rollConfigSchema,
    pitchMax: pitchConfigSchema,
    pitchMin: pitchConfigSchema,
  }),
});

export type AlarmSettings = z.infer<typeof alarmSettingsSchema>;

export function getTiltDirection(angleDeg: number): TiltDirection {
  return angleDeg >= 0 ? 'positive' : 'negative';
}

/** Returns the limits for one direction of `axis`, or null if its switch or master toggle is off. */
export function getEnabledAlarmConfig(
  settings: AlarmSettings,
  axis: TiltAxis,
  direction: TiltDirection,
): AlarmConfig | null {
  const group = ALARM_GROUPS[axis];
  const config = settings.axes[group[direction]];
  return settings[group.masterToggle] && config.enabled ? config : null;
}
