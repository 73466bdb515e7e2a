import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ALARM_LEVEL_STYLES } from '../../constants/alarmLevelStyles';
import { colors, radii, spacing } from '../../constants/theme';
import type { LogEpisode } from '../../lib/logging/logTypes';
import { AppText } from '../common/AppText';

type LevelChipProps = Pick<LogEpisode, 'level'>;

export function LevelChip({ level }: LevelChipProps): ReactElement {
  const { label, color } = ALARM_LEVEL_STYLES[level];
  return (
    <View style={[styles.chip, { backgroundColor: color }]}>
      <AppText variant="labelSmall" color={colors.textOnFill}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radii.pill },
});
