import { toDegrees, toRadians } from '../../utils/math';

/** The dial is drawn in a square from -100 to 100. Angles are clockwise from three o'clock. */
export const DIAL_VIEW_BOX = '-100 -100 200 200';
export const DIAL_WIDTH = 200;
export const DIAL_RADIUS = 96;
export const POINTER_RADIUS = 90;
export const SCALE_RANGE_DEG = 60;

/** The scale is drawn twice, once for each of the two pointers. */
export const POINTER_ANGLES_DEG = [0, 180];

/** At arm's length one point spans under a minute of arc, which is the eye's resolution. */
const MIN_VISIBLE_MOVE_POINTS = 1;

/** Returns the smallest turn that visibly moves the pointers of a dial of `dialSize` points. */
export function computeMinVisibleTurnDeg(dialSize: number): number {
  const pointerRadiusPoints = (dialSize * POINTER_RADIUS) / DIAL_WIDTH;
  return toDegrees(MIN_VISIBLE_MOVE_POINTS / pointerRadiusPoints);
}

export function computeDialPoint(angleDeg: number, radius: number): { x: number; y: number } {
  return { x: radius * Math.cos(toRadians(angleDeg)), y: radius * Math.sin(toRadians(angleDeg)) };
}

function formatPoint(angleDeg: number, radius: number): string {
  const { x, y } = computeDialPoint(angleDeg, radius);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** Returns one path with a tick every `stepDeg` on both scales. */
export function createTicksPath(stepDeg: number, innerRadius: number, outerRadius: number): string {
  const offsetsDeg = Array.from(
    { length: (2 * SCALE_RANGE_DEG) / stepDeg + 1 },
    (_, index) => index * stepDeg - SCALE_RANGE_DEG,
  );
  return POINTER_ANGLES_DEG.flatMap((pointerDeg) =>
    offsetsDeg.map((offsetDeg) => pointerDeg + offsetDeg),
  )
    .map(
      (angleDeg) => `M${formatPoint(angleDeg, innerRadius)}L${formatPoint(angleDeg, outerRadius)}`,
    )
    .join('');
}

/** Returns one path with the arc from `startDeg` to `endDeg` on both scales. */
export function createArcsPath(startDeg: number, endDeg: number, radius: number): string {
  const sweepFlag = endDeg > startDeg ? 1 : 0;
  return POINTER_ANGLES_DEG.map(
    (pointerDeg) =>
      `M${formatPoint(pointerDeg + startDeg, radius)}A${radius} ${radius} 0 0 ${sweepFlag} ${formatPoint(pointerDeg + endDeg, radius)}`,
  ).join('');
}
