import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { useAppStore } from '../../hooks/useAppStore';
import type { PositionState } from '../../lib/position/positionState';
import { AppText } from '../common/AppText';
import { CompassRose } from './CompassRose';

interface CompassPanelProps {
  roseSize: number;
  style?: StyleProp<ViewStyle>;
}

/** The compass rose, over a caption that names its source or says why it has no heading. */
export function CompassPanel({ roseSize, style }: CompassPanelProps): ReactElement {
  const caption = useAppStore('position', describeHeading);
  return (
    <View style={[styles.panel, style]}>
      <CompassRose size={roseSize} />
      <AppText variant="hint" color={colors.textSecondary} style={styles.caption}>
        {caption}
      </AppText>
    </View>
  );
}

function describeHeading({ heading, fix, hasMagneticInterference }: PositionState): string {
  if (hasMagneticInterference) return 'Magnet nearby · using GPS';
  if (heading === null) return fix === null ? 'No heading yet' : 'Drive on for a bearing';
  return `${heading.source === 'gps' ? 'GPS' : 'Compass'} · ${heading.north} north`;
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: spacing.sm },
  caption: { textAlign: 'center' },
});
