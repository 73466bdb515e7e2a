import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '../../src/components/common/AppText';
import { ModalSheet } from '../../src/components/common/ModalSheet';
import { PressableArea } from '../../src/components/common/PressableArea';
import { colors, radii, spacing } from '../../src/constants/theme';
import type { Preview } from '../preview/startPreview';
import { AppControls } from './AppControls';
import { FaultControls } from './FaultControls';
import { MountControls } from './MountControls';
import { VehicleControls } from './VehicleControls';

export function SimulatorPanel(preview: Preview): ReactElement {
  const { view } = preview;
  const isVisible = useStore(view, ({ isPanelVisible }) => isPanelVisible);
  return (
    <SafeAreaProvider style={styles.overlay}>
      <View style={styles.handleColumn}>
        <PressableArea
          testID="simulator-handle"
          aria-label="Open simulator"
          onPress={() => view.setState({ isPanelVisible: true })}
          style={styles.handle}
        >
          <AppText
            variant="labelSmall"
            color={colors.textOnFill}
            allowFontScaling={false}
            style={styles.handleText}
          >
            {'S\nI\nM'}
          </AppText>
        </PressableArea>
      </View>
      <ModalSheet
        isVisible={isVisible}
        title="Simulator"
        onClose={() => view.setState({ isPanelVisible: false })}
      >
        <VehicleControls {...preview} />
        <MountControls {...preview} />
        <FaultControls {...preview} />
        <AppControls {...preview} />
      </ModalSheet>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  handleColumn: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  // Narrower than every screen's gutter, so that it covers no control or readout.
  handle: {
    width: spacing.md - 1,
    paddingVertical: spacing.lg,
    borderTopLeftRadius: radii.sm,
    borderBottomLeftRadius: radii.sm,
    backgroundColor: colors.pitchSeries,
  },
  handleText: { letterSpacing: 0, textAlign: 'center' },
});
