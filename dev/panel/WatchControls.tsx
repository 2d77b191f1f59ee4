import type { ReactElement } from 'react';

import { ControlGroup, StateCheckbox, type ControlsProps } from './controls';
import { WatchScreen } from './watch/WatchScreen';

export function WatchControls({ services }: ControlsProps): ReactElement {
  return (
    <ControlGroup title="Watch" icon="watch" hint="The dots change the page" isInitiallyOpen>
      <WatchScreen services={services} />
      <StateCheckbox label="Phone in range" state={services.watchTransport.isInRange} />
    </ControlGroup>
  );
}
