import { useTiltSelection } from '../../hooks/useTiltSelection';
import type { TiltAxis } from '../../lib/tilt/tiltState';

interface TiltStringProps {
  axis: TiltAxis;
  formatAngle: (angleDeg: number | null) => string;
}

/** The live angle as the child of a Text, so that a change does not render that Text again. */
export function TiltString({ axis, formatAngle }: TiltStringProps): string {
  return useTiltSelection(axis, formatAngle);
}
