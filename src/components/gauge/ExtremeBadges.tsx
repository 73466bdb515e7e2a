import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, typography } from '../../constants/theme';
import { useAxisExtremes } from '../../hooks/useAxisExtremes';
import { useSettings } from '../../hooks/useSettings';
import { CARD_METRICS } from '../../lib/gauge/tiltCardLayout';
import { formatTilt } from '../../utils/formatters';
import type { CardPartProps } from './CardPartProps';
import { GaugeText } from './GaugeText';

const BADGE_WIDTH = 100;

export function ExtremeBadges({ axis, palette, scale }: CardPartProps): ReactElement[] {
  const { maxDeg, minDeg } = useAxisExtremes(axis);
  const unit = useSettings(({ units }) => units.angle);
  const badgeStyle = {
    minWidth: BADGE_WIDTH * scale,
    height: CARD_METRICS.badgeHeight * scale,
    paddingHorizontal: spacing.sm * scale,
    borderColor: palette.track,
    backgroundColor: palette.dialFill,
  };
  return Object.entries({ max: maxDeg, min: minDeg }).map(([name, angleDeg]) => (
    <View key={name} accessible style={[styles.badge, badgeStyle]}>
      <GaugeText
        variant="labelSmall"
        color={palette.secondaryText}
        fontSize={typography.labelSmall.fontSize * scale}
      >
        {name}
      </GaugeText>
      <GaugeText
        testID={`${axis}-${name}`}
        variant="numberSmall"
        color={palette.text}
        fontSize={CARD_METRICS.textFontSize * scale}
      >
        {formatTilt(angleDeg, unit)}
      </GaugeText>
    </View>
  ));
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
