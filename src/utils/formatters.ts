import { computeGradePct } from './grade';
import type { AngleUnit } from './units';

/** Shown in place of a value that is unknown. */
export const NO_VALUE = '—';

const MINUS_SIGN = '−';
/** From this angle on, the tangent is too steep for a grade to mean anything. */
const GRADE_CUTOFF_DEG = 89;

/** A number and its unit, kept apart so that they can be set in different sizes. */
export interface FormattedQuantity {
  value: string;
  unit?: string;
}

/** Formats with thousands separators and a true minus sign. A value that rounds to 0 has no sign. */
export function formatNumber(value: number, decimalCount = 0): string {
  const digits = Math.abs(value).toFixed(decimalCount);
  const sign = value < 0 && Number(digits) !== 0 ? MINUS_SIGN : '';
  return sign + digits.replace(/^\d{4,}/, (integer) => integer.replace(/\B(?=(\d{3})+$)/g, ','));
}

export function formatDegrees(angleDeg: number | null): string {
  return angleDeg === null ? NO_VALUE : `${formatNumber(angleDeg, 1)}°`;
}

export function formatGrade(angleDeg: number | null, decimalCount = 0): string {
  if (angleDeg === null || Math.abs(angleDeg) >= GRADE_CUTOFF_DEG) return NO_VALUE;
  return `${formatNumber(computeGradePct(angleDeg), decimalCount)}%`;
}

/** Formats pitch or roll in the user's angle unit. */
export function formatTilt(angleDeg: number | null, unit: AngleUnit): string {
  return unit === 'deg' ? formatDegrees(angleDeg) : formatGrade(angleDeg);
}

/** Formats as `m:ss`, or as `h:mm:ss` from one hour on. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats a count with its noun, such as "1 sample" or "1,200 samples". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatNumber(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}
