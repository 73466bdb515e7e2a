import { colord } from 'colord';

const FIXED_COLORS = {
  shadow: '#121617',
  tire: '#23282A',
  trim: '#333A3C',
  steel: '#596163',
  tube: '#7C8584',
  alloy: '#C5CBC9',
  ivory: '#EDEAE0',
  canvas: '#C8B48C',
  bronze: '#8F7446',
  olive: '#66744A',
  glass: '#1C2B32',
  reflection: '#364850',
  redLamp: '#D2362B',
  amberLamp: '#F5A02E',
  clearLamp: '#FFF3CF',
};

type BodyPaint = 'body' | 'bodyHighlight' | 'bodyShade' | 'bodyEdge';
export type Paint = BodyPaint | keyof typeof FIXED_COLORS;

/** Below this brightness (0 to 1), a darker outline would be invisible on a dark dial. */
const DARK_BODY_BRIGHTNESS = 0.26;
const DARK_BODY_EDGE = { maxSaturation: 30, lightness: 50 };

/** Returns a colour that outlines `bodyColor` on both a near-black and a near-white dial. */
function computeEdgeColor(bodyColor: string): string {
  const body = colord(bodyColor);
  const { h, s, l } = body.toHsl();
  return body.brightness() < DARK_BODY_BRIGHTNESS
    ? colord({
        h,
        s: Math.min(s, DARK_BODY_EDGE.maxSaturation),
        l: DARK_BODY_EDGE.lightness,
      }).toHex()
    : colord({ h, s: s * 0.7, l: l * 0.52 }).toHex();
}

export function createVehiclePalette(bodyColor: string): Record<Paint, string> {
  const body = colord(bodyColor);
  const { h, s, v } = body.toHsv();
  return {
    ...FIXED_COLORS,
    body: bodyColor,
    bodyHighlight: body.lighten(0.11).toHex(),
    bodyShade: colord({ h, s, v: v * 0.82 }).toHex(),
    bodyEdge: computeEdgeColor(bodyColor),
  };
}
