import type { ReactElement } from 'react';

import { useSetting } from '../../hooks/useSettings';
import { ORIENTATION_LOCKS, type OrientationLock } from '../../services/ScreenRotation';
import { Card } from '../common/Card';
import { RadioRow } from '../common/RadioRow';
import type { RowLabelProps } from '../common/RowLabel';

const LOCK_LABELS: Record<OrientationLock, RowLabelProps> = {
  auto: { label: 'Auto', hint: 'Turns with the phone. Bumps can flip it.' },
  portrait: { label: 'Portrait', hint: 'Phone upright.' },
  landscape: { label: 'Landscape', hint: 'Top of the phone to the left.' },
  reverseLandscape: { label: 'Reverse landscape', hint: 'Top of the phone to the right.' },
};

export function OrientationCard(): ReactElement {
  const [orientationLock, setOrientationLock] = useSetting('orientationLock');
  return (
    <Card heading="Screen orientation" role="radiogroup">
      {ORIENTATION_LOCKS.map((lock) => (
        <RadioRow
          key={lock}
          {...LOCK_LABELS[lock]}
          isSelected={lock === orientationLock}
          onSelect={() => setOrientationLock(lock)}
        />
      ))}
    </Card>
  );
}
