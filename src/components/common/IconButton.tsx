import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { PressableArea } from './PressableArea';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  color?: string;
  isOutlined?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color,
  isOutlined = false,
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <PressableArea
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, isOutlined && styles.outlined]}
    >
      <Icon name={icon} size={sizes.iconLarge} color={color} />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
  },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
});
