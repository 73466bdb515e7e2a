export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** A point of an SVG path, in the form that d3-shape takes. */
export type PathPoint = [x: number, y: number];
