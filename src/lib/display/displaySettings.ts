import { z } from 'zod';

import { colors } from '../../constants/theme';
import { ORIENTATION_LOCKS } from '../../services/ScreenRotation';

export const BRIGHTNESS_RANGE = { min: 0.1, max: 1 };

const hexColorSchema = z.string().regex(/^#[0-9a-f]{6}$/i);
/** The name of a stored file; see FileStorage. A path could address another of the app's files. */
const storedFileNameSchema = z
  .string()
  .regex(/^[\w-]+\.\w+$/)
  .nullable()
  .catch(null);

export const displaySettingsShape = {
  fullScreen: z.boolean().catch(true),
  /** Null leaves the brightness to the system. */
  brightness: z.number().min(BRIGHTNESS_RANGE.min).max(BRIGHTNESS_RANGE.max).nullable().catch(null),
  orientationLock: z.enum(ORIENTATION_LOCKS).catch('auto'),
  customName: z.string().catch(''),
  vehicleIconId: z.string().catch('fourDoorHardtop'),
  customRearUri: storedFileNameSchema,
  customSideUri: storedFileNameSchema,
  vehicleColor: hexColorSchema.catch(colors.defaultVehicle),
  textColor: hexColorSchema.catch(colors.textMain),
  backgroundId: z.string().nullable().catch('contours'),
  backgroundUri: storedFileNameSchema,
  splashColor: hexColorSchema.nullable().catch(null),
};
