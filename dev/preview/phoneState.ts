import { z } from 'zod';

import type { PersistedStoreDefinition } from '../../src/lib/storage/loadPersistedStore';
import { SCREEN_ORIENTATIONS } from '../../src/services/ScreenRotation';
import { UPRIGHT_MOUNT } from '../simulator/phoneMount';

/** The app looks for hardware once, at launch, so `needsRelaunch` faults restart it. */
export const FAULTS = [
  { name: 'motionStalled', label: 'Motion sensors stall', needsRelaunch: false },
  { name: 'motionMissing', label: 'No motion sensors', needsRelaunch: true },
  { name: 'gyroscopeMissing', label: 'No gyroscope', needsRelaunch: true },
  { name: 'barometerMissing', label: 'No barometer', needsRelaunch: true },
  { name: 'barometerSilent', label: 'Barometer sends nothing', needsRelaunch: false },
  { name: 'magnetometerMissing', label: 'No magnetometer', needsRelaunch: true },
  { name: 'magneticMount', label: 'Magnetic mount', needsRelaunch: false },
  { name: 'locationServicesOff', label: 'Location services off', needsRelaunch: false },
  { name: 'photoAccessDenied', label: 'Photo access denied', needsRelaunch: false },
  { name: 'soundFileCorrupt', label: 'Picked mp3 is corrupt', needsRelaunch: true },
  { name: 'storageFull', label: 'Storage full', needsRelaunch: false },
  { name: 'databaseUnreadable', label: 'Log database fails to open', needsRelaunch: true },
] as const;

export type FaultName = (typeof FAULTS)[number]['name'];

const phoneStateSchema = z.object({
  hasLaunched: z.boolean().catch(false),
  /** Starts on level ground with the engine off, instead of on the trail drive. */
  startsParked: z.boolean().catch(false),
  faults: z.array(z.enum(FAULTS.map(({ name }) => name))).catch([]),
  locationPermission: z.enum(['notAsked', 'denied', 'approximate', 'precise']).catch('precise'),
  mount: z
    .object({
      orientation: z.enum(SCREEN_ORIENTATIONS),
      reclineDeg: z.number(),
      twistDeg: z.number(),
      yawDeg: z.number(),
    })
    .catch({ ...UPRIGHT_MOUNT, reclineDeg: 15 }),
});

/** The simulated phone's own state, which outlives a reload just as a real phone's does. */
export type PhoneState = z.infer<typeof phoneStateSchema>;

export const PHONE_STORE: PersistedStoreDefinition<PhoneState> = {
  storageKey: 'sidehill.dev.phone',
  displayName: 'Simulator',
  schema: phoneStateSchema,
};
