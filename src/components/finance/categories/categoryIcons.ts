import type { IconName } from '@/constants/icons';
import type { Category } from '@/domain/categories';

export const CATEGORY_ICONS = [
  'pricetag',
  'cart',
  'restaurant',
  'cafe',
  'wine',
  'bag-handle',
  'shirt',
  'home',
  'flash',
  'hammer',
  'bus',
  'car',
  'bicycle',
  'airplane',
  'ticket',
  'game-controller',
  'tv',
  'phone-portrait',
  'school',
  'barbell',
  'medkit',
  'cut',
  'paw',
  'people',
  'gift',
  'shield-checkmark',
  'briefcase',
  'cash',
  'receipt',
  'trending-up',
] as const satisfies readonly IconName[];

export type CategoryIcon = (typeof CATEGORY_ICONS)[number];

/** Falls back for a missing category, and for an icon that only a newer app version knows. */
export function getCategoryIcon(category: Category | undefined): CategoryIcon {
  return CATEGORY_ICONS.find((icon) => icon === category?.icon) ?? 'pricetag';
}
