import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';

import { colors, sizes } from '../../constants/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative icon. The control that holds it carries the accessibility label. */
export function Icon({
  name,
  size = sizes.icon,
  color = colors.textMain,
}: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
