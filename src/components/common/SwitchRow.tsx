import type { ReactElement } from 'react';

import { useSelectionFeedback } from '../../hooks/useSelectionFeedback';
import { PressableRow, type RowProps } from './PressableRow';
import { RowLabel } from './RowLabel';
import { ToggleIndicator } from './ToggleIndicator';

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
    <PressableRow
      role="switch"
      aria-label={labelProps.label}
      aria-checked={value}
      accessibilityHint={labelProps.hint}
      disabled={disabled}
      onPress={() => changeValue(!value)}
    >
      <RowLabel {...labelProps} />
      <ToggleIndicator isOn={value} />
    </PressableRow>
  );
}
