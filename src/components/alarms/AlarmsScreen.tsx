import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useAlarmLimitsForm } from '../../hooks/useAlarmLimitsForm';
import { ScreenContainer } from '../common/ScreenContainer';
import { GuideButton } from '../guide/GuideButton';
import { AlarmDelayCard } from './AlarmDelayCard';
import { AlarmSoundCard } from './AlarmSoundCard';
import { AxisAlarmCard } from './AxisAlarmCard';
import { LimitPresetsCard } from './LimitPresetsCard';

/** The narrowest card that holds two steppers side by side. */
const MIN_COLUMN_WIDTH = 330;

export function AlarmsScreen(): ReactElement {
  const form = useAlarmLimitsForm();
  return (
    <ScreenContainer title="Alarms" headerAction={<GuideButton pageId="alarms" />} isWide>
      <View style={styles.row}>
        <View style={styles.column}>
          <AxisAlarmCard axis="roll" form={form} />
        </View>
        <View style={styles.column}>
          <AxisAlarmCard axis="pitch" form={form} />
        </View>
      </View>
      <View style={styles.row}>
        <View style={styles.column}>
          <LimitPresetsCard form={form} />
          <AlarmDelayCard />
        </View>
        <View style={styles.column}>
          <AlarmSoundCard />
        </View>
      </View>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_COLUMN_WIDTH, gap: spacing.md },
});
