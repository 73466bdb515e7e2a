import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useAppStore } from '../../hooks/useAppStore';
import { useNewestNotice } from '../../hooks/useNewestNotice';
import { DismissibleBanner } from './DismissibleBanner';
import { NoticeBanner } from './NoticeBanner';
import { PillButton } from './PillButton';

/** Shows a sounding alarm, or else the newest notice, on screens other than the gauge. */
export function ScreenBanners(): ReactElement | null {
  const { muteAlarm } = useAppRuntime().controllers.alarms;
  const isAlarmPlaying = useAppStore('alarms', ({ sound }) => sound === 'playing');
  const { notice, dismissNewestNotice } = useNewestNotice();

  if (isAlarmPlaying) {
    return (
      <View style={styles.container}>
        <NoticeBanner
          tone="error"
          title="Tilt alarm"
          message="The vehicle passed a danger limit."
          accessory={
            <PillButton
              variant="outlined"
              icon="volume-mute"
              label="Mute"
              accessibilityLabel="Mute alarm"
              onPress={muteAlarm}
            />
          }
        />
      </View>
    );
  }
  if (notice === undefined) return null;
  return (
    <View style={styles.container}>
      <DismissibleBanner {...notice} onDismiss={dismissNewestNotice} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.md },
});
