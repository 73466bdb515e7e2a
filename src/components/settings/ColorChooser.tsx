import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  SPLASH_SWATCHES,
  TEXT_SWATCHES,
  VEHICLE_SWATCHES,
  type ColorSwatch,
} from '../../constants/colorSwatches';
import { colors, sizes, spacing } from '../../constants/theme';
import { useSetting, useSettings } from '../../hooks/useSettings';
import { getDefaultTextColor } from '../../lib/display/backgroundSelection';
import type { Settings } from '../../lib/settings/settingsSchema';
import { PillButton } from '../common/PillButton';
import { RowLabel } from '../common/RowLabel';
import { ColorPickerSheet } from './ColorPickerSheet';
import { OptionGrid } from './OptionGrid';
import { SwatchButton } from './SwatchButton';

type ColorSettingKey = 'vehicleColor' | 'textColor' | 'splashColor';

interface ColorSetting {
  label: string;
  swatches: readonly ColorSwatch[];
  getDefaultColor: (settings: Settings) => string | null;
}

const COLOR_SETTINGS: Record<ColorSettingKey, ColorSetting> = {
  vehicleColor: {
    label: 'Vehicle colour',
    swatches: VEHICLE_SWATCHES,
    getDefaultColor: () => colors.defaultVehicle,
  },
  textColor: {
    label: 'Text colour',
    swatches: TEXT_SWATCHES,
    getDefaultColor: ({ backgroundId }) => getDefaultTextColor(backgroundId),
  },
  splashColor: { label: 'Colour splash', swatches: SPLASH_SWATCHES, getDefaultColor: () => null },
};

/** Eleven swatches and the custom colour fill every row at each of these counts. */
const COLUMN_COUNTS = [4, 6, 12];

interface ColorChooserProps {
  settingKey: ColorSettingKey;
}

/** Edits one colour setting with swatches, a free picker and a reset button. */
export function ColorChooser({ settingKey }: ColorChooserProps): ReactElement {
  const { label, swatches, getDefaultColor } = COLOR_SETTINGS[settingKey];
  const [storedColor, setColor] = useSetting(settingKey);
  const defaultColor = useSettings(getDefaultColor);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const color = storedColor?.toUpperCase() ?? null;
  const selectedSwatch = swatches.find((swatch) => swatch.color === color);
  const customColor = selectedSwatch ? null : color;
  const resetLabel = defaultColor === null ? 'Clear' : 'Reset';
  return (
    <View style={styles.chooser}>
      <View style={styles.header}>
        <RowLabel label={label} hint={selectedSwatch?.label ?? (color ? 'Custom' : 'None')} />
        <PillButton
          variant="text"
          label={resetLabel}
          accessibilityLabel={`${resetLabel} ${label.toLowerCase()}`}
          disabled={color === defaultColor}
          onPress={() => setColor(defaultColor)}
          style={styles.resetButton}
        />
      </View>
      <OptionGrid
        accessibilityLabel={label}
        columnCounts={COLUMN_COUNTS}
        minCellWidth={sizes.touchTarget}
      >
        {swatches.map((swatch) => (
          <SwatchButton
            key={swatch.color}
            accessibilityLabel={`${label}: ${swatch.label}`}
            color={swatch.color}
            isSelected={swatch === selectedSwatch}
            onSelect={() => setColor(swatch.color)}
          />
        ))}
        <SwatchButton
          accessibilityLabel={`${label}: Custom`}
          icon="color-palette-outline"
          color={customColor ?? colors.raised}
          isSelected={customColor !== null}
          onSelect={() => setIsPickerOpen(true)}
        />
      </OptionGrid>
      {isPickerOpen && (
        <ColorPickerSheet
          title={label}
          initialColor={color ?? colors.accent}
          onPick={setColor}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chooser: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center' },
  resetButton: { paddingHorizontal: spacing.sm, marginRight: -spacing.sm },
});
