import type { LocationFix } from '../../services/LocationSource';
import { roundToDecimals, wrapHeadingDeg } from '../../utils/math';
import type { Settings } from '../settings/settingsSchema';
import type { Heading } from './positionState';

/** At this speed or less, the direction of travel is mostly position noise. */
const BEARING_SPEED_THRESHOLD_MPS = 1;

interface HeadingInputs {
  fix: LocationFix | null;
  magneticHeadingDeg: number | null;
  /** Null until there has been a position. */
  declinationDeg: number | null;
}

/** Returns the heading from the selected source. GPS bearing replaces a missing magnetic heading. */
export function computeHeading(
  { compassSource, trueNorth }: Pick<Settings, 'compassSource' | 'trueNorth'>,
  { fix, magneticHeadingDeg, declinationDeg }: HeadingInputs,
): Heading | null {
  if (compassSource === 'off') return null;
  const measuredHeading: Heading | null =
    compassSource === 'magnetic' && magneticHeadingDeg !== null
      ? { headingDeg: magneticHeadingDeg, source: 'magnetic', north: 'magnetic' }
      : getGpsHeading(fix);
  if (measuredHeading === null) return null;

  const heading = convertNorth(measuredHeading, trueNorth ? 'true' : 'magnetic', declinationDeg);
  // The remainder maps 359.96, which rounds to 360, to 0.
  return { ...heading, headingDeg: roundToDecimals(wrapHeadingDeg(heading.headingDeg), 1) % 360 };
}

function getGpsHeading(fix: LocationFix | null): Heading | null {
  if (fix === null) return null;
  const isMoving = fix.speedMps !== null && fix.speedMps > BEARING_SPEED_THRESHOLD_MPS;
  if (!isMoving || fix.bearingDeg === null) return null;
  return { headingDeg: fix.bearingDeg, source: 'gps', north: 'true' };
}

function convertNorth(
  heading: Heading,
  north: Heading['north'],
  declinationDeg: number | null,
): Heading {
  if (heading.north === north || declinationDeg === null) return heading;
  const offsetDeg = north === 'true' ? declinationDeg : -declinationDeg;
  return { ...heading, north, headingDeg: heading.headingDeg + offsetDeg };
}
