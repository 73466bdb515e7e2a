import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useSelectionFeedback } from '../../hooks/useSelectionFeedback';
import { AppText } from './AppText';
import { PressableArea } from './PressableArea';
import { RowLabel } from './RowLabel';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  disabled?: boolean;
}

interface SegmentedControlProps<Value> {
  label: string;
  hint?: string;
  /** Leaves `label` to screen readers, where a card heading already says it. */
  isLabelHidden?: boolean;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number | boolean>({
  label,
  hint,
  isLabelHidden = false,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const changeValue = useSelectionFeedback(onChange);
  return (
    <View style={styles.container}>
      {!isLabelHidden && <RowLabel label={label} hint={hint} />}
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <PressableArea
              key={option.label}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              disabled={option.disabled}
              onPress={() => changeValue(option.value)}
              style={[styles.segment, isSelected && styles.selectedSegment]}
            >
              <AppText
                variant="controlSmall"
                color={isSelected ? colors.textOnFill : colors.textMain}
                style={styles.segmentLabel}
              >
                {option.label}
              </AppText>
            </PressableArea>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  track: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
    borderRadius: radii.pill,
  },
  selectedSegment: { backgroundColor: colors.accent },
  segmentLabel: { textAlign: 'center' },
});
