import './panel.css';

import type { ReactElement } from 'react';

import { CameraControls } from './CameraControls';
import type { ControlsProps } from './controls';
import { CrashControls } from './CrashControls';
import { DeviceControls } from './DeviceControls';
import { ExportControls } from './ExportControls';
import { HealthControls } from './HealthControls';
import { NotesControls } from './NotesControls';
import { ReminderControls } from './ReminderControls';
import { ScenarioControls } from './ScenarioControls';
import { ServerControls } from './ServerControls';
import { WatchControls } from './WatchControls';

export function ControlPanel({ services }: ControlsProps): ReactElement {
  return (
    <aside className="panel" aria-label="Control panel">
      <header>
        <h1>Rundum preview</h1>
        <small>The app runs on fake device services. These controls operate them.</small>
      </header>
      <div className="panel-column">
        <ScenarioControls />
        <DeviceControls services={services} />
        <WatchControls services={services} />
      </div>
      <div className="panel-column">
        <CameraControls services={services} />
        <ServerControls services={services} />
        <HealthControls services={services} />
        <NotesControls services={services} />
        <ReminderControls services={services} />
        <ExportControls services={services} />
        <CrashControls services={services} />
      </div>
    </aside>
  );
}
