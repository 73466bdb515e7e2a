import {
  createCircle,
  createLines,
  createPair,
  createPolygons,
  createRect,
  repeatShape,
  type Bounds,
} from '../../../lib/vehicles/shapes';
import type { VehiclePart } from '../../../lib/vehicles/vehicleTypes';
import { drawFill, drawMolding, drawPanel, drawStroke, type Material } from './bodywork';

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

/** Draws a rack with a rail around its load. Paint the load first. */
export function drawRoofBasket(mount: RackMount): VehiclePart {
  const { left, right, roofY, legCount } = mount;
  const floorY = roofY + RACK_HEIGHT - 2;
  const railY = floorY + 15;
  const rail = createLines(
    `${left + 3},${floorY} ${left},${railY}r6 ${right},${railY}r6 ${right - 3},${floorY}`,
  );
  const postSpacing = (right - left) / (legCount + 1);
  const post = createLines(`${left + postSpacing},${floorY} ${left + postSpacing},${railY}`);
  return [
    ...drawStroke('tube', 3.4, rail, repeatShape(post, legCount, { x: postSpacing })),
    ...drawRoofRack(mount),
  ];
}

/** Draws a strapped load, such as a storage case or a folded roof tent. */
export function drawCargo(material: Material, { left, right, bottom, top }: Bounds): VehiclePart {
  const width = right - left;
  const strap = createLines(
    `${left + width * 0.22},${bottom + 1} ${left + width * 0.22},${top - 1}`,
  );
  return [
    ...drawPanel(material, createRect(left, bottom, width, top - bottom, 6)),
    ...drawStroke('tire', 3.4, repeatShape(strap, 2, { x: width * 0.56 })),
  ];
}

/** `x` and `y` are the bottom left corner. */
export function drawSandLadder(x: number, y: number, length: number): VehiclePart {
  const columnCount = Math.round(length / 14);
  const holeRow = repeatShape(createCircle(x + 10, y + 7, 2.8), columnCount, {
    x: (length - 20) / (columnCount - 1),
  });
  return [
    ...drawPanel('alloy', createRect(x, y, length, 24, 6)),
    ...drawFill('steel', repeatShape(holeRow, 2, { y: 10 })),
  ];
}

/** Draws a forward-facing driving lamp from the side. `x` and `y` are the centre of its lens. */
export function drawSpotlight(x: number, y: number): VehiclePart {
  return [
    ...drawPanel(
      'trim',
      createPolygons(`${x},${y + 9} ${x - 14},${y + 8}r9 ${x - 14},${y - 8}r9 ${x},${y - 9}`),
    ),
    ...drawPanel('clearLamp', createRect(x - 1, y - 9, 6, 18, 3)),
  ];
}
