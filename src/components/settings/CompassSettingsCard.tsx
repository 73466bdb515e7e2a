import type { ReactElement } from 'react';

import { colors } from '../../constants/theme';
import { useAppStore } from '../../hooks/useAppStore';
import { useSetting } from '../../hooks/useSettings';
import type { Settings } from '../../lib/settings/settingsSchema';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SegmentedControl } from '../common/SegmentedControl';

const SOURCE_HINTS: Record<Settings['compassSource'], string> = {
  magnetic: 'Works when parked and without location. Magnets and steel nearby can pull it off.',
  gps: 'Your direction of travel. Magnets don’t affect it, but it needs walking pace or more.',
  off: 'No heading is shown or logged.',
};

export function CompassSettingsCard(): ReactElement {
  const [selectedSource, setSource] = useSetting('compassSource');
  const [trueNorth, setTrueNorth] = useSetting('trueNorth');
  const isSensorMissing = useAppStore('position', (state) => state.hasMagnetometer === false);
  const source = isSensorMissing && selectedSource === 'magnetic' ? 'gps' : selectedSource;
  return (
    <Card heading="Compass">
      <SegmentedControl
        label="Compass source"
        hint={SOURCE_HINTS[source]}
        options={[
          { value: 'magnetic', label: 'Magnetic', disabled: isSensorMissing },
          { value: 'gps', label: 'GPS bearing' },
          { value: 'off', label: 'Off' },
        ]}
        value={source}
        onChange={setSource}
      />
      {isSensorMissing && (
        <AppText variant="hint" color={colors.textSecondary}>
          This phone has no magnetic compass.
        </AppText>
      )}
      {source !== 'off' && (
        <SegmentedControl
          label="North"
          hint="True north matches a map, and needs a GPS fix first. A heading from magnetic north is marked M."
          options={[
            { value: true, label: 'True north' },
            { value: false, label: 'Magnetic north' },
          ]}
          value={trueNorth}
          onChange={setTrueNorth}
        />
      )}
    </Card>
  );
}
