import {
  createCircle,
  createLines,
  createPair,
  createRect,
  offsetPoint,
  repeatShape,
  type Point,
  type Shape,
} from '../../../lib/vehicles/shapes';
import type { Paint } from '../../../lib/vehicles/vehiclePalette';
import type { VehiclePart } from '../../../lib/vehicles/vehicleTypes';
import { drawFill, drawPanel, drawStroke } from './bodywork';

interface Rim {
  face: Paint;
  lip: Paint;
  opening: 'hole' | 'wedge';
  openingCount: number;
  /** The rim's radius as a fraction of the tyre's. */
  radiusRatio: number;
}

const RIMS = {
  modular: { face: 'tube', lip: 'alloy', opening: 'hole', openingCount: 6, radiusRatio: 0.5 },
  whiteSteel: { face: 'ivory', lip: 'alloy', opening: 'hole', openingCount: 8, radiusRatio: 0.5 },
  blackSteel: { face: 'steel', lip: 'tube', opening: 'hole', openingCount: 8, radiusRatio: 0.5 },
  paintedSteel: {
    face: 'body',
    lip: 'bodyEdge',
    opening: 'hole',
    openingCount: 10,
    radiusRatio: 0.5,
  },
  beadlock: { face: 'steel', lip: 'alloy', opening: 'wedge', openingCount: 8, radiusRatio: 0.5 },
  bronze: { face: 'bronze', lip: 'canvas', opening: 'wedge', openingCount: 6, radiusRatio: 0.54 },
  fiveSpoke: { face: 'alloy', lip: 'alloy', opening: 'wedge', openingCount: 5, radiusRatio: 0.58 },
  threeSpoke: { face: 'alloy', lip: 'alloy', opening: 'wedge', openingCount: 3, radiusRatio: 0.54 },
} as const satisfies Record<string, Rim>;

export interface Wheel {
  radius: number;
  rim: keyof typeof RIMS;
}

/** A point of a sector: `turn` is a fraction of the sector's angle, `reach` of the radius. */
type SectorProfile = readonly { turn: number; reach: number }[];

const TREAD_BLOCK_COUNT = 20;
const TREAD_BLOCK_PROFILE: SectorProfile = [
  { turn: -0.3, reach: 1 },
  { turn: 0.3, reach: 1 },
  { turn: 0.37, reach: 0.93 },
  { turn: 0.63, reach: 0.93 },
];
const WEDGE_PROFILE: SectorProfile = [
  { turn: 0.4, reach: 0.42 },
  { turn: 0.2, reach: 0.84 },
  { turn: 0.4, reach: 0.86 },
  { turn: 0.6, reach: 0.86 },
  { turn: 0.8, reach: 0.84 },
  { turn: 0.6, reach: 0.42 },
];
const TREAD_PITCH = 13;

function repeatSector(
  profile: SectorProfile,
  count: number,
  center: Point,
  radius: number,
): Point[][] {
  return Array.from({ length: count }, (_, index) =>
    profile.map(({ turn, reach }) =>
      offsetPoint(center, radius * reach, (2 * Math.PI * (index + turn)) / count),
    ),
  );
}

function createRimOpenings({ opening, openingCount }: Rim, center: Point, radius: number): Shape {
  if (opening === 'wedge') {
    const wedges = repeatSector(WEDGE_PROFILE, openingCount, center, radius);
    return wedges.map((points) => ({ points, isClosed: true }));
  }
  const holeCenters = repeatSector([{ turn: 0, reach: 0.63 }], openingCount, center, radius).flat();
  return holeCenters.flatMap(({ x, y }) => createCircle(x, y, radius / openingCount));
}

function drawWheelFaces({ radius, rim: rimName }: Wheel, centers: Point[]): VehiclePart {
  const rim = RIMS[rimName];
  const rimRadius = radius * rim.radiusRatio;
  const createDiscs = (discRadius: number): Shape =>
    centers.flatMap(({ x, y }) => createCircle(x, y, discRadius));
  const treads = centers.map((center) => ({
    points: repeatSector(TREAD_BLOCK_PROFILE, TREAD_BLOCK_COUNT, center, radius).flat(),
    isClosed: true,
  }));
  return [
    { shape: treads, fill: 'trim', stroke: 'steel', strokeWidth: 2 },
    ...drawFill('tire', createDiscs(radius * 0.84)),
    { shape: createDiscs(rimRadius), fill: rim.face, stroke: rim.lip, strokeWidth: radius * 0.08 },
    ...drawFill('shadow', ...centers.map((center) => createRimOpenings(rim, center, rimRadius))),
    { shape: createDiscs(rimRadius * 0.24), fill: 'alloy', stroke: 'trim', strokeWidth: 2 },
  ];
}

export function drawWheels(wheel: Wheel, ...axleXValues: number[]): VehiclePart {
  return drawWheelFaces(
    wheel,
    axleXValues.map((x) => ({ x, y: wheel.radius })),
  );
}

/** A spare is drawn smaller than the road wheels, so that it hides less of the body. */
const SPARE_SCALE = 0.88;

export function drawSpareWheel(wheel: Wheel, center: Point): VehiclePart {
  return drawWheelFaces({ ...wheel, radius: wheel.radius * SPARE_SCALE }, [center]);
}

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

/** Draws both tyres of an axle from behind. `outerX` is the right tyre's outer wall. */
export function drawRearTires(
  { radius }: Wheel,
  { outerX, width, bottom = 0 }: { outerX: number; width: number; bottom?: number },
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
