import type { ReactElement } from 'react';

import { shiftDate, toInstant } from '@/domain/dates';

import {
  ControlGroup,
  StateCheckbox,
  StateSelect,
  useClockReading,
  useFakeValue,
  type ControlsProps,
} from './controls';
import { DATABASE_FAILURES } from '../fakes/FakeDatabases';

function ClockControls({ services: { clock } }: ControlsProps): ReactElement {
  const { date, time } = useClockReading(clock);
  return (
    <>
      <label>
        Clock
        <input
          type="datetime-local"
          value={`${date}T${time}`}
          onChange={({ target }) => {
            if (target.value) clock.setTime(Date.parse(target.value));
          }}
        />
      </label>
      <button onClick={() => clock.setTime(toInstant(shiftDate(date, 1), time))}>+1 day</button>
    </>
  );
}

export function DeviceControls({ services }: ControlsProps): ReactElement {
  const { appState, networkStatus, databases, systemUi } = services;
  const lastSystemCall = useFakeValue(systemUi.calls).at(-1);
  return (
    <ControlGroup
      title="Device"
      icon="phone-portrait"
      hint="Clock, network and storage"
      isInitiallyOpen
    >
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
      <StateSelect label="Database failure" options={DATABASE_FAILURES} state={databases.failure} />
      <p>
        Last system call <span>{lastSystemCall}</span>
      </p>
      <ClockControls services={services} />
      <button onClick={() => void databases.flushWrites().then(() => location.reload())}>
        Restart app
      </button>
    </ControlGroup>
  );
}
