import type { Shape } from './shapes';
import type { Paint } from './vehiclePalette';

/** One SVG path, which is one native view on a phone. Repeated details share a layer. */
export interface Layer {
  shape: Shape;
  fill?: Paint;
  stroke?: Paint;
  strokeWidth?: number;
}

export type VehiclePart = readonly Layer[];

/** Parts by name, painted in the order of their keys. */
export type VehicleDrawing = Readonly<Record<string, VehiclePart>>;

export type VehicleView = 'rear' | 'side';

export type VehicleGroup = 'makerA' | 'makerB' | 'makerC' | 'other';

export interface Vehicle {
  /** Stored in settings and backups, so it never changes. */
  id: string;
  group: VehicleGroup;
  label: string;
  /** The vehicle faces +x. */
  drawSide: () => VehicleDrawing;
  /** The centre line is x = 0. */
  drawRear: () => VehicleDrawing;
}
