import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '../utils/geometry';

/** Returns a view's size, null until it is laid out, and the `onLayout` handler that measures it. */
export function useMeasuredSize(): [
  size: Size | null,
  onLayout: (event: LayoutChangeEvent) => void,
] {
  const [size, setSize] = useState<Size | null>(null);

  function measureSize(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    // A screen that is hidden under another one reports an empty layout.
    if (width === 0) return;
    setSize((previous) =>
      previous?.width === width && previous.height === height ? previous : { width, height },
    );
  }

  return [size, measureSize];
}
