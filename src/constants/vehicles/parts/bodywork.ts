import { clipToBand } from '../../../lib/vehicles/clipToBand';
import {
  computeBounds,
  createRect,
  repeatShape,
  type Contour,
  type Shape,
} from '../../../lib/vehicles/shapes';
import type { Paint } from '../../../lib/vehicles/vehiclePalette';
import type { VehiclePart } from '../../../lib/vehicles/vehicleTypes';

const EDGE_WIDTH = 1.6;
const BODY_OUTLINE_WIDTH = 2.2;
const SHOULDER_HEIGHT = 8;
const REFLECTION_SLOPE = 2;

/** The outline of each material, which keeps it visible on a dial of a similar colour. */
const EDGE_PAINTS = {
  body: 'bodyEdge',
  bodyHighlight: 'bodyEdge',
  bodyShade: 'bodyEdge',
  shadow: 'trim',
  tire: 'steel',
  trim: 'steel',
  steel: 'tube',
  alloy: 'tube',
  ivory: 'tube',
  canvas: 'bronze',
  olive: 'tire',
  redLamp: 'tire',
  amberLamp: 'tire',
  clearLamp: 'steel',
} as const satisfies Partial<Record<Paint, Paint>>;

export type Material = keyof typeof EDGE_PAINTS;

export function drawPanel(material: Material, ...shapes: Shape[]): VehiclePart {
  return [
    {
      shape: shapes.flat(),
      fill: material,
      stroke: EDGE_PAINTS[material],
      strokeWidth: EDGE_WIDTH,
    },
  ];
}

/** Fills `shapes` without an outline. */
export function drawFill(fill: Paint, ...shapes: Shape[]): VehiclePart {
  return [{ shape: shapes.flat(), fill }];
}

export function drawStroke(stroke: Paint, strokeWidth: number, ...shapes: Shape[]): VehiclePart {
  return [{ shape: shapes.flat(), stroke, strokeWidth }];
}

export function drawSeams(...shapes: Shape[]): VehiclePart {
  return drawStroke('bodyEdge', EDGE_WIDTH, ...shapes);
}

interface BodyShading {
  /** The top of the highlight along the body. */
  shoulderY: number;
  /** The top of the shaded lower body. */
  sillY: number;
}

export function drawBody({ shoulderY, sillY }: BodyShading, outline: Shape): VehiclePart {
  const shoulder = clipToBand(outline, { bottom: shoulderY - SHOULDER_HEIGHT, top: shoulderY });
  return [
    ...drawFill('body', outline),
    ...drawFill('bodyHighlight', shoulder),
    ...drawFill('bodyShade', clipToBand(outline, { bottom: 0, top: sillY })),
    ...drawStroke('bodyEdge', BODY_OUTLINE_WIDTH, outline),
  ];
}

function createReflection(pane: Contour): Shape {
  const { left, right, bottom, top } = computeBounds([pane]);
  const centerIntercept = (bottom + top - REFLECTION_SLOPE * (left + right)) / 2;
  const width = Math.min(18, (right - left) / 5);
  return clipToBand([pane], {
    bottom: centerIntercept,
    top: centerIntercept + REFLECTION_SLOPE * width,
    slope: REFLECTION_SLOPE,
  });
}

export function drawGlass(...shapes: Shape[]): VehiclePart {
  const panes = shapes.flat();
  return [
    { shape: panes, fill: 'glass', stroke: 'reflection', strokeWidth: EDGE_WIDTH },
    ...drawFill('reflection', panes.flatMap(createReflection)),
  ];
}

/** Draws an outlined strip along `lines`, such as a wheel arch flare or a painted tube. */
export function drawMolding(material: Material, width: number, lines: Shape): VehiclePart {
  return [
    ...drawStroke(EDGE_PAINTS[material], width + EDGE_WIDTH, lines),
    ...drawStroke(material, width - EDGE_WIDTH, lines),
  ];
}

/** Paints a wheel well over the body under each line in `arches`, with a flare along the line. */
export function drawWheelArches(flare: Material, flareWidth: number, arches: Shape): VehiclePart {
  const wells = arches.map((arch) => ({ ...arch, isClosed: true }));
  return [
    // The stroke covers the body's outline where it crosses the bottom of a well.
    { shape: wells, fill: 'shadow', stroke: 'shadow', strokeWidth: 3 * BODY_OUTLINE_WIDTH },
    ...drawMolding(flare, flareWidth, arches),
  ];
}

export function drawDoorHandles(y: number, ...xValues: number[]): VehiclePart {
  return drawPanel('tire', ...xValues.map((x) => createRect(x, y, 17, 5, 2.5)));
}

/** Draws an exposed upper and lower hinge at each of `xValues`. `y` is the lower hinge's. */
export function drawDoorHinges(y: number, ...xValues: number[]): VehiclePart {
  const lowerHinges = xValues.flatMap((x) => createRect(x - 7, y, 11, 6, 2));
  return drawFill('trim', repeatShape(lowerHinges, 2, { y: 26 }));
}
