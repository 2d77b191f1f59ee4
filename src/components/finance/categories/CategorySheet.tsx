import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { FormSheet } from '@/components/ui/sheets/FormSheet';
import { TextField } from '@/components/ui/TextField';
import { useCurrentSheet } from '@/context/sheets';
import { createCategorySchema, getCategoryName, type Category } from '@/domain/categories';
import type { TransactionKind } from '@/domain/transactions';
import { useCategories, useCategoryActions } from '@/hooks/finance/useCategories';
import { useValidatedForm } from '@/hooks/useValidatedForm';

import { CategoryIconField } from './CategoryIconField';
import { getCategoryIcon } from './categoryIcons';

interface Props {
  kind: TransactionKind;
  category?: Category;
  onCreated?: (id: string) => void;
}

/** Adds a category of `kind`, or edits `category`. */
export function CategorySheet({ kind, category, onCreated }: Props): ReactElement {
  const { t } = useTranslation();
  const { closeSheet } = useCurrentSheet();
  const { addCategory, updateCategory } = useCategoryActions();
  const currentName = category ? getCategoryName(category, t) : '';
  const otherCategories = useCategories()
    .filter((other) => other.kind === kind)
    .map((other) => ({ ...other, name: getCategoryName(other, t) }))
    .filter((other) => other.name !== currentName);

  const form = useValidatedForm({
    defaultValues: { name: currentName, icon: getCategoryIcon(category) },
    schema: createCategorySchema(otherCategories),
    onSubmit: ({ name, icon }) => {
      if (!category) return addCategory({ name, icon, kind }, onCreated);
      // A built-in category stays translated unless its name was changed.
      return updateCategory(category.id, name === currentName ? { icon } : { name, icon });
    },
    onSaved: closeSheet,
  });

  return (
    <FormSheet
      title={t(category ? 'finance.categories.editTitle' : 'finance.categories.addTitle')}
      subtitle={t(`finance.totals.${kind}`)}
      form={form}
    >
      <TextField
        label={t('finance.categories.name')}
        leading={<Icon name={form.values.icon} color="accent" />}
        autoFocus={!category}
        enterKeyHint="done"
        {...form.getFieldProps('name')}
      />
      <CategoryIconField {...form.getFieldProps('icon')} />
    </FormSheet>
  );
}
