import type { ReactElement } from 'react';

import { colors } from '../../constants/theme';
import { useAppStore } from '../../hooks/useAppStore';
import { useSetting } from '../../hooks/useSettings';
import type { Settings } from '../../lib/settings/settingsSchema';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SegmentedControl } from '../common/SegmentedControl';

const SOURCE_HINTS: Record<Settings['elevationSource'], string> = {
  gps: 'Height above sea level from satellites. It wanders a little, even when parked.',
  baro: 'Steadier than GPS. It takes its starting height from a good GPS fix, and GPS takes over if it stops.',
};

export function ElevationSettingsCard(): ReactElement {
  const [selectedSource, setSource] = useSetting('elevationSource');
  const isSensorMissing = useAppStore('position', (state) => state.hasBarometer === false);
  const source = isSensorMissing ? 'gps' : selectedSource;
  return (
    <Card heading="Elevation">
      <SegmentedControl
        label="Elevation source"
        hint={SOURCE_HINTS[source]}
        options={[
          { value: 'gps', label: 'GPS' },
          { value: 'baro', label: 'Barometer', disabled: isSensorMissing },
        ]}
        value={source}
        onChange={setSource}
      />
      {isSensorMissing && (
        <AppText variant="hint" color={colors.textSecondary}>
          This phone has no barometer.
        </AppText>
      )}
    </Card>
  );
}
