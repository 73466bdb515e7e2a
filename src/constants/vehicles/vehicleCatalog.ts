import type { Vehicle, VehicleGroup } from '../../lib/vehicles/vehicleTypes';
import { compactWagon } from './jeep/compactWagon';
import { convertiblePickup } from './jeep/convertiblePickup';
import { fourDoorHardtop } from './jeep/fourDoorHardtop';
import { twoDoorOpenTop } from './jeep/twoDoorOpenTop';
import { vintageFlatFender } from './jeep/vintageFlatFender';
import { canvasTop } from './landRover/canvasTop';
import { classicEstate } from './landRover/classicEstate';
import { modernShortWheelbase } from './landRover/modernShortWheelbase';
import { safariWagon } from './landRover/safariWagon';
import { steppedRoofWagon } from './landRover/steppedRoofWagon';
import { camperVan } from './other/camperVan';
import { expeditionTruck } from './other/expeditionTruck';
import { fullSizePickup } from './other/fullSizePickup';
import { quadBike } from './other/quadBike';
import { sideBySide } from './other/sideBySide';
import { classicHardtop } from './toyota/classicHardtop';
import { overlandPickup } from './toyota/overlandPickup';
import { retroWagon } from './toyota/retroWagon';
import { touringWagon } from './toyota/touringWagon';
import { troopCarrier } from './toyota/troopCarrier';

export const VEHICLE_GROUPS: readonly { id: VehicleGroup; label: string }[] = [
  { id: 'makerA', label: 'Jeep' },
  { id: 'makerB', label: 'Toyota' },
  { id: 'makerC', label: 'Land Rover' },
  { id: 'other', label: 'Other' },
];

export const VEHICLES: readonly Vehicle[] = [
  fourDoorHardtop,
  twoDoorOpenTop,
  convertiblePickup,
  compactWagon,
  vintageFlatFender,
  overlandPickup,
  touringWagon,
  troopCarrier,
  retroWagon,
  classicHardtop,
  safariWagon,
  modernShortWheelbase,
  steppedRoofWagon,
  classicEstate,
  canvasTop,
  fullSizePickup,
  camperVan,
  expeditionTruck,
  sideBySide,
  quadBike,
];

/** Returns the default vehicle for an unknown `id`, such as one from a later release's backup. */
export function getVehicle(id: string): Vehicle {
  return VEHICLES.find((vehicle) => vehicle.id === id) ?? fourDoorHardtop;
}

export function getGroupVehicles(group: VehicleGroup): Vehicle[] {
  return VEHICLES.filter((vehicle) => vehicle.group === group);
}
