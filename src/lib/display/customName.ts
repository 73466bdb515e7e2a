import { collectGraphemes, countGraphemes } from 'unicode-segmenter/grapheme';

/** In user-perceived characters: a flag or a family emoji counts as one. */
export const MAX_CUSTOM_NAME_LENGTH = 24;
export const DEFAULT_GAUGE_TITLE = 'Sidehill';

function toSingleLine(text: string): string {
  return text.replace(/\s+/g, ' ').trimStart();
}

/** Makes `text` one line of at most MAX_CUSTOM_NAME_LENGTH characters, without splitting any. */
export function normalizeCustomName(text: string): string {
  return collectGraphemes(toSingleLine(text)).slice(0, MAX_CUSTOM_NAME_LENGTH).join('');
}

export function editCustomName(
  currentName: string,
  typedText: string,
): { name: string; isTooLong: boolean } {
  const isTooLong = countGraphemes(toSingleLine(typedText)) > MAX_CUSTOM_NAME_LENGTH;
  const isFull = countGraphemes(currentName) === MAX_CUSTOM_NAME_LENGTH;
  // Truncating a full name would drop its last character when the user types in the middle.
  return { name: isTooLong && isFull ? currentName : normalizeCustomName(typedText), isTooLong };
}

export function getGaugeTitle(customName: string): string {
  return customName.trim() || DEFAULT_GAUGE_TITLE;
}
