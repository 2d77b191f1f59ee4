import './preview.css';

import type { PropsWithChildren, ReactElement } from 'react';

import { CameraControls } from './CameraControls';
import type { ControlsProps } from './controls';
import { CrashControls } from './CrashControls';
import { DeviceControls } from './DeviceControls';
import { ExportControls } from './ExportControls';
import { HealthControls } from './HealthControls';
import { NotesControls } from './NotesControls';
import { ReminderControls } from './ReminderControls';
import { ServerControls } from './ServerControls';
import { WatchControls } from './WatchControls';

/** In a wide window, the app at phone size beside the control panel; otherwise the app alone. */
export function PreviewFrame({
  services,
  children,
}: PropsWithChildren<ControlsProps>): ReactElement {
  return (
    <div className="preview">
      <main className="phone">{children}</main>
      <aside className="panel" aria-label="Control panel">
        <DeviceControls services={services} />
        <WatchControls services={services} />
        <HealthControls services={services} />
        <CameraControls services={services} />
        <ServerControls services={services} />
        <NotesControls services={services} />
        <ReminderControls services={services} />
        <ExportControls services={services} />
        <CrashControls services={services} />
      </aside>
    </div>
  );
}
