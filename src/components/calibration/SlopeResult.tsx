import type { ReactElement } from 'react';

import { formatDegrees } from '../../utils/formatters';
import { EmptyPanel } from '../common/EmptyPanel';
import { returnToGauge } from './returnToGauge';

interface SlopeResultProps {
  slopeDeg: number;
}

export function SlopeResult({ slopeDeg }: SlopeResultProps): ReactElement {
  return (
    <EmptyPanel
      icon="checkmark-circle-outline"
      title="Level is set"
      message={`The ground here slopes ${formatDegrees(slopeDeg)}. The gauge shows that slope now, and will read zero on level ground.`}
      action={{ label: 'Back to gauge', onPress: returnToGauge }}
    />
  );
}
