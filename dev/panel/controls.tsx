import Ionicons from '@expo/vector-icons/Ionicons';
import { useSyncExternalStore, type PropsWithChildren, type ReactElement } from 'react';

import type { IconName } from '@/constants/icons';
import { toLocalDate, toLocalTime } from '@/domain/dates';
import type { Clock } from '@/services/clock';

import type { FakeServices } from '../fakes/createFakeServices';
import type { FakeState } from '../fakes/FakeState';

export interface ControlsProps {
  services: FakeServices;
}

export function useFakeValue<Value>(state: FakeState<Value>): Value {
  return useSyncExternalStore(state.subscribe, state.getValue);
}

export function useClockReading(clock: Clock): { date: string; time: string } {
  return {
    date: useSyncExternalStore(clock.subscribe, () => toLocalDate(clock.getTime())),
    time: useSyncExternalStore(clock.subscribe, () => toLocalTime(clock.getTime())),
  };
}

interface GroupProps extends PropsWithChildren {
  title: string;
  icon: IconName;
  hint: string;
  isInitiallyOpen?: boolean;
}

export function ControlGroup({
  title,
  icon,
  hint,
  isInitiallyOpen,
  children,
}: GroupProps): ReactElement {
  return (
    <section aria-label={title}>
      <details open={isInitiallyOpen}>
        <summary>
          <Ionicons name={icon} size={16} color="var(--panel-accent)" aria-hidden />
          <h2>{title}</h2>
          <small>{hint}</small>
        </summary>
        <div className="panel-controls">{children}</div>
      </details>
    </section>
  );
}

interface StateProps<Value> {
  label: string;
  state: FakeState<Value>;
}

export function StateSelect<Value extends string>({
  label,
  state,
  options,
}: StateProps<Value> & { options: readonly Value[] }): ReactElement {
  const value = useFakeValue(state);
  return (
    <label>
      {label}
      <select value={value} onChange={(event) => state.setValue(event.target.value as Value)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function StateCheckbox({ label, state }: StateProps<boolean>): ReactElement {
  const isChecked = useFakeValue(state);
  return (
    <label>
      {label}
      <input type="checkbox" checked={isChecked} onChange={() => state.setValue(!isChecked)} />
    </label>
  );
}
