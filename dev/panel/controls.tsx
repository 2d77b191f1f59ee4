import { useSyncExternalStore, type PropsWithChildren, type ReactElement } from 'react';

import type { FakeServices } from '../fakes/createFakeServices';
import type { FakeState } from '../fakes/FakeState';

export interface ControlsProps {
  services: FakeServices;
}

export function useFakeValue<Value>(state: FakeState<Value>): Value {
  return useSyncExternalStore(state.subscribe, state.getValue);
}

export function ControlGroup({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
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
