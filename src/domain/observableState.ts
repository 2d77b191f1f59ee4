import { createEmitter, type Emitter } from './emitter';

interface ObservableState<State> {
  getState: () => State;
  updateState: (changes: Partial<State>) => void;
  subscribe: Emitter<State>['subscribe'];
}

/** Each update creates a new state object, as `useSyncExternalStore` requires. */
export function createObservableState<State extends object>(
  initialState: State,
): ObservableState<State> {
  const { subscribe, emit } = createEmitter<State>();
  let state = initialState;
  return {
    getState: () => state,
    updateState: (changes) => {
      state = { ...state, ...changes };
      emit(state);
    },
    subscribe,
  };
}
