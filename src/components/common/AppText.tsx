import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { colors, typography, type TypographyVariant } from '../../constants/theme';

const MAX_FONT_SCALE = 1.6;

export interface AppTextProps extends TextProps {
  variant?: TypographyVariant;
  color?: string;
}

export function AppText({
  variant = 'body',
  color = colors.textMain,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[typography[variant], { color }, style]}
    />
  );
}
