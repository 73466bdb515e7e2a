import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TOP_VIEW_ASPECT_RATIO } from '../../constants/vehicles/topView';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import type { LevelingReading } from '../../lib/leveling/levelingReading';
import { WHEELS, type Wheel } from '../../lib/leveling/wheelLifts';
import { VehicleTopView } from '../vehicles/VehicleTopView';
import { BubbleLevel } from './BubbleLevel';
import { CALLOUT_SIZE, WheelCallout } from './WheelCallout';

/** The diagram at a scale of 1. */
const BASE_HEIGHT = 280;
const BASE_WIDTH = BASE_HEIGHT * TOP_VIEW_ASPECT_RATIO + 2 * CALLOUT_SIZE;
const BASE_BUBBLE_LEVEL_SIZE = 112;

/** In a short window the diagram scrolls instead of shrinking further. */
const MIN_HEIGHT = 220;
const MAX_WINDOW_HEIGHT_FRACTION = { portrait: 0.5, landscape: 0.7 };

interface LevelingDiagramProps {
  reading: LevelingReading;
  liftsM: Record<Wheel, number>;
}

/** The vehicle from above, with a bubble on its roof and the lift beside each wheel. */
export function LevelingDiagram({ reading, liftsM }: LevelingDiagramProps): ReactElement {
  const [areaSize, measureArea] = useMeasuredSize();
  const heightFraction = MAX_WINDOW_HEIGHT_FRACTION[useIsLandscape() ? 'landscape' : 'portrait'];
  const maxHeight = Math.max(MIN_HEIGHT, heightFraction * useWindowDimensions().height);
  const scale = Math.min((areaSize?.width ?? BASE_WIDTH) / BASE_WIDTH, maxHeight / BASE_HEIGHT);
  const height = BASE_HEIGHT * scale;
  return (
    <View testID="leveling-area" onLayout={measureArea} style={styles.centered}>
      <View style={[styles.centered, { width: BASE_WIDTH * scale, height }]}>
        <VehicleTopView height={height} />
        <View style={[StyleSheet.absoluteFill, styles.centered]}>
          <BubbleLevel reading={reading} size={BASE_BUBBLE_LEVEL_SIZE * scale} />
        </View>
        {WHEELS.map((wheel) => (
          <WheelCallout
            key={wheel}
            wheel={wheel}
            liftM={reading.isLevel ? 0 : liftsM[wheel]}
            vehicleHeight={height}
            scale={scale}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});
