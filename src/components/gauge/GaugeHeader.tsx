import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { useAppStore } from '../../hooks/useAppStore';
import { useNewestNotice } from '../../hooks/useNewestNotice';
import { useSettings } from '../../hooks/useSettings';
import type { GaugePalette } from '../../lib/gauge/gaugePalette';
import { CalibrateButton } from './CalibrateButton';
import { GaugeTitle } from './GaugeTitle';
import { HeaderNotice } from './HeaderNotice';
import { MuteButton } from './MuteButton';
import { RecordButton } from './RecordButton';

/** Below these window widths the record button drops its word. */
const COMPACT_WIDTH = 360;
const COMPACT_WIDTH_WITH_MESSAGE = 480;

interface GaugeHeaderProps {
  palette: GaugePalette;
}

/** Notices and Mute take the custom name's position, so they never cover or move a readout. */
export function GaugeHeader({ palette }: GaugeHeaderProps): ReactElement {
  const { width } = useWindowDimensions();
  const isAlarmPlaying = useAppStore('alarms', ({ sound }) => sound === 'playing');
  const isCalibrated = useSettings(({ calibration }) => calibration !== null);
  const { notice, dismissNewestNotice } = useNewestNotice();

  const hasMessage = notice !== undefined || !isCalibrated;
  const isCompact = width < (hasMessage ? COMPACT_WIDTH_WITH_MESSAGE : COMPACT_WIDTH);
  const hasRoomForPrompt = notice === undefined || !isCompact;

  function renderLeadingItem(): ReactElement {
    if (isAlarmPlaying) return <MuteButton />;
    if (notice) return <HeaderNotice notice={notice} onDismiss={dismissNewestNotice} />;
    return <GaugeTitle palette={palette} />;
  }

  return (
    <View style={styles.header}>
      {renderLeadingItem()}
      <RecordButton isCompact={isCompact} />
      {!isAlarmPlaying && <CalibrateButton isPrompt={!isCalibrated && hasRoomForPrompt} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: sizes.gloveTarget + spacing.sm,
  },
});
