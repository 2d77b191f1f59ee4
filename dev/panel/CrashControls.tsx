import type { ReactElement } from 'react';

import { ControlGroup, StateCheckbox, useFakeValue, type ControlsProps } from './controls';

export function CrashControls({ services: { crashReporter } }: ControlsProps): ReactElement {
  return (
    <ControlGroup title="Crash reports" icon="bug" hint="Errors and breadcrumbs">
      <StateCheckbox label="Crash on the next navigation" state={crashReporter.shouldCrash} />
      <p>
        Reported errors <span>{useFakeValue(crashReporter.errors).length}</span>
      </p>
      <p>
        Last breadcrumb <span>{useFakeValue(crashReporter.lastRoutePattern)}</span>
      </p>
    </ControlGroup>
  );
}
