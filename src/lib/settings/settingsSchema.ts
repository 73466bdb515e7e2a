import { z } from 'zod';

import { ANGLE_UNITS, DISTANCE_UNITS, ELEVATION_UNITS } from '../../utils/units';
import { alarmSettingsSchema } from '../alarms/alarmSettings';
import { calibrationSchema } from '../calibration/calibrationSchema';
import { displaySettingsShape } from '../display/displaySettings';
import { createLenientObjectSchema } from '../storage/createLenientObjectSchema';
import type { PersistedStoreDefinition } from '../storage/loadPersistedStore';
import { TILT_MODES } from '../tilt/tiltState';

export interface NumberRange {
  min: number;
  max: number;
}

export const SENSITIVITY_RANGE: NumberRange = { min: 1, max: 10 };
export const SPIKE_THRESHOLD_RANGE_DEG: NumberRange = { min: 1, max: 20 };
export const WHEELBASE_RANGE_M: NumberRange = { min: 1, max: 8 };
export const TRACK_WIDTH_RANGE_M: NumberRange = { min: 0.7, max: 3 };
export const LOG_INTERVALS_SEC = [1, 2, 5, 10, 30, 60] as const;

function createRangeSchema({ min, max }: NumberRange): z.ZodNumber {
  return z.number().min(min).max(max);
}

/** Each field has its own default, so that one damaged value does not affect the others. */
export const settingsSchema = z.object({
  mode: z.enum(TILT_MODES).catch('fusion'),
  motionCorrection: z.boolean().catch(true),
  sensitivity: createRangeSchema(SENSITIVITY_RANGE).int().catch(6),
  spikeReduction: z.boolean().catch(true),
  spikeThresholdDeg: createRangeSchema(SPIKE_THRESHOLD_RANGE_DEG).catch(10),
  invertRoll: z.boolean().catch(false),
  driverSide: z.enum(['left', 'right']).catch('left'),
  calibration: calibrationSchema.nullable().catch(null),

  compassSource: z.enum(['magnetic', 'gps', 'off']).catch('gps'),
  trueNorth: z.boolean().catch(true),
  elevationSource: z.enum(['gps', 'baro']).catch('baro'),
  units: createLenientObjectSchema({
    angle: z.enum(ANGLE_UNITS).catch('deg'),
    distance: z.enum(DISTANCE_UNITS).catch('km'),
    elevation: z.enum(ELEVATION_UNITS).catch('m'),
  }),

  wheelbaseM: createRangeSchema(WHEELBASE_RANGE_M).catch(2.85),
  trackWidthM: createRangeSchema(TRACK_WIDTH_RANGE_M).catch(1.6),
  logIntervalSec: z.literal(LOG_INTERVALS_SEC).catch(1),
  alarms: alarmSettingsSchema,
  ...displaySettingsShape,
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export const SETTINGS_STORE: PersistedStoreDefinition<Settings> = {
  storageKey: 'sidehill.settings',
  displayName: 'Settings',
  schema: settingsSchema,
};
