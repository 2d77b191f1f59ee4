import { createEmitter, type Emitter } from '@/domain/emitter';

import type { FakeDevice } from './FakeDevice';

/** An observable value of a fake, which tests and the control panel read and set. */
export interface FakeState<Value> {
  getValue: () => Value;
  setValue: (value: Value) => void;
  subscribe: Emitter<Value>['subscribe'];
}

export function createFakeState<Value>(initialValue: Value): FakeState<Value> {
  const changes = createEmitter<Value>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue: (value) => {
      currentValue = value;
      changes.emit(value);
    },
    subscribe: changes.subscribe,
  };
}

/** A JSON value that survives a restart. */
export function createPersistentFakeState<Value>(
  device: FakeDevice,
  key: string,
  defaultValue: Value,
): FakeState<Value> {
  const storedJson = device.values.get(key);
  const state = createFakeState(storedJson ? (JSON.parse(storedJson) as Value) : defaultValue);
  state.subscribe((value) => device.values.set(key, JSON.stringify(value)));
  return state;
}

/** Resolves with the value of `state` as soon as that is not "pending". */
export function waitUntilSettled<Value>(state: FakeState<Value | 'pending'>): Promise<Value> {
  return new Promise((resolve) => {
    const unsubscribe = state.subscribe(handleValue);
    function handleValue(value: Value | 'pending'): void {
      if (value === 'pending') return;
      unsubscribe();
      resolve(value);
    }
    handleValue(state.getValue());
  });
}
