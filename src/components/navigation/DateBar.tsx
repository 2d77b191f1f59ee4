import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateSheet } from '@/components/ui/sheets/DateTimeSheet';
import { useSelectedDate, useToday } from '@/context/selectedDate';
import { useSheets } from '@/context/sheets';
import { shiftDate } from '@/domain/dates';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsCompact } from '@/hooks/useIsCompact';

import { PeriodBar } from './PeriodBar';

/** Shows and changes the date that the tabs share. */
export function DateBar(): ReactElement {
  const { t } = useTranslation();
  const { selectedDate, selectDate } = useSelectedDate();
  const { formatDate } = useFormatter();
  const { openSheet } = useSheets();
  const today = useToday();
  const isCompact = useIsCompact();
  const isToday = selectedDate === today;
  return (
    <PeriodBar
      label={formatDate(selectedDate, isToday && !isCompact ? 'long' : 'medium')}
      previousLabel={t('common.previousDay')}
      nextLabel={t('common.nextDay')}
      onStep={(direction) => selectDate(shiftDate(selectedDate, direction))}
      onPressLabel={() =>
        openSheet(
          <DateSheet title={t('common.chooseDate')} value={selectedDate} onChange={selectDate} />,
        )
      }
      onReset={isToday ? undefined : () => selectDate(today)}
    />
  );
}
