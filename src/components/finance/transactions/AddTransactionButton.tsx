import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { PillButton } from '@/components/ui/PillButton';
import { useToday } from '@/context/selectedDate';
import { useSheets } from '@/context/sheets';
import { clampDate, getMonth, getMonthRange } from '@/domain/dates';

import { TransactionSheet } from './TransactionSheet';

interface Props {
  /** The month on screen. The sheet starts on its day nearest to today, so the result shows. */
  month: string | null;
  /** "circle" is for a header, "pill" for an empty state. */
  variant: 'circle' | 'pill';
}

export function AddTransactionButton({ month, variant }: Props): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheets();
  const today = useToday();

  function openTransactionSheet(): void {
    const { startDate, endDate } = getMonthRange(month ?? getMonth(today));
    openSheet(<TransactionSheet date={clampDate(today, startDate, endDate)} />);
  }

  return variant === 'circle' ? (
    <IconButton
      icon="add"
      variant="circle"
      accessibilityLabel={t('finance.transactions.add')}
      onPress={openTransactionSheet}
    />
  ) : (
    <PillButton
      icon="add"
      label={t('finance.transactions.addTitle')}
      onPress={openTransactionSheet}
    />
  );
}
