import { useCurrentSheet } from '@/context/sheets';
import { convertToCents } from '@/domain/money';
import { createPaymentSchema, type PaymentValues } from '@/domain/paymentForms';
import type { Payment, TransactionInput, TransactionKind } from '@/domain/transactions';
import { useProfile } from '@/hooks/settings/useProfile';
import { useFormatter } from '@/hooks/useFormatter';
import { useValidatedForm, type ValidatedForm } from '@/hooks/useValidatedForm';

import { useMostUsedCategories } from './useCategories';

type Values = PaymentValues<string>;
type Repetition = Pick<Values, 'interval' | 'endDate'>;

export interface PaymentForm extends ValidatedForm<Values> {
  /** Also selects a category of that kind. */
  setKind: (kind: TransactionKind) => void;
}

interface Options extends Repetition {
  /** The stored values when editing. */
  payment: Payment | undefined;
  date: string;
  allowsEarlierEnd?: boolean;
  onSubmit: (input: TransactionInput, repetition: Repetition) => boolean;
}

/** The form of a transaction or recurring entry sheet. A new one is an expense in the most used category. */
export function usePaymentForm(options: Options): PaymentForm {
  const { payment, date, interval, endDate, allowsEarlierEnd, onSubmit } = options;
  const profile = useProfile();
  const { formatMoneyInput } = useFormatter();
  const { closeSheet } = useCurrentSheet();
  const categoriesByKind = {
    expense: useMostUsedCategories('expense'),
    income: useMostUsedCategories('income'),
  };

  function getDefaultCategoryId(kind: TransactionKind): string {
    return kind === payment?.kind ? payment.categoryId : (categoriesByKind[kind][0]?.id ?? '');
  }

  const defaultKind = payment?.kind ?? 'expense';
  const form = useValidatedForm({
    defaultValues: {
      kind: defaultKind,
      amount: payment ? formatMoneyInput(payment.amountCents) : '',
      categoryId: getDefaultCategoryId(defaultKind),
      note: payment?.note ?? '',
      date,
      interval,
      endDate,
    },
    schema: createPaymentSchema(profile, { storedCents: payment?.amountCents, allowsEarlierEnd }),
    onSubmit: (values) =>
      onSubmit(
        {
          kind: values.kind,
          amountCents: convertToCents(values.amount),
          categoryId: values.categoryId,
          note: values.note || null,
          date: values.date,
        },
        { interval: values.interval, endDate: values.endDate },
      ),
    onSaved: closeSheet,
  });

  return {
    ...form,
    setKind: (kind) => {
      if (kind === form.values.kind) return;
      form.setValue('kind', kind);
      form.setValue('categoryId', getDefaultCategoryId(kind));
    },
  };
}
