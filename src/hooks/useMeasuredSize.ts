import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface MeasuredSize {
  width: number;
  height: number;
}

/** Returns a view's size, null until it is laid out, and the `onLayout` handler that measures it. */
export function useMeasuredSize(): [
  size: MeasuredSize | null,
  onLayout: (event: LayoutChangeEvent) => void,
] {
  const [size, setSize] = useState<MeasuredSize | null>(null);
  return [
    size,
    ({ nativeEvent: { layout } }) => {
      // A screen that is hidden under another one reports an empty layout.
      if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
    },
  ];
}
