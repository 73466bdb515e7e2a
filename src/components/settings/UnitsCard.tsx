import type { ReactElement } from 'react';

import { useSetting } from '../../hooks/useSettings';
import { Card } from '../common/Card';
import { SegmentedControl } from '../common/SegmentedControl';

const ANGLE_OPTIONS = [
  { value: 'deg', label: 'Degrees' },
  { value: 'percent', label: 'Percent' },
] as const;

const ELEVATION_OPTIONS = [
  { value: 'm', label: 'Metres' },
  { value: 'ft', label: 'Feet' },
] as const;

const DISTANCE_OPTIONS = [
  { value: 'km', label: 'Kilometres' },
  { value: 'mi', label: 'Miles' },
] as const;

export function UnitsCard(): ReactElement {
  const [units, setUnits] = useSetting('units');
  return (
    <Card heading="Units">
      <SegmentedControl
        label="Pitch and roll"
        hint="Alarm limits and exported logs stay in degrees."
        options={ANGLE_OPTIONS}
        value={units.angle}
        onChange={(angle) => setUnits({ ...units, angle })}
      />
      <SegmentedControl
        label="Elevation"
        options={ELEVATION_OPTIONS}
        value={units.elevation}
        onChange={(elevation) => setUnits({ ...units, elevation })}
      />
      <SegmentedControl
        label="Distance and speed"
        options={DISTANCE_OPTIONS}
        value={units.distance}
        onChange={(distance) => setUnits({ ...units, distance })}
      />
    </Card>
  );
}
