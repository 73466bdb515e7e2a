import { colord } from 'colord';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '../../constants/theme';
import { useSelectionFeedback } from '../../hooks/useSelectionFeedback';
import { Icon, type IconName } from '../common/Icon';
import { PressableArea } from '../common/PressableArea';

const RING_WIDTH = 2;

interface SwatchButtonProps {
  accessibilityLabel: string;
  color: string;
  isSelected: boolean;
  /** Shown whether or not the swatch is selected, instead of the tick. */
  icon?: IconName;
  onSelect: () => void;
}

export function SwatchButton({
  accessibilityLabel,
  color,
  isSelected,
  icon,
  onSelect,
}: SwatchButtonProps): ReactElement {
  const selectSwatch = useSelectionFeedback(onSelect);
  const iconName = icon ?? (isSelected ? 'checkmark' : null);
  const iconColor = colord(color).isLight() ? colors.textOnFill : colors.textMain;
  return (
    <PressableArea
      role="radio"
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => selectSwatch()}
      style={[styles.ring, isSelected && styles.selectedRing]}
    >
      <View style={[styles.disc, { backgroundColor: color }]}>
        {iconName !== null && <Icon name={iconName} color={iconColor} />}
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: colors.transparent,
    borderRadius: radii.pill,
  },
  selectedRing: { borderColor: colors.accent },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
  },
});
