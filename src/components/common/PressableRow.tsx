import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { PressableArea } from './PressableArea';
import type { RowLabelProps } from './RowLabel';

export interface RowProps extends RowLabelProps {
  disabled?: boolean;
}

type PressableRowProps = Omit<ComponentProps<typeof PressableArea>, 'style'>;

/** The layout and touch target that SettingRow, SwitchRow and RadioRow share. */
export function PressableRow(props: PressableRowProps): ReactElement {
  return <PressableArea {...props} style={styles.row} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
});
