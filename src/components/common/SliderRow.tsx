import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, opacities, sizes, spacing } from '../../constants/theme';
import { roundToDecimals } from '../../utils/math';
import { AppText } from './AppText';
import { RowLabel } from './RowLabel';

const THUMB_SIZE = 24;
const VALUE_DECIMAL_COUNT = 4;

interface SliderRowProps {
  label: string;
  hint?: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
  disabled?: boolean;
}

export function SliderRow({
  label,
  hint,
  value,
  valueText,
  min,
  max,
  step,
  onChange,
  disabled = false,
}: SliderRowProps): ReactElement {
  // A new `value` prop during a drag would move the native thumb back to an earlier position.
  const [dragStartValue, setDragStartValue] = useState<number | null>(null);
  const toStepIndex = (sliderValue: number): number => Math.round((sliderValue - min) / step);
  return (
    <View style={disabled && styles.disabled}>
      <View style={styles.header}>
        <RowLabel label={label} hint={hint} />
        <AppText variant="numberSmall" style={styles.value}>
          {valueText}
        </AppText>
      </View>
      <Slider
        accessibilityLabel={label}
        // The native slider ignores aria-valuetext, which only View translates.
        accessibilityValue={{ text: valueText }}
        disabled={disabled}
        // The slider counts whole steps, because the native ones hold 32-bit floats.
        value={toStepIndex(dragStartValue ?? value)}
        maximumValue={toStepIndex(max)}
        step={1}
        tapToSeek
        onSlidingStart={() => setDragStartValue(value)}
        onValueChange={(stepIndex) =>
          onChange(roundToDecimals(min + stepIndex * step, VALUE_DECIMAL_COUNT))
        }
        onSlidingComplete={() => setDragStartValue(null)}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.textMain}
        thumbSize={THUMB_SIZE}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  value: { flexShrink: 0 },
  // This styles a wrapper. As a row, it stretches Android's thin seek bar to the whole touch target.
  slider: { flexDirection: 'row', height: sizes.touchTarget },
  disabled: { opacity: opacities.disabled },
});
