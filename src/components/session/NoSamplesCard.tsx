import type { ReactElement } from 'react';

import { Card } from '../common/Card';
import { EmptyPanel } from '../common/EmptyPanel';

interface NoSamplesCardProps {
  isRecording: boolean;
}

export function NoSamplesCard({ isRecording }: NoSamplesCardProps): ReactElement {
  return (
    <Card>
      {isRecording ? (
        <EmptyPanel
          icon="hourglass-outline"
          title="Waiting for the first sample"
          message="The graph appears as soon as one is saved."
        />
      ) : (
        <EmptyPanel
          icon="pulse-outline"
          title="No samples in this session"
          message="Recording ended before a sample was saved."
        />
      )}
    </Card>
  );
}
