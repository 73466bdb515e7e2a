import { z } from 'zod';

import type { PersistedStoreDefinition } from '../storage/loadPersistedStore';

const tripSchema = z.object({
  state: z.enum(['idle', 'running', 'paused']).catch('idle'),
  elapsedMs: z.number().nonnegative().catch(0),
  distanceM: z.number().nonnegative().catch(0),
  lastFix: z
    .object({ lat: z.number(), lon: z.number(), t: z.iso.datetime() })
    .nullable()
    .catch(null),
});

export type Trip = z.infer<typeof tripSchema>;

export const TRIP_STORE: PersistedStoreDefinition<Trip> = {
  storageKey: 'sidehill.trip',
  displayName: 'Trip',
  schema: tripSchema,
};
