import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, type TypographyVariant } from '../../constants/theme';
import { AppText } from './AppText';

export interface RowLabelProps {
  label: string;
  hint?: string;
  labelVariant?: TypographyVariant;
}

export function RowLabel({ label, hint, labelVariant = 'control' }: RowLabelProps): ReactElement {
  return (
    <View style={styles.container}>
      <AppText variant={labelVariant}>{label}</AppText>
      {hint !== undefined && (
        <AppText variant="hint" color={colors.textSecondary}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
