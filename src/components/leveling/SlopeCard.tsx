import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import { LEVEL_TOLERANCE_DEG, type LevelingReading } from '../../lib/leveling/levelingReading';
import { formatDegrees, type FormattedQuantity } from '../../utils/formatters';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Icon, type IconName } from '../common/Icon';
import { RowLabel } from '../common/RowLabel';
import { StatTile } from '../common/StatTile';

interface SlopeCardProps {
  reading: LevelingReading;
  isTooSteep: boolean;
}

export function SlopeCard(props: SlopeCardProps): ReactElement {
  const { noseUpDeg, leftDownDeg } = props.reading;
  const { icon, color, label, hint } = describeSlope(props);
  return (
    <Card>
      <View style={styles.summary}>
        <Icon name={icon} size={sizes.iconLarge} color={color} />
        <RowLabel label={label} hint={hint} labelVariant="title" />
      </View>
      <Divider />
      <View style={styles.tiles}>
        <StatTile
          label="Side to side"
          {...formatAxisSlope(leftDownDeg, 'left low', 'right low')}
          style={styles.tile}
        />
        <StatTile
          label="Front to back"
          {...formatAxisSlope(noseUpDeg, 'rear low', 'front low')}
          style={styles.tile}
        />
      </View>
    </Card>
  );
}

interface SlopeSummary {
  icon: IconName;
  color: string;
  label: string;
  hint: string;
}

function describeSlope({ reading, isTooSteep }: SlopeCardProps): SlopeSummary {
  if (reading.isLevel) {
    const hint = `Within ${formatDegrees(LEVEL_TOLERANCE_DEG)}. Handbrake on, wheels chocked.`;
    return { icon: 'checkmark-circle', color: colors.accent, label: 'Level', hint };
  }
  const label = `${formatDegrees(reading.totalDeg)} off level`;
  if (isTooSteep) {
    const hint = 'Too steep for blocks. Look for a flatter spot.';
    return { icon: 'warning-outline', color: colors.warning, label, hint };
  }
  const hint = 'Raise each wheel by the height beside it.';
  return { icon: 'arrow-up-circle-outline', color: colors.textSecondary, label, hint };
}

function formatAxisSlope(
  angleDeg: number,
  positiveText: string,
  negativeText: string,
): FormattedQuantity {
  const value = formatDegrees(Math.abs(angleDeg));
  return angleDeg === 0 ? { value } : { value, unit: angleDeg > 0 ? positiveText : negativeText };
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  tile: { minWidth: '50%', paddingRight: spacing.sm },
});
