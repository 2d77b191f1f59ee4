import type { ControlsProps } from './controls';

export const WatchControls = (_props: ControlsProps): null => null; // SLOT
