import type { ReactElement } from 'react';

import { toLocalDate } from '@/domain/dates';

import { ControlGroup, StateSelect, useFakeValue, type ControlsProps } from './controls';
import {
  HEALTH_DATASETS,
  HEALTH_PERMISSIONS,
  HEALTH_READ_RESULTS,
} from '../fakes/FakeHealthSource';

export function HealthControls({ services }: ControlsProps): ReactElement {
  const { healthSource, appState, clock } = services;
  const dayOverrides = useFakeValue(healthSource.dayOverrides);
  const platformAppOpenCount = useFakeValue(healthSource.platformAppOpenCount);
  const today = toLocalDate(clock.getTime());

  function setSteps(text: string): void {
    const day = text === '' ? {} : { steps: Number(text) };
    healthSource.dayOverrides.setValue({ ...dayOverrides, [today]: day });
  }

  return (
    <ControlGroup title="Health" icon="heart" hint="Platform, access and data">
      <StateSelect
        label="Platform"
        options={['appleHealth', 'healthConnect']}
        state={healthSource.simulatedPlatform}
      />
      <StateSelect
        label="Availability"
        options={['available', 'installRequired', 'unsupported']}
        state={healthSource.availability}
      />
      <StateSelect
        label="Allowed types"
        options={HEALTH_PERMISSIONS}
        state={healthSource.permission}
      />
      <StateSelect label="Dataset" options={HEALTH_DATASETS} state={healthSource.dataset} />
      <StateSelect
        label="Read result"
        options={HEALTH_READ_RESULTS}
        state={healthSource.readResult}
      />
      <label>
        Steps today
        <input
          type="number"
          min={0}
          value={dayOverrides[today]?.steps ?? ''}
          onChange={({ target }) => setSteps(target.value)}
        />
      </label>
      <p>
        Platform app opened <span>{platformAppOpenCount} times</span>
      </p>
      <button onClick={() => appState.setStatus('active')}>Foreground the app to read</button>
    </ControlGroup>
  );
}
