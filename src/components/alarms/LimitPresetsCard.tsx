import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import type { AlarmLimitsForm } from '../../hooks/useAlarmLimitsForm';
import { findMatchingPreset, LIMIT_PRESETS, type LimitPreset } from '../../lib/alarms/limitPresets';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { RadioRow } from '../common/RadioRow';

function describePreset({ roll, pitch }: LimitPreset): string {
  return `Roll ${roll.warningDeg}° / ${roll.dangerDeg}°, pitch ${pitch.warningDeg}° / ${pitch.dangerDeg}°`;
}

interface LimitPresetsCardProps {
  form: AlarmLimitsForm;
}

export function LimitPresetsCard({ form }: LimitPresetsCardProps): ReactElement {
  const matchingPreset = findMatchingPreset(form.savedConfigs);
  // Outlives `isConfirming`, so that the sheet keeps its text while it fades out.
  const [requestedPreset, setRequestedPreset] = useState<LimitPreset | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  function selectPreset(preset: LimitPreset): void {
    const hasCustomLimits = matchingPreset === undefined;
    if (hasCustomLimits) {
      setRequestedPreset(preset);
      setIsConfirming(true);
    } else {
      form.applyPreset(preset);
    }
  }

  return (
    <Card heading="Starting points">
      <View role="radiogroup" aria-label="Starting points" style={styles.options}>
        {LIMIT_PRESETS.map((preset) => (
          <RadioRow
            key={preset.label}
            label={preset.label}
            hint={describePreset(preset)}
            isSelected={preset === matchingPreset}
            onSelect={() => selectPreset(preset)}
          />
        ))}
      </View>
      <AppText variant="hint" color={colors.textSecondary}>
        These are starting points, not your vehicle’s rating. Load, lift, speed and soft ground can
        all tip it sooner.
      </AppText>
      {requestedPreset !== null && (
        <ConfirmSheet
          isVisible={isConfirming}
          title="Replace your limits?"
          message={`${requestedPreset.label} replaces the limits you set. ${describePreset(requestedPreset)}.`}
          confirmLabel="Replace"
          onConfirm={() => form.applyPreset(requestedPreset)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.xs },
});
