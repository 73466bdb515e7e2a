import { createLines, createPair, createPolygons, createRect } from '../../../lib/vehicles/shapes';
import type { VehiclePart } from '../../../lib/vehicles/vehicleTypes';
import { drawPanel, drawStroke } from './bodywork';

/** Draws a high-backed seat from the side. `x` and `y` are the bottom of its backrest. */
export function drawSeatProfile(x: number, y: number): VehiclePart {
  const seat = `${x},${y}r6 ${x - 14},${y + 64}r7 ${x + 2},${y + 67}r7 ${x + 18},${y + 16}r6 ${x + 56},${y + 20}r8 ${x + 56},${y}r4`;
  return drawPanel('trim', createPolygons(seat), createRect(x - 17, y + 69, 15, 19, 7));
}

/** Draws both front seats from behind, centred on ±`centerX` and standing on `y`. */
export function drawSeatBacks(centerX: number, y: number): VehiclePart {
  return drawPanel(
    'trim',
    createPair(
      createRect(centerX - 23, y, 46, 66, 13),
      createRect(centerX - 13, y + 68, 26, 19, 8),
    ),
  );
}

/** Draws a steering wheel centred on `x` and `y`, with its column, from the side. */
export function drawSteeringWheel(x: number, y: number): VehiclePart {
  return drawStroke(
    'tube',
    4.5,
    createLines(`${x - 8},${y - 15} ${x + 8},${y + 15}`, `${x},${y} ${x + 32},${y - 18}`),
  );
}
