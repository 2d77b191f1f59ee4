import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCategoryIcon } from '@/components/finance/categories/categoryIcons';
import { CategoryMenuSheet } from '@/components/finance/categories/CategoryMenuSheet';
import { Chip } from '@/components/ui/Chip';
import { SearchField } from '@/components/ui/SearchField';
import { MonthSheet } from '@/components/ui/sheets/MonthSheet';
import { useSheets } from '@/context/sheets';
import { getCategoryName } from '@/domain/categories';
import type { TransactionFilter } from '@/domain/transactionSearch';
import { useCategories } from '@/hooks/finance/useCategories';
import { useFormatter } from '@/hooks/useFormatter';

const MAX_QUERY_LENGTH = 200;

interface Props {
  filter: TransactionFilter;
  onChange: (filter: TransactionFilter) => void;
}

export function TransactionFilterBar({ filter, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDatePart } = useFormatter();
  const { openSheet } = useSheets();
  const categories = useCategories();
  const category = categories.find(({ id }) => id === filter.categoryId);

  function openMonthSheet(): void {
    openSheet(
      <MonthSheet
        value={filter.month}
        onChange={(month) => onChange({ ...filter, month })}
        onClear={() => onChange({ ...filter, month: null })}
      />,
    );
  }

  function openCategoryMenu(): void {
    openSheet(
      <CategoryMenuSheet
        categories={categories}
        selectedId={filter.categoryId}
        onSelect={(categoryId) => onChange({ ...filter, categoryId })}
        firstItem={{
          label: t('finance.allCategories'),
          icon: 'pricetags-outline',
          isSelected: filter.categoryId === null,
          onPress: () => onChange({ ...filter, categoryId: null }),
        }}
      />,
    );
  }

  return (
    <View className="gap-1.5 px-4 py-1">
      <SearchField
        accessibilityLabel={t('finance.transactions.search')}
        placeholder={t('finance.transactions.searchPlaceholder')}
        maxLength={MAX_QUERY_LENGTH}
        value={filter.query}
        onChange={(query) => onChange({ ...filter, query })}
      />
      <View className="flex-row flex-wrap gap-x-1.5">
        <Chip
          icon="calendar-outline"
          label={
            filter.month ? formatDatePart(filter.month, 'shortMonthAndYear') : t('common.allMonths')
          }
          isHighlighted={filter.month !== null}
          onPress={openMonthSheet}
        />
        <Chip
          icon={filter.categoryId ? getCategoryIcon(category) : 'pricetags-outline'}
          label={filter.categoryId ? getCategoryName(category, t) : t('finance.allCategories')}
          isHighlighted={filter.categoryId !== null}
          onPress={openCategoryMenu}
        />
      </View>
    </View>
  );
}
