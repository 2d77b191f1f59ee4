import type { ControlsProps } from './controls';

export const ServerControls = (_props: ControlsProps): null => null; // SLOT
