import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useSelectionFeedback } from '../../hooks/useSelectionFeedback';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PressableArea } from '../common/PressableArea';

interface BackgroundTileProps {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
  /** The background, which fills the thumbnail. */
  children: ReactNode;
}

export function BackgroundTile({
  label,
  isSelected,
  onSelect,
  children,
}: BackgroundTileProps): ReactElement {
  const selectTile = useSelectionFeedback(onSelect);
  return (
    <PressableArea
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => selectTile()}
      style={styles.tile}
    >
      <View style={styles.thumbnail}>
        <View style={styles.picture}>{children}</View>
        <View style={[styles.frame, isSelected && styles.selectedFrame]} />
        {isSelected && (
          <View style={styles.badge}>
            <Icon name="checkmark" size={sizes.iconSmall} color={colors.textOnFill} />
          </View>
        )}
      </View>
      <AppText
        variant="hint"
        color={isSelected ? colors.textMain : colors.textSecondary}
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  thumbnail: { aspectRatio: 1.25, pointerEvents: 'none' },
  picture: { position: 'absolute', inset: 1, overflow: 'hidden', borderRadius: radii.md - 1 },
  frame: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
  },
  selectedFrame: { borderWidth: 3, borderColor: colors.accent },
  badge: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  label: { textAlign: 'center' },
});
