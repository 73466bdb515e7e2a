import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet, TextInput, View } from 'react-native';

import { colors, radii, sizes, typography } from '../../constants/theme';
import { useSelectionFeedback } from '../../hooks/useSelectionFeedback';
import { clampNumber, roundToDecimals } from '../../utils/math';
import { parseTypedNumber } from '../../utils/parseTypedNumber';
import { IconButton } from './IconButton';

const MAX_DECIMAL_COUNT = 2;
const MAX_FONT_SCALE = 1.3;

interface NumberStepperProps {
  accessibilityLabel: string;
  value: number;
  /** Written directly after the number: "°" or " cm". */
  unitSuffix: string;
  /** The buttons stop at `min` and `max`. A typed number is passed on for the caller to validate. */
  min: number;
  max: number;
  step?: number;
  hasError?: boolean;
  /** Called for a step, and when typing ends. Null means that the typed text is not a number. */
  onChange: (value: number | null) => void;
}

export function NumberStepper({
  accessibilityLabel,
  value,
  unitSuffix,
  min,
  max,
  step = 1,
  hasError = false,
  onChange,
}: NumberStepperProps): ReactElement {
  const [typedText, setTypedText] = useState<string | null>(null);
  const [isFocused, setIsFocused] = useState(false);
  const typedValue = typedText === null ? null : parseTypedNumber(typedText, unitSuffix.trim());

  function commitValue(nextValue: number | null): void {
    setTypedText(null);
    onChange(nextValue === null ? null : roundToDecimals(nextValue, MAX_DECIMAL_COUNT));
  }

  function commitTypedText(): void {
    if (typedText !== null) commitValue(typedValue);
  }

  const stepValue = useSelectionFeedback((change: number) =>
    commitValue(clampNumber((typedValue ?? value) + change, min, max)),
  );

  // No blur event follows when Android's back button hides the keyboard, or when the screen closes.
  const endTyping = useEffectEvent(commitTypedText);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => {
      // iOS also sends this event during a rotation, when the number may be incomplete.
      if (Platform.OS === 'android') endTyping();
    });
    return () => {
      subscription.remove();
      endTyping();
    };
  }, []);

  return (
    <View style={[styles.container, isFocused && styles.focused, hasError && styles.invalid]}>
      <IconButton
        icon="remove"
        color={colors.accent}
        accessibilityLabel={`Decrease ${accessibilityLabel}`}
        disabled={value <= min}
        onPress={() => stepValue(-step)}
      />
      <TextInput
        aria-label={accessibilityLabel}
        value={typedText ?? `${roundToDecimals(value, MAX_DECIMAL_COUNT)}${unitSuffix}`}
        onChangeText={setTypedText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          commitTypedText();
        }}
        onSubmitEditing={commitTypedText}
        inputMode="decimal"
        // On iOS, `done` adds a Done button above the number pad, which has no return key.
        returnKeyType="done"
        selectTextOnFocus
        disableFullscreenUI
        keyboardAppearance="dark"
        selectionColor={colors.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
      />
      <IconButton
        icon="add"
        color={colors.accent}
        accessibilityLabel={`Increase ${accessibilityLabel}`}
        disabled={value >= max}
        onPress={() => stepValue(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.textError },
  input: {
    ...typography.number,
    flex: 1,
    minWidth: 0,
    height: sizes.touchTarget,
    padding: 0,
    color: colors.textMain,
    textAlign: 'center',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
