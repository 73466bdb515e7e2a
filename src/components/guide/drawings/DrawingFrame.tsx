import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { colors, radii } from '../../../constants/theme';

export const FRAME_WIDTH = 320;
export const FRAME_HEIGHT = 160;

interface DrawingFrameProps {
  accessibilityLabel: string;
  /** SVG elements, in a view box of `FRAME_WIDTH` by `FRAME_HEIGHT`. */
  children: ReactNode;
}

export function DrawingFrame({ accessibilityLabel, children }: DrawingFrameProps): ReactElement {
  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={styles.frame}>
      <Svg viewBox={`0 0 ${FRAME_WIDTH} ${FRAME_HEIGHT}`} width="100%" height="100%">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: FRAME_WIDTH / FRAME_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.canvas,
  },
});
