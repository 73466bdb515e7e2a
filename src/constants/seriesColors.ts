import type { TiltAxis } from '../lib/tilt/tiltState';
import { colors } from './theme';

export const SERIES_COLORS: Record<TiltAxis, string> = {
  roll: colors.rollSeries,
  pitch: colors.pitchSeries,
};
