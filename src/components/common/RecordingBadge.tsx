import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useRecordingTimeText } from '../../hooks/useRecordingTimeText';
import { AppText } from './AppText';
import { RecordingDot } from './RecordingDot';

export function RecordingBadge(): ReactElement | null {
  const timeText = useRecordingTimeText();
  if (timeText === null) return null;
  return (
    <View accessible aria-label="Recording" style={styles.badge}>
      <RecordingDot />
      <AppText variant="numberSmall">{timeText}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
