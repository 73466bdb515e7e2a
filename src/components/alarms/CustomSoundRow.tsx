import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/theme';
import { useAlarmSetting } from '../../hooks/useAlarmSetting';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { useSettings } from '../../hooks/useSettings';
import { useStoredFileUri } from '../../hooks/useStoredFileUri';
import { getCustomSoundLabel } from '../../lib/alarms/soundSelection';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { IconButton } from '../common/IconButton';
import { RadioRow } from '../common/RadioRow';

interface CustomSoundRowProps {
  fileName: string | null;
}

/** The user's mp3 as one more sound to select, with a button that removes it. */
export function CustomSoundRow({ fileName }: CustomSoundRowProps): ReactElement {
  const { removeCustomSound } = useAppRuntime().controllers.alarms;
  const [soundId, setSoundId] = useAlarmSetting('soundId');
  const label = useSettings(({ alarms }) => getCustomSoundLabel(alarms));
  const isMissing = useStoredFileUri(fileName) === null;
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <View style={styles.row}>
      <View style={styles.option}>
        <RadioRow
          label={label}
          hint={isMissing ? 'Not on this phone. Pick it again.' : 'Your own sound'}
          isSelected={soundId === 'custom'}
          onSelect={() => setSoundId('custom')}
        />
      </View>
      <IconButton
        icon="trash-outline"
        color={colors.textError}
        accessibilityLabel="Remove mp3"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Remove your mp3?"
        message="Sidehill deletes its own copy. The original stays where you picked it."
        confirmLabel="Remove"
        onConfirm={removeCustomSound}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', width: '100%' },
  option: { flex: 1 },
});
