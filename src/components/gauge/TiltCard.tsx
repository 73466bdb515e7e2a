import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '../../constants/theme';
import { useAppStore } from '../../hooks/useAppStore';
import { useTiltAngleValue } from '../../hooks/useTiltAngleValue';
import type { GaugePalette } from '../../lib/gauge/gaugePalette';
import { LINE_HEIGHT_EM } from '../../lib/gauge/textMetrics';
import {
  CARD_BORDER_WIDTH,
  CARD_METRICS,
  type TiltCardLayout,
} from '../../lib/gauge/tiltCardLayout';
import type { TiltAxis } from '../../lib/tilt/tiltState';
import { PressableArea } from '../common/PressableArea';
import { AngleNumber } from './AngleNumber';
import { AxisLabel } from './AxisLabel';
import { DirectionText } from './DirectionText';
import { ExtremeBadge } from './ExtremeBadge';
import { ExtremeDot } from './ExtremeDot';
import { GaugeCard } from './GaugeCard';
import { GradeText } from './GradeText';
import { IndicatorBar } from './IndicatorBar';
import { TiltCardContent } from './TiltCardContent';
import { TiltDial } from './TiltDial';

interface TiltCardProps {
  axis: TiltAxis;
  layout: TiltCardLayout;
  gaugePalette: GaugePalette;
  onPressNumber: () => void;
}

/** Re-renders only when the alarm level changes. Each readout subscribes to its own text. */
export function TiltCard({
  axis,
  layout,
  gaugePalette,
  onPressNumber,
}: TiltCardProps): ReactElement {
  const level = useAppStore('alarms', ({ levels }) => levels[axis]);
  const angleDeg = useTiltAngleValue(axis);

  const { scale, dialSize, numberFontSize } = layout;
  const palette = gaugePalette[level];
  const partProps = { axis, palette, scale };
  // The padding makes up for the thinner border, so that nothing moves when the level changes.
  const borderWidth = level === 'ok' ? 1 : CARD_BORDER_WIDTH;
  const padding = CARD_METRICS.padding * scale + CARD_BORDER_WIDTH - borderWidth;

  return (
    <GaugeCard
      testID={`${axis}-card`}
      palette={palette}
      style={[styles.card, { borderWidth, padding, gap: CARD_METRICS.gap * scale }]}
    >
      <TiltCardContent
        layout={layout}
        dial={
          <TiltDial
            axis={axis}
            size={dialSize}
            angleDeg={angleDeg}
            level={level}
            palette={gaugePalette}
          >
            <ExtremeDot axis={axis} kind="max" dialSize={dialSize} />
            <ExtremeDot axis={axis} kind="min" dialSize={dialSize} />
          </TiltDial>
        }
        label={<AxisLabel {...partProps} level={level} />}
        number={
          <PressableArea
            accessibilityHint="Resets min and max"
            onPress={onPressNumber}
            style={[styles.number, { height: LINE_HEIGHT_EM * numberFontSize }]}
          >
            <AngleNumber
              testID={`${axis}-value`}
              axis={axis}
              color={palette.number}
              fontSize={numberFontSize}
              textAlign={layout.form === 'tall' ? 'center' : 'right'}
            />
          </PressableArea>
        }
        description={
          <>
            <DirectionText {...partProps} />
            {axis === 'pitch' && (
              <GradeText {...partProps} textAlign={layout.form === 'wide' ? 'right' : 'center'} />
            )}
          </>
        }
        badges={
          <>
            <ExtremeBadge {...partProps} kind="max" />
            <ExtremeBadge {...partProps} kind="min" />
          </>
        }
      />
      <IndicatorBar {...partProps} width={layout.contentWidth} />
    </GaugeCard>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  number: { justifyContent: 'center', minHeight: sizes.touchTarget },
});
