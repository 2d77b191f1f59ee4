import { createContext, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';

import { toLocalDate } from '@/domain/dates';

import { useClockValue } from './useClockValue';
import { useRequiredContext } from './useRequiredContext';

interface SelectedDateState {
  selectedDate: string;
  selectDate: (date: string) => void;
}

const TodayContext = createContext<string | null>(null);
const SelectedDateContext = createContext<SelectedDateState | null>(null);

/** The current local date. It follows midnight, whether the app is open or suspended. */
export function useToday(): string {
  return useRequiredContext(TodayContext, 'TodayContext');
}

/** The date that the tabs share. A new day resets it to today. */
export function useSelectedDate(): SelectedDateState {
  return useRequiredContext(SelectedDateContext, 'SelectedDateContext');
}

export function SelectedDateProvider({ children }: PropsWithChildren): ReactElement {
  const today = useClockValue(toLocalDate);
  const [selection, setSelection] = useState({ date: today, selectedOn: today });
  const selectedDate = selection.selectedOn === today ? selection.date : today;
  const state = useMemo(
    () => ({
      selectedDate,
      selectDate: (date: string) => setSelection({ date, selectedOn: today }),
    }),
    [selectedDate, today],
  );
  return (
    <TodayContext value={today}>
      <SelectedDateContext value={state}>{children}</SelectedDateContext>
    </TodayContext>
  );
}
