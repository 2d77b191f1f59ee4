import { useWindowDimensions } from 'react-native';

import { COMPACT_WIDTH } from '@/constants/layout';

/** True on a narrow phone and with large text, where a row has room for less. */
export function useIsCompact(minRegularWidth = COMPACT_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minRegularWidth;
}
