import { colord, extend, type Colord } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { colors } from '../../constants/theme';

extend([a11yPlugin]);

const FIXED_COLORS = {
  shadow: '#121617',
  tire: '#23282A',
  trim: '#373F41',
  steel: '#5E6769',
  tube: '#848D8C',
  alloy: '#C5CBC9',
  ivory: '#EDEAE0',
  canvas: '#C8B48C',
  bronze: '#8F7446',
  olive: '#66744A',
  redLamp: '#D2362B',
  amberLamp: '#F5A02E',
  clearLamp: '#FFF3CF',
};

/** Glass is dark in a light body and lighter in a dark one, so that windows always show. */
const DARK_GLASS = { glass: '#1C2B32', reflection: '#364850' };
const LIGHT_GLASS = { glass: '#45616E', reflection: '#64808C' };

type BodyPaint = 'body' | 'bodyHighlight' | 'bodyShade' | 'bodyEdge' | 'decal';
export type Paint = BodyPaint | keyof typeof FIXED_COLORS | keyof typeof DARK_GLASS;

/** The least HSV value (0 to 100) of a body. Pure black would be invisible on a dark dial. */
const MIN_BODY_VALUE = 17;
/** WCAG's minimum contrast for graphics. */
const MIN_CONTRAST = 3;

/** Thresholds of the body's brightness, from 0 to 1. */
const LIGHT_GLASS_MAX_BRIGHTNESS = 0.24;
const LIGHT_DECAL_MAX_BRIGHTNESS = 0.68;

/** Returns an outline that is darker than `body`, or lighter if `body` is faint on a dark dial. */
function computeEdgeColor(body: Colord): Colord {
  const { h: hue, s: saturation, l: lightness } = body.toHsl();
  return body.contrast(colors.canvas) < MIN_CONTRAST
    ? colord({ h: hue, s: saturation * 0.4, l: 58 })
    : colord({ h: hue, s: saturation * 0.6, l: Math.min(lightness * 0.48, 32) });
}

export function createVehiclePalette(bodyColor: string): Record<Paint, string> {
  const chosenColor = colord(bodyColor);
  const { h: hue, s: saturation, v: value } = chosenColor.toHsv();
  const body =
    value < MIN_BODY_VALUE ? colord({ h: hue, s: saturation, v: MIN_BODY_VALUE }) : chosenColor;
  const brightness = body.brightness();
  return {
    ...FIXED_COLORS,
    ...(brightness < LIGHT_GLASS_MAX_BRIGHTNESS ? LIGHT_GLASS : DARK_GLASS),
    body: body.toHex(),
    bodyHighlight: body.lighten(0.11).toHex(),
    bodyShade: colord({ h: hue, s: saturation, v: body.toHsv().v * 0.82 }).toHex(),
    bodyEdge: computeEdgeColor(body).toHex(),
    decal: brightness < LIGHT_DECAL_MAX_BRIGHTNESS ? FIXED_COLORS.ivory : FIXED_COLORS.steel,
  };
}
