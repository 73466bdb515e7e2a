import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyPanel } from '../common/EmptyPanel';
import { ScreenContainer } from '../common/ScreenContainer';

export function NotFoundScreen(): ReactElement {
  return (
    <ScreenContainer title="Sidehill">
      <EmptyPanel
        icon="trail-sign-outline"
        title="This link leads nowhere"
        message="Sidehill has no screen at that address."
        action={{ label: 'Go to the gauge', onPress: () => router.dismissTo('/') }}
      />
    </ScreenContainer>
  );
}
