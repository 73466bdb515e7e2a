import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, sizes } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableRow, type RowProps } from './PressableRow';
import { RowLabel } from './RowLabel';

interface SettingRowProps extends RowProps {
  icon?: IconName;
  value?: string;
  onPress: () => void;
}

/** Opens a screen or a sheet, and shows the current value. */
export function SettingRow({
  icon,
  value,
  onPress,
  disabled,
  ...labelProps
}: SettingRowProps): ReactElement {
  const { label, hint } = labelProps;
  return (
    <PressableRow
      aria-label={value === undefined ? label : `${label}, ${value}`}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={onPress}
    >
      {icon !== undefined && <Icon name={icon} size={sizes.iconLarge} color={colors.accent} />}
      <RowLabel {...labelProps} />
      {value !== undefined && (
        <AppText color={colors.textSecondary} style={styles.value}>
          {value}
        </AppText>
      )}
      <Icon name="chevron-forward" color={colors.textMuted} />
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 0, maxWidth: '45%', textAlign: 'right' },
});
