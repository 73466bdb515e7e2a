import { z } from 'zod';

import { SCREEN_ORIENTATIONS } from '../../services/ScreenRotation';

export const calibrationSchema = z.object({
  pitchOffset: z.number().min(-90).max(90),
  rollOffset: z.number().min(-90).max(90),
  /** Up in device axes, in m/s², with the vehicle level. */
  refGravity: z
    .tuple([z.number(), z.number(), z.number()])
    .readonly()
    .refine((vector) => Math.hypot(...vector) > 0.1),
  screenOrientation: z.enum(SCREEN_ORIENTATIONS).catch('portrait'),
  /** From the vehicle's forward axis to the phone's, counter-clockwise seen from above. */
  mountYawDeg: z.number().min(-180).max(180).catch(0),
  mountYawSource: z.enum(['default', 'learned', 'manual']).catch('default'),
});

export type Calibration = z.infer<typeof calibrationSchema>;
