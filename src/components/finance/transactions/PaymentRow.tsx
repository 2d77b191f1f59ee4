import type { ReactElement } from 'react';

import { AmountRow, type AmountRowProps } from '@/components/finance/AmountRow';
import { CategoryBadge } from '@/components/finance/categories/CategoryBadge';
import { getSignedCents, type Payment } from '@/domain/transactions';
import { useCategory } from '@/hooks/finance/useCategories';
import { useFormatter } from '@/hooks/useFormatter';

interface Props extends Pick<AmountRowProps, 'marker' | 'onPress'> {
  payment: Payment;
  /** Joined into the subtitle; null ones are left out. */
  details: readonly (string | null)[];
}

/** A transaction or recurring entry, titled by its note or else by its category. */
export function PaymentRow({ payment, details, ...rowProps }: Props): ReactElement {
  const { formatSignedMoney } = useFormatter();
  const { category, name } = useCategory(payment.categoryId);
  return (
    <AmountRow
      {...rowProps}
      leading={<CategoryBadge category={category} />}
      title={payment.note || name}
      subtitle={details.filter((detail) => detail !== null).join(' · ')}
      amount={formatSignedMoney(getSignedCents(payment))}
      isIncome={payment.kind === 'income'}
    />
  );
}
