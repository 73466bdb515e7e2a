import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';
import type { PathPoint } from '../../utils/geometry';

const MARKER_SIZE = 18;

interface RouteMarkerProps {
  center: PathPoint;
}

export function RouteMarker({ center: [left, top] }: RouteMarkerProps): ReactElement {
  return <View testID="route-marker" style={[styles.marker, { left, top }]} />;
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.textMain,
    borderRadius: radii.pill,
  },
});
