import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { useMountYawStatus, type MountYawStatus } from '../../hooks/useMountYawStatus';
import { Icon, type IconName } from '../common/Icon';
import { RowLabel } from '../common/RowLabel';

const STATUS_CONTENT: Record<MountYawStatus, { icon: IconName; label: string; hint: string }> = {
  uncalibrated: {
    icon: 'locate-outline',
    label: 'Set level first',
    hint: 'Then Sidehill can allow for a phone that is turned towards you.',
  },
  learning: {
    icon: 'hourglass-outline',
    label: 'Not learned yet',
    hint: 'A phone turned towards you mixes up pitch and roll. Sidehill learns the angle as you drive on a road, or you can set it by hand.',
  },
  needsMotionCorrection: {
    icon: 'pause-circle-outline',
    label: 'Not learned yet',
    hint: 'Learning needs Motion correction. If the phone is turned towards you, set the angle by hand.',
  },
  needsLocation: {
    icon: 'pause-circle-outline',
    label: 'Not learned yet',
    hint: 'Learning needs your precise location. If the phone is turned towards you, set the angle by hand.',
  },
  learned: {
    icon: 'checkmark-circle-outline',
    label: 'Learned while driving',
    hint: 'Pitch, roll and the compass allow for this angle.',
  },
  manual: {
    icon: 'hand-left-outline',
    label: 'Set by hand',
    hint: 'Pitch, roll and the compass allow for this angle.',
  },
};

export function MountYawStatusPanel(): ReactElement {
  const { icon, label, hint } = STATUS_CONTENT[useMountYawStatus()];
  return (
    <View accessible style={styles.panel}>
      <Icon name={icon} color={colors.accent} />
      <RowLabel label={label} hint={hint} labelVariant="controlSmall" />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.raised,
  },
});
