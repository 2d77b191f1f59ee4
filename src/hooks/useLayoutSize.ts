import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface LayoutSize {
  width: number;
  height: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** The size of the view that receives `onLayout`; 0 until it is measured. */
export function useLayoutSize(): LayoutSize {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  return {
    width,
    height,
    onLayout: ({ nativeEvent: { layout } }) => {
      // A hidden screen measures 0; its content keeps the last size.
      if (layout.width > 0) setSize(layout);
    },
  };
}
