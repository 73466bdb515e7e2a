import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { TILT_MODE_DESCRIPTIONS } from '../../constants/tiltModeDescriptions';
import { useAppStore } from '../../hooks/useAppStore';
import { useSetting } from '../../hooks/useSettings';
import { isModeAvailable } from '../../lib/tilt/tiltModes';
import type { TiltMode } from '../../lib/tilt/tiltState';
import { Card } from '../common/Card';
import { RadioRow } from '../common/RadioRow';
import { SwitchRow } from '../common/SwitchRow';

export function TiltModeCard(): ReactElement {
  const isFusionActive = useAppStore('tilt', ({ activeMode }) => activeMode === 'fusion');
  return (
    <Card heading="Pitch and roll mode">
      <TiltModeRow mode="fusion" />
      {isFusionActive && <MotionCorrectionRow />}
      <TiltModeRow mode="noGravity" />
      <TiltModeRow mode="accel" />
      <TiltModeRow mode="flat" />
    </Card>
  );
}

function TiltModeRow({ mode }: { mode: TiltMode }): ReactElement {
  const [, setMode] = useSetting('mode');
  const { isActive, isAvailable } = useAppStore('tilt', ({ activeMode, availability }) => ({
    isActive: activeMode === mode,
    isAvailable: availability === null || isModeAvailable(mode, availability),
  }));
  const { label, hint } = TILT_MODE_DESCRIPTIONS[mode];
  return (
    <RadioRow
      label={label}
      hint={isAvailable ? hint : 'This phone doesn’t have the sensor for it.'}
      isSelected={isActive}
      disabled={!isAvailable}
      onSelect={() => setMode(mode)}
    />
  );
}

function MotionCorrectionRow(): ReactElement {
  const [motionCorrection, setMotionCorrection] = useSetting('motionCorrection');
  return (
    <View style={styles.nestedRow}>
      <SwitchRow
        label="Motion correction"
        hint="Stops braking and cornering from showing as tilt. Most accurate with location on."
        value={motionCorrection}
        onChange={setMotionCorrection}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  nestedRow: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.raised },
});
