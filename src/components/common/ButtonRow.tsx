import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';

const MIN_BUTTON_WIDTH = 136;

interface ButtonRowProps {
  children: ReactNode;
}

/** Lays buttons out side by side at equal widths, and stacks them where they do not fit. */
export function ButtonRow({ children }: ButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (button) => button !== null && <View style={styles.cell}>{button}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH },
});
