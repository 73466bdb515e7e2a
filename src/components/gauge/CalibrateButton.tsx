import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, typography } from '../../constants/theme';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { GaugeText } from './GaugeText';
import { HeaderPill } from './HeaderPill';

interface CalibrateButtonProps {
  /** Turns the button into the prompt to calibrate. */
  isPrompt: boolean;
}

function openCalibrateScreen(): void {
  router.navigate('/calibrate');
}

export function CalibrateButton({ isPrompt }: CalibrateButtonProps): ReactElement {
  if (!isPrompt) {
    return (
      <IconButton
        icon="locate-outline"
        accessibilityLabel="Calibrate"
        isOutlined
        onPress={openCalibrateScreen}
      />
    );
  }
  return (
    <HeaderPill accessibilityLabel="Set level" onPress={openCalibrateScreen} style={styles.prompt}>
      <Icon name="locate-outline" color={colors.textOnFill} />
      <GaugeText variant="control" color={colors.textOnFill} fontSize={typography.control.fontSize}>
        Set level
      </GaugeText>
    </HeaderPill>
  );
}

const styles = StyleSheet.create({
  prompt: { borderColor: colors.accent, backgroundColor: colors.accent },
});
