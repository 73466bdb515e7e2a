import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import {
  createDotsPath,
  createPolylinesPath,
  getIsolatedPoints,
} from '../../lib/sessionReview/svgPaths';
import type { PathPoint } from '../../utils/geometry';

const ISOLATED_POINT_RADIUS = 2;

interface DotsProps {
  centers: readonly PathPoint[];
  radius: number;
  color: string;
}

export function Dots({ centers, radius, color }: DotsProps): ReactElement | null {
  return centers.length > 0 ? <Path d={createDotsPath(centers, radius)} fill={color} /> : null;
}

interface PolylinesProps {
  polylines: readonly PathPoint[][];
  color: string;
  strokeWidth: number;
  strokeDasharray?: string;
  testID?: string;
}

/** Draws each polyline as a line, or as a dot if it has only one point. */
export function Polylines({ polylines, color, ...pathProps }: PolylinesProps): ReactElement {
  const path = createPolylinesPath(polylines);
  return (
    <G>
      {path !== '' && (
        <Path
          {...pathProps}
          d={path}
          fill="none"
          stroke={color}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
      <Dots centers={getIsolatedPoints(polylines)} radius={ISOLATED_POINT_RADIUS} color={color} />
    </G>
  );
}
