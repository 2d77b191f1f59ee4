import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthSheet } from '@/components/ui/sheets/MonthSheet';
import { useToday } from '@/context/selectedDate';
import { useSheets } from '@/context/sheets';
import { getMonth, shiftMonth } from '@/domain/dates';
import { useFormatter } from '@/hooks/useFormatter';

import { PeriodBar } from './PeriodBar';

interface Props {
  month: string;
  maxMonth?: string;
  onChange: (month: string) => void;
}

export function MonthBar({ month, maxMonth, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDatePart } = useFormatter();
  const { openSheet } = useSheets();
  const currentMonth = getMonth(useToday());

  return (
    <PeriodBar
      label={formatDatePart(month, 'monthAndYear')}
      previousLabel={t('common.previousMonth')}
      nextLabel={t('common.nextMonth')}
      isNextDisabled={maxMonth !== undefined && month >= maxMonth}
      onStep={(direction) => onChange(shiftMonth(month, direction))}
      onPressLabel={() =>
        openSheet(<MonthSheet value={month} maxMonth={maxMonth} onChange={onChange} />)
      }
      onReset={month === currentMonth ? undefined : () => onChange(currentMonth)}
    />
  );
}
