import type { ControlsProps } from './controls';

export const CameraControls = (_props: ControlsProps): null => null; // SLOT
