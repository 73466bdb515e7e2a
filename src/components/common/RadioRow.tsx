import type { ReactElement } from 'react';

import { colors, sizes } from '../../constants/theme';
import { useSelectionFeedback } from '../../hooks/useSelectionFeedback';
import { Icon } from './Icon';
import { PressableRow, type RowProps } from './PressableRow';
import { RowLabel } from './RowLabel';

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
    <PressableRow
      role="radio"
      aria-label={labelProps.label}
      aria-checked={isSelected}
      accessibilityHint={labelProps.hint}
      disabled={disabled}
      onPress={() => selectOption()}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={sizes.iconLarge}
        color={isSelected ? colors.accent : colors.textMuted}
      />
      <RowLabel {...labelProps} />
    </PressableRow>
  );
}
