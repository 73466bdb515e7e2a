import type { CardPalette } from '../../lib/gauge/gaugePalette';
import type { TiltAxis } from '../../lib/tilt/tiltState';

/** The props that the parts of a tilt card share. */
export interface CardPartProps {
  axis: TiltAxis;
  palette: CardPalette;
  /** Multiplies the part's nominal sizes. */
  scale: number;
}
