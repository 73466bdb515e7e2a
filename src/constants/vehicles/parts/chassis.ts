import {
  createCircle,
  createLines,
  createPair,
  createRect,
  createSymmetricPolygon,
} from '../../../lib/vehicles/shapes';
import type { VehiclePart } from '../../../lib/vehicles/vehicleTypes';
import { drawPanel, drawStroke } from './bodywork';
import type { Wheel } from './wheels';

/** Draws the frame rail that shows under the body in a side view. */
export function drawFrameRail(left: number, right: number, bottom: number): VehiclePart {
  return drawPanel('shadow', createRect(left, bottom, right - left, 26, 10));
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
