import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryField } from '@/components/finance/categories/CategoryField';
import { MoneyField } from '@/components/finance/MoneyField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { TRANSACTION_KINDS } from '@/domain/transactions';
import type { PaymentForm } from '@/hooks/finance/usePaymentForm';

/** Kind, amount, category and note. */
export function PaymentFields({ form }: { form: PaymentForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SegmentedControl
        accessibilityLabel={t('finance.kind')}
        options={TRANSACTION_KINDS}
        getLabel={(kind) => t(`finance.kinds.${kind}`)}
        value={form.values.kind}
        onChange={form.setKind}
      />
      <MoneyField accessibilityLabel={t('finance.amount')} {...form.getFieldProps('amount')} />
      <CategoryField kind={form.values.kind} {...form.getFieldProps('categoryId')} />
      <TextField
        label={t('finance.note')}
        placeholder={t('finance.notePlaceholder')}
        enterKeyHint="done"
        {...form.getFieldProps('note')}
      />
    </>
  );
}
