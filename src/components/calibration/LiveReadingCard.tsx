import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useAppStore } from '../../hooks/useAppStore';
import { useTiltAngleValue } from '../../hooks/useTiltAngleValue';
import { useTiltSelection } from '../../hooks/useTiltSelection';
import { AXIS_LABELS } from '../../lib/gauge/tiltDirection';
import type { TiltAxis } from '../../lib/tilt/tiltState';
import { formatDegrees } from '../../utils/formatters';
import { Card } from '../common/Card';
import { StatTile } from '../common/StatTile';
import { TiltDial } from '../gauge/TiltDial';

const DIAL_SIZE = 104;

interface AxisProps {
  axis: TiltAxis;
}

export function LiveReadingCard(): ReactElement {
  return (
    <Card style={styles.card}>
      <AxisPreview axis="roll" />
      <AxisPreview axis="pitch" />
    </Card>
  );
}

function AxisPreview({ axis }: AxisProps): ReactElement {
  const angleDeg = useTiltAngleValue(axis);
  const level = useAppStore('alarms', ({ levels }) => levels[axis]);
  return (
    <View style={styles.axis}>
      <TiltDial axis={axis} size={DIAL_SIZE} angleDeg={angleDeg} level={level} />
      <AxisReadout axis={axis} />
    </View>
  );
}

function AxisReadout({ axis }: AxisProps): ReactElement {
  const angleText = useTiltSelection(axis, formatDegrees);
  return <StatTile label={AXIS_LABELS[axis]} value={angleText} style={styles.readout} />;
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  axis: { flex: 1, alignItems: 'center', gap: spacing.sm },
  readout: { alignItems: 'center' },
});
