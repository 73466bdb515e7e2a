import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { AppText } from './AppText';

interface CardProps extends ViewProps {
  heading?: string;
  children: ReactNode;
}

export function Card({ heading, style, children, ...viewProps }: CardProps): ReactElement {
  return (
    <View {...viewProps} style={[styles.card, style]}>
      {heading !== undefined && (
        <AppText variant="label" color={colors.textSecondary} role="heading">
          {heading}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
});
