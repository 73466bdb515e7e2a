import {
  createCircle,
  createLines,
  createPair,
  createPolygons,
  createSymmetricPolygon,
  interpolatePoint,
  type Shape,
} from '../../../lib/vehicles/shapes';
import type { VehiclePart } from '../../../lib/vehicles/vehicleTypes';
import { drawPanel, drawStroke } from './bodywork';
import type { Wheel } from './wheels';

/** Draws the frame rail that shows under the body in a side view. */
export function drawFrameRail(left: number, right: number, bottom: number): VehiclePart {
  const top = bottom + 26;
  return drawPanel(
    'shadow',
    createPolygons(
      `${left},${top} ${left + 34},${bottom}r8 ${right - 34},${bottom}r8 ${right},${top}`,
    ),
  );
}

/** Draws a beam axle with its differential and dampers, between hubs at ±`hubX`. */
export function drawSolidAxle({ radius }: Wheel, hubX: number): VehiclePart {
  const y = radius - 6;
  return [
    ...drawStroke(
      'tube',
      5,
      createPair(createLines(`${hubX - 14},${y - 5} ${hubX - 24},${y + 44}`)),
    ),
    ...drawStroke('steel', 9, createLines(`${-hubX},${y} ${hubX},${y}`)),
    { shape: createCircle(0, y, 12), fill: 'trim', stroke: 'steel', strokeWidth: 5 },
  ];
}

/** Draws wishbones and a skid plate, between hubs at ±`hubX`. */
export function drawIndependentAxle({ radius }: Wheel, hubX: number): VehiclePart {
  const wishbones = createLines(
    `18,${radius} ${hubX},${radius - 14}`,
    `18,${radius + 16} ${hubX},${radius + 2}`,
  );
  return [
    ...drawStroke('steel', 6, createPair(wishbones)),
    ...drawPanel('trim', createSymmetricPolygon(`30,${radius + 30} 21,${radius - 7}r6`)),
  ];
}

const COIL_POINT_COUNT = 15;
const COIL_RADIUS = 6;

/** Draws a coil spring around a damper along each two-point line in `dampers`. */
export function drawCoilSprings(dampers: Shape): VehiclePart {
  const coils = dampers.flatMap(({ points: [start, end] }) => {
    if (!start || !end) return [];
    const points = Array.from({ length: COIL_POINT_COUNT }, (_, index) => {
      const { x, y } = interpolatePoint(start, end, (index + 1) / COIL_POINT_COUNT);
      return { x: x + (index % 2 === 0 ? COIL_RADIUS : -COIL_RADIUS), y };
    });
    return [{ points, isClosed: false }];
  });
  return [...drawStroke('tube', 5, dampers), ...drawStroke('redLamp', 3, coils)];
}
