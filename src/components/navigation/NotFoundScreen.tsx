import type { ReactElement } from 'react';

import { EmptyPanel } from '../common/EmptyPanel';
import { ScreenContainer } from '../common/ScreenContainer';
import { returnToGauge } from './returnToGauge';

export function NotFoundScreen(): ReactElement {
  return (
    <ScreenContainer title="Sidehill">
      <EmptyPanel
        icon="trail-sign-outline"
        title="This link leads nowhere"
        message="Sidehill has no screen at that address."
        action={{ label: 'Go to the gauge', onPress: returnToGauge }}
      />
    </ScreenContainer>
  );
}
