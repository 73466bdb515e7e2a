import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BUILT_IN_SOUNDS } from '../../constants/alarmSounds';
import { colors, spacing } from '../../constants/theme';
import { useAlarmSetting } from '../../hooks/useAlarmSetting';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { MAX_SOUND_SIZE_MB, type SoundImportOutcome } from '../../lib/alarms/customSound';
import { BUILT_IN_SOUND_IDS } from '../../services/AlarmPlayer';
import { AppText } from '../common/AppText';
import { ButtonRow } from '../common/ButtonRow';
import { Card } from '../common/Card';
import { InlineError } from '../common/InlineError';
import { PillButton } from '../common/PillButton';
import { RadioRow } from '../common/RadioRow';
import { CustomSoundRow } from './CustomSoundRow';
import { SoundPreviewButton } from './SoundPreviewButton';

const MIN_OPTION_WIDTH = 150;

/** An unplayable file changes the selected sound, so it is reported by a notice instead. */
const IMPORT_ERROR_MESSAGES: Partial<Record<SoundImportOutcome, string>> = {
  pickFailed: 'That file could not be opened. If it is in the cloud, download it first.',
  tooLarge: `That file is over ${MAX_SOUND_SIZE_MB} MB. Pick a shorter sound.`,
  copyFailed: 'That sound could not be saved. Free some space, then try again.',
};

export function AlarmSoundCard(): ReactElement {
  const { importCustomSound } = useAppRuntime().controllers.alarms;
  const [selectedId, setSelectedId] = useAlarmSetting('soundId');
  const [customFileName] = useAlarmSetting('customSoundUri');
  const [isImporting, setIsImporting] = useState(false);
  const [importError, setImportError] = useState<string>();

  function importSound(): void {
    setIsImporting(true);
    setImportError(undefined);
    void importCustomSound()
      .then((outcome) => setImportError(IMPORT_ERROR_MESSAGES[outcome]))
      .finally(() => setIsImporting(false));
  }

  return (
    <Card heading="Sound" style={styles.card}>
      <View role="radiogroup" aria-label="Alarm sound" style={styles.options}>
        {BUILT_IN_SOUND_IDS.map((soundId) => (
          <View key={soundId} style={styles.option}>
            <RadioRow
              label={BUILT_IN_SOUNDS[soundId].label}
              hint={BUILT_IN_SOUNDS[soundId].description}
              isSelected={soundId === selectedId}
              onSelect={() => setSelectedId(soundId)}
            />
          </View>
        ))}
        {(customFileName !== null || selectedId === 'custom') && (
          <CustomSoundRow fileName={customFileName} />
        )}
      </View>
      <ButtonRow>
        <SoundPreviewButton />
        <PillButton
          variant="outlined"
          icon="musical-notes-outline"
          label="Pick mp3"
          isBusy={isImporting}
          onPress={importSound}
        />
      </ButtonRow>
      {importError !== undefined && <InlineError message={importError} />}
      <AppText variant="hint" color={colors.textSecondary}>
        The alarm plays at your media volume, even on silent. Check it with the engine running.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  options: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'space-around',
    alignItems: 'flex-start',
    gap: spacing.sm,
  },
  option: { flexGrow: 1, flexBasis: MIN_OPTION_WIDTH },
});
