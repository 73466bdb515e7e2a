import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { clampNumber } from '../../utils/math';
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
  return (
    <ScreenContainer title={title} isScrollable={false} isWide={isLandscape}>
      <View style={[styles.content, isLandscape && styles.row]}>
        {isLandscape ? <SidePreview /> : <TopPreview />}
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

function TopPreview(): ReactElement {
  const maxHeight = useWindowDimensions().height * MAX_PREVIEW_HEIGHT_RATIO;
  return (
    <View style={[styles.topPreview, { maxWidth: maxHeight * GAUGE_PREVIEW_ASPECT_RATIO }]}>
      <GaugePreview />
    </View>
  );
}

/** Fills the height of its column, up to a square. */
function SidePreview(): ReactElement {
  const [area, measureArea] = useMeasuredSize();
  return (
    <View testID="side-preview-area" onLayout={measureArea} style={styles.sidePreview}>
      {area && (
        <GaugePreview
          aspectRatio={clampNumber(area.width / area.height, 1, GAUGE_PREVIEW_ASPECT_RATIO)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md },
  row: { flexDirection: 'row' },
  topPreview: { alignSelf: 'center', width: '100%' },
  sidePreview: { width: '44%', marginBottom: spacing.lg },
  scrollView: { flex: 1 },
  options: { gap: spacing.md, paddingBottom: spacing.lg },
});
