import type { ComponentProps, ReactElement } from 'react';

import { AmountField } from '@/components/ui/AmountField';
import { useFormatter } from '@/hooks/useFormatter';

type Props = Omit<ComponentProps<typeof AmountField>, 'prefix' | 'unit'>;

/** An `AmountField` with the symbol of the profile's currency. */
export function MoneyField(props: Props): ReactElement {
  const { prefix, suffix } = useFormatter().getCurrencyAffixes();
  return <AmountField {...props} prefix={prefix} unit={suffix} />;
}
