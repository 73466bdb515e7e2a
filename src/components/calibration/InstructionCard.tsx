import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

interface InstructionCardProps {
  drawing: ReactNode;
  instructions: readonly string[];
}

export function InstructionCard({ drawing, instructions }: InstructionCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      {drawing}
      {instructions.map((instruction, index) => (
        <View key={instruction} accessible style={styles.row}>
          <View style={styles.badge}>
            <AppText variant="controlSmall" color={colors.accent}>
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.instruction}>{instruction}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.iconLarge,
    minHeight: sizes.iconLarge,
    borderRadius: radii.pill,
    backgroundColor: colors.accentSurface,
  },
  instruction: { flex: 1 },
});
