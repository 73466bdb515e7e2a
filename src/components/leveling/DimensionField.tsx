import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useSetting } from '../../hooks/useSettings';
import { useShortLengthUnit } from '../../hooks/useShortLengthUnit';
import type { NumberRange } from '../../lib/settings/settingsSchema';
import { roundToDecimals } from '../../utils/math';
import { convertFromMeters, convertToMeters } from '../../utils/units';
import { InlineError } from '../common/InlineError';
import { NumberStepper } from '../common/NumberStepper';
import { RowLabel } from '../common/RowLabel';

interface DimensionFieldProps {
  settingKey: 'wheelbaseM' | 'trackWidthM';
  rangeM: NumberRange;
  label: string;
  hint: string;
}

/** Edits a length of the vehicle in centimetres or inches. A value outside `rangeM` is refused. */
export function DimensionField({
  settingKey,
  rangeM,
  label,
  hint,
}: DimensionFieldProps): ReactElement {
  const unit = useShortLengthUnit();
  const [lengthM, setLengthM] = useSetting(settingKey);
  const [hasError, setHasError] = useState(false);
  const min = Math.ceil(convertFromMeters(rangeM.min, unit));
  const max = Math.floor(convertFromMeters(rangeM.max, unit));

  function saveLength(length: number | null): void {
    const isValid = length !== null && length >= min && length <= max;
    setHasError(!isValid);
    if (isValid) setLengthM(convertToMeters(length, unit));
  }

  return (
    <View style={styles.field}>
      <RowLabel label={label} hint={hint} />
      <NumberStepper
        accessibilityLabel={label}
        value={roundToDecimals(convertFromMeters(lengthM, unit), 1)}
        unitSuffix={` ${unit}`}
        min={min}
        max={max}
        hasError={hasError}
        onChange={saveLength}
      />
      {hasError && (
        <InlineError message={`${label} must be a number from ${min} to ${max} ${unit}.`} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
