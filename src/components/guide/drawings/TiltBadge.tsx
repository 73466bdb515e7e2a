import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { colors } from '../../../constants/theme';
import { DrawnVehicle } from './DrawnVehicle';

const BASE_RADIUS = 50;

const VIEW_GEOMETRIES = {
  rear: { vehicleScale: 0.23, groundY: 24 },
  side: { vehicleScale: 0.175, groundY: 18 },
};

interface TiltBadgeProps {
  view: keyof typeof VIEW_GEOMETRIES;
  centerX: number;
  centerY: number;
  radius: number;
  clockwiseDeg: number;
  color: string;
}

/** A simplified dial: a tilted vehicle on its ground, inside a ring. */
export function TiltBadge({
  view,
  centerX,
  centerY,
  radius,
  clockwiseDeg,
  color,
}: TiltBadgeProps): ReactElement {
  const { vehicleScale, groundY } = VIEW_GEOMETRIES[view];
  const groundX = Math.sqrt(BASE_RADIUS ** 2 - groundY ** 2);
  return (
    <G transform={`translate(${centerX} ${centerY}) scale(${radius / BASE_RADIUS})`}>
      <Circle r={BASE_RADIUS} fill={colors.card} stroke={color} strokeWidth={2} />
      <Path d="M-46 0H46" stroke={colors.textMuted} strokeWidth={0.8} strokeDasharray="1 3" />
      <G transform={`rotate(${clockwiseDeg}) translate(0 ${groundY})`}>
        <Path
          d={`M${groundX} 0A${BASE_RADIUS} ${BASE_RADIUS} 0 0 1 ${-groundX} 0z`}
          fill={color}
          fillOpacity={0.2}
          stroke={color}
        />
        <DrawnVehicle view={view} scale={vehicleScale} />
      </G>
    </G>
  );
}
