import type { VehicleView } from '../lib/vehicles/vehicleTypes';
import { useSettings } from './useSettings';
import { useStoredFileUri } from './useStoredFileUri';

export const VEHICLE_IMAGE_KEYS = { rear: 'customRearUri', side: 'customSideUri' } as const;

/** Returns the URI of the gallery image for `view`, or null if none is set or its file is missing. */
export function useVehicleGalleryUri(view: VehicleView): string | null {
  return useStoredFileUri(useSettings((settings) => settings[VEHICLE_IMAGE_KEYS[view]]));
}
