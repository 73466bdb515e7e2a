import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors } from '../../constants/theme';
import type { FormattedQuantity } from '../../utils/formatters';
import { AppText } from './AppText';

interface StatTileProps extends FormattedQuantity {
  label: string;
  valueVariant?: 'numberDisplay' | 'number' | 'numberLarge' | 'numberSmall';
  valueColor?: string;
  style?: StyleProp<ViewStyle>;
}

/** A small uppercase label over a number and its unit. */
export function StatTile({
  label,
  value,
  unit,
  valueVariant = 'number',
  valueColor,
  style,
}: StatTileProps): ReactElement {
  return (
    <View
      accessible
      aria-label={[label, value, unit].join(' ').trim()}
      style={[styles.tile, style]}
    >
      <AppText variant="label" color={colors.textSecondary}>
        {label}
      </AppText>
      <AppText variant={valueVariant} color={valueColor}>
        {value}
        {unit !== undefined && (
          <AppText variant="controlSmall" color={colors.textSecondary}>{` ${unit}`}</AppText>
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 2 },
});
