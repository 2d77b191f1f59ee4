import type { ReactElement } from 'react';

import { IconBadge } from '@/components/ui/IconBadge';
import type { ColorName } from '@/constants/colors';
import type { Category } from '@/domain/categories';

import { getCategoryIcon } from './categoryIcons';

interface Props {
  category: Category | undefined;
  color?: ColorName;
}

export function CategoryBadge({ category, color }: Props): ReactElement {
  const kindColor = category?.kind === 'income' ? 'calories' : 'muted';
  return <IconBadge icon={getCategoryIcon(category)} color={color ?? kindColor} />;
}
