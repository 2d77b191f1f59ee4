import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/context/selectedDate';
import { useCurrentSheet } from '@/context/sheets';
import { getMonth, listTrailingMonths } from '@/domain/dates';
import { useFormatter } from '@/hooks/useFormatter';

import { Sheet } from './Sheet';

interface Props {
  value: string | null;
  maxMonth?: string;
  onChange: (month: string) => void;
  /** Adds an "All months" button. */
  onClear?: () => void;
}

/** Picks a month from a grid of one year. */
export function MonthSheet({ value, maxMonth, onChange, onClear }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDatePart } = useFormatter();
  const { closeSheet } = useCurrentSheet();
  const currentMonth = getMonth(useToday());
  const [year, setYear] = useState(Number((value ?? currentMonth).slice(0, 4)));
  const months = listTrailingMonths(`${year}-12`, 12);

  function selectMonth(month: string | null): void {
    closeSheet();
    if (month === null) onClear?.();
    else onChange(month);
  }

  return (
    <Sheet
      title={t('common.chooseMonth')}
      footer={
        onClear && (
          <Button
            label={t('common.allMonths')}
            variant="tinted"
            onPress={() => selectMonth(null)}
          />
        )
      }
    >
      <View className="flex-row items-center justify-between">
        <IconButton
          icon="chevron-back"
          color="accent"
          accessibilityLabel={t('common.previousYear')}
          onPress={() => setYear(year - 1)}
        />
        <Text variant="cardTitle">{year}</Text>
        <IconButton
          icon="chevron-forward"
          color="accent"
          accessibilityLabel={t('common.nextYear')}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View
        role="radiogroup"
        accessibilityLabel={String(year)}
        className="-mx-1 flex-row flex-wrap"
      >
        {months.map((month) => (
          <Touchable
            key={month}
            role="radio"
            aria-checked={month === value}
            accessibilityLabel={formatDatePart(month, 'monthAndYear')}
            disabled={maxMonth !== undefined && month > maxMonth}
            onPress={() => selectMonth(month)}
            className="w-1/4 p-1"
          >
            <View
              className={`min-h-12 items-center justify-center rounded-xl border-[1.5px] ${month === value ? 'bg-accent' : 'bg-field'} ${month === currentMonth ? 'border-accent' : 'border-transparent'}`}
            >
              <Text variant="label" color={month === value ? 'onAccent' : 'text'}>
                {formatDatePart(month, 'shortMonth')}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}
