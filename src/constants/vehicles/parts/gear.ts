import {
  createLines,
  createPair,
  createPolygons,
  createRect,
  repeatShape,
  type Bounds,
} from '../../../lib/vehicles/shapes';
import type { VehiclePart } from '../../../lib/vehicles/vehicleTypes';
import { drawMolding, drawPanel, drawStroke } from './bodywork';

interface RackMount {
  left: number;
  right: number;
  roofY: number;
  legCount: number;
}

/** The top of a roof rack's platform is this far above `roofY`. */
const RACK_HEIGHT = 13;

export function drawRoofRack({ left, right, roofY, legCount }: RackMount): VehiclePart {
  const leg = createLines(`${left + 12},${roofY + 1} ${left + 12},${roofY + 10}`);
  return [
    ...drawStroke(
      'steel',
      5,
      repeatShape(leg, legCount, { x: (right - left - 24) / (legCount - 1) }),
    ),
    ...drawPanel('steel', createRect(left, roofY + RACK_HEIGHT - 5, right - left, 5, 2.5)),
  ];
}

export function drawLadder({ left, right, bottom, top }: Bounds): VehiclePart {
  const rungCount = Math.round((top - bottom) / 24);
  const spacing = (top - bottom) / rungCount;
  const rung = createLines(`${left},${bottom + spacing / 2} ${right},${bottom + spacing / 2}`);
  const rails = createLines(
    `${left},${bottom} ${left},${top}`,
    `${right},${bottom} ${right},${top}`,
  );
  return drawMolding('trim', 4.5, [...rails, ...repeatShape(rung, rungCount, { y: spacing })]);
}

/** `x` and `y` are the bottom left corner. */
export function drawJerryCan(x: number, y: number): VehiclePart {
  const outline = `${x},${y}r4 ${x + 32},${y}r4 ${x + 32},${y + 36}r3 ${x + 24},${y + 44}r3 ${x},${y + 44}r4`;
  const pressings = createLines(
    `${x + 8},${y + 8} ${x + 24},${y + 28}`,
    `${x + 24},${y + 8} ${x + 8},${y + 28}`,
    `${x + 6},${y + 38} ${x + 19},${y + 38}`,
  );
  return [...drawPanel('olive', createPolygons(outline)), ...drawStroke('tire', 2.2, pressings)];
}

/** Draws both door mirrors from behind. `x` and `y` are where the right arm meets the body. */
export function drawMirrors(x: number, y: number, { width = 17, height = 22 } = {}): VehiclePart {
  return [
    ...drawStroke('steel', 4, createPair(createLines(`${x - 6},${y} ${x + 12},${y + 5}`))),
    ...drawPanel('trim', createPair(createRect(x + 5, y + 2, width, height, 6))),
  ];
}

export function drawNumberPlate(centerX: number, y: number): VehiclePart {
  const character = createLines(`${centerX - 10},${y + 5} ${centerX - 10},${y + 9}`);
  return [
    ...drawPanel('ivory', createRect(centerX - 17, y, 34, 14, 2)),
    ...drawStroke('tube', 2.6, repeatShape(character, 5, { x: 5 })),
  ];
}
