import { z } from 'zod';

import type { PersistedStoreDefinition } from '../storage/loadPersistedStore';

/** Null until a reading has been monitored. */
const extremeDegSchema = z.number().min(-180).max(180).nullable().catch(null);

const extremesSchema = z.object({
  maxPitch: extremeDegSchema,
  minPitch: extremeDegSchema,
  maxRoll: extremeDegSchema,
  minRoll: extremeDegSchema,
  resetAt: z.iso.datetime().nullable().catch(null),
});

export type Extremes = z.infer<typeof extremesSchema>;

export const EXTREMES_STORE: PersistedStoreDefinition<Extremes> = {
  storageKey: 'sidehill.extremes',
  displayName: 'Min and max',
  schema: extremesSchema,
};
