import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '../../constants/theme';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

interface StepCardProps {
  heading: string;
  title: string;
  explanation: string;
}

/** Names the current step of a calibration, and announces each new step to a screen reader. */
export function StepCard({ heading, title, explanation }: StepCardProps): ReactElement {
  const { system } = useAppRuntime().services;
  useEffect(() => system.announceMessage(`${heading}. ${title}`), [system, heading, title]);
  return (
    <Card heading={heading} style={styles.card}>
      <AppText variant="title">{title}</AppText>
      <AppText color={colors.textSecondary}>{explanation}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
});
