import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { RowLabel } from '../common/RowLabel';

const LOGGED_FIELDS: { icon: IconName; label: string; hint: string }[] = [
  {
    icon: 'speedometer-outline',
    label: 'Tilt',
    hint: 'Time, pitch, roll and grade in every sample.',
  },
  {
    icon: 'navigate-outline',
    label: 'Position',
    hint: 'Latitude, longitude, elevation and heading, whenever the phone knows them.',
  },
  {
    icon: 'warning-outline',
    label: 'The worst moments',
    hint: 'The steepest angles and every warning or danger, even between samples.',
  },
];

export function LoggedFieldsCard(): ReactElement {
  return (
    <Card heading="What a session keeps">
      {LOGGED_FIELDS.map(({ icon, label, hint }) => (
        <View key={label} accessible style={styles.row}>
          <Icon name={icon} size={sizes.iconLarge} color={colors.accent} />
          <RowLabel label={label} hint={hint} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
