import { createCircle, offsetPoint, type Shape } from '../../../lib/vehicles/shapes';
import type { Paint } from '../../../lib/vehicles/vehiclePalette';
import type { VehiclePart } from '../../../lib/vehicles/vehicleTypes';
import type { Point } from '../../../utils/geometry';
import { drawFill } from './bodywork';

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

/** A point of a sector: `angle` is a fraction of the sector's angle, `distance` of the radius. */
type SectorProfile = readonly { angle: number; distance: number }[];

const TREAD_BLOCK_COUNT = 20;
const TREAD_BLOCK_PROFILE: SectorProfile = [
  { angle: -0.3, distance: 1 },
  { angle: 0.3, distance: 1 },
  { angle: 0.37, distance: 0.93 },
  { angle: 0.63, distance: 0.93 },
];
const WEDGE_PROFILE: SectorProfile = [
  { angle: 0.4, distance: 0.42 },
  { angle: 0.2, distance: 0.84 },
  { angle: 0.4, distance: 0.86 },
  { angle: 0.6, distance: 0.86 },
  { angle: 0.8, distance: 0.84 },
  { angle: 0.6, distance: 0.42 },
];

function repeatSector(
  profile: SectorProfile,
  count: number,
  center: Point,
  radius: number,
): Point[][] {
  return Array.from({ length: count }, (_, index) =>
    profile.map(({ angle, distance }) =>
      offsetPoint(center, radius * distance, (2 * Math.PI * (index + angle)) / count),
    ),
  );
}

function createRimOpenings({ opening, openingCount }: Rim, center: Point, radius: number): Shape {
  if (opening === 'wedge') {
    const wedges = repeatSector(WEDGE_PROFILE, openingCount, center, radius);
    return wedges.map((points) => ({ points, isClosed: true }));
  }
  const holeCenters = repeatSector(
    [{ angle: 0, distance: 0.63 }],
    openingCount,
    center,
    radius,
  ).flat();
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
export const SPARE_SCALE = 0.88;

export function drawSpareWheel(wheel: Wheel, center: Point): VehiclePart {
  return drawWheelFaces({ ...wheel, radius: wheel.radius * SPARE_SCALE }, [center]);
}
