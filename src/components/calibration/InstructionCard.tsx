import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { NumberedStep } from '../common/NumberedStep';

interface InstructionCardProps {
  drawing: ReactNode;
  instructions: readonly string[];
}

export function InstructionCard({ drawing, instructions }: InstructionCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      {drawing}
      {instructions.map((instruction, index) => (
        <NumberedStep key={instruction} stepNumber={index + 1}>
          <AppText>{instruction}</AppText>
        </NumberedStep>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
