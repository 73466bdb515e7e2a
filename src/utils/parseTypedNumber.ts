const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/**
 * Parses a number as people type it: with spaces around it, a decimal comma or its `unit` after it.
 * Returns null if `text` is not a single decimal number.
 */
export function parseTypedNumber(text: string, unit: string): number | null {
  // Phone keyboards offer the ordinal indicator and the ring as look-alikes of the degree sign.
  const trimmedText = text.replace(/[º˚]/, '°').normalize('NFKC').trim().toLowerCase();
  const numberText = trimmedText.endsWith(unit)
    ? trimmedText.slice(0, trimmedText.length - unit.length)
    : trimmedText;
  const normalizedText = numberText.trim().replace(',', '.').replace('−', '-');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
}
