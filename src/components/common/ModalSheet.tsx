import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ModalSheetProps {
  isVisible: boolean;
  title: string;
  /** Called for the close button, a tap outside the sheet and Android's back button. */
  onClose: () => void;
  /** Called on iOS when the sheet has faded out, and the system can present another. */
  onDismiss?: () => void;
  children: ReactNode;
}

export function ModalSheet({
  isVisible,
  title,
  onClose,
  onDismiss,
  children,
}: ModalSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const frameInsets = {
    paddingTop: insets.top + spacing.md,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <Modal
      visible={isVisible}
      onRequestClose={onClose}
      onDismiss={onDismiss}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
    >
      {/* On Android a Modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView>
        <Pressable accessible={false} onPress={onClose} style={styles.backdrop} />
        <KeyboardAvoidingView behavior="padding" style={[styles.frame, frameInsets]}>
          <View style={styles.sheet} onAccessibilityEscape={onClose}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <AppText variant="title" role="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton
                icon="close"
                accessibilityLabel="Close"
                color={colors.textSecondary}
                onPress={onClose}
              />
            </View>
            <ScrollView
              bounces={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                { paddingBottom: insets.bottom + spacing.lg },
              ]}
            >
              {children}
            </ScrollView>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
