import type { ReactElement } from 'react';

import { PlaceholderCard } from '../common/PlaceholderCard';

const ROW_COUNT = 3;

export function SessionRowPlaceholders(): ReactElement[] {
  return Array.from({ length: ROW_COUNT }, (_, index) => (
    <PlaceholderCard key={index} shapes={['title', 'label', 'stats']} />
  ));
}
