/**
 * Backgrounds are drawn on a square canvas and cropped about its centre to fill the screen. A phone
 * shows the middle half: of the width in portrait, and of the height in landscape.
 */
export const CANVAS_SIZE = 1000;

/** Colours at increasing canvas heights, with y pointing down. */
export type VerticalGradient = readonly (readonly [y: number, color: string])[];

/** One SVG path. The optional fields are its SVG attributes. */
export interface BackgroundLayer {
  path: string;
  fill?: string | VerticalGradient;
  stroke?: string;
  strokeWidth?: number;
  fillOpacity?: number;
  transform?: string;
}

export interface Background {
  /** Stored in settings and backups, so it must never change. */
  id: string;
  label: string;
  /** A light background has dark text by default. */
  isLight: boolean;
  /** Every colour of the layers, as opaque hex. The gauge derives its contrast from them. */
  palette: Readonly<Record<string, string>>;
  /** The part of the canvas for the thumbnail, if the usual crop is too coarse for thin lines. */
  thumbnailViewBox?: string;
  /** Returns the layers from back to front, with the same result on every call. */
  createLayers: () => BackgroundLayer[];
}
