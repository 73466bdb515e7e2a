import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, spacing } from '../../constants/theme';

export const TABLE_PADDING = spacing.md;

/** A horizontal slice of the table's card. A virtualised list cannot be wrapped in one Card. */
export function TableBand({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[styles.band, style]} />;
}

const styles = StyleSheet.create({
  band: {
    gap: spacing.xs,
    paddingHorizontal: TABLE_PADDING,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopColor: colors.raised,
    backgroundColor: colors.card,
  },
});
