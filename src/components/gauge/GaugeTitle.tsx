import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { countGraphemes } from 'unicode-segmenter/grapheme';

import { radii, spacing, typography } from '../../constants/theme';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useSettings } from '../../hooks/useSettings';
import { getGaugeTitle } from '../../lib/display/customName';
import type { GaugePalette } from '../../lib/gauge/gaugePalette';
import { GaugeText } from './GaugeText';

const MAX_LINE_COUNT = 3;
/** Sizes a name so that it fills under two lines even if every character is a full em wide. */
const TARGET_LINE_COUNT = 1.8;

interface GaugeTitleProps {
  palette: GaugePalette;
  maxFontSize?: number;
}

export function GaugeTitle({
  palette,
  maxFontSize = typography.screenTitle.fontSize,
}: GaugeTitleProps): ReactElement {
  const name = useSettings(({ customName }) => getGaugeTitle(customName));
  const [size, measureSize] = useMeasuredSize();
  const fontSize = Math.min(
    maxFontSize,
    (TARGET_LINE_COUNT * (size?.width ?? Infinity)) / countGraphemes(name),
  );
  return (
    <View onLayout={measureSize} style={styles.slot}>
      <View
        style={
          !palette.isTextReadableOnBackdrop && [
            styles.backing,
            { backgroundColor: palette.ok.fill },
          ]
        }
      >
        <GaugeText
          role="heading"
          variant="title"
          color={palette.ok.text}
          fontSize={fontSize}
          numberOfLines={MAX_LINE_COUNT}
        >
          {name}
        </GaugeText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1 },
  backing: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.sm,
  },
});
