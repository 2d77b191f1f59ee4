import type { ReactElement } from 'react';
import { useSyncExternalStore } from 'react';

import { shiftDate, toInstant, toLocalDate, toLocalTime } from '@/domain/dates';

import { DATABASE_FAILURES } from '../fakes/FakeDatabases';
import { SCENARIOS } from '../scenarios/applyScenario';
import {
  ControlGroup,
  StateCheckbox,
  StateSelect,
  useFakeValue,
  type ControlsProps,
} from './controls';

function ClockControls({ services: { clock } }: ControlsProps): ReactElement {
  const date = useSyncExternalStore(clock.subscribe, () => toLocalDate(clock.getTime()));
  const time = useSyncExternalStore(clock.subscribe, () => toLocalTime(clock.getTime()));
  return (
    <ControlGroup title="Clock">
      <input
        type="datetime-local"
        aria-label="Fake time"
        value={`${date}T${time}`}
        onChange={({ target }) => {
          if (target.value) clock.setTime(Date.parse(target.value));
        }}
      />
      <button onClick={() => clock.setTime(toInstant(shiftDate(date, 1), time))}>+1 day</button>
    </ControlGroup>
  );
}

export function DeviceControls({ services }: ControlsProps): ReactElement {
  const { appState, networkStatus, databases, systemUi } = services;
  const lastSystemCall = useFakeValue(systemUi.calls).at(-1);
  return (
    <>
      <ControlGroup title="Reset to scenario">
        {SCENARIOS.map((scenario) => (
          <button key={scenario} onClick={() => location.assign(`/?scenario=${scenario}`)}>
            {scenario}
          </button>
        ))}
      </ControlGroup>
      <ClockControls services={services} />
      <ControlGroup title="Device">
        <StateCheckbox
          label="Online"
          state={{
            getValue: networkStatus.isOnline,
            setValue: networkStatus.setOnline,
            subscribe: networkStatus.subscribe,
          }}
        />
        <StateSelect
          label="App state"
          options={['active', 'inactive', 'background']}
          state={{
            getValue: appState.getStatus,
            setValue: appState.setStatus,
            subscribe: appState.subscribe,
          }}
        />
        <StateSelect
          label="Database failure"
          options={DATABASE_FAILURES}
          state={databases.failure}
        />
        <p>
          Last system call <span>{lastSystemCall}</span>
        </p>
        <button onClick={() => void databases.flushWrites().then(() => location.reload())}>
          Restart app
        </button>
      </ControlGroup>
    </>
  );
}
