import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';

interface NumberedStepProps {
  stepNumber: number;
  children: ReactNode;
}

export function NumberedStep({ stepNumber, children }: NumberedStepProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <View style={styles.badge}>
        <AppText variant="controlSmall" color={colors.accent}>
          {stepNumber}
        </AppText>
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.iconLarge,
    minHeight: sizes.iconLarge,
    borderRadius: radii.pill,
    backgroundColor: colors.accentSurface,
  },
  content: { flex: 1, alignSelf: 'center' },
});
