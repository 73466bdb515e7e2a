import type { FormattedQuantity } from './formatters';

const NO_BREAK_SPACE = '\u00A0';

/** Joins a number and its unit into text that never wraps between the two. */
export function joinQuantity({ value, unit }: FormattedQuantity): string {
  return unit === undefined ? value : value + NO_BREAK_SPACE + unit;
}
