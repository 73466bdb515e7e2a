import {
  createLines,
  createPair,
  createRect,
  repeatShape,
  type Shape,
} from '../../../lib/vehicles/shapes';
import type { VehiclePart } from '../../../lib/vehicles/vehicleTypes';
import type { Point } from '../../../utils/geometry';
import { drawPanel, drawStroke } from './bodywork';
import { SPARE_SCALE, type Wheel } from './wheels';

const TREAD_PITCH = 13;

function createTreadGrooves(left: number, bottom: number, width: number, height: number): Shape {
  const y = bottom + TREAD_PITCH * 0.7;
  const grooves = createLines(
    `${left + 1},${y} ${left + width * 0.25},${y} ${left + width * 0.45},${y + 5}`,
    `${left + width - 1},${y + 6} ${left + width * 0.75},${y + 6} ${left + width * 0.58},${y + 1}`,
  );
  const rowCount = Math.round(height / TREAD_PITCH) - 1;
  return repeatShape(grooves, rowCount, { y: (height - 2 * TREAD_PITCH) / (rowCount - 1) });
}

function drawTreads(outlines: Shape, grooves: Shape): VehiclePart {
  return [...drawPanel('tire', outlines), ...drawStroke('steel', 2.6, grooves)];
}

/** Draws a tailgate's spare wheel from the side, where only its tread is visible. */
export function drawSpareTread({ radius }: Wheel, center: Point): VehiclePart {
  const width = radius * 0.6;
  const height = 2 * radius * SPARE_SCALE;
  const left = center.x - width / 2;
  const bottom = center.y - height / 2;
  return drawTreads(
    createRect(left, bottom, width, height, 10),
    createTreadGrooves(left, bottom, width, height),
  );
}

interface TirePlacement {
  /** The outer wall of the right tyre. */
  outerX: number;
  width: number;
  bottom?: number;
}

/** Draws both tyres of an axle, from behind or from above. */
export function drawTirePair(
  { radius }: Wheel,
  { outerX, width, bottom = 0 }: TirePlacement,
): VehiclePart {
  return drawTreads(
    createPair(createRect(outerX - width, bottom, width, 2 * radius, 11)),
    createPair(createTreadGrooves(outerX - width, bottom, width, 2 * radius)),
  );
}

/** Draws a spare wheel that lies flat on a roof or bonnet, with its underside centred on `base`. */
export function drawFlatSpare({ radius }: Wheel, base: Point): VehiclePart {
  const width = 2 * radius * SPARE_SCALE;
  const height = radius * 0.55;
  const left = base.x - width / 2;
  const x = left + 9;
  const groove = createLines(
    `${x},${base.y + 3} ${x},${base.y + height * 0.4} ${x + 4},${base.y + height * 0.6} ${x + 4},${base.y + height - 3}`,
  );
  return drawTreads(
    createRect(left, base.y, width, height, 8),
    repeatShape(groove, 6, { x: (width - 22) / 5 }),
  );
}
