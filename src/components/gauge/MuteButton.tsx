import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, sizes, typography } from '../../constants/theme';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { Icon } from '../common/Icon';
import { GaugeText } from './GaugeText';
import { HeaderPill } from './HeaderPill';

export function MuteButton(): ReactElement {
  const { muteAlarm } = useAppRuntime().controllers.alarms;
  return (
    <HeaderPill accessibilityLabel="Mute alarm" onPress={muteAlarm} style={styles.button}>
      <Icon name="volume-mute" size={sizes.iconLarge} />
      <GaugeText variant="screenTitle" fontSize={typography.screenTitle.fontSize}>
        Mute
      </GaugeText>
    </HeaderPill>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    height: sizes.gloveTarget,
    borderWidth: 2,
    borderColor: colors.textMain,
    backgroundColor: colors.raised,
  },
});
