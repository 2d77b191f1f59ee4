import type { ColorName } from './colors';

/** The Rundum mark on a 100 × 100 canvas: one arc, rotated by a quarter turn for each colour. */
export const MARK = {
  arcPath: 'M 60.87 9.43 A 42 42 0 0 1 90.57 39.13',
  strokeWidth: 16,
  colors: ['calories', 'water', 'protein', 'steps'] satisfies ColorName[],
};
