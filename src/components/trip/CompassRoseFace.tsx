import type { ReactElement } from 'react';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';

import { colors, fonts } from '../../constants/theme';
import { DIAL_VIEW_BOX } from '../../lib/gauge/dialGeometry';

const CARDINAL_LETTERS: Partial<Record<number, string>> = { 0: 'N', 90: 'E', 180: 'S', 270: 'W' };
/** On a smaller rose the degrees would be too small to read. */
const MIN_LABELED_ROSE_SIZE = 170;

function listAnglesDeg(stepDeg: number, startDeg = 0): number[] {
  return Array.from({ length: 360 / stepDeg }, (_, index) => startDeg + index * stepDeg);
}

interface CompassRoseFaceProps {
  size: number;
}

/** The turning part of the compass, with north at the top. */
export function CompassRoseFace({ size }: CompassRoseFaceProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX}>
      {listAnglesDeg(5).map((angleDeg) => (
        <Tick key={angleDeg} angleDeg={angleDeg} />
      ))}
      {listAnglesDeg(size < MIN_LABELED_ROSE_SIZE ? 90 : 30).map((angleDeg) => (
        <ScaleLabel key={angleDeg} angleDeg={angleDeg} />
      ))}
      {[...listAnglesDeg(90, 45), ...listAnglesDeg(90)].map((angleDeg) => (
        <StarPoint key={angleDeg} angleDeg={angleDeg} />
      ))}
    </Svg>
  );
}

interface RosePartProps {
  angleDeg: number;
}

function Tick({ angleDeg }: RosePartProps): ReactElement {
  const isMajor = angleDeg % 30 === 0;
  return (
    <Path
      d={isMajor ? 'M0-91V-82' : 'M0-91V-86'}
      stroke={isMajor ? colors.textMain : colors.textMuted}
      strokeWidth={isMajor ? 1.6 : 0.8}
      transform={`rotate(${angleDeg})`}
    />
  );
}

function ScaleLabel({ angleDeg }: RosePartProps): ReactElement {
  const letter = CARDINAL_LETTERS[angleDeg];
  const letterColor = angleDeg === 0 ? colors.accent : colors.textMain;
  const textProps =
    letter === undefined
      ? { y: -70, fontSize: 10.5, fontFamily: fonts.numeric, fill: colors.textSecondary }
      : { y: -66, fontSize: 17, fontFamily: fonts.bold, fill: letterColor };
  return (
    <G transform={`rotate(${angleDeg})`}>
      <SvgText {...textProps} textAnchor="middle">
        {letter ?? String(angleDeg)}
      </SvgText>
    </G>
  );
}

/** One point of the star, with a lit and a shaded half. The hub covers its base. */
function StarPoint({ angleDeg }: RosePartProps): ReactElement {
  const isCardinal = angleDeg % 90 === 0;
  const length = isCardinal ? 62 : 54;
  const opacity = isCardinal ? 1 : 0.55;
  return (
    <G transform={`rotate(${angleDeg})`} fill={angleDeg === 0 ? colors.accent : colors.textMuted}>
      <Path d={`M0 0V-${length}L-17-17Z`} fillOpacity={opacity} />
      <Path d={`M0 0V-${length}L17-17Z`} fillOpacity={0.45 * opacity} />
    </G>
  );
}
