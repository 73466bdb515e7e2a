import { displaySettingsShape } from '../../lib/display/displaySettings';
import { createSvgModel } from '../../lib/vehicles/createSvgModel';
import { computeBounds } from '../../lib/vehicles/shapes';
import type { VehicleDrawing } from '../../lib/vehicles/vehicleTypes';
import { colors } from '../theme';
import { getGroupVehicles, getVehicle, VEHICLES } from './vehicleCatalog';

/** Settings and backups hold these ids, so none may be renamed or removed. */
const STORED_IDS = {
  makerA: [
    'fourDoorHardtop',
    'twoDoorOpenTop',
    'convertiblePickup',
    'compactWagon',
    'vintageFlatFender',
  ],
  makerB: ['overlandPickup', 'touringWagon', 'troopCarrier', 'retroWagon', 'classicHardtop'],
  makerC: ['safariWagon', 'modernShortWheelbase', 'steppedRoofWagon', 'classicEstate', 'canvasTop'],
  other: ['fullSizePickup', 'camperVan', 'expeditionTruck', 'sideBySide', 'quadBike'],
};
const MAX_PATH_COUNT = 48;

function measureDrawing(drawing: VehicleDrawing) {
  return computeBounds(
    Object.values(drawing)
      .flat()
      .flatMap((layer) => layer.shape),
  );
}

describe('the vehicle catalog', () => {
  it.each(['makerA', 'makerB', 'makerC', 'other'] as const)(
    'keeps the five stored ids of %s',
    (group) => {
      expect(getGroupVehicles(group).map((vehicle) => vehicle.id)).toEqual(STORED_IDS[group]);
    },
  );

  it('has twenty different labels', () => {
    expect(new Set(VEHICLES.map((vehicle) => vehicle.label)).size).toBe(20);
  });

  it('finds a vehicle by id', () => {
    expect(getVehicle('camperVan').label).toBe('Camper van');
  });

  it('returns the vehicle of a fresh install for an unknown id', () => {
    expect(getVehicle('hovercraft').id).toBe(displaySettingsShape.vehicleIconId.parse(undefined));
  });
});

describe.each(VEHICLES)('$id', ({ drawRear, drawSide }) => {
  const views = Object.entries({ rear: drawRear(), side: drawSide() });

  it.each(views)('has its tyres on the ground in the %s view', (_view, drawing) => {
    expect(measureDrawing(drawing).bottom).toBeCloseTo(0, 0);
  });

  it.each(views)(`needs at most ${MAX_PATH_COUNT} paths for the %s view`, (_view, drawing) => {
    expect(createSvgModel(drawing, colors.defaultVehicle).paths.length).toBeLessThanOrEqual(
      MAX_PATH_COUNT,
    );
  });

  it.each(views)('has only finite coordinates in the %s view', (_view, drawing) => {
    expect(JSON.stringify(createSvgModel(drawing, colors.defaultVehicle))).not.toMatch(
      /NaN|Infinity/,
    );
  });

  it('is centred in the rear view, so that it rolls about the middle of the dial', () => {
    const { left, right } = measureDrawing(drawRear());

    expect(left).toBeCloseTo(-right);
  });
});
