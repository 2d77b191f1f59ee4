import './preview.css';

import type { PropsWithChildren, ReactElement } from 'react';

import { ControlPanel } from './ControlPanel';
import type { ControlsProps } from './controls';

/** In a wide window, the app at phone size beside the control panel; otherwise the app alone. */
export function PreviewFrame({
  services,
  children,
}: PropsWithChildren<ControlsProps>): ReactElement {
  return (
    <div className="preview">
      <main className="phone">{children}</main>
      <ControlPanel services={services} />
    </div>
  );
}
