import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { Card } from './Card';

const DIAL_SIZE = 160;
const MIN_DRAWING_HEIGHT = 72;
const STAT_COUNT = 3;

type PlaceholderShape = 'label' | 'title' | 'stats' | 'drawing' | 'dial' | 'button';

interface PlaceholderCardProps {
  /** From top to bottom. A `drawing` or a `dial` takes any spare height. */
  shapes: readonly PlaceholderShape[];
  style?: StyleProp<ViewStyle>;
}

/** The outline of a card whose contents are loading. */
export function PlaceholderCard({ shapes, style }: PlaceholderCardProps): ReactElement {
  return (
    <Card style={style}>
      {shapes.map((shape, index) =>
        shape === 'stats' ? (
          <StatShapes key={index} />
        ) : (
          <View key={index} style={[styles.shape, styles[shape]]} />
        ),
      )}
    </Card>
  );
}

function StatShapes(): ReactElement {
  return (
    <View style={styles.stats}>
      {Array.from({ length: STAT_COUNT }, (_, index) => (
        <View key={index} style={styles.stat}>
          <View style={[styles.shape, styles.statLabel]} />
          <View style={[styles.shape, styles.statValue]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  shape: { borderRadius: radii.pill, backgroundColor: colors.border },
  label: { width: '30%', height: spacing.md },
  title: { width: '55%', height: sizes.icon },
  drawing: {
    flexGrow: 1,
    minHeight: MIN_DRAWING_HEIGHT,
    borderRadius: radii.md,
    backgroundColor: colors.raised,
  },
  dial: {
    alignSelf: 'center',
    width: DIAL_SIZE,
    height: DIAL_SIZE,
    marginVertical: 'auto',
    borderWidth: spacing.sm,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  button: { height: sizes.touchTarget, backgroundColor: colors.raised },
  stats: { flexDirection: 'row' },
  stat: { flex: 1, gap: spacing.sm },
  statLabel: { width: '50%', height: spacing.md },
  statValue: { width: '75%', height: sizes.icon },
});
