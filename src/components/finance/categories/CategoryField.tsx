import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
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

interface CategoryChipProps {
  id: string;
  isSelected: boolean;
  onPress: () => void;
}

function CategoryChip({ id, ...chipProps }: CategoryChipProps): ReactElement {
  const { category, name } = useCategory(id);
  return <Chip label={name} icon={getCategoryIcon(category)} {...chipProps} />;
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
      <ChipGroup accessibilityLabel={t('finance.category')} onPressMore={openMenu}>
        {chipIds.map((id) => (
          <CategoryChip key={id} id={id} isSelected={id === value} onPress={() => onChange(id)} />
        ))}
      </ChipGroup>
      <FieldError error={error} />
    </View>
  );
}
