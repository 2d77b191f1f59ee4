import type { ControlsProps } from './controls';

export const HealthControls = (_props: ControlsProps): null => null; // SLOT
