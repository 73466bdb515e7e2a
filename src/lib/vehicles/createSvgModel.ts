import { computeBounds, type Contour } from './shapes';
import { createVehiclePalette } from './vehiclePalette';
import type { VehicleDrawing } from './vehicleTypes';

interface SvgPath {
  key: string;
  d: string;
  fill: string;
  stroke: string;
  strokeWidth: number;
}

export interface SvgModel {
  viewBox: string;
  paths: SvgPath[];
}

/** SVG's y axis points down, so y is negated. */
function formatContour({ points, isClosed }: Contour): string {
  const coordinates = points.map(({ x, y }) => `${x.toFixed(1)} ${(-y).toFixed(1)}`);
  return `M${coordinates.join('L')}${isClosed ? 'Z' : ''}`;
}

/** Returns the smallest view box that holds every layer, strokes included. */
function computeViewBox(drawing: VehicleDrawing): string {
  const corners = Object.values(drawing)
    .flat()
    .flatMap(({ shape, strokeWidth = 0 }) => {
      const { left, right, bottom, top } = computeBounds(shape);
      const margin = strokeWidth / 2;
      return [
        { x: left - margin, y: bottom - margin },
        { x: right + margin, y: top + margin },
      ];
    });
  const { left, right, bottom, top } = computeBounds([{ points: corners, isClosed: false }]);
  return [left, -top, right - left, top - bottom].map((value) => value.toFixed(1)).join(' ');
}

export function createSvgModel(drawing: VehicleDrawing, bodyColor: string): SvgModel {
  const palette = createVehiclePalette(bodyColor);
  const paths = Object.entries(drawing).flatMap(([partName, layers]) =>
    layers.map(({ shape, fill, stroke, strokeWidth = 0 }, layerIndex) => ({
      key: `${partName}-${layerIndex}`,
      d: shape.map(formatContour).join(''),
      fill: fill ? palette[fill] : 'none',
      stroke: stroke ? palette[stroke] : 'none',
      strokeWidth,
    })),
  );
  return { viewBox: computeViewBox(drawing), paths };
}
