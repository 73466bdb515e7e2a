import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFocusedAppStore } from '../../hooks/useFocusedAppStore';
import type { StripLayout } from '../../lib/gauge/gaugeLayout';
import type { CardPalette } from '../../lib/gauge/gaugePalette';
import type { StoreStates } from '../../lib/runtime/appStores';
import type { FormattedQuantity } from '../../utils/formatters';
import { AppText } from '../common/AppText';
import { GaugeText } from './GaugeText';

const UNIT_FONT_SCALE = 0.7;

interface StripFieldProps<Name extends keyof StoreStates> {
  label: string;
  testID: string;
  /** Room for the longest value, so that the fields stay put as their values change. */
  widthEm: number;
  storeName: Name;
  formatState: (state: StoreStates[Name]) => FormattedQuantity;
  layout: StripLayout;
  palette: CardPalette;
}

/** One field of the position strip. A new value renders only `ValueString`. */
export function StripField<Name extends keyof StoreStates>({
  label,
  testID,
  widthEm,
  storeName,
  formatState,
  layout,
  palette,
}: StripFieldProps<Name>): ReactElement {
  const unit = useFocusedAppStore(storeName, (state) => formatState(state).unit);
  return (
    <View
      accessible
      style={{ minWidth: widthEm * layout.valueFontSize, height: layout.fieldHeight }}
    >
      <GaugeText variant="labelSmall" color={palette.secondaryText} fontSize={layout.labelFontSize}>
        {label}
      </GaugeText>
      <GaugeText
        testID={testID}
        variant="number"
        color={palette.text}
        fontSize={layout.valueFontSize}
      >
        <ValueString storeName={storeName} formatState={formatState} />
        {unit !== undefined && (
          // Not a GaugeText: on Android a nested line height would apply to the whole line.
          <AppText
            variant="number"
            color={palette.secondaryText}
            allowFontScaling={false}
            style={{ fontSize: UNIT_FONT_SCALE * layout.valueFontSize }}
          >{` ${unit}`}</AppText>
        )}
      </GaugeText>
    </View>
  );
}

function ValueString<Name extends keyof StoreStates>({
  storeName,
  formatState,
}: Pick<StripFieldProps<Name>, 'storeName' | 'formatState'>): string {
  return useFocusedAppStore(storeName, (state) => formatState(state).value);
}
