import { roundToDecimals } from '../../utils/math';
import { computeBounds, createRect, type Contour } from './shapes';
import { createVehiclePalette } from './vehiclePalette';
import type { Layer, VehicleDrawing } from './vehicleTypes';

interface SvgPath {
  d: string;
  fill: string;
  stroke: string;
  strokeWidth: number;
}

interface SvgModel {
  viewBox: string;
  paths: SvgPath[];
}

function roundCoordinate(value: number): number {
  return roundToDecimals(value, 1);
}

/** SVG's y axis points down, so y is negated. */
function formatContour({ points, isClosed }: Contour): string {
  const coordinates = points.map(({ x, y }) => `${roundCoordinate(x)} ${roundCoordinate(-y)}`);
  return `M${coordinates.join('L')}${isClosed ? 'Z' : ''}`;
}

/** Returns the smallest view box that holds every layer, strokes included. */
function computeViewBox(layers: Layer[]): string {
  const strokedRects = layers.flatMap(({ shape, strokeWidth = 0 }) => {
    const { left, right, bottom, top } = computeBounds(shape);
    const margin = strokeWidth / 2;
    return createRect(
      left - margin,
      bottom - margin,
      right - left + strokeWidth,
      top - bottom + strokeWidth,
    );
  });
  const { left, right, bottom, top } = computeBounds(strokedRects);
  return [left, -top, right - left, top - bottom].map(roundCoordinate).join(' ');
}

export function createSvgModel(drawing: VehicleDrawing, bodyColor: string): SvgModel {
  const palette = createVehiclePalette(bodyColor);
  // Clipping can leave a layer empty, and an empty shape has no bounds.
  const layers = Object.values(drawing)
    .flat()
    .filter(({ shape }) => shape.length > 0);
  const paths = layers.map(({ shape, fill, stroke, strokeWidth = 0 }) => ({
    d: shape.map(formatContour).join(''),
    fill: fill ? palette[fill] : 'none',
    stroke: stroke ? palette[stroke] : 'none',
    strokeWidth,
  }));
  return { viewBox: computeViewBox(layers), paths };
}
