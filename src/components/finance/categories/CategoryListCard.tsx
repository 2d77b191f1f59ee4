import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useSheets } from '@/context/sheets';
import { getCategoryName, type Category } from '@/domain/categories';
import { useCategoryActions } from '@/hooks/finance/useCategories';

import { CategoryBadge } from './CategoryBadge';
import { CategorySheet } from './CategorySheet';

function CategoryRow({ category }: { category: Category }): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const { archiveCategory, updateCategory } = useCategoryActions();
  const name = getCategoryName(category, t);
  return (
    <View className="-mr-2 flex-row items-center">
      <View className="flex-1">
        <ListRow
          leading={<CategoryBadge category={category} />}
          title={name}
          titleColor={category.archived ? 'muted' : 'text'}
          onPress={() => openSheet(<CategorySheet kind={category.kind} category={category} />)}
        />
      </View>
      {category.archived ? (
        <IconButton
          icon="arrow-undo-outline"
          color="accent"
          accessibilityLabel={t('finance.categories.restore', { name })}
          onPress={() => updateCategory(category.id, { archived: false })}
        />
      ) : (
        <IconButton
          icon="archive-outline"
          color="muted"
          accessibilityLabel={t('finance.categories.archive', { name })}
          onPress={() => archiveCategory(category)}
        />
      )}
    </View>
  );
}

export function CategoryListCard({
  categories,
}: {
  categories: readonly Category[];
}): ReactElement {
  return (
    <Card padding="rows">
      <DividedList>
        {categories.map((category) => (
          <CategoryRow key={category.id} category={category} />
        ))}
      </DividedList>
    </Card>
  );
}
