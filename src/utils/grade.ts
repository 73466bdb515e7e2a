import { clampNumber, toRadians } from './math';

export const MAX_GRADE_PCT = 999;

export function computeGradePct(angleDeg: number): number {
  return clampNumber(Math.tan(toRadians(angleDeg)) * 100, -MAX_GRADE_PCT, MAX_GRADE_PCT);
}
