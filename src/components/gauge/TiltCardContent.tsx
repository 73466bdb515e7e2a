import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_METRICS, type TiltCardLayout } from '../../lib/gauge/tiltCardLayout';

interface TiltCardContentProps {
  layout: TiltCardLayout;
  dial: ReactNode;
  label: ReactNode;
  number: ReactNode;
  description: ReactNode;
  badges: ReactNode;
}

/** Arranges the parts of a tilt card in the form that `layout` names. */
export function TiltCardContent({
  layout,
  dial,
  label,
  number,
  description,
  badges,
}: TiltCardContentProps): ReactElement {
  const gap = CARD_METRICS.gap * layout.scale;
  if (layout.form === 'wide') {
    return (
      <View style={styles.mainRow}>
        {dial}
        <View style={styles.textColumn}>
          {label}
          {number}
          {description}
          <View style={{ gap, marginTop: 2 * gap }}>{badges}</View>
        </View>
      </View>
    );
  }
  return (
    <>
      <View style={styles.centeredRow}>{label}</View>
      <View style={layout.form === 'tall' ? styles.mainColumn : styles.mainRow}>
        {dial}
        {number}
      </View>
      <View
        style={[
          styles.centeredRow,
          { gap: 2 * gap, height: CARD_METRICS.textHeight * layout.scale },
        ]}
      >
        {description}
      </View>
      <View style={[styles.centeredRow, { gap }]}>{badges}</View>
    </>
  );
}

const styles = StyleSheet.create({
  mainRow: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  mainColumn: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  textColumn: { alignItems: 'flex-end' },
  centeredRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
});
