import { scaleLinear, scaleTime, type ScaleLinear, type ScaleTime } from 'd3-scale';

import type { PathPoint, Size } from '../../utils/geometry';
import type { LogSession } from '../logging/logTypes';
import { getAxisAngleDeg, type TiltAxis } from '../tilt/tiltState';
import { computeSteepestAngleDeg, snapToMoment, type Moment } from './moments';

/** The left and bottom margins hold the axis labels. */
const MARGINS = { left: 40, top: 10, right: 8, bottom: 26 };
/** The angle axis ends at a multiple of this. Its minimum keeps noise from filling the graph. */
const ANGLE_LIMIT_STEP_DEG = 10;
const MIN_TIME_SPAN_MS = 2000;
/** The cursor snaps to the steepest moment within this many points of the finger. */
const SNAP_DISTANCE = 2;

export interface GraphScales {
  /** The edges of the plot area. */
  plot: Record<keyof typeof MARGINS, number>;
  timeScale: ScaleTime<number, number>;
  /** Symmetric about 0°. */
  angleScale: ScaleLinear<number, number>;
}

/** Creates scales that cover the session and all of `moments`, which must be in time order. */
export function createGraphScales(
  { startedAtMs, endedAtMs }: Pick<LogSession, 'startedAtMs' | 'endedAtMs'>,
  moments: readonly Moment[],
  { width, height }: Size,
): GraphScales {
  const plot = { ...MARGINS, right: width - MARGINS.right, bottom: height - MARGINS.bottom };
  const startMs = Math.min(startedAtMs, moments.at(0)?.timeMs ?? startedAtMs);
  const endMs = Math.max(endedAtMs, moments.at(-1)?.timeMs ?? endedAtMs);
  const paddingMs = Math.max(0, MIN_TIME_SPAN_MS - (endMs - startMs)) / 2;
  const steepestDeg = moments.reduce(
    (maxDeg, moment) => Math.max(maxDeg, computeSteepestAngleDeg(moment)),
    ANGLE_LIMIT_STEP_DEG,
  );
  const limitDeg = Math.ceil(steepestDeg / ANGLE_LIMIT_STEP_DEG) * ANGLE_LIMIT_STEP_DEG;
  return {
    plot,
    timeScale: scaleTime([startMs - paddingMs, endMs + paddingMs], [plot.left, plot.right]),
    angleScale: scaleLinear([-limitDeg, limitDeg], [plot.bottom, plot.top]),
  };
}

export function computeGraphPoint(scales: GraphScales, moment: Moment, axis: TiltAxis): PathPoint {
  return [scales.timeScale(moment.timeMs), scales.angleScale(getAxisAngleDeg(moment, axis))];
}

/** Returns the moment that a touch at `x` selects. Undefined only if `moments` is empty. */
export function findMomentAtX(
  { timeScale }: GraphScales,
  moments: readonly Moment[],
  x: number,
): Moment | undefined {
  const timeMs = timeScale.invert(x).getTime();
  const toleranceMs = timeScale.invert(x + SNAP_DISTANCE).getTime() - timeMs;
  return snapToMoment(moments, timeMs, toleranceMs);
}
