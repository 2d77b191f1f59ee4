import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet, type MenuItem } from '@/components/ui/sheets/MenuSheet';
import { getCategoryName, type Category } from '@/domain/categories';

import { getCategoryIcon } from './categoryIcons';

interface Props {
  categories: readonly Category[];
  selectedId: string | null;
  onSelect: (id: string) => void;
  /** Shown above the categories. */
  firstItem: MenuItem;
}

export function CategoryMenuSheet({
  categories,
  selectedId,
  onSelect,
  firstItem,
}: Props): ReactElement {
  const { t } = useTranslation();
  const categoryItems = categories.map((category) => ({
    label: getCategoryName(category, t),
    description: category.archived ? t('finance.categories.archived') : undefined,
    icon: getCategoryIcon(category),
    isSelected: category.id === selectedId,
    onPress: () => onSelect(category.id),
  }));
  return <MenuSheet title={t('finance.category')} items={[firstItem, ...categoryItems]} />;
}
