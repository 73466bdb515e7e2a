import type { Vehicle } from '../../lib/vehicles/vehicleTypes';
import { fourDoorHardtop } from './jeep/fourDoorHardtop';

export const VEHICLES: readonly Vehicle[] = [fourDoorHardtop];

/** Returns the default vehicle for an unknown `id`, such as one from a later release's backup. */
export function getVehicle(id: string): Vehicle {
  return VEHICLES.find((vehicle) => vehicle.id === id) ?? fourDoorHardtop;
}
