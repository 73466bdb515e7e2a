import type { ReactElement } from 'react';
import { Text as SvgText, type TextProps } from 'react-native-svg';

import { colors, fonts } from '../../../constants/theme';

const DEFAULT_FONT_SIZE = 12;

export function DrawingLabel(textProps: TextProps): ReactElement {
  return (
    <SvgText
      fill={colors.textMain}
      fontFamily={fonts.semiBold}
      fontSize={DEFAULT_FONT_SIZE}
      textAnchor="middle"
      {...textProps}
    />
  );
}
