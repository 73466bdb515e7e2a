import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { colors } from '../../constants/theme';
import { blendColors } from '../../utils/blendColors';
import type { AlarmLevel } from '../alarms/alarmState';

extend([a11yPlugin]);

const MIN_TEXT_CONTRAST = 4.5;
/** Tried in order: a card is only as opaque as its text needs. */
const CARD_OPACITIES = [0.55, 0.65, 0.75, 0.85];
const MAX_CARD_OPACITY = 0.92;
const TEXT_CORRECTION_STEPS = [0, 0.1, 0.2, 0.3, 0.45, 0.6, 0.8];

const DARK_CARD = {
  surface: colors.canvas,
  text: colors.textMain,
  secondaryText: colors.textSecondaryOnImage,
  accent: colors.accent,
  warning: colors.warning,
};
const LIGHT_CARD = {
  surface: colors.lightCard,
  text: colors.textOnFill,
  secondaryText: colors.textSecondaryOnLight,
  accent: colors.accentOnLight,
  warning: colors.warningOnLight,
};
type CardTone = Record<keyof typeof DARK_CARD, string>;

export interface CardPalette {
  fill: string;
  border: string;
  /** A faint fill for unlit bar segments. */
  track: string;
  dialFill: string;
  number: string;
  text: string;
  secondaryText: string;
  /** Pointers, the ground line and lit bar segments. */
  indicator: string;
  warningZone: string;
}

export interface GaugePalette extends Record<AlarmLevel, CardPalette> {
  /** Whether the text colour is readable directly on the background, with no card behind it. */
  isTextReadableOnBackdrop: boolean;
}

const DANGER_PALETTE: CardPalette = {
  ...createCardPalette(DARK_CARD, colors.dangerSurface, colors.textMain),
  border: colors.danger,
  indicator: colors.danger,
};

/** Chooses card colours on which `textColor` is readable over every part of the background. */
export function computeGaugePalette(
  textColor: string,
  backdrop: { lightest: string; darkest: string },
): GaugePalette {
  const isTextLight =
    colord(textColor).contrast(DARK_CARD.surface) >= colord(textColor).contrast(LIGHT_CARD.surface);
  const tone = isTextLight ? DARK_CARD : LIGHT_CARD;
  const worstBackdrop = isTextLight ? backdrop.lightest : backdrop.darkest;
  const computeSurfaces = (opacity: number): string[] =>
    [backdrop.lightest, backdrop.darkest].map((color) => blendColors(color, tone.surface, opacity));

  const textColors = [textColor, tone.secondaryText];
  const opacity =
    CARD_OPACITIES.find((candidate) =>
      textColors.every((color) => isReadable(color, computeSurfaces(candidate))),
    ) ?? MAX_CARD_OPACITY;
  // A mid-tone is readable on neither a dark nor a light card, so it moves toward the card's text.
  const readableText =
    TEXT_CORRECTION_STEPS.map((amount) => blendColors(textColor, tone.text, amount)).find((color) =>
      isReadable(color, computeSurfaces(opacity)),
    ) ?? tone.text;

  const ok = createCardPalette(tone, applyOpacity(tone.surface, opacity), readableText);
  // Yellow digits are unreadable on a light card, so there the card itself turns yellow.
  const warning = isTextLight
    ? { ...ok, number: colors.warning }
    : createCardPalette(tone, colors.lightWarningSurface, tone.text);
  return {
    ok,
    warning: { ...warning, border: tone.warning, indicator: tone.warning },
    danger: DANGER_PALETTE,
    isTextReadableOnBackdrop:
      isTextLight === colord(worstBackdrop).isDark() && isReadable(readableText, [worstBackdrop]),
  };
}

/** For a dial on an ordinary card, away from the user's background. */
export const PLAIN_GAUGE_PALETTE = computeGaugePalette(colors.textMain, {
  lightest: colors.card,
  darkest: colors.card,
});

function createCardPalette(tone: CardTone, fill: string, text: string): CardPalette {
  return {
    fill,
    border: applyOpacity(tone.text, 0.16),
    track: applyOpacity(tone.text, 0.11),
    dialFill: applyOpacity(tone.surface, 0.6),
    number: text,
    text,
    secondaryText: tone.secondaryText,
    indicator: tone.accent,
    warningZone: tone.warning,
  };
}

function isReadable(textColor: string, surfaces: readonly string[]): boolean {
  return surfaces.every((surface) => colord(textColor).contrast(surface) >= MIN_TEXT_CONTRAST);
}

function applyOpacity(color: string, opacity: number): string {
  return colord(color).alpha(opacity).toRgbString();
}
