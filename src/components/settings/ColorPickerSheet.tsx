import { colord } from 'colord';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ColorPicker, { HueSlider, Panel1, Preview } from 'reanimated-color-picker';

import { radii, sizes, spacing } from '../../constants/theme';
import { ButtonRow } from '../common/ButtonRow';
import { ModalSheet } from '../common/ModalSheet';
import { PillButton } from '../common/PillButton';

const THUMB_SIZE = 32;
/** The panel's share of the window height. It leaves the buttons visible in landscape. */
const PANEL_HEIGHT_RATIO = 0.3;

interface ColorPickerSheetProps {
  title: string;
  initialColor: string;
  /** Receives a six-digit hex colour. */
  onPick: (color: string) => void;
  onClose: () => void;
}

/** Open while mounted, so that every opening starts from `initialColor`. */
export function ColorPickerSheet({
  title,
  initialColor,
  onPick,
  onClose,
}: ColorPickerSheetProps): ReactElement {
  const [draftColor, setDraftColor] = useState(initialColor);

  function confirmColor(): void {
    onPick(colord(draftColor).alpha(1).toHex().toUpperCase());
    onClose();
  }

  const panelHeight = useWindowDimensions().height * PANEL_HEIGHT_RATIO;
  return (
    <ModalSheet isVisible title={title} onClose={onClose}>
      <ColorPicker
        value={initialColor}
        onCompleteJS={({ hex }) => setDraftColor(hex)}
        boundedThumb
        thumbSize={THUMB_SIZE}
        sliderThickness={sizes.touchTarget}
        style={styles.picker}
      >
        <View style={styles.panelRow}>
          <View style={styles.panelCell}>
            <Panel1 style={[styles.panel, { height: panelHeight }]} />
          </View>
          <Preview
            hideInitialColor
            hideText
            disableOpacityTexture
            style={[styles.preview, { height: panelHeight }]}
          />
        </View>
        <HueSlider style={styles.hueSlider} />
      </ColorPicker>
      <ButtonRow>
        <PillButton variant="outlined" label="Cancel" onPress={onClose} />
        <PillButton label="Use colour" onPress={confirmColor} />
      </ButtonRow>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md },
  panelRow: { flexDirection: 'row', gap: spacing.md },
  panelCell: { flex: 1 },
  panel: { borderRadius: radii.md },
  preview: { width: sizes.touchTarget, borderRadius: radii.md },
  hueSlider: { borderRadius: sizes.touchTarget / 2 },
});
