import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { navigateBack } from '../navigation/navigateBack';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { RecordingBadge } from './RecordingBadge';

interface ScreenHeaderProps {
  title: string;
  hasBackButton: boolean;
  action?: ReactNode;
}

export function ScreenHeader({ title, hasBackButton, action }: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {hasBackButton && (
        <View style={styles.backButton}>
          <IconButton icon="chevron-back" accessibilityLabel="Back" onPress={navigateBack} />
        </View>
      )}
      <AppText
        variant={hasBackButton ? 'title' : 'screenTitle'}
        role="heading"
        style={styles.title}
      >
        {title}
      </AppText>
      <RecordingBadge />
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginVertical: spacing.sm,
  },
  // Aligns the chevron, not its touch target, with the gutter.
  backButton: { marginLeft: -spacing.md, marginRight: -spacing.md },
  title: { flex: 1 },
});
