import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import { useSelectionFeedback } from '../../hooks/useSelectionFeedback';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableArea } from './PressableArea';
import { RowLabel, type RowLabelProps } from './RowLabel';
import { ToggleIndicator } from './ToggleIndicator';

interface RowProps extends RowLabelProps {
  disabled?: boolean;
}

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
    <PressableArea
      aria-label={value === undefined ? label : `${label}, ${value}`}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      {icon !== undefined && <Icon name={icon} size={sizes.iconLarge} color={colors.accent} />}
      <RowLabel {...labelProps} />
      {value !== undefined && (
        <AppText color={colors.textSecondary} style={styles.value}>
          {value}
        </AppText>
      )}
      <Icon name="chevron-forward" color={colors.textMuted} />
    </PressableArea>
  );
}

interface SwitchRowProps extends RowProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  value,
  onChange,
  disabled,
  ...labelProps
}: SwitchRowProps): ReactElement {
  const changeValue = useSelectionFeedback(onChange);
  return (
    <PressableArea
      role="switch"
      aria-label={labelProps.label}
      aria-checked={value}
      accessibilityHint={labelProps.hint}
      disabled={disabled}
      onPress={() => changeValue(!value)}
      style={styles.row}
    >
      <RowLabel {...labelProps} />
      <ToggleIndicator isOn={value} />
    </PressableArea>
  );
}

interface RadioRowProps extends RowProps {
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({
  isSelected,
  onSelect,
  disabled,
  ...labelProps
}: RadioRowProps): ReactElement {
  const selectOption = useSelectionFeedback(onSelect);
  return (
    <PressableArea
      role="radio"
      aria-label={labelProps.label}
      aria-checked={isSelected}
      accessibilityHint={labelProps.hint}
      disabled={disabled}
      onPress={() => selectOption()}
      style={styles.row}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={sizes.iconLarge}
        color={isSelected ? colors.accent : colors.textMuted}
      />
      <RowLabel {...labelProps} />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  value: { flexShrink: 0, maxWidth: '45%', textAlign: 'right' },
});
