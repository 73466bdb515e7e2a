import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { countGraphemes } from 'unicode-segmenter/grapheme';

import { colors, radii, sizes, spacing, typography } from '../../constants/theme';
import { useSetting } from '../../hooks/useSettings';
import {
  DEFAULT_GAUGE_TITLE,
  editCustomName,
  MAX_CUSTOM_NAME_LENGTH,
} from '../../lib/display/customName';
import { AppText } from '../common/AppText';
import { InlineError } from '../common/InlineError';
import { RowLabel } from '../common/RowLabel';

const LABEL = 'Name on the gauge';

export function CustomNameField(): ReactElement {
  const [customName, setCustomName] = useSetting('customName');
  const [isFocused, setIsFocused] = useState(false);
  const [isTooLong, setIsTooLong] = useState(false);

  // TextInput's maxLength counts UTF-16 code units, so it would cut an emoji in two.
  function changeName(typedText: string): void {
    const edit = editCustomName(customName, typedText);
    setCustomName(edit.name);
    setIsTooLong(edit.isTooLong);
  }

  function endEditing(): void {
    setIsFocused(false);
    setIsTooLong(false);
  }

  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <RowLabel label={LABEL} />
        <AppText variant="hint" color={colors.textSecondary}>
          {`${countGraphemes(customName)}/${MAX_CUSTOM_NAME_LENGTH}`}
        </AppText>
      </View>
      <TextInput
        aria-label={LABEL}
        value={customName}
        onChangeText={changeName}
        onFocus={() => setIsFocused(true)}
        onBlur={endEditing}
        placeholder={DEFAULT_GAUGE_TITLE}
        placeholderTextColor={colors.textMuted}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        disableFullscreenUI
        keyboardAppearance="dark"
        selectionColor={colors.accent}
        style={[styles.input, isFocused && styles.focusedInput]}
      />
      {isTooLong && (
        <InlineError message={`A name can have up to ${MAX_CUSTOM_NAME_LENGTH} characters.`} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  input: {
    ...typography.control,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.raised,
    color: colors.textMain,
  },
  focusedInput: { borderColor: colors.accent },
});
