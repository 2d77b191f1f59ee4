import type { ControlsProps } from './controls';

export const ExportControls = (_props: ControlsProps): null => null; // SLOT
