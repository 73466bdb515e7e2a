import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { ScreenBanners } from './ScreenBanners';
import { ScreenHeader } from './ScreenHeader';

const MAX_WIDE_CONTENT_WIDTH = 1100;

interface ScreenContainerProps {
  title: string;
  headerAction?: ReactNode;
  /** A tab has no back button, and the tab bar covers one of its edges. */
  isTab?: boolean;
  /** Pass false when `children` is a virtualised list, which scrolls by itself. */
  isScrollable?: boolean;
  /** Lifts the width limit of forms and lists, for a screen with two columns. */
  isWide?: boolean;
  children: ReactNode;
}

export function ScreenContainer({
  title,
  headerAction,
  isTab = false,
  isScrollable = true,
  isWide = false,
  children,
}: ScreenContainerProps): ReactElement {
  const insets = useScreenInsets(isTab);
  const columnStyle = [styles.column, isWide && styles.wideColumn];
  return (
    // An edge-to-edge Android window does not resize for the keyboard. On iOS the ScrollView adjusts.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={styles.screen}
    >
      <View style={[styles.fill, insets]}>
        <View style={columnStyle}>
          <ScreenHeader title={title} hasBackButton={!isTab} action={headerAction} />
          <ScreenBanners />
        </View>
        {isScrollable ? (
          <ScrollView
            automaticallyAdjustKeyboardInsets
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[columnStyle, styles.scrollContent]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[columnStyle, styles.fill]}>{children}</View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.canvas },
  fill: { flex: 1 },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth + 2 * spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  wideColumn: { maxWidth: MAX_WIDE_CONTENT_WIDTH },
  scrollContent: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.lg },
});
