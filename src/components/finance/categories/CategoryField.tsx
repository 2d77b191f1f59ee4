import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldError';
import { useSheets } from '@/context/sheets';
import type { TransactionKind } from '@/domain/transactions';
import { useCategory, useMostUsedCategories } from '@/hooks/finance/useCategories';
import { useIsCompact } from '@/hooks/useIsCompact';
import type { FieldProps } from '@/hooks/useValidatedForm';

import { getCategoryIcon } from './categoryIcons';
import { CategoryMenuSheet } from './CategoryMenuSheet';
import { CategorySheet } from './CategorySheet';

const CHIP_COUNT = 5;
const COMPACT_CHIP_COUNT = 3;

function CategoryChip({ id, value, onChange }: FieldProps<string> & { id: string }): ReactElement {
  const { category, name } = useCategory(id);
  return (
    <Chip
      label={name}
      icon={getCategoryIcon(category)}
      isSelected={id === value}
      onPress={() => onChange(id)}
    />
  );
}

interface Props extends FieldProps<string> {
  kind: TransactionKind;
}

/** The most used categories and the selected one as chips; the rest are under "More". */
export function CategoryField({ kind, value, onChange, error }: Props): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const categories = useMostUsedCategories(kind);
  const chipCount = useIsCompact() ? COMPACT_CHIP_COUNT : CHIP_COUNT;
  const mostUsedIds = categories.slice(0, chipCount).map(({ id }) => id);
  const chipIds =
    value === '' || mostUsedIds.includes(value)
      ? mostUsedIds
      : [...mostUsedIds.slice(0, chipCount - 1), value];

  function openMenu(): void {
    openSheet(
      <CategoryMenuSheet
        categories={categories}
        selectedId={value}
        onSelect={onChange}
        firstItem={{
          label: t('finance.categories.addTitle'),
          icon: 'add-circle-outline',
          onPress: () => openSheet(<CategorySheet kind={kind} onCreated={onChange} />),
        }}
      />,
    );
  }

  return (
    <View>
      <View
        role="radiogroup"
        accessibilityLabel={t('finance.category')}
        className="flex-row flex-wrap gap-x-1.5"
      >
        {chipIds.map((id) => (
          <CategoryChip key={id} id={id} value={value} onChange={onChange} />
        ))}
        <Chip label={t('common.more')} onPress={openMenu} />
      </View>
      <FieldError error={error} />
    </View>
  );
}
