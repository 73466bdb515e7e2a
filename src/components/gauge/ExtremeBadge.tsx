import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, typography } from '../../constants/theme';
import { useExtremeAngle, type ExtremeKind } from '../../hooks/useExtremeAngle';
import { useSettings } from '../../hooks/useSettings';
import { CARD_METRICS } from '../../lib/gauge/tiltCardLayout';
import { formatTilt } from '../../utils/formatters';
import type { CardPartProps } from './CardPartProps';
import { GaugeText } from './GaugeText';
import { Readout } from './Readout';

const BADGE_WIDTH = 100;
/** Fits "−179.9°". */
const VALUE_WIDTH_EM = 3.3;

interface ExtremeBadgeProps extends CardPartProps {
  kind: ExtremeKind;
}

export function ExtremeBadge({ axis, kind, palette, scale }: ExtremeBadgeProps): ReactElement {
  const badgeStyle = {
    minWidth: BADGE_WIDTH * scale,
    height: CARD_METRICS.badgeHeight * scale,
    paddingHorizontal: spacing.sm * scale,
    borderColor: palette.track,
    backgroundColor: palette.dialFill,
  };
  return (
    <View accessible style={[styles.badge, badgeStyle]}>
      <GaugeText
        variant="labelSmall"
        color={palette.secondaryText}
        fontSize={typography.labelSmall.fontSize * scale}
      >
        {kind}
      </GaugeText>
      <Readout
        testID={`${axis}-${kind}`}
        variant="numberSmall"
        color={palette.text}
        fontSize={CARD_METRICS.textFontSize * scale}
        widthEm={VALUE_WIDTH_EM}
        textAlign="right"
      >
        <ExtremeString axis={axis} kind={kind} />
      </Readout>
    </View>
  );
}

function ExtremeString({ axis, kind }: Pick<ExtremeBadgeProps, 'axis' | 'kind'>): string {
  const unit = useSettings(({ units }) => units.angle);
  return formatTilt(useExtremeAngle(axis, kind), unit);
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
