import type { ReactElement } from 'react';

import { ControlGroup } from './controls';
import { SCENARIOS } from '../scenarios/applyScenario';

export function ScenarioControls(): ReactElement {
  return (
    <ControlGroup title="Scenario" icon="albums" hint="Replaces your data" isInitiallyOpen>
      {SCENARIOS.map((scenario) => (
        <button key={scenario} onClick={() => location.assign(`/?scenario=${scenario}`)}>
          {scenario.replace('-', ' ')}
        </button>
      ))}
    </ControlGroup>
  );
}
