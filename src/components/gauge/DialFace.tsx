import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';

import { colors, fonts } from '../../constants/theme';
import { useSettings } from '../../hooks/useSettings';
import { getEnabledAlarmConfig, type TiltDirection } from '../../lib/alarms/alarmSettings';
import {
  computeDialPoint,
  createArcsPath,
  createTicksPath,
  DIAL_RADIUS,
  DIAL_VIEW_BOX,
  POINTER_ANGLES_DEG,
  SCALE_RANGE_DEG,
} from '../../lib/gauge/dialGeometry';
import type { CardPalette } from '../../lib/gauge/gaugePalette';
import { getClockwiseSign } from '../../lib/gauge/tiltDirection';
import type { TiltAxis } from '../../lib/tilt/tiltState';

const MINOR_TICKS_PATH = createTicksPath(5, 86, 90);
const MAJOR_TICKS_PATH = createTicksPath(15, 82, 90);
const ARC_WIDTH = 3.6;
const ARC_RADIUS = DIAL_RADIUS - ARC_WIDTH / 2;
const MIN_DANGER_ARC_DEG = 8;
const LABEL_FONT_SIZE = 10;
/** On a smaller dial the scale's numbers would be too small to read. */
const MIN_LABELED_DIAL_SIZE = 150;

const SCALE_LABELS = POINTER_ANGLES_DEG.flatMap((pointerDeg) =>
  [-60, -30, 30, 60].map((offsetDeg) => ({
    text: String(Math.abs(offsetDeg)),
    ...computeDialPoint(pointerDeg + offsetDeg, 73),
  })),
);

interface DialFaceProps {
  axis: TiltAxis;
  size: number;
  palette: CardPalette;
}

/** The fixed part of a dial: its scale, the horizon and the user's limits. */
export function DialFace({ axis, size, palette }: DialFaceProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX}>
      <Circle r={DIAL_RADIUS} fill={palette.dialFill} stroke={palette.track} />
      <Path
        d="M-78 0H78"
        stroke={palette.secondaryText}
        strokeOpacity={0.4}
        strokeDasharray="2 4"
      />
      <Path d={MINOR_TICKS_PATH} stroke={palette.secondaryText} strokeOpacity={0.6} />
      <Path d={MAJOR_TICKS_PATH} stroke={palette.text} strokeWidth={1.5} />
      <LimitArcs axis={axis} direction="positive" warningColor={palette.warningZone} />
      <LimitArcs axis={axis} direction="negative" warningColor={palette.warningZone} />
      {size >= MIN_LABELED_DIAL_SIZE &&
        SCALE_LABELS.map(({ text, x, y }, index) => (
          <SvgText
            key={index}
            x={x}
            y={y + 0.35 * LABEL_FONT_SIZE}
            fill={palette.secondaryText}
            fontFamily={fonts.numeric}
            fontSize={LABEL_FONT_SIZE}
            textAnchor="middle"
          >
            {text}
          </SvgText>
        ))}
    </Svg>
  );
}

interface LimitArcsProps {
  axis: TiltAxis;
  direction: TiltDirection;
  warningColor: string;
}

function LimitArcs({ axis, direction, warningColor }: LimitArcsProps): ReactElement | null {
  const limits = useSettings(({ alarms }) => getEnabledAlarmConfig(alarms, axis, direction));
  const clockwiseSign = useSettings(({ driverSide }) => getClockwiseSign(axis, driverSide));
  if (limits === null) return null;

  const sign = direction === 'positive' ? clockwiseSign : -clockwiseSign;
  const endDeg = Math.max(SCALE_RANGE_DEG, limits.dangerDeg + MIN_DANGER_ARC_DEG);
  return (
    <G fill="none" strokeWidth={ARC_WIDTH}>
      <Path
        d={createArcsPath(sign * limits.warningDeg, sign * limits.dangerDeg, ARC_RADIUS)}
        stroke={warningColor}
      />
      <Path
        d={createArcsPath(sign * limits.dangerDeg, sign * endDeg, ARC_RADIUS)}
        stroke={colors.danger}
      />
    </G>
  );
}
