import { colors } from '../../src/constants/theme';

/** The mark is a vehicle on a side slope, inside a dial of this radius around the origin. */
export const MARK_RADIUS = 100;

const RING_WIDTH = 10;
const SLOPE_DEG = 20;
const GROUND_Y = 57;
/** Separates shapes that the monochrome icon paints in the same colour. */
const GAP = 4;

/** Angles are clockwise from three o'clock. */
function renderArc(startDeg: number, endDeg: number, color: string): string {
  return `<circle r="${MARK_RADIUS - RING_WIDTH / 2}" stroke="${color}" pathLength="360"
    stroke-dasharray="${endDeg - startDeg} 360" transform="rotate(${startDeg})"/>`;
}

const DIAL = `
  <clipPath id="aboveGround"><path d="M-100 -100H100V${GROUND_Y - GAP}H-100z"/></clipPath>
  <clipPath id="belowGround"><path d="M-100 100H100V${GROUND_Y}H-100z"/></clipPath>
  <circle r="${MARK_RADIUS}" fill="${colors.accent}" clip-path="url(#belowGround)"/>
  <g fill="none" stroke-width="${RING_WIDTH}" clip-path="url(#aboveGround)">
    ${renderArc(135, 288.5, colors.accent)}
    ${renderArc(291.5, 340, colors.warning)}
    ${renderArc(343, 405, colors.danger)}
  </g>`;

/** The window, lamps and tread are cut out, so that the vehicle also reads in one colour. */
const VEHICLE = `
  <mask id="bodyCutouts">
    <circle r="${MARK_RADIUS}" fill="white"/>
    <path d="M-27-54h54q3 0 3.5 3l3 18h-67l3-18q.5-3 3.5-3z"/>
    <circle cy="-14" r="22.5"/>
    <rect x="-37" y="-19" width="8.5" height="15" rx="2.5"/>
    <rect x="28.5" y="-19" width="8.5" height="15" rx="2.5"/>
  </mask>
  <mask id="treadCutouts">
    <circle r="${MARK_RADIUS}" fill="white"/>
    <path d="M35 27.5l7.5-4 7.5 4M35 37l7.5-4 7.5 4M35 46.5l7.5-4 7.5 4"
      fill="none" stroke="black" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"/>
  </mask>
  <path fill="${colors.defaultVehicle}" mask="url(#bodyCutouts)"
    d="M-30-62h60q7 0 8 7l5 26v25q7 1 9 8l1.5 6q.5 3-2.5 3h-102q-3 0-2.5-3l1.5-6q2-7 9-8v-25l5-26q1-7 8-7z"/>
  <g fill="${colors.textMain}">
    <circle cy="-14" r="14" fill="none" stroke="${colors.textMain}" stroke-width="9"/>
    <circle cy="-14" r="4.5"/>
    <rect id="tire" x="29" y="16.5" width="27" height="37" rx="7.5" mask="url(#treadCutouts)"/>
    <use href="#tire" transform="scale(-1 1)"/>
    <rect x="-30" y="27" width="60" height="6"/>
    <circle cy="30" r="8"/>
  </g>`;

export const MARK_SVG = `<g transform="rotate(${-SLOPE_DEG})">${DIAL}${VEHICLE}</g>`;
