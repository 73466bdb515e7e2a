import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useIsLandscape } from '../../hooks/useScreenInsets';
import { ScreenContainer } from '../common/ScreenContainer';
import { GAUGE_PREVIEW_ASPECT_RATIO, GaugePreview } from '../gauge/GaugePreview';

/** The preview's largest share of the window height in portrait. */
const MAX_PREVIEW_HEIGHT_RATIO = 0.3;

interface PreviewScreenContainerProps {
  title: string;
  children: ReactNode;
}

/** Keeps the gauge preview in view while `children` scroll below it, or beside it in landscape. */
export function PreviewScreenContainer({
  title,
  children,
}: PreviewScreenContainerProps): ReactElement {
  const isLandscape = useIsLandscape();
  const maxPreviewHeight = useWindowDimensions().height * MAX_PREVIEW_HEIGHT_RATIO;
  const previewStyle = isLandscape
    ? styles.sidePreview
    : [styles.topPreview, { maxWidth: maxPreviewHeight * GAUGE_PREVIEW_ASPECT_RATIO }];
  return (
    <ScreenContainer title={title} isScrollable={false} isWide={isLandscape}>
      <View style={[styles.content, isLandscape && styles.row]}>
        <View style={previewStyle}>
          <GaugePreview />
        </View>
        <ScrollView
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={styles.options}
        >
          {children}
        </ScrollView>
      </View>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md },
  row: { flexDirection: 'row' },
  topPreview: { alignSelf: 'center', width: '100%' },
  sidePreview: { width: '44%' },
  scrollView: { flex: 1 },
  options: { gap: spacing.md, paddingBottom: spacing.lg },
});
