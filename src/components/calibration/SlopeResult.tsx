import type { ReactElement } from 'react';

import { formatDegrees } from '../../utils/formatters';
import { PillButton } from '../common/PillButton';
import { ColumnPair } from './ColumnPair';
import { LiveReadingCard } from './LiveReadingCard';
import { returnToGauge } from './returnToGauge';
import { StepCard } from './StepCard';

interface SlopeResultProps {
  slopeDeg: number;
}

export function SlopeResult({ slopeDeg }: SlopeResultProps): ReactElement {
  return (
    <ColumnPair
      first={<LiveReadingCard />}
      second={
        <>
          <StepCard
            heading="Done"
            title="Level is set"
            explanation={`The ground here slopes ${formatDegrees(slopeDeg)}. The gauge shows that slope now, and will read zero on level ground.`}
          />
          <PillButton icon="checkmark" label="Back to gauge" onPress={returnToGauge} />
        </>
      }
    />
  );
}
